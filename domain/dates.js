// A "date" is a YYYY-MM-DD string with no time zone. An "instant" is an ISO string, a Date or epoch
// milliseconds. No function here depends on the time zone of the host.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formattersByTimezone = new Map();

export function toEpochMs(instant) {
    return typeof instant === 'number' ? instant : new Date(instant).getTime();
}

export function toIsoString(instant) {
    return new Date(instant).toISOString();
}

export function addDays(date, dayCount) {
    return toIsoString(toEpochMs(date) + dayCount * DAY_MS).slice(0, 10);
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

// Intl is called directly: libraries that convert through a Date in the host's zone are one hour
// wrong around the host's own daylight saving changes.
function getZonedParts(instant, timezone) {
    if (!formattersByTimezone.has(timezone)) {
        const formatter = new Intl.DateTimeFormat('en-US', {
            timeZone: timezone,
            hourCycle: 'h23',
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            minute: '2-digit',
        });
        formattersByTimezone.set(timezone, formatter);
    }
    const formatted = formattersByTimezone.get(timezone).format(new Date(instant));
    const [month, day, year, hour, minute] = formatted.match(/\d+/g);
    return { year, month, day, hour, minute };
}

/** Returns the date of instant in timezone. */
export function toZonedDate(instant, timezone) {
    const { year, month, day } = getZonedParts(instant, timezone);
    return `${year}-${month}-${day}`;
}

/** Returns the wall-clock time (HH:mm) of instant in timezone. */
export function toZonedTime(instant, timezone) {
    const { hour, minute } = getZonedParts(instant, timezone);
    return `${hour}:${minute}`;
}

function getZoneOffsetMs(epochMs, timezone) {
    const { year, month, day, hour, minute } = getZonedParts(epochMs, timezone);
    return Date.UTC(year, month - 1, day, hour, minute) - epochMs;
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
