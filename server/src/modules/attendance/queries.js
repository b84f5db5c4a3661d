import { sql } from 'kysely';

/**
 * Returns the `people` of attendanceSchema as JSON text, by name. PostgreSQL builds the text in one
 * statement, because parsing and serialising it again would cost more than the query does.
 */
export async function readAttendanceJson(db, { managerId, yesterday, today }) {
    const { rows } = await sql`
        select coalesce(json_agg(person), '[]')::text as people
        from (
            select employee.id, employee.full_name as "fullName",
                coalesce((select revision from clock_timelines where employee_id = employee.id), 0) as revision,
                array(
                    select event from (
                        select type, at, lat is not null as "hasLocation"
                        from clock_events
                        where employee_id = employee.id and superseded_by_correction_id is null
                            and at >= ${yesterday.start}
                        order by at, sequence
                    ) event
                ) as events,
                array(
                    select shift from (
                        select start_at as start, end_at as end
                        from shifts
                        where employee_id = employee.id and end_at > ${today.start}
                            and start_at >= ${yesterday.start} and start_at < ${today.end}
                        order by start_at
                    ) shift
                ) as shifts,
                array(
                    select absence from (
                        select start_date as "startDate", end_date as "endDate",
                            start_half as "startHalf", end_half as "endHalf"
                        from leave_requests
                        where employee_id = employee.id and status = 'approved'
                            and end_date >= ${yesterday.date} and start_date <= ${today.date}
                    ) absence
                ) as absences
            from (
                select id, full_name from employees
                where active and id = any(array(
                    select employee_id from employee_managers where manager_id = ${managerId}
                ))
                order by full_name, id
            ) employee
        ) person
    `.execute(db);
    return rows[0].people;
}
