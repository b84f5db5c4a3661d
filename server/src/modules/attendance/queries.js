// `days` is {yesterday, today}. Lists travel as JSON, which costs less to parse than a row per item.
import { sql } from 'kysely';
import { selectEpochMs } from '../../database/epochMs.js';
import { hideFromPlanner } from '../../database/planHints.js';

const passInstant = instant => hideFromPlanner(instant, 'timestamptz');

/**
 * Returns the manager's `people` by name, their approved `absences`, and today's `shifts` in order.
 * Shifts with equal times are one item, {start, end, employeeIds}.
 */
export async function readRoster(db, managerId, { yesterday, today }) {
    const { rows } = await sql`
        select to_json(ids) as ids, to_json(full_names) as full_names, to_json(revisions) as revisions, (
            select coalesce(json_agg(shift), '[]') from (
                select ${selectEpochMs('start_at')} as start, ${selectEpochMs('end_at')} as end,
                    array_agg(employee_id) as "employeeIds"
                from shifts
                where employee_id = any(roster.ids)
                    and start_at >= ${passInstant(yesterday.start)} and start_at < ${passInstant(today.end)}
                    and end_at > ${passInstant(today.start)}
                group by start_at, end_at
                order by start_at, end_at
            ) shift
        ) as shifts, (
            select coalesce(json_agg(absence), '[]') from (
                select employee_id as "employeeId", start_date as "startDate", end_date as "endDate",
                    start_half as "startHalf", end_half as "endHalf"
                from leave_requests
                where employee_id = any(roster.ids) and status = 'approved'
                    and end_date >= ${hideFromPlanner(yesterday.date, 'date')}
                    and start_date <= ${hideFromPlanner(today.date, 'date')}
            ) absence
        ) as absences
        from (
            select coalesce(array_agg(employee_id), '{}') as ids, array_agg(employee_name) as full_names,
                array_agg((
                    select revision from clock_timelines where employee_id = person.employee_id
                )) as revisions
            from (
                select employee_id, employee_name from employee_managers
                where manager_id = ${hideFromPlanner(managerId, 'uuid')} and is_employee_active
                order by employee_name, employee_id
            ) person
        ) roster
    `.execute(db);
    const [{ ids, fullNames, revisions, shifts, absences }] = rows;
    const people = ids.map((id, index) => ({
        id,
        fullName: fullNames[index],
        revision: revisions[index] ?? 0,
    }));
    return { people, shifts, absences };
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
