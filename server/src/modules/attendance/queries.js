// These queries return parts of attendanceSchema as JSON text, which saves building, validating and
// serialising an object per event. `days` is {yesterday, today}.
import { sql } from 'kysely';

// A subquery hides the value from the planner, which then reuses one plan instead of planning each call.
const wrapValue = (value, type) => sql`(select ${value}::${sql.raw(type)})`;
const wrapInstant = instant => wrapValue(instant, 'timestamptz');
const selectEpochMs = column => sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;

/** Returns {id, revision, nightShiftStart, fieldsJson} by name. fieldsJson has all but `events`. */
export async function listManagedPeople(db, managerId, { yesterday, today }) {
    const { rows } = await sql`
        select employee.id, revision, shifts.night_shift_start, concat(
            '"id":"', employee.id, '","fullName":', to_json(full_name), ',"revision":', revision,
            ',"shifts":[', shifts.json, '],"absences":', coalesce(absences.json, '[]')
        ) as fields_json
        from (
            select id, full_name, coalesce(revision, 0) as revision
            from employees
            left join clock_timelines on employee_id = id
            where active and id in (
                select employee_id from employee_managers
                where manager_id = ${wrapValue(managerId, 'uuid')}
            )
        ) employee
        cross join lateral (
            select (min(start_at) filter (where start_at < ${today.start}))::text as night_shift_start,
                string_agg(concat(
                    '{"start":', ${selectEpochMs('start_at')}, ',"end":', ${selectEpochMs('end_at')}, '}'
                ), ',') as json
            from (
                select start_at, end_at from shifts
                where employee_id = employee.id and end_at > ${wrapInstant(today.start)}
                    and start_at >= ${wrapInstant(yesterday.start)} and start_at < ${wrapInstant(today.end)}
                order by start_at
            ) shift
        ) shifts
        cross join lateral (
            select json_agg(json_build_object(
                'startDate', start_date, 'endDate', end_date, 'startHalf', start_half, 'endHalf', end_half
            )) as json
            from leave_requests
            where employee_id = employee.id and status = 'approved'
                and end_date >= ${wrapValue(yesterday.date, 'date')}
                and start_date <= ${wrapValue(today.date, 'date')}
        ) absences
        order by full_name, employee.id
    `.execute(db);
    return rows;
}

/**
 * Returns {eventsJson} for each of people, in order. Yesterday's events are included only when its
 * last period, or the shift of that period, crosses midnight.
 */
export async function listRecentEvents(db, people, { yesterday, today }) {
    const ids = people.map(person => person.id);
    const nightShiftStarts = people.map(person => person.nightShiftStart);
    const isOnTimeline = sql`employee_id = person.id and superseded_by_correction_id is null`;
    const { rows } = await sql`
        select array_to_string(array(
            select concat(
                '{"type":"', type, '","at":', ${selectEpochMs('at')},
                case type when 'in' then ',"hasLocation":' || (lat is not null) end, '}'
            )
            from clock_events
            where ${isOnTimeline} and at >= coalesce((
                select case when type <> 'out' or at > night_shift_start then ${yesterday.start}::timestamptz end
                from clock_events
                where ${isOnTimeline} and at between ${yesterday.start} and ${today.start}
                order by at desc, sequence desc
                limit 1
            ), ${today.start}) and at >= ${yesterday.start}
            order by at, sequence
        ), ',') as events_json
        from unnest(${ids}::uuid[], ${nightShiftStarts}::timestamptz[])
            with ordinality person (id, night_shift_start)
        order by ordinality
    `.execute(db);
    return rows;
}
