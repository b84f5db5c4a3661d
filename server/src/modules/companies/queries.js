import { sql } from 'kysely';

export function listCompanies(db) {
    return db.selectFrom('companies').selectAll().orderBy('name').execute();
}

export function findCompanyByName(db, name) {
    return db
        .selectFrom('companies')
        .selectAll()
        .where(sql`lower(name) = lower(${name})`)
        .executeTakeFirst();
}

export function insertCompany(db, values) {
    return db.insertInto('companies').values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateCompany(db, companyId, changes) {
    return db
        .updateTable('companies')
        .set(changes)
        .where('id', '=', companyId)
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Serialises changes to the company's people and teams until the transaction ends. */
export async function lockCompanyStaff(transaction, companyId) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`staff:${companyId}`}, 0))`.execute(
        transaction,
    );
}
