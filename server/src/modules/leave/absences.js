// What other features may read about leave. Date ranges include both ends.
import { sumLeaveDays } from '@noonbell/domain/leave.js';
import { sql } from 'kysely';

/** Returns pending and approved leave as colleagues may see it: without type, note or attachment. */
export async function listAbsences(db, { employeeIds, startDate, endDate }) {
    const { rows } = await sql`
        select id, employee_id, start_date, end_date, start_half, end_half, status
        from leave_requests
        where employee_id = any(${employeeIds}::uuid[]) and status in ('pending', 'approved')
            and end_date >= ${startDate} and start_date <= ${endDate}
        order by start_date, start_half, id
    `.execute(db);
    return rows;
}

export function listHolidays(db, companyId, { startDate, endDate }) {
    return db
        .selectFrom('holidays')
        .select(['date', 'name'])
        .where('companyId', '=', companyId)
        .where('date', '>=', startDate)
        .where('date', '<=', endDate)
        .orderBy('date')
        .execute();
}

/**
 * Returns {employeeId, date, days, leaveTypeName} for each date in the counted_dates of an approved
 * request. A morning and an afternoon of different requests give two items for one date.
 */
export async function listApprovedLeaveDays(db, company, { employeeIds, startDate, endDate }) {
    const { rows } = await sql`
        select employee_id, start_date, end_date, start_half, end_half,
            to_json(counted_dates) as counted_dates, leave_types.name as leave_type_name
        from leave_requests
        join leave_types on leave_types.id = leave_type_id and leave_types.company_id = ${company.id}
        where employee_id = any(${employeeIds}::uuid[]) and status = 'approved'
            and end_date >= ${startDate} and start_date <= ${endDate}
        order by employee_id, start_date, start_half
    `.execute(db);
    return rows.flatMap(({ employeeId, leaveTypeName, countedDates, ...period }) =>
        countedDates
            .filter(date => date >= startDate && date <= endDate)
            .map(date => ({ employeeId, date, days: sumLeaveDays(period, [date]), leaveTypeName })),
    );
}
