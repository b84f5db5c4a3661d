import { nanoid } from '@reduxjs/toolkit';
import {
    selectIsLatestRequest,
    statusConfirmed,
    statusFailed,
    statusRequested,
} from './statusChanges.slice.js';
import { tasksApi } from './tasks.api.js';

/** Shows status at once and sends it in tap order. On failure it restores the status and rejects. */
export const changeTaskStatus =
    (taskId, status) =>
    async (dispatch, getState, { enqueueStatusRequest }) => {
        const change = { taskId, status, requestId: nanoid() };

        async function sendChange() {
            // False after a later tap on the same task, and after a sign-out.
            if (selectIsLatestRequest(getState(), change)) {
                const request = tasksApi.endpoints.updateTask.initiate(
                    { id: taskId, status },
                    { track: false },
                );
                const { updatedAt } = await dispatch(request).unwrap();
                dispatch(statusConfirmed({ ...change, updatedAt }));
            }
        }

        dispatch(statusRequested(change));
        try {
            await enqueueStatusRequest(sendChange);
        } catch (error) {
            dispatch(statusFailed(change));
            throw error;
        }
    };
