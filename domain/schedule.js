// The rules of shifts and team events. An "interval" is a half-open range of instants {start, end}.
import { getAbsencePart } from './absences.js';
import {
    addDays,
    getInstantRange,
    getWeekStart,
    toEpochMs,
    toInstant,
    toIsoString,
    toZonedDate,
    toZonedTime,
} from './dates.js';

export function containsInstant({ start, end }, instant) {
    return toEpochMs(start) <= toEpochMs(instant) && toEpochMs(instant) < toEpochMs(end);
}

export function hasOverlap(first, second) {
    return (
        toEpochMs(first.start) < toEpochMs(second.end) &&
        toEpochMs(second.start) < toEpochMs(first.end)
    );
}

/** Returns a "day": date with the interval that it covers in timezone. */
export function getDay(date, timezone) {
    return { date, ...getInstantRange(date, date, timezone) };
}

/** Returns the Monday and the Sunday of the week that contains date. */
export function getWeekRange(date) {
    const startDate = getWeekStart(date);
    return { startDate, endDate: addDays(startDate, 6) };
}

function resolveInterval({ startDate, startTime, endDate, endTime }, timezone) {
    const start = toInstant(startDate, startTime, timezone);
    const end = toInstant(endDate, endTime, timezone);
    if (end > start) {
        return { start, end };
    }
    // A daylight saving gap moved start to or past end, so the wall-clock duration is kept instead.
    const durationMs =
        toEpochMs(`${endDate}T${endTime}Z`) - toEpochMs(`${startDate}T${startTime}Z`);
    return { start, end: toIsoString(toEpochMs(start) + durationMs) };
}

/** Returns the wall-clock {startDate, startTime, endDate, endTime} of an interval. */
export function toWallClock({ start, end }, timezone) {
    return {
        startDate: toZonedDate(start, timezone),
        startTime: toZonedTime(start, timezone),
        endDate: toZonedDate(end, timezone),
        endTime: toZonedTime(end, timezone),
    };
}

/** Returns the first and the last date that an interval covers. */
export function getCoveredDates({ start, end }, timezone) {
    return {
        startDate: toZonedDate(start, timezone),
        endDate: toZonedDate(toEpochMs(end) - 1, timezone),
    };
}

export function isOvernight({ startTime, endTime }) {
    return endTime < startTime;
}

export function getShiftInterval({ date, startTime, endTime }, timezone) {
    const endDate = isOvernight({ startTime, endTime }) ? addDays(date, 1) : date;
    return resolveInterval({ startDate: date, startTime, endDate, endTime }, timezone);
}

export function getEventInterval(event, timezone) {
    return event.allDay
        ? getInstantRange(event.startDate, event.endDate, timezone)
        : resolveInterval(event, timezone);
}

/** Moves interval one week later at the same wall-clock times. */
export function moveToNextWeek(interval, timezone) {
    const { startDate, endDate, ...times } = toWallClock(interval, timezone);
    const dates = { startDate: addDays(startDate, 7), endDate: addDays(endDate, 7) };
    return resolveInterval({ ...dates, ...times }, timezone);
}

/**
 * Returns 'absent', 'on_shift' or 'available' on day. Pending leave does not
 * count, and a shift outranks half a day of leave.
 */
export function getAvailability({ shifts, absences }, day) {
    const absentParts = absences
        .filter(absence => absence.status === 'approved')
        .map(absence => getAbsencePart(absence, day.date))
        .filter(Boolean);
    const isAbsentAllDay = absentParts.includes('full') || absentParts.length === 2;
    if (!isAbsentAllDay && shifts.some(shift => hasOverlap(shift, day))) {
        return 'on_shift';
    }
    return absentParts.length > 0 ? 'absent' : 'available';
}
