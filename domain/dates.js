// A "date" is a YYYY-MM-DD string with no time zone. An "instant" is an ISO string, a Date or epoch
// milliseconds. No function here depends on the time zone of the host.
import { memoizeByKey } from './memoize.js';
import { getZoneOffsetMs } from './zoneOffsets.js';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toEpochMs(instant) {
    return typeof instant === 'number' ? instant : new Date(instant).getTime();
}

export function toIsoString(instant) {
    return new Date(instant).toISOString();
}

const formatEpochDay = memoizeByKey(epochDay => toIsoString(epochDay * DAY_MS).slice(0, 10));

function toUtcDate(epochMs) {
    return formatEpochDay(Math.floor(epochMs / DAY_MS));
}

export function addDays(date, dayCount) {
    return toUtcDate(toEpochMs(date) + dayCount * DAY_MS);
}

/** Returns endDate minus startDate, in days. */
export function countDaysBetween(startDate, endDate) {
    return (toEpochMs(endDate) - toEpochMs(startDate)) / DAY_MS;
}

/** Returns every date from startDate to endDate, inclusive. */
export function listDates(startDate, endDate) {
    const length = countDaysBetween(startDate, endDate) + 1;
    return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** Returns 1 (Monday) to 7 (Sunday). */
export function getIsoWeekday(date) {
    return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the ISO week that contains date. */
export function getWeekStart(date) {
    return addDays(date, 1 - getIsoWeekday(date));
}

/** Returns the epoch milliseconds whose UTC fields are the wall clock of timezone at instant. */
function toWallClockMs(instant, timezone) {
    const epochMs = toEpochMs(instant);
    return epochMs + getZoneOffsetMs(epochMs, timezone);
}

/** Returns the date of instant in timezone. */
export function toZonedDate(instant, timezone) {
    return toUtcDate(toWallClockMs(instant, timezone));
}

/** Returns the wall-clock time (HH:mm) of instant in timezone. */
export function toZonedTime(instant, timezone) {
    return toIsoString(toWallClockMs(instant, timezone)).slice(11, 16);
}

/**
 * Returns the ISO instant at which clocks in timezone show time (HH:mm) on date. A time that occurs
 * twice is its first occurrence, and a time that is skipped moves forward by the gap.
 */
export function toInstant(date, time, timezone) {
    const wallClockMs = toEpochMs(`${date}T${time}:00Z`);
    const offsetBeforeMs = getZoneOffsetMs(wallClockMs - DAY_MS, timezone);
    const offsetAfterMs = getZoneOffsetMs(wallClockMs + DAY_MS, timezone);
    const isInForce = offsetMs => getZoneOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs;
    const isAfterChange =
        offsetAfterMs !== offsetBeforeMs && !isInForce(offsetBeforeMs) && isInForce(offsetAfterMs);
    return toIsoString(wallClockMs - (isAfterChange ? offsetAfterMs : offsetBeforeMs));
}

/** Returns the half-open range of instants [start, end) that covers the dates in timezone. */
export function getInstantRange(startDate, endDate, timezone) {
    return {
        start: toInstant(startDate, '00:00', timezone),
        end: toInstant(addDays(endDate, 1), '00:00', timezone),
    };
}

/** month is a YYYY-MM string. */
export function addMonths(month, monthCount) {
    const firstDay = new Date(`${month}-01`);
    firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
    return toIsoString(firstDay).slice(0, 7);
}

/** Returns the first and the last date of month (YYYY-MM). */
export function getMonthRange(month) {
    return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}
