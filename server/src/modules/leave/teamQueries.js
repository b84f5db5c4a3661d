// No query here selects a leave type, note or attachment: colleagues receive these rows.
import { sql } from 'kysely';
import { buildTeamMemberCondition } from '../people/conditions.js';
import { buildCursorFilter } from './paging.js';

const MAX_NAMED_COLLEAGUES = 3;

/** Selects teamAbsenceSchema for a team's active members, its manager, and the reports of managerId. */
function buildTeamAbsenceSelect({ teamId, managerId = null, startDate, endDate }) {
    return sql`
        select request.id, request.employee_id, employees.full_name, request.start_date,
            request.end_date, request.start_half, request.end_half, request.status
        from employees
        join leave_requests request on request.employee_id = employees.id
        where employees.active
            and (${buildTeamMemberCondition(teamId)} or employees.manager_id = ${managerId})
            and request.status in ('pending', 'approved')
            and request.end_date >= ${startDate} and request.start_date <= ${endDate}
    `;
}

export async function listTeamAbsences(db, { cursor, limit, ...filter }) {
    const { rows } = await sql`
        ${buildTeamAbsenceSelect(filter)} and ${buildCursorFilter(cursor)}
        order by request.start_date, request.id
        limit ${limit}
    `.execute(db);
    return rows;
}

/** Returns {date, approvedCount, pendingCount} for each date on which somebody is absent. */
export async function countTeamAbsencesByDate(db, filter) {
    const { rows } = await sql`
        select absence.start_date + day_offset as date,
            count(distinct employee_id) filter (where status = 'approved') as approved_count,
            count(distinct employee_id) filter (where status = 'pending') as pending_count
        from (${buildTeamAbsenceSelect(filter)}) absence,
            generate_series(
                greatest(0, ${filter.startDate}::date - absence.start_date),
                least(absence.end_date, ${filter.endDate}::date) - absence.start_date
            ) day_offset
        group by date
        order by date
    `.execute(db);
    return rows;
}

/**
 * For requests of members of one team, returns the absences of the first few colleagues who are away
 * during each. A row has `requestId` and `colleagueCount`, the number of all such colleagues.
 */
export async function listOverlappingAbsences(db, teamId, requests) {
    const dates = requests.flatMap(request => [request.startDate, request.endDate]).sort();
    const filter = { teamId, startDate: dates[0], endDate: dates.at(-1) };
    const { rows } = await sql`
        with absence as materialized (
            select *, get_half_day_range(start_date, end_date, start_half, end_half) as half_days
            from (${buildTeamAbsenceSelect(filter)}) team_absence
        )
        select own.id as request_id, overlap.*
        from leave_requests own, lateral (
            select *, count(*) over () as colleague_count
            from (
                select distinct on (employee_id) * from absence
                where employee_id <> own.employee_id
                    and half_days && get_half_day_range(own.start_date, own.end_date, own.start_half, own.end_half)
                order by employee_id, start_date
            ) colleague
            order by start_date, full_name
            limit ${MAX_NAMED_COLLEAGUES}
        ) overlap
        where own.id = any(${requests.map(request => request.id)}::uuid[])
        order by overlap.start_date, overlap.full_name
    `.execute(db);
    return rows;
}
