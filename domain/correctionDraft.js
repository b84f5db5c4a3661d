// The editable form of a day: a list of periods {clockIn, clockOut, breaks: [{start, end}]}. Each of
// those four is a field {time, isSecondOccurrence, sourceAt}. `time` is a wall-clock HH:mm or null,
// isSecondOccurrence picks within the repeated hour of a daylight saving change, and sourceAt is the
// exact instant of the event that the field was filled from.
import { isPeriodExpired } from './clock.js';
import { diffEvents } from './corrections.js';
import {
    MINUTE_MS,
    addDays,
    toEpochMs,
    toInstant,
    toIsoString,
    toZonedDate,
    toZonedTime,
} from './dates.js';

const EMPTY_FIELD = { time: null, isSecondOccurrence: false, sourceAt: null };
const DAYLIGHT_SAVING_SHIFTS_MIN = [-60, -30, 0, 30, 60];

export const createEmptyBreak = () => ({ start: EMPTY_FIELD, end: EMPTY_FIELD });
export const createEmptyPeriod = () => ({
    clockIn: EMPTY_FIELD,
    clockOut: EMPTY_FIELD,
    breaks: [],
});

function floorToMinute(instant) {
    return Math.floor(toEpochMs(instant) / MINUTE_MS) * MINUTE_MS;
}

/** Returns the epoch milliseconds at which clocks show time on date: two in a repeated hour. */
function listOccurrences(date, time, timezone) {
    const baseMs = toEpochMs(toInstant(date, time, timezone));
    return DAYLIGHT_SAVING_SHIFTS_MIN.map(shiftMin => baseMs + shiftMin * MINUTE_MS).filter(
        epochMs => epochMs === baseMs || toZonedTime(epochMs, timezone) === time,
    );
}

function createField(at, timezone) {
    const time = toZonedTime(at, timezone);
    const [firstOccurrenceMs] = listOccurrences(toZonedDate(at, timezone), time, timezone);
    return { time, isSecondOccurrence: floorToMinute(at) > firstOccurrenceMs, sourceAt: at };
}

function hasPeriodEnded({ clockIn, clockOut }, instant) {
    return (
        clockOut.time !== null ||
        (clockIn.time !== null && isPeriodExpired(clockIn.sourceAt, instant))
    );
}

/** Returns [object, key] of the field that event belongs in, adding a period or break if needed. */
function locateField(periods, { type, at }) {
    if (periods.length === 0 || (type === 'in' && hasPeriodEnded(periods.at(-1), at))) {
        periods.push(createEmptyPeriod());
    }
    const period = periods.at(-1);
    if (type === 'in' || type === 'out') {
        return [period, type === 'in' ? 'clockIn' : 'clockOut'];
    }
    const lastBreak = period.breaks.at(-1);
    if (!lastBreak || (type === 'break_start' && lastBreak.end.time !== null)) {
        period.breaks.push(createEmptyBreak());
    }
    return [period.breaks.at(-1), type === 'break_start' ? 'start' : 'end'];
}

function listBaseEvents(recordedEvents, pendingCorrection) {
    if (!pendingCorrection) {
        return recordedEvents;
    }
    const { addedEvents } = diffEvents(pendingCorrection.recordedEvents, recordedEvents);
    return [...pendingCorrection.proposedEvents, ...addedEvents];
}

/**
 * Builds the draft of a day from its pending proposal, if any, and its recorded events. When two
 * events compete for a field the first stays, unless the second is one of the refused `conflicts`.
 */
export function createDraft({ recordedEvents, pendingCorrection, conflicts = [] }, timezone) {
    const events = [...listBaseEvents(recordedEvents, pendingCorrection), ...conflicts];
    const periods = [];
    for (const event of events.sort((a, b) => toEpochMs(a.at) - toEpochMs(b.at))) {
        const [owner, key] = locateField(periods, event);
        if (owner[key].time === null || conflicts.includes(event)) {
            owner[key] = createField(event.at, timezone);
        }
        const lastBreak = periods.at(-1).breaks.at(-1);
        if (event.type === 'out' && lastBreak?.end.time === null) {
            lastBreak.end = owner.clockOut;
        }
    }
    return events.length + recordedEvents.length === 0 ? [createEmptyPeriod()] : periods;
}

