import { createSlice } from '@reduxjs/toolkit';

/**
 * `entries` mirrors the signed-in employee's stored queue. An entry is
 * {id, ownerId, type, at, periodId, periodStartedAt, location, conflictReason}.
 * The other fields are not stored.
 */
export const clockQueueSlice = createSlice({
    name: 'clockQueue',
    initialState: {
        entries: [],
        isLoading: true,
        // Shown while its storage write is in progress.
        unsavedEntry: null,
        // Entries that the sender must wait for.
        locatingIds: [],
        // Entries that have met no network failure or restart, and so can take the server's time.
        onlineIds: [],
        isTapLocked: false,
        syncErrorCode: null,
    },
    reducers: {
        queueChanged(state, { payload: entries }) {
            state.entries = entries;
            state.isLoading = false;
            if (entries.some(entry => entry.id === state.unsavedEntry?.id)) {
                state.unsavedEntry = null;
            }
        },
        queueLoadFailed(state) {
            state.isLoading = false;
        },
        tapStarted(state, { payload: { entry, isOnline } }) {
            state.unsavedEntry = entry;
            state.isTapLocked = true;
            state.locatingIds.push(entry.id);
            if (isOnline) {
                state.onlineIds.push(entry.id);
            }
        },
        tapUnlocked(state) {
            state.isTapLocked = false;
        },
        tapSaveFailed(state, { payload: entryId }) {
            state.unsavedEntry = null;
            state.locatingIds = state.locatingIds.filter(id => id !== entryId);
        },
        locatingFinished(state, { payload: entryId }) {
            state.locatingIds = state.locatingIds.filter(id => id !== entryId);
        },
        syncSucceeded(state) {
            state.syncErrorCode = null;
        },
        syncFailed(state, { payload: errorCode }) {
            state.syncErrorCode = errorCode ?? 'network_error';
            state.onlineIds = [];
        },
    },
    selectors: { selectClockQueue: state => state },
});

export const {
    queueChanged,
    queueLoadFailed,
    tapStarted,
    tapUnlocked,
    tapSaveFailed,
    locatingFinished,
    syncSucceeded,
    syncFailed,
} = clockQueueSlice.actions;
export const { selectClockQueue } = clockQueueSlice.selectors;
