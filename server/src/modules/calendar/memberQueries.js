import { sql } from 'kysely';
import { buildNameSearchCondition, buildTeamMemberCondition } from '../people/conditions.js';

// A manager schedules the people that they manage, and themselves.
function buildSchedulableCondition(actor) {
    return sql`(
        id in (select employee_id from employee_managers where manager_id = ${actor.id})
        or (id = ${actor.id} and role = 'manager')
    )`;
}

/**
 * Returns {id, fullName, canSchedule} of a team's active members and its manager: the actor first,
 * then by name. With includesReports, it adds the actor's direct reports outside actorTeamIds.
 */
export async function listTeamMembers(
    db,
    actor,
    { teamId, actorTeamIds = [], includesReports = false, search = '' },
) {
    const { rows } = await sql`
        select id, full_name, ${buildSchedulableCondition(actor)} as can_schedule
        from employees
        where active
            and (
                ${buildTeamMemberCondition(teamId)}
                or (manager_id = ${includesReports ? actor.id : null} and team_id <> all(${actorTeamIds}::uuid[]))
            )
            and (${search} = '' or ${buildNameSearchCondition(search)})
        order by id <> ${actor.id}, full_name, id
    `.execute(db);
    return rows;
}

/** Returns {id, fullName} of those of employeeIds whose shifts the actor may change. */
export async function listSchedulablePeople(db, actor, employeeIds) {
    const { rows } = await sql`
        select id, full_name from employees
        where id = any(${employeeIds}::uuid[]) and active and ${buildSchedulableCondition(actor)}
        order by full_name, id
    `.execute(db);
    return rows;
}

/** Returns the teams whose calendars show employeeIds, and their direct managers. */
export async function findShiftAudience(db, employeeIds) {
    const { rows } = await sql`
        select
            array(
                select team_id from employees where id = any(${employeeIds}::uuid[])
                union select id from teams where manager_id = any(${employeeIds}::uuid[])
            ) as team_ids,
            array(
                select distinct manager_id from employees
                where id = any(${employeeIds}::uuid[]) and manager_id is not null
            ) as manager_ids
    `.execute(db);
    return rows[0];
}
