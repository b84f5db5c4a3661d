import { findIllegalEvent } from '@noonbell/domain/clock.js';
import {
    diffEvents,
    findCorrectionViolation,
    hasDayChanged,
} from '@noonbell/domain/corrections.js';
import { splitEventsByDate } from '@noonbell/domain/workHistory.js';
import { listEventsAroundDate } from '../workDays/queries.js';
import { createCorrectionError } from './errors.js';

/**
 * Events of one instant are ordered by sequence, and a new row takes the highest. So a new event
 * that must precede a stored event of the same instant gets an explicit, lower sequence.
 */
function assignSequences(timeline) {
    const events = [];
    for (const event of [...timeline].reverse()) {
        const [next] = events;
        const needsSequence = !event.id && next?.at === event.at && next.sequence !== undefined;
        events.unshift(needsSequence ? { ...event, sequence: next.sequence - 1 } : event);
    }
    return events;
}

// True when stored events of one instant were swapped, or have no free sequence between them.
function hasSequenceConflict(timeline) {
    return timeline.some((event, index) => {
        const next = timeline[index + 1];
        return next?.at === event.at && event.sequence >= (next.sequence ?? Infinity);
    });
}

/**
 * Checks proposal ({employeeId, date, recordedEventIds, proposedEvents}) against the stored
 * timeline, which the caller has locked. Returns {recordedEvents, removedEvents, addedEvents}.
 */
export async function planCorrection(context, proposal, timezone) {
    const { employeeId, date, recordedEventIds, proposedEvents } = proposal;
    const timeOptions = { timezone, now: context.clock.now() };
    const storedEvents = await listEventsAroundDate(context.db, { employeeId, date, timezone });
    const { earlierEvents, dayEvents, laterEvents } = splitEventsByDate(
        storedEvents.filter(event => event.supersededByCorrectionId === null),
        date,
        timeOptions,
    );
    if (hasDayChanged(dayEvents, recordedEventIds)) {
        throw createCorrectionError('correction_day_changed');
    }
    const correction = { date, recordedEvents: dayEvents, proposedEvents };
    const violation = findCorrectionViolation(correction, timeOptions);
    if (violation) {
        throw createCorrectionError(violation);
    }

    const { events, removedEvents } = diffEvents(dayEvents, proposedEvents);
    const timeline = assignSequences([...earlierEvents, ...events, ...laterEvents]);
    if (findIllegalEvent(timeline)) {
        throw createCorrectionError('correction_overlap');
    }
    if (hasSequenceConflict(timeline)) {
        throw createCorrectionError('correction_invalid_order');
    }
    const addedEvents = timeline.filter(event => !event.id);
    return { recordedEvents: dayEvents, removedEvents, addedEvents };
}
