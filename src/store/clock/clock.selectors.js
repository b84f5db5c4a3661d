import { expandClockAction, getClockStatus } from '@noonbell/domain/clock.js';
import { toEpochMs, toIsoString } from '@noonbell/domain/dates.js';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectClockQueue } from './queue.slice.js';
import { selectServerOffsetMs, selectSnapshot } from './snapshot.slice.js';

const selectEntries = state => selectClockQueue(state).entries;
const selectUnsavedEntry = state => selectClockQueue(state).unsavedEntry;
const selectLocatingIds = state => selectClockQueue(state).locatingIds;

export const selectPendingEntries = createSelector(
    [selectEntries, selectUnsavedEntry],
    (entries, unsavedEntry) =>
        [...entries, unsavedEntry].filter(entry => entry && !entry.conflictReason),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectConflictEntries = createSelector([selectEntries], entries =>
    entries.filter(entry => entry.conflictReason),
);

/** Counts the pending entries that are waiting for the network, not those on their first attempt. */
export function selectQueuedCount(state) {
    const { onlineIds } = selectClockQueue(state);
    return selectPendingEntries(state).filter(entry => !onlineIds.includes(entry.id)).length;
}

export function selectIsTapBlocked(state) {
    const { isLoading, isTapLocked, unsavedEntry } = selectClockQueue(state);
    return isLoading || isTapLocked || unsavedEntry !== null;
}

/** After a failed first request the clock is usable as Off, so that a tap can still be saved. */
export function selectIsClockLoading(state) {
    const { isLoading, syncErrorCode } = selectClockQueue(state);
    return isLoading || (selectSnapshot(state) === null && syncErrorCode === null);
}

function buildPendingEvents(events, entry, { serverOffsetMs, isLocating }) {
    const lastEventAtMs = events.length > 0 ? toEpochMs(events.at(-1).at) : -Infinity;
    const at = toIsoString(Math.max(toEpochMs(entry.at) + serverOffsetMs, lastEventAtMs));
    const status = getClockStatus(events, at);
    const isApplicable =
        entry.periodId === status.periodId && !events.some(event => event.id === entry.id);
    const types = (isApplicable && expandClockAction(status.state, entry.type)) || [];
    return types.map(type => ({
        id: type === entry.type ? entry.id : `${entry.id}:${type}`,
        type,
        at,
        lat: null,
        lng: null,
        accuracyM: null,
        ...entry.location,
        source: 'app',
        createdOffline: false,
        clockSkewSeconds: null,
        isPending: true,
        isLocating,
    }));
}

/** The server's recent events with the pending entries applied, on the server's time scale. */
export const selectClockEvents = createSelector(
    [selectSnapshot, selectPendingEntries, selectServerOffsetMs, selectLocatingIds],
    (snapshot, pendingEntries, serverOffsetMs, locatingIds) => {
        const events = [...(snapshot?.events ?? [])];
        for (const entry of pendingEntries) {
            const isLocating = locatingIds.includes(entry.id);
            events.push(...buildPendingEvents(events, entry, { serverOffsetMs, isLocating }));
        }
        return events;
    },
);
