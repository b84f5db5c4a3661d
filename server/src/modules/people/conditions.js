// Conditions for queries that select from `employees` without an alias.
import { sql } from 'kysely';

/** Matches the members and the manager of the team. */
export function buildTeamMemberCondition(teamId) {
    return sql`(
        employees.team_id = ${teamId}
        or employees.id = (select manager_id from teams where teams.id = ${teamId})
    )`;
}

/** Matches the names that contain search, ignoring case and accents. */
export function buildNameSearchCondition(search) {
    return sql`strpos(lower(unaccent(employees.full_name)), lower(unaccent(${search}))) > 0`;
}
