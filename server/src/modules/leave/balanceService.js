import { LEAVE_STATUSES } from '@noonbell/domain/leave.js';
import { findApprover } from '../people/queries.js';
import { listAbsences, listHolidays } from './absences.js';
import * as queries from './balanceQueries.js';
import { countRequestsAwaitingDecision } from './requestQueries.js';

export async function getLeaveSummary({ db }, actor) {
    const [leaveTypes, balances, counts, approver, awaitingDecisionCount] = await Promise.all([
        queries.listActiveLeaveTypes(db, actor.companyId),
        queries.listEmployeeBalances(db, actor.id),
        queries.countRequestsByStatus(db, actor.id),
        findApprover(db, actor.id),
        actor.role === 'manager' ? countRequestsAwaitingDecision(db, actor.id) : 0,
    ]);
    return {
        leaveTypes,
        balances,
        requestCounts: Object.fromEntries(
            LEAVE_STATUSES.map(status => [status, counts[status] ?? 0]),
        ),
        awaitingDecisionCount,
        approverName: approver?.fullName ?? null,
    };
}

export async function getLeaveCalendar({ db }, actor, range) {
    const [holidays, absences, shiftDates] = await Promise.all([
        listHolidays(db, actor.companyId, range),
        listAbsences(db, { employeeIds: [actor.id], ...range }),
        queries.listShiftDates(db, actor, range),
    ]);
    return { holidays, absences, shiftDates };
}
