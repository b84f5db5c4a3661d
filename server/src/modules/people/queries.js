import { sql } from 'kysely';
import { buildNameSearchCondition, buildTeamMemberCondition } from './conditions.js';

export function listMemberships(db, accountId) {
    return db
        .selectFrom('employees')
        .innerJoin('companies', 'companies.id', 'employees.companyId')
        .select(['employees.id as employeeId', 'active', 'companyId', 'name as companyName'])
        .where('accountId', '=', accountId)
        .orderBy('name')
        .execute();
}

/** Returns the actor's own team, then the other teams that they manage. */
export async function listActorTeams(db, actor) {
    const { rows } = await sql`
        select id, name from teams
        where id = ${actor.teamId} or manager_id = ${actor.role === 'manager' ? actor.id : null}
        order by id <> ${actor.teamId}, name
    `.execute(db);
    return rows;
}

/** Returns the employee's contracts, oldest first. */
export function listContracts(db, employeeId) {
    return db
        .selectFrom('contracts')
        .select(['effectiveDate', 'hoursPerWeek'])
        .where('employeeId', '=', employeeId)
        .orderBy('effectiveDate')
        .execute();
}

/** Returns {id, fullName} of who decides the employee's requests now, or undefined. */
export function findApprover(db, employeeId) {
    return db
        .selectFrom('employeeApprovers')
        .innerJoin('employees', 'employees.id', 'employeeApprovers.approverId')
        .select(['employees.id', 'employees.fullName'])
        .where('employeeId', '=', employeeId)
        .executeTakeFirst();
}

/** True when managerId is the direct manager or the team manager of employeeId. */
export async function isManagerOf(db, managerId, employeeId) {
    const row = await db
        .selectFrom('employeeManagers')
        .select('employeeId')
        .where('managerId', '=', managerId)
        .where('employeeId', '=', employeeId)
        .executeTakeFirst();
    return Boolean(row);
}

export function getEmployeeDetails(db, employeeId) {
    return db
        .selectFrom('employees')
        .select(['jobTitle', 'department', 'startDate'])
        .where('id', '=', employeeId)
        .executeTakeFirstOrThrow();
}

export function getCompany(db, companyId) {
    return db
        .selectFrom('companies')
        .select(['id', 'name', 'timezone', 'country', 'workWeek'])
        .where('id', '=', companyId)
        .executeTakeFirstOrThrow();
}

export function getAccount(db, accountId) {
    return db
        .selectFrom('accounts')
        .select(['id', 'email'])
        .where('id', '=', accountId)
        .executeTakeFirstOrThrow();
}

export function updateEmployeeLanguage(db, employeeId, language) {
    return db.updateTable('employees').set({ language }).where('id', '=', employeeId).execute();
}

/** Returns active colleagues by name. search ignores case and accents; cursor is an employee id. */
export function searchPeople(db, actor, { search, scope, teamId, cursor, limit }) {
    const isManaged = sql`id in (
        select employee_id from employee_managers where manager_id = ${actor.id}
        union all select ${actor.id}::uuid
    )`;
    const followsCursor = sql`(full_name, id) > (
        select full_name, id from employees where id = ${cursor} and company_id = ${actor.companyId}
    )`;
    return db
        .selectFrom('employees')
        .select(['id', 'fullName', 'jobTitle'])
        .where('companyId', '=', actor.companyId)
        .where('active', 'is', true)
        .$if(search !== '', query => query.where(buildNameSearchCondition(search)))
        .$if(scope === 'managed', query => query.where(isManaged))
        .$if(teamId !== undefined, query => query.where(buildTeamMemberCondition(teamId)))
        .$if(cursor !== undefined, query => query.where(followsCursor))
        .orderBy('fullName')
        .orderBy('id')
        .limit(limit)
        .execute();
}
