// An "absence" is {startDate, endDate, startHalf, endHalf}.
import { getInstantRange, toInstant } from './dates.js';

/** The wall-clock time at which a morning ends and an afternoon begins. */
const HALF_DAY_BOUNDARY_TIME = '13:00';

/** Returns the half-open range of ISO instants [start, end) that absence covers in timezone. */
export function getAbsenceInterval({ startDate, endDate, startHalf, endHalf }, timezone) {
    const { start, end } = getInstantRange(startDate, endDate, timezone);
    return {
        start: startHalf ? toInstant(startDate, HALF_DAY_BOUNDARY_TIME, timezone) : start,
        end: endHalf ? toInstant(endDate, HALF_DAY_BOUNDARY_TIME, timezone) : end,
    };
}

/** Returns the part of date that absence covers: 'full', 'morning', 'afternoon' or null. */
export function getAbsencePart({ startDate, endDate, startHalf, endHalf }, date) {
    if (date < startDate || date > endDate) {
        return null;
    }
    if (startHalf && date === startDate) {
        return 'afternoon';
    }
    return endHalf && date === endDate ? 'morning' : 'full';
}

function endsBefore(first, second) {
    const hasAdjacentHalfDays =
        first.endDate === second.startDate && first.endHalf && second.startHalf;
    return first.endDate < second.startDate || hasAdjacentHalfDays;
}

/** True when the two absences share at least a half day. */
export function doAbsencesOverlap(first, second) {
    return !endsBefore(first, second) && !endsBefore(second, first);
}
