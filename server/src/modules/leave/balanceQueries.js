import { getInstantRange, toZonedDate } from '@noonbell/domain/dates.js';
import { LEAVE_KINDS, getYear } from '@noonbell/domain/leave.js';
import { buildLeaveBalances } from '@noonbell/domain/leaveBalances.js';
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

/**
 * Selects `allowances` and `requests` of the row of `employees`, as buildLeaveBalances takes them.
 * Only the balances from firstYear to lastYear are complete.
 */
export function buildUsageColumns({ firstYear = 1, lastYear = 9999 } = {}) {
    return sql`
        to_json(array(
            select json_build_object('leaveTypeId', leave_type_id, 'year', year, 'totalDays', total_days)
            from leave_allowances
            where employee_id = employees.id and year between ${firstYear} and ${lastYear}
            order by year
        )) as allowances,
        to_json(array(
            select json_build_object(
                'leaveTypeId', leave_type_id, 'status', status, 'countedDates', counted_dates,
                'startDate', start_date, 'endDate', end_date, 'startHalf', start_half, 'endHalf', end_half
            )
            from leave_requests
            where employee_id = employees.id and status in ('pending', 'approved')
                and end_date >= make_date(${firstYear}, 1, 1)
                and start_date <= make_date(${lastYear}, 12, 31)
        )) as requests
    `;
}

export async function listEmployeeBalances(db, employeeId) {
    const { rows } = await sql`
        select ${buildUsageColumns()} from employees where id = ${employeeId}
    `.execute(db);
    return buildLeaveBalances(rows[0]);
}

/** Returns {[status]: count} for the statuses that the employee's requests have. */
export async function countRequestsByStatus(db, employeeId) {
    const { rows } = await sql`
        select status, count(*) from leave_requests where employee_id = ${employeeId} group by status
    `.execute(db);
    return Object.fromEntries(rows.map(row => [row.status, row.count]));
}

function buildShiftStartsColumn(employee, { startDate, endDate }) {
    const { start, end } = getInstantRange(startDate, endDate, employee.timezone);
    return sql`
        to_json(array(
            select start_at from shifts
            where employee_id = ${employee.id} and start_at >= ${start} and start_at < ${end}
            order by start_at
        )) as shift_starts
    `;
}

function toDistinctDates(instants, timezone) {
    return [...new Set(instants.map(instant => toZonedDate(instant, timezone)))];
}

/** Returns the dates of range on which a shift of employee ({id, timezone}) starts. */
export async function listShiftDates(db, employee, range) {
    const { rows } = await sql`select ${buildShiftStartsColumn(employee, range)}`.execute(db);
    return toDistinctDates(rows[0].shiftStarts, employee.timezone);
}

/**
 * Reads, in one statement, the options of evaluateLeaveRequest for a new request of actor, and
 * `isIdInUse`. leaveType is null unless the company offers input.leaveTypeId.
 */
export async function readEvaluationInputs(db, actor, input) {
    const years = { firstYear: getYear(input.startDate), lastYear: getYear(input.endDate) };
    const { rows } = await sql`
        select work_week, ${buildUsageColumns(years)}, ${buildShiftStartsColumn(actor, input)},
            exists (select from leave_requests where id = ${input.id}) as is_id_in_use,
            to_json(array(
                select date from holidays
                where company_id = companies.id and date between ${input.startDate} and ${input.endDate}
            )) as holidays,
            (
                select json_build_object(
                    'id', id, 'countsAgainstAllowance', counts_against_allowance,
                    'requiresAttachment', requires_attachment
                )
                from leave_types
                where id = ${input.leaveTypeId} and company_id = companies.id and not archived
            ) as leave_type
        from employees
        join companies on companies.id = employees.company_id
        where employees.id = ${actor.id}
    `.execute(db);
    const { allowances, requests, shiftStarts, ...columns } = rows[0];
    return {
        ...columns,
        absences: requests,
        balances: buildLeaveBalances({ allowances, requests }),
        shiftDates: toDistinctDates(shiftStarts, actor.timezone),
    };
}
