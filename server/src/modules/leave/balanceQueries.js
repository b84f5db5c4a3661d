import { getInstantRange, toZonedDate } from '@noonbell/domain/dates.js';
import { LEAVE_KINDS } from '@noonbell/domain/leave.js';
import { sql } from 'kysely';

/** Returns the types that can be requested, in the order of LEAVE_KINDS. */
export async function listActiveLeaveTypes(db, companyId) {
    const { rows } = await sql`
        select id, name, kind, counts_against_allowance, requires_attachment
        from leave_types
        where company_id = ${companyId} and not archived
        order by array_position(${LEAVE_KINDS}::text[], kind), not counts_against_allowance, name
    `.execute(db);
    return rows;
}

export function listAllowances(db, employeeId) {
    return db
        .selectFrom('leaveAllowances')
        .select(['leaveTypeId', 'year', 'totalDays'])
        .where('employeeId', '=', employeeId)
        .orderBy('year')
        .execute();
}

/** Returns the employee's pending and approved requests. */
export async function listChargedRequests(db, employeeId) {
    const { rows } = await sql`
        select leave_type_id, status, start_date, end_date, start_half, end_half,
            to_json(counted_dates) as counted_dates
        from leave_requests
        where employee_id = ${employeeId} and status in ('pending', 'approved')
    `.execute(db);
    return rows;
}

/** Returns {[status]: count} for the statuses that the employee's requests have. */
export async function countRequestsByStatus(db, employeeId) {
    const { rows } = await sql`
        select status, count(*) from leave_requests where employee_id = ${employeeId} group by status
    `.execute(db);
    return Object.fromEntries(rows.map(row => [row.status, row.count]));
}

/** Returns the dates on which a shift of employee ({id, timezone}) starts. */
export async function listShiftDates(db, employee, { startDate, endDate }) {
    const { start, end } = getInstantRange(startDate, endDate, employee.timezone);
    const { rows } = await sql`
        select start_at from shifts
        where employee_id = ${employee.id} and start_at >= ${start} and start_at < ${end}
        order by start_at
    `.execute(db);
    return [...new Set(rows.map(shift => toZonedDate(shift.startAt, employee.timezone)))];
}
