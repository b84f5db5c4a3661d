// What other features may read about leave. Date ranges include both ends.
import { getInstantRange, toZonedDate } from '@noonbell/domain/dates.js';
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
 * Returns {employeeId, date, days, leaveTypeName} for each date of approved leave that was counted,
 * or that has a shift and 0 days. A morning and an afternoon of different requests give two items.
 */
export async function listApprovedLeaveDays(db, company, { employeeIds, startDate, endDate }) {
    const { start, end } = getInstantRange(startDate, endDate, company.timezone);
    const { rows } = await sql`
        select employee_id, start_date, end_date, start_half, end_half,
            to_json(counted_dates) as counted_dates, leave_types.name as leave_type_name,
            to_json(array(
                select start_at from shifts
                where employee_id = leave_requests.employee_id and start_at >= ${start} and start_at < ${end}
            )) as shift_starts
        from leave_requests
        join leave_types on leave_types.id = leave_type_id and leave_types.company_id = ${company.id}
        where employee_id = any(${employeeIds}::uuid[]) and status = 'approved'
            and end_date >= ${startDate} and start_date <= ${endDate}
        order by employee_id, start_date, start_half
    `.execute(db);
    return rows.flatMap(({ employeeId, leaveTypeName, countedDates, shiftStarts, ...period }) => {
        const missedShiftDates = shiftStarts
            .map(shiftStart => toZonedDate(shiftStart, company.timezone))
            .filter(date => date >= period.startDate && date <= period.endDate);
        return [...new Set([...countedDates, ...missedShiftDates])]
            .filter(date => date >= startDate && date <= endDate)
            .map(date => {
                const days = countedDates.includes(date) ? sumLeaveDays(period, [date]) : 0;
                return { employeeId, date, days, leaveTypeName };
            });
    });
}
