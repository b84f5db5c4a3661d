import { sql } from 'kysely';

/** Returns {id, name, managerId, managerEmail, memberCount} by name. Leavers are not counted. */
export async function listTeams(db, companyId) {
    const { rows } = await sql`
        select teams.id, teams.name, teams.manager_id, accounts.email as manager_email,
            (select count(*) from employees where team_id = teams.id and active) as member_count
        from teams
        left join employees manager on manager.id = teams.manager_id
        left join accounts on accounts.id = manager.account_id
        where teams.company_id = ${companyId}
        order by teams.name
    `.execute(db);
    return rows;
}

/** teams are {id, name, managerId?}. */
export async function upsertTeams(db, companyId, teams) {
    await sql`
        insert into teams (id, company_id, name, manager_id)
        select id, ${companyId}, name, "managerId"
        from json_to_recordset(${JSON.stringify(teams)}) as team (id uuid, name text, "managerId" uuid)
        on conflict (id) do update set name = excluded.name, manager_id = excluded.manager_id
    `.execute(db);
}
