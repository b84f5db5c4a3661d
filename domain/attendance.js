// The rules of the live attendance view. A `person` is an item of GET /attendance.
import { getAbsenceInterval } from './absences.js';
import { getClockStatus } from './clock.js';
import { DAY_MS, MINUTE_MS, toEpochMs, toZonedDate } from './dates.js';
import { containsInstant } from './schedule.js';
import { buildWorkDays } from './workTime.js';

const LATE_THRESHOLD_MS = 10 * MINUTE_MS;

/** Returns startMs if a period was open at startMs, else the time of the next clock-in, or null. */
function findArrivalMs(events, startMs) {
    const nextEvent = events.find(event => toEpochMs(event.at) > startMs);
    if (nextEvent && nextEvent.type !== 'in') {
        // The period's own `in` can precede the range of events.
        return startMs;
    }
    const earlierEvents = events.filter(event => toEpochMs(event.at) <= startMs);
    if (getClockStatus(earlierEvents, startMs).state !== 'off') {
        return startMs;
    }
    return nextEvent ? toEpochMs(nextEvent.at) : null;
}

function findAbsence(absences, instant, timezone) {
    return absences.find(absence =>
        containsInstant(getAbsenceInterval(absence, timezone), instant),
    );
}

/** Returns {isLate, lateMin}. lateMin is null unless the person has clocked in late. */
function evaluateLateness({ events, absences }, shift, { nowMs, timezone }) {
    const startMs = toEpochMs(shift.start);
    const deadlineMs = startMs + LATE_THRESHOLD_MS;
    const arrivalMs = findArrivalMs(events, startMs);
    const hasMissedDeadline = arrivalMs === null ? nowMs >= deadlineMs : arrivalMs > deadlineMs;
    const isLate = hasMissedDeadline && !findAbsence(absences, startMs, timezone);
    const hasArrivedLate = isLate && arrivalMs !== null;
    return {
        isLate,
        lateMin: hasArrivedLate ? Math.floor((arrivalMs - startMs) / MINUTE_MS) : null,
    };
}

/** Returns the latest started shift that began today or is still running. */
function findCurrentShift(shifts, { nowMs, todayStartMs }) {
    return shifts.findLast(
        ({ start, end }) =>
            toEpochMs(start) <= nowMs &&
            (toEpochMs(start) >= todayStartMs || toEpochMs(end) > nowMs),
    );
}

/**
 * Returns {status, isLate, lateMin, shift, absence} at time ({nowMs, todayStartMs, timezone}).
 * status is 'working', 'on_break', 'late' (no clock-in for the shift yet), 'absent' or 'off'.
 */
export function evaluateAttendance(person, time) {
    const shift = findCurrentShift(person.shifts, time);
    const lateness = shift
        ? evaluateLateness(person, shift, time)
        : { isLate: false, lateMin: null };
    const absence = findAbsence(person.absences, time.nowMs, time.timezone);
    const details = { ...lateness, shift, absence };

    const { state } = getClockStatus(person.events, time.nowMs);
    if (state !== 'off') {
        return { status: state, ...details };
    }
    if (lateness.isLate && lateness.lateMin === null) {
        return { status: 'late', ...details };
    }
    return { status: absence ? 'absent' : 'off', ...details };
}

/** Returns the latest WorkDay unless it was closed before today. */
export function findCurrentWorkDay(events, { nowMs, timezone }) {
    const workDay = buildWorkDays(events, { timezone, now: nowMs }).at(-1);
    const wasClosedBeforeToday =
        workDay?.state === 'closed' &&
        toZonedDate(workDay.lastOut, timezone) < toZonedDate(nowMs, timezone);
    return wasClosedBeforeToday ? undefined : workDay;
}

/**
 * Applies timeline, the payload of `attendance:changed`, when its revision is the newer one. The
 * payload is complete only for the last day, so older events of person are kept.
 */
export function applyTimeline(person, timeline) {
    if (!timeline || timeline.revision <= person.revision) {
        return person;
    }
    const { revision, events } = timeline;
    const rangeStartMs =
        events.length > 0
            ? Math.min(toEpochMs(events[0].at), toEpochMs(events.at(-1).at) - DAY_MS)
            : -Infinity;
    const olderEvents = person.events.filter(event => toEpochMs(event.at) < rangeStartMs);
    return { ...person, revision, events: [...olderEvents, ...events] };
}

/** filter is 'all' or a status. 'late' also matches people who have since clocked in. */
export function matchesAttendanceFilter(attendance, filter) {
    return filter === 'late' ? attendance.isLate : filter === 'all' || filter === attendance.status;
}
