import { RequestError } from '../../errors.js';
import { listMemberships } from '../people/queries.js';
import { verifyPassword } from './passwords.js';
import { DeactivatedError, createSession } from './sessions.js';

/** Returns a session token. The session has a company only when the account has exactly one. */
export async function signInWithPassword(context, { email, password }) {
    const account = await context.db
        .selectFrom('accounts')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
    if (!(await verifyPassword(account?.passwordHash, password))) {
        throw new RequestError(401, 'invalid_credentials', 'Wrong email or password');
    }

    const memberships = await listMemberships(context.db, account.id);
    const activeMemberships = memberships.filter(membership => membership.active);
    if (memberships.length > 0 && activeMemberships.length === 0) {
        throw new DeactivatedError();
    }
    const employeeId = activeMemberships.length === 1 ? activeMemberships[0].employeeId : null;
    return createSession(context, { accountId: account.id, employeeId, method: 'password' });
}
