import { createSlice } from '@reduxjs/toolkit';

/**
 * The latest status that was chosen on this phone, by task id: {requestId, status, updatedAt}.
 * updatedAt is null until the server confirms. Kept apart from the query cache, so a reply that was
 * already in flight cannot undo a tap.
 */
export const statusChangesSlice = createSlice({
    name: 'taskStatusChanges',
    initialState: {},
    reducers: {
        statusRequested(changes, { payload: { taskId, requestId, status } }) {
            changes[taskId] = { requestId, status, updatedAt: null };
        },
        statusConfirmed(changes, { payload: { taskId, requestId, updatedAt } }) {
            if (changes[taskId]?.requestId === requestId) {
                changes[taskId].updatedAt = updatedAt;
            }
        },
        statusFailed(changes, { payload: { taskId, requestId } }) {
            if (changes[taskId]?.requestId === requestId) {
                delete changes[taskId];
            }
        },
    },
    selectors: {
        selectIsLatestRequest: (changes, { taskId, requestId }) =>
            changes[taskId]?.requestId === requestId,
        /** The chosen status until `task` is at least as recent as its confirmation. */
        selectTaskStatus(changes, task) {
            const change = changes[task.id];
            const isNewer =
                change && (change.updatedAt === null || change.updatedAt > task.updatedAt);
            return isNewer ? change.status : task.status;
        },
    },
});

export const { statusRequested, statusConfirmed, statusFailed } = statusChangesSlice.actions;
export const { selectIsLatestRequest, selectTaskStatus } = statusChangesSlice.selectors;
