import { listYearCharges } from './leave.js';

const FIELDS_BY_STATUS = { approved: 'usedDays', pending: 'pendingDays' };

export function findLeaveBalance(balances, leaveTypeId, year) {
    return balances.find(balance => balance.leaveTypeId === leaveTypeId && balance.year === year);
}

/**
 * Returns one employee's {leaveTypeId, year, totalDays, usedDays, pendingDays, remainingDays} for
 * each type and year that has an allowance or a charge. requests are the pending and approved ones,
 * with countedDates. totalDays and remainingDays are null without an allowance.
 */
export function buildLeaveBalances({ allowances, requests }) {
    const balances = allowances.map(allowance => ({ ...allowance, usedDays: 0, pendingDays: 0 }));
    for (const request of requests) {
        const { leaveTypeId, status, countedDates } = request;
        for (const { year, days } of listYearCharges(request, countedDates)) {
            if (!findLeaveBalance(balances, leaveTypeId, year)) {
                balances.push({ leaveTypeId, year, totalDays: null, usedDays: 0, pendingDays: 0 });
            }
            findLeaveBalance(balances, leaveTypeId, year)[FIELDS_BY_STATUS[status]] += days;
        }
    }
    return balances.map(balance => {
        const { totalDays, usedDays, pendingDays } = balance;
        const remainingDays = totalDays === null ? null : totalDays - usedDays - pendingDays;
        return { ...balance, remainingDays };
    });
}

export function hasAllowance(balance) {
    return balance !== undefined && balance.totalDays !== null;
}
