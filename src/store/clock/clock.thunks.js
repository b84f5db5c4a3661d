import { expandClockAction, getClockStatus } from '@noonbell/domain/clock.js';
import { toIsoString } from '@noonbell/domain/dates.js';
import { v4 as generateUuid } from 'uuid';
import { resolveWithTimeout } from '../../utils/async.js';
import { selectIsOnline } from '../device.slice.js';
import { sendRequest } from '../session/authorizedCall.js';
import { selectEmployeeId } from '../session/session.slice.js';
import { captureLocation } from './captureLocation.js';
import { selectClockEvents, selectIsTapBlocked, selectPendingEntries } from './clock.selectors.js';
import { locatingFinished, tapSaveFailed, tapStarted, tapUnlocked } from './queue.slice.js';
import { appendEntry, patchEntry, removeEntries } from './queueStorage.js';
import { receiveSnapshot, reportSyncError } from './sender.js';
import { selectServerOffsetMs } from './snapshot.slice.js';

// Longer than a double tap, whose second tap would land on the button that replaced the first.
const TAP_LOCK_MS = 700;
const SIGN_OUT_FLUSH_TIMEOUT_MS = 4000;

export const flushClockQueue =
    () =>
    (_dispatch, _getState, { clockSender }) =>
        clockSender.flush();

const locateAndSend = (entry, explainLocation) => async dispatch => {
    const location = await dispatch(captureLocation(explainLocation));
    // If this write fails, the entry is still stored and is sent without a location.
    await dispatch(patchEntry(entry, { location })).catch(() => {});
    dispatch(locatingFinished(entry.id));
    await dispatch(flushClockQueue());
};

/**
 * The path of every tap: save on the phone, then locate, then send. explainLocation shows the
 * explanation that precedes the first system prompt. Resolves with 'saved' after the first attempt
 * to send, or with 'ignored', 'invalid' or 'not_saved'.
 */
export const recordClockAction =
    (type, explainLocation) =>
    async (dispatch, getState, { services }) => {
        const state = getState();
        if (selectIsTapBlocked(state)) {
            return 'ignored';
        }
        const nowMs = services.clock.now();
        const status = getClockStatus(
            selectClockEvents(state),
            nowMs + selectServerOffsetMs(state),
        );
        if (!expandClockAction(status.state, type)) {
            return 'invalid';
        }

        const entry = {
            id: generateUuid(),
            ownerId: selectEmployeeId(state),
            type,
            at: toIsoString(nowMs),
            periodId: status.periodId,
            periodStartedAt: status.periodStartedAt,
            // This value remains if the app is killed before the fix arrives.
            location: { locationStatus: 'interrupted' },
            conflictReason: null,
        };
        dispatch(tapStarted({ entry, isOnline: selectIsOnline(state) }));
        setTimeout(() => dispatch(tapUnlocked()), TAP_LOCK_MS);
        try {
            await dispatch(appendEntry(entry));
        } catch {
            dispatch(tapSaveFailed(entry.id));
            return 'not_saved';
        }
        await dispatch(locateAndSend(entry, explainLocation));
        return 'saved';
    };

export const fetchClockSnapshot =
    () =>
    async (dispatch, _getState, { services }) => {
        const sentAtMs = services.clock.now();
        try {
            dispatch(receiveSnapshot(await dispatch(sendRequest({ url: '/clock' })), sentAtMs));
        } catch (error) {
            dispatch(reportSyncError(error));
        }
    };

export const syncClock = () => dispatch =>
    Promise.all([dispatch(flushClockQueue()), dispatch(fetchClockSnapshot())]);

/** Removes conflicts that the employee has dismissed or sent a correction for. */
export const resolveConflicts = entryIds => (dispatch, getState) =>
    dispatch(removeEntries(selectEmployeeId(getState()), entryIds));

/** Tries briefly to send the queue, and returns the number of entries that remain unsent. */
export const sendAndCountUnsent = () => async (dispatch, getState) => {
    await resolveWithTimeout(dispatch(flushClockQueue()), SIGN_OUT_FLUSH_TIMEOUT_MS);
    return selectPendingEntries(getState()).length;
};
