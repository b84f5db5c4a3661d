// `days` is {yesterday, today}. Lists travel as JSON, which costs less to parse than a row per item.
import { sql } from 'kysely';
import { selectEpochMs } from '../../database/epochMs.js';
import { hideFromPlanner } from '../../database/planHints.js';

const passInstant = instant => hideFromPlanner(instant, 'timestamptz');

/** Returns the manager's `people` by name, with today's `shifts` and their approved `absences`. */
export async function readRoster(db, managerId, { yesterday, today }) {
    const { rows } = await sql`
        with person as (
            select employee_id as id, employee_name as "fullName", coalesce((
                select revision from clock_timelines where employee_id = employee_managers.employee_id
            ), 0) as revision
            from employee_managers
            where manager_id = ${hideFromPlanner(managerId, 'uuid')} and is_employee_active
            order by employee_name, employee_id
        ), shift as (
            select employee_id as "employeeId",
                ${selectEpochMs('start_at')} as start, ${selectEpochMs('end_at')} as end
            from shifts
            where employee_id = any(array(select id from person))
                and start_at >= ${passInstant(yesterday.start)} and start_at < ${passInstant(today.end)}
                and end_at > ${passInstant(today.start)}
            order by employee_id, start_at
        ), absence as (
            select employee_id as "employeeId", start_date as "startDate", end_date as "endDate",
                start_half as "startHalf", end_half as "endHalf"
            from leave_requests
            where employee_id = any(array(select id from person)) and status = 'approved'
                and end_date >= ${hideFromPlanner(yesterday.date, 'date')}
                and start_date <= ${hideFromPlanner(today.date, 'date')}
        )
        select (select coalesce(json_agg(person), '[]') from person) as people,
            (select coalesce(json_agg(shift), '[]') from shift) as shifts,
            (select coalesce(json_agg(absence), '[]') from absence) as absences
    `.execute(db);
    return rows[0];
}

/**
 * Returns the events of each of people ({id, nightShiftStart}), in order. Yesterday's events are
 * included only when its last period, or the shift of that period, crosses midnight.
 */
export async function listRecentEvents(db, people, { yesterday, today }) {
    const ids = people.map(person => person.id);
    const nightShiftStarts = people.map(person => person.nightShiftStart);
    const isOnTimeline = sql`employee_id = person.id and superseded_by_correction_id is null`;
    const crossesMidnight = sql`(
        select type <> 'out' or at > night_shift_start from clock_events
        where ${isOnTimeline} and at between ${yesterday.start} and ${today.start}
        order by at desc, sequence desc
        limit 1
    )`;
    const { rows } = await sql`
        select (
            select coalesce(json_agg(event), '[]')
            from (
                select type, ${selectEpochMs('at')} as at, lat is not null as "hasLocation"
                from clock_events
                where ${isOnTimeline} and at >= ${yesterday.start}
                    and at >= case when ${crossesMidnight} then ${yesterday.start} else ${today.start}::timestamptz end
                order by clock_events.at, sequence
            ) event
        ) as events
        from unnest(${ids}::uuid[], ${nightShiftStarts}::timestamptz[])
            with ordinality person (id, night_shift_start)
        order by ordinality
    `.execute(db);
    return rows.map(row => row.events);
}
