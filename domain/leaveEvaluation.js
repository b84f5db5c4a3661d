import { doAbsencesOverlap, getAbsencePart } from './absences.js';
import { listCountedDates, listYearCharges, sumLeaveDays } from './leave.js';
import { findLeaveBalance, hasAllowance } from './leaveBalances.js';

function checkWorkingDays(period, days, shiftDates) {
    if (days > 0 || shiftDates.some(date => getAbsencePart(period, date))) {
        return null;
    }
    return { code: 'leave_no_working_days', message: 'The dates have no working day and no shift' };
}

function checkOverlap(period, absences) {
    const absence = absences.find(candidate => doAbsencesOverlap(candidate, period));
    if (!absence) {
        return null;
    }
    return {
        code: 'leave_overlap',
        message: `The dates overlap the request from ${absence.startDate} to ${absence.endDate}`,
    };
}

function checkAllowance({ year, days, balance }) {
    if (!hasAllowance(balance)) {
        return {
            code: 'leave_allowance_missing',
            message: `The leave type has no allowance for ${year}`,
            details: { year },
        };
    }
    const { remainingDays } = balance;
    if (days <= remainingDays) {
        return null;
    }
    return {
        code: 'leave_allowance_exceeded',
        message: `The request exceeds the allowance for ${year}: ${days} requested, ${remainingDays} remaining`,
        details: { year, requestedDays: days, remainingDays },
    };
}

/**
 * Applies the rules of a new request to period. holidays and shiftDates are dates, and absences are
 * the employee's pending and approved requests. Returns {countedDates, days, charges, refusal}:
 * charges is [{year, days, balance}] for a type that counts against the allowance, and refusal is
 * {code, message, details?} or undefined.
 */
export function evaluateLeaveRequest(
    period,
    { leaveType, workWeek, holidays, shiftDates, absences, balances },
) {
    const countedDates = listCountedDates({ ...period, workWeek, holidays });
    const days = sumLeaveDays(period, countedDates);
    const chargedDates = leaveType.countsAgainstAllowance ? countedDates : [];
    const charges = listYearCharges(period, chargedDates).map(charge => ({
        ...charge,
        balance: findLeaveBalance(balances, leaveType.id, charge.year),
    }));
    const refusal = [
        checkWorkingDays(period, days, shiftDates),
        checkOverlap(period, absences),
        ...charges.map(checkAllowance),
    ].find(Boolean);
    return { countedDates, days, charges, refusal };
}
