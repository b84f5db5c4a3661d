import { SECOND_MS, toEpochMs, toIsoString } from '@noonbell/domain/dates.js';
import { clockSnapshotSchema } from '@noonbell/domain/schemas/clock.js';
import { createNetworkError } from '../../services/api.service.js';
import { createSerialExecutor, getBackoffDelayMs } from '../../utils/async.js';
import { api } from '../api.js';
import { sendRequest } from '../session/authorizedCall.js';
import { selectEmployeeId } from '../session/session.slice.js';
import { selectPendingEntries } from './clock.selectors.js';
import { selectClockQueue, syncFailed, syncSucceeded } from './queue.slice.js';
import { loadQueue, patchEntry, removeEntries } from './queueStorage.js';
import { snapshotReceived } from './snapshot.slice.js';

// After a longer wait, for example at the permission prompt, the server's time is not the tap's time.
const MAX_ONLINE_DELAY_MS = 15 * SECOND_MS;

export const receiveSnapshot =
    (reply, sentAtMs) =>
    (dispatch, _getState, { services }) => {
        const snapshot = clockSnapshotSchema.parse(reply);
        dispatch(snapshotReceived({ snapshot, sentAtMs, receivedAtMs: services.clock.now() }));
        dispatch(syncSucceeded());
    };

export const reportSyncError = error => (dispatch, getState) => {
    if (error.code !== 'session_changed' && selectEmployeeId(getState())) {
        dispatch(syncFailed(error.code));
    }
};

function buildRequestBody(entry, { onlineIds, nowMs }) {
    const { id, type, at, periodId, location } = entry;
    const isOnline = onlineIds.includes(id) && nowMs - toEpochMs(at) <= MAX_ONLINE_DELAY_MS;
    const sentAt = toIsoString(nowMs);
    return { id, type, at, periodId, ...location, createdOffline: !isOnline, sentAt };
}

function getConflictBody(error) {
    if (error.code !== 'invalid_clock_action') {
        throw error;
    }
    return error.body;
}

const sendEntry =
    entry =>
    async (dispatch, getState, { services }) => {
        const { onlineIds } = selectClockQueue(getState());
        const sentAtMs = services.clock.now();
        const body = buildRequestBody(entry, { onlineIds, nowMs: sentAtMs });
        const request = { method: 'POST', url: '/clock-events', body };
        const reply = await dispatch(sendRequest(request)).catch(getConflictBody);
        if (reply.id !== entry.id) {
            throw createNetworkError(`Reply does not name entry ${entry.id}`);
        }

        dispatch(receiveSnapshot(reply.clock, sentAtMs));
        if (reply.reason) {
            await dispatch(patchEntry(entry, { conflictReason: reply.reason }));
        } else {
            await dispatch(removeEntries(entry.ownerId, [entry.id]));
            dispatch(api.util.invalidateTags(['WorkDays']));
        }
    };

function selectSendableEntry(state) {
    const [entry] = selectPendingEntries(state);
    return entry && !selectClockQueue(state).locatingIds.includes(entry.id) ? entry : null;
}

const sendPendingEntries = () => async (dispatch, getState) => {
    const ownerId = selectEmployeeId(getState());
    if (!ownerId) {
        return;
    }
    await dispatch(loadQueue(ownerId));
    while (selectSendableEntry(getState())) {
        await dispatch(sendEntry(selectSendableEntry(getState())));
    }
};

/**
 * The only sender of clock entries: one request at a time, in order, with backoff after a failure.
 * flush resolves when the queue is empty or an attempt has failed. It never rejects.
 */
export function createClockSender(dispatch) {
    const runSerially = createSerialExecutor();
    let failureCount = 0;
    let retryTimer;

    function cancelRetry() {
        clearTimeout(retryTimer);
    }

    function flush() {
        return runSerially(async () => {
            cancelRetry();
            try {
                await dispatch(sendPendingEntries());
                failureCount = 0;
            } catch (error) {
                dispatch(reportSyncError(error));
                retryTimer = setTimeout(flush, getBackoffDelayMs(failureCount));
                failureCount += 1;
            }
        });
    }

    return { flush, cancelRetry };
}
