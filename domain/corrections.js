// The rules of a correction, which replaces the events of one work day with a proposed list.
import { findIllegalEvent, isPeriodExpired } from './clock.js';
import { toEpochMs, toZonedDate } from './dates.js';
import { buildWorkPeriods } from './workTime.js';

/**
 * Compares two versions of a day by type and time. `events` is proposedEvents with each unchanged
 * event replaced by its recorded one; `addedEvents` and `removedEvents` are the differences.
 */
export function diffEvents(recordedEvents, proposedEvents) {
    const removedEvents = [...recordedEvents];
    const addedEvents = [];
    const events = [];
    for (const proposed of proposedEvents) {
        const index = removedEvents.findIndex(
            ({ type, at }) => type === proposed.type && at === proposed.at,
        );
        if (index >= 0) {
            events.push(...removedEvents.splice(index, 1));
        } else {
            events.push(proposed);
            addedEvents.push(proposed);
        }
    }
    return { events, addedEvents, removedEvents };
}

/**
 * Returns the differences as {type, from, to} in time order. An added event has no `from` and a
 * removed one no `to`. When both exist for a type, the nearest two are reported as one move.
 */
export function listChanges(recordedEvents, proposedEvents) {
    const { addedEvents, removedEvents } = diffEvents(recordedEvents, proposedEvents);
    const additions = addedEvents.map(({ type, at }) => ({ type, from: null, to: at }));
    const removals = removedEvents.map(({ type, at }) => ({ type, from: at, to: null }));
    const candidateMoves = removals.flatMap(removal =>
        additions
            .filter(addition => addition.type === removal.type)
            .map(addition => {
                const distanceMs = Math.abs(toEpochMs(addition.to) - toEpochMs(removal.from));
                return { removal, addition, distanceMs };
            }),
    );
    for (const { removal, addition } of candidateMoves.sort(
        (a, b) => a.distanceMs - b.distanceMs,
    )) {
        if (removal.to === null && addition.from === null) {
            removal.to = addition.to;
            addition.from = removal.from;
        }
    }
    const changes = [...additions, ...removals.filter(removal => removal.to === null)];
    return changes.sort((a, b) => toEpochMs(a.to ?? a.from) - toEpochMs(b.to ?? b.from));
}

/** True when dayEvents are no longer exactly the events with expectedEventIds. */
export function hasDayChanged(dayEvents, expectedEventIds) {
    return dayEvents.map(event => event.id).join() !== expectedEventIds.join();
}

function hasOverlongPeriod(events) {
    return events.some((event, index) => {
        const clockIn = events.slice(0, index).findLast(({ type }) => type === 'in');
        return event.type === 'out' && clockIn && isPeriodExpired(clockIn.at, event.at);
    });
}

/**
 * Returns the code of the first rule that the proposal breaks within its own day, or null. Only a
 * period that is still running at `now` may lack its clock-out.
 */
export function findCorrectionViolation(correction, { timezone, now }) {
    const { date, recordedEvents, proposedEvents } = correction;
    const { addedEvents, removedEvents } = diffEvents(recordedEvents, proposedEvents);
    const clockIns = proposedEvents.filter(event => event.type === 'in');
    if (clockIns.some(event => toZonedDate(event.at, timezone) !== date)) {
        return 'correction_wrong_date';
    }
    if (hasOverlongPeriod(proposedEvents)) {
        return 'correction_period_too_long';
    }
    if (findIllegalEvent(proposedEvents)) {
        return 'correction_invalid_order';
    }
    if (addedEvents.some(event => toEpochMs(event.at) > toEpochMs(now))) {
        return 'correction_in_future';
    }
    const periods = buildWorkPeriods(proposedEvents, { timezone, now });
    if (periods.some(period => period.missingClockOut)) {
        return 'correction_clock_out_missing';
    }
    return addedEvents.length + removedEvents.length === 0 ? 'correction_unchanged' : null;
}