function resolveField(field, { date, timezone, notBeforeMs = -Infinity, isOptional = false }) {
    if (field.time === null) {
        return { ...field, minuteMs: undefined, isMissing: !isOptional };
    }
    const sameDayOccurrences = listOccurrences(date, field.time, timezone).filter(
        epochMs => epochMs >= notBeforeMs,
    );
    const isNextDay = sameDayOccurrences.length === 0;
    const occurrences = isNextDay
        ? listOccurrences(addDays(date, 1), field.time, timezone)
        : sameDayOccurrences;
    const minuteMs = occurrences.at(field.isSecondOccurrence ? -1 : 0);
    return { ...field, minuteMs, isNextDay, isAmbiguous: occurrences.length > 1, isMissing: false };
}

/**
 * Adds {minuteMs, isNextDay, isAmbiguous, isMissing} to every field. A clock-in is on `date`, and a
 * time before it is on the next day. A period that began at most maxOpenMs before `now` may stay open.
 */
export function resolveDraft(periods, { date, timezone, now, maxOpenMs }) {
    return periods.map(period => {
        const clockIn = resolveField(period.clockIn, { date, timezone });
        const isOpen =
            period.clockOut.time === null &&
            !clockIn.isMissing &&
            toEpochMs(now) - clockIn.minuteMs <= maxOpenMs;
        const options = { date, timezone, notBeforeMs: clockIn.minuteMs };
        return {
            clockIn,
            clockOut: resolveField(period.clockOut, { ...options, isOptional: isOpen }),
            breaks: period.breaks.map(({ start, end }) => ({
                start: resolveField(start, options),
                end: resolveField(end, { ...options, isOptional: isOpen }),
            })),
        };
    });
}

function listTypedFields({ clockIn, clockOut, breaks }) {
    return [
        { ...clockIn, type: 'in' },
        ...breaks.flatMap(({ start, end }) => [
            { ...start, type: 'break_start' },
            { ...end, type: 'break_end' },
        ]),
        { ...clockOut, type: 'out' },
    ];
}

export function isDraftComplete(resolvedPeriods) {
    return !resolvedPeriods.flatMap(listTypedFields).some(field => field.isMissing);
}

// The form shows no seconds, so a time within the minute of a recorded event means that event.
function findExactInstant({ type, minuteMs, sourceAt }, recordedEvents) {
    const matches = recordedEvents.filter(
        event => event.type === type && floorToMinute(event.at) === minuteMs,
    );
    const match = matches.find(event => event.at === sourceAt) ?? matches[0];
    return match?.at ?? toIsoString(minuteMs);
}

function sortByField(items, key) {
    return [...items].sort((a, b) => a[key].minuteMs - b[key].minuteMs);
}

/** Returns the proposedEvents of a complete, resolved draft. */
export function listDraftEvents(resolvedPeriods, recordedEvents) {
    const fields = sortByField(resolvedPeriods, 'clockIn')
        .flatMap(period =>
            listTypedFields({ ...period, breaks: sortByField(period.breaks, 'start') }),
        )
        .filter(field => field.time !== null);
    const events = [];
    for (const field of fields) {
        const at = findExactInstant(field, recordedEvents);
        const previousAt = events.at(-1)?.at ?? at;
        // A typed 17:00 that follows a recorded 17:00:40 is simultaneous with it, not earlier.
        const isEarlierBySeconds = at < previousAt && floorToMinute(previousAt) === field.minuteMs;
        events.push({ type: field.type, at: isEarlierBySeconds ? previousAt : at });
    }
    return events;
}
