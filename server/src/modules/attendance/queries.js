import { sql } from 'kysely';

// A subquery hides the value from the planner, which then reuses one plan instead of planning each call.
const wrapInstant = instant => sql`(select ${instant}::timestamptz)`;
const wrapDate = date => sql`(select ${date}::date)`;

function buildShiftsQuery({ yesterday, today }) {
    return sql`
        select min(start_at) as first_start,
            string_agg('{"start":' || to_json(start_at) || ',"end":' || to_json(end_at) || '}', ',') as json
        from (
            select start_at, end_at from shifts
            where employee_id = employee.id and end_at > ${wrapInstant(today.start)}
                and start_at >= ${wrapInstant(yesterday.start)} and start_at < ${wrapInstant(today.end)}
            order by start_at
        ) shift
    `;
}

// Yesterday's events are needed only when its last period, or the shift of that period, crosses
// midnight. The upper bound makes the planner estimate a short range.
function buildEventsQuery({ yesterday, today }) {
    const rangeStart = sql`coalesce((
        select case when type <> 'out' or at > shifts.first_start then ${wrapInstant(yesterday.start)} end
        from clock_events
        where employee_id = employee.id and superseded_by_correction_id is null
            and at >= ${wrapInstant(yesterday.start)} and at <= ${wrapInstant(today.start)}
        order by at desc, sequence desc
        limit 1
    ), ${wrapInstant(today.start)})`;
    return sql`
        select string_agg(
            '{"type":"' || type || '","at":' || to_json(at) || ',"hasLocation":' || (lat is not null) || '}', ','
        )
        from (
            select type, at, lat from clock_events
            where employee_id = employee.id and superseded_by_correction_id is null
                and at >= ${rangeStart} and at < ${wrapInstant('infinity')}
            order by at, sequence
        ) event
    `;
}

function buildAbsencesQuery({ yesterday, today }) {
    return sql`
        select json_agg(json_build_object(
            'startDate', start_date, 'endDate', end_date, 'startHalf', start_half, 'endHalf', end_half
        ))
        from leave_requests
        where employee_id = employee.id and status = 'approved'
            and end_date >= ${wrapDate(yesterday.date)} and start_date <= ${wrapDate(today.date)}
    `;
}

/**
 * Returns the `people` of attendanceSchema as JSON text, by name. The text is concatenated in one
 * statement, which saves building, parsing and serialising an object per event.
 */
export async function readAttendanceJson(db, { managerId, ...days }) {
    const { rows } = await sql`
        select concat('[', string_agg(concat(
            '{"id":"', employee.id, '","fullName":', to_json(full_name),
            ',"revision":', coalesce(revision, 0),
            ',"events":[', (${buildEventsQuery(days)}),
            '],"shifts":[', shifts.json,
            '],"absences":', coalesce((${buildAbsencesQuery(days)}), '[]'), '}'
        ), ','), ']') as people
        from (
            select id, full_name, revision
            from employees
            left join clock_timelines on employee_id = id
            where active and id in (
                select employee_id from employee_managers where manager_id = (select ${managerId}::uuid)
            )
            order by full_name, id
        ) employee
        cross join lateral (${buildShiftsQuery(days)}) shifts
    `.execute(db);
    return rows[0].people;
}
