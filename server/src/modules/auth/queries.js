import { sql } from 'kysely';

export function findAccountByEmail(db, email) {
    return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Locks the account until commit. Returns false when its password has changed since it was read. */
export async function lockUnchangedAccount(db, { id, passwordHash }) {
    const row = await db
        .selectFrom('accounts')
        .select('id')
        .where('id', '=', id)
        .where('passwordHash', '=', passwordHash)
        .forNoKeyUpdate()
        .executeTakeFirst();
    return Boolean(row);
}

export function updatePasswordHash(db, accountId, passwordHash) {
    return db.updateTable('accounts').set({ passwordHash }).where('id', '=', accountId).execute();
}

/** Returns the language of the account's employee, preferring an active one, or undefined. */
export async function findAccountLanguage(db, accountId) {
    const employee = await db
        .selectFrom('employees')
        .select('language')
        .where('accountId', '=', accountId)
        .orderBy('active', 'desc')
        .executeTakeFirst();
    return employee?.language;
}

export function upsertPasswordCode(db, accountId, { codeHash, expiresAt }) {
    const columns = { codeHash, expiresAt, attemptCount: 0 };
    return db
        .insertInto('passwordCodes')
        .values({ accountId, ...columns })
        .onConflict(conflict => conflict.column('accountId').doUpdateSet(columns))
        .execute();
}

/** Counts an attempt on the unexpired code of email. Returns {accountId, codeHash, attemptCount}. */
export async function recordCodeAttempt(db, email, now) {
    const { rows } = await sql`
        update password_codes set attempt_count = attempt_count + 1
        where account_id = (select id from accounts where email = ${email}) and expires_at > ${now}
        returning account_id, code_hash, attempt_count
    `.execute(db);
    return rows[0];
}

/** Returns false when accountId had no code. */
export async function deletePasswordCode(db, accountId) {
    const { numDeletedRows } = await db
        .deleteFrom('passwordCodes')
        .where('accountId', '=', accountId)
        .executeTakeFirst();
    return numDeletedRows > 0;
}
