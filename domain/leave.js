// A "period" is {startDate, endDate, startHalf, endHalf}. startHalf makes the first date afternoon
// only, and endHalf makes the last date morning only.
import { getIsoWeekday, listDates } from './dates.js';

export const LEAVE_KINDS = ['vacation', 'personal', 'sick'];
export const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'];

const HALF_DAY = 0.5;

/** Returns the dates of the range that are in workWeek (ISO weekdays) and not in holidays (dates). */
export function listCountedDates({ startDate, endDate, workWeek, holidays = [] }) {
    const holidayDates = new Set(holidays);
    return listDates(startDate, endDate).filter(
        date => workWeek.includes(getIsoWeekday(date)) && !holidayDates.has(date),
    );
}

/** Returns the days that period is charged for countedDates. A flag on another date has no effect. */
export function sumLeaveDays({ startDate, endDate, startHalf, endHalf }, countedDates) {
    const startDeduction = startHalf && countedDates.includes(startDate) ? HALF_DAY : 0;
    const endDeduction = endHalf && countedDates.includes(endDate) ? HALF_DAY : 0;
    return countedDates.length - startDeduction - endDeduction;
}

export function getYear(date) {
    return Number(date.slice(0, 4));
}

/** Returns the first and the last date of year. */
export function getYearRange(year) {
    return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns [{year, days}]: what period is charged in each year that has one of countedDates. */
export function listYearCharges(period, countedDates) {
    return [...new Set(countedDates.map(getYear))].map(year => {
        const datesOfYear = countedDates.filter(date => getYear(date) === year);
        return { year, days: sumLeaveDays(period, datesOfYear) };
    });
}

export function canCancelLeave({ status, startDate }, today) {
    return status === 'pending' || (status === 'approved' && startDate > today);
}
