import { sql } from 'kysely';

/** Returns everyone in the company, leavers included, with their contracts oldest first. */
export async function listStaffRows(db, companyId) {
    const { rows } = await sql`
        select id, full_name, role, team_id, manager_id, job_title, department, start_date, language, active,
            (select email from accounts where accounts.id = account_id) as email,
            (select name from teams where teams.id = team_id) as team_name,
            (
                select json_agg(
                    json_build_object('effectiveDate', effective_date, 'hoursPerWeek', hours_per_week)
                    order by effective_date
                )
                from contracts where employee_id = employees.id
            ) as contracts
        from employees
        where company_id = ${companyId}
        order by full_name, email
    `.execute(db);
    return rows;
}

/** Returns a Map from each of emails to its account id. Missing accounts are created. */
export async function ensureAccounts(db, emails) {
    const { rows } = await sql`
        insert into accounts (email) select unnest(${emails}::text[])
        on conflict (email) do update set email = excluded.email
        returning id, email
    `.execute(db);
    return new Map(rows.map(({ id, email }) => [email, id]));
}

/** A person's manager must be stored already or be among people. */
export async function upsertEmployees(db, companyId, people) {
    await sql`
        insert into employees (id, company_id, account_id, full_name, role, team_id, manager_id,
            job_title, department, start_date, language, active)
        select id, ${companyId}, "accountId", "fullName", role, "teamId", "managerId",
            "jobTitle", department, "startDate", language, active
        from json_to_recordset(${JSON.stringify(people)}) as person (
            id uuid, "accountId" uuid, "fullName" text, role text, "teamId" uuid, "managerId" uuid,
            "jobTitle" text, department text, "startDate" date, language text, active boolean
        )
        on conflict (id) do update set
            full_name = excluded.full_name, role = excluded.role, team_id = excluded.team_id,
            manager_id = excluded.manager_id, job_title = excluded.job_title,
            department = excluded.department, start_date = excluded.start_date,
            language = excluded.language, active = excluded.active
    `.execute(db);
}

/** contracts are {employeeId, effectiveDate, hoursPerWeek}. */
export async function upsertContracts(db, contracts) {
    await sql`
        insert into contracts (employee_id, effective_date, hours_per_week)
        select * from json_to_recordset(${JSON.stringify(contracts)})
            as contract ("employeeId" uuid, "effectiveDate" date, "hoursPerWeek" numeric)
        on conflict (employee_id, effective_date) do update set hours_per_week = excluded.hours_per_week
    `.execute(db);
}

export function updateEmployeeAccount(db, employeeId, accountId) {
    return db.updateTable('employees').set({ accountId }).where('id', '=', employeeId).execute();
}

export async function deleteEmployeeSessions(db, employeeIds) {
    await sql`delete from sessions where employee_id = any(${employeeIds}::uuid[])`.execute(db);
}

export async function hasEmployeeWithEmail(db, companyId, email) {
    const { rows } = await sql`
        select 1 from employees
        where company_id = ${companyId} and account_id = (select id from accounts where email = ${email})
    `.execute(db);
    return rows.length > 0;
}

/** Counts the active people who have managerId as their own manager or as their team's. */
export async function countReports(db, managerId) {
    const { rows } = await sql`
        select count(*) from employees
        where active and id <> ${managerId}
            and (manager_id = ${managerId} or team_id in (select id from teams where manager_id = ${managerId}))
    `.execute(db);
    return rows[0].count;
}

/** Statistics from before a large import make each foreign key check scan a whole table. */
export async function refreshKeyStatistics(db) {
    await sql`analyze teams (id, company_id), employees (id, company_id)`.execute(db);
}
