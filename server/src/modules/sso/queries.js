import { sql } from 'kysely';

/** Ignores case, and ignores accents unless two companies differ only by them. */
export async function findConnectionByCompanyName(db, companyName) {
    const { rows } = await sql`
        select sso_connections.*
        from sso_connections
        join companies on companies.id = sso_connections.company_id
        where lower(unaccent(companies.name)) = lower(unaccent(${companyName}))
        order by lower(companies.name) = lower(${companyName}) desc
        limit 1
    `.execute(db);
    return rows[0];
}

export function getConnection(db, companyId) {
    return db
        .selectFrom('ssoConnections')
        .selectAll()
        .where('companyId', '=', companyId)
        .executeTakeFirstOrThrow();
}

export function insertRequest(db, request) {
    return db.insertInto('ssoRequests').values(request).execute();
}

/** Deletes and returns the unexpired request with stateHash, so it can be answered only once. */
export function consumeRequest(db, stateHash, now) {
    return db
        .deleteFrom('ssoRequests')
        .where('stateHash', '=', stateHash)
        .where('expiresAt', '>', now)
        .returningAll()
        .executeTakeFirst();
}

export function insertCode(db, code) {
    return db.insertInto('ssoCodes').values(code).execute();
}

/** Deletes the unexpired code. Returns {appChallenge, email, employeeId, accountId, active}. */
export async function consumeCode(db, codeHash, now) {
    const { rows } = await sql`
        with code as (
            delete from sso_codes where code_hash = ${codeHash} and expires_at > ${now} returning *
        )
        select code.app_challenge, code.email, code.employee_id, employees.account_id, employees.active
        from code
        left join employees on employees.id = code.employee_id
    `.execute(db);
    return rows[0];
}

export async function findLinkedEmployeeId(db, companyId, { issuer, subject }) {
    const { rows } = await sql`
        select link.employee_id
        from sso_identities link
        join employees on employees.id = link.employee_id
        join accounts on accounts.id = employees.account_id and accounts.email = link.email
        where link.company_id = ${companyId} and link.issuer = ${issuer} and link.subject = ${subject}
    `.execute(db);
    return rows[0]?.employeeId;
}

export async function findEmployeeIdByEmail(db, companyId, email) {
    const employee = await db
        .selectFrom('employees')
        .innerJoin('accounts', 'accounts.id', 'employees.accountId')
        .select('employees.id')
        .where('companyId', '=', companyId)
        .where('email', '=', email)
        .executeTakeFirst();
    return employee?.id;
}

/** Replaces a void link of the subject. Returns false when the employee has another subject. */
export async function linkIdentity(db, { companyId, employeeId, issuer, subject, email }) {
    const { numAffectedRows } = await sql`
        insert into sso_identities (company_id, issuer, subject, employee_id, email)
        select ${companyId}, ${issuer}, ${subject}, ${employeeId}, ${email}
        where not exists (
            select from sso_identities
            where employee_id = ${employeeId} and issuer = ${issuer} and email = ${email}
                and subject <> ${subject}
        )
        on conflict (company_id, issuer, subject)
            do update set employee_id = excluded.employee_id, email = excluded.email
    `.execute(db);
    return numAffectedRows > 0;
}
