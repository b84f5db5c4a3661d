import { MINUTE_MS, SECOND_MS, toEpochMs } from '@noonbell/domain/dates.js';
import { createSlice } from '@reduxjs/toolkit';

// A smaller difference would only make the timer jump.
const MIN_SERVER_OFFSET_MS = 2 * SECOND_MS;

// A lower revision with a much later server time is current: the database was restored from a backup.
function isOutdated(snapshot, currentSnapshot) {
    return (
        snapshot.revision < currentSnapshot.revision &&
        toEpochMs(snapshot.serverTime) < toEpochMs(currentSnapshot.serverTime) + MINUTE_MS
    );
}

/** The server's latest view of the clock, and how far its time is ahead of the phone's. */
export const clockSnapshotSlice = createSlice({
    name: 'clockSnapshot',
    initialState: { snapshot: null, serverOffsetMs: 0 },
    reducers: {
        snapshotReceived(state, { payload: { snapshot, sentAtMs, receivedAtMs } }) {
            if (state.snapshot && isOutdated(snapshot, state.snapshot)) {
                return;
            }
            // A reply can be handled hours late, after a suspension. Only a server time outside the
            // request's interval shows that the phone's clock is wrong.
            const serverTimeMs = toEpochMs(snapshot.serverTime);
            const offsetMs =
                serverTimeMs - Math.min(Math.max(serverTimeMs, sentAtMs), receivedAtMs);
            state.snapshot = snapshot;
            state.serverOffsetMs = Math.abs(offsetMs) < MIN_SERVER_OFFSET_MS ? 0 : offsetMs;
        },
    },
    selectors: {
        selectSnapshot: state => state.snapshot,
        selectServerOffsetMs: state => state.serverOffsetMs,
    },
});

export const { snapshotReceived } = clockSnapshotSlice.actions;
export const { selectSnapshot, selectServerOffsetMs } = clockSnapshotSlice.selectors;
