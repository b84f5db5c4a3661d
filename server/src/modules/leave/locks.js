// Both locks are held until the transaction ends.
import { sql } from 'kysely';

const buildLockKey = id => sql`hashtextextended(${`leave:${id}`}, 0)`;

/** Serialises the leave writes of employee ({id, companyId}), and waits for a running recount. */
export async function lockEmployeeLeave(transaction, employee) {
    await sql`
        select pg_advisory_xact_lock_shared(${buildLockKey(employee.companyId)}),
            pg_advisory_xact_lock(${buildLockKey(employee.id)})
    `.execute(transaction);
}

/** Waits for the company's running leave writes, and blocks new ones. */
export async function lockCompanyLeave(transaction, companyId) {
    await sql`select pg_advisory_xact_lock(${buildLockKey(companyId)})`.execute(transaction);
}
