import { runInTransaction } from '../../database/transaction.js';
import { ForbiddenError, NotFoundError, RequestError } from '../../errors.js';
import { enqueueMails } from '../mail/queue.js';
import { getAccount, listMemberships } from '../people/queries.js';
import { assertUncommonPassword } from './commonPasswords.js';
import { buildMail } from './mailTemplates.js';
import { InvalidCodeError, verifyPasswordCode } from './passwordCodes.js';
import { hashPassword, verifyPassword } from './passwords.js';
import * as queries from './queries.js';
import {
    CODE_ATTEMPT_LIMIT,
    DAILY_CODE_ATTEMPT_LIMIT,
    PASSWORD_ATTEMPT_LIMIT,
    consumeRateLimit,
    resetRateLimits,
} from './rateLimits.js';
import {
    DeactivatedError,
    assignSessionEmployee,
    createSession,
    endAccountSessions,
} from './sessions.js';

const ATTEMPT_LIMITS = [PASSWORD_ATTEMPT_LIMIT, CODE_ATTEMPT_LIMIT, DAILY_CODE_ATTEMPT_LIMIT];

/**
 * Checks credentials, then runs operation(context, account) in a transaction that excludes a
 * concurrent change of the password. Throws refusal when they are wrong.
 */
async function runWithVerifiedPassword(rootContext, { email, password, refusal }, operation) {
    await consumeRateLimit(rootContext, PASSWORD_ATTEMPT_LIMIT, email);
    const account = await queries.findAccountByEmail(rootContext.db, email);
    if (!(await verifyPassword(account?.passwordHash, password))) {
        throw refusal;
    }
    await resetRateLimits(rootContext, [PASSWORD_ATTEMPT_LIMIT], email);
    return runInTransaction(rootContext, async context => {
        if (!(await queries.lockUnchangedAccount(context.db, account))) {
            throw refusal;
        }
        return operation(context, account);
    });
}

/** The session has a company only when the account is active in exactly one. */
async function createPasswordSession(context, accountId) {
    const memberships = await listMemberships(context.db, accountId);
    const activeMemberships = memberships.filter(membership => membership.active);
    if (memberships.length > 0 && activeMemberships.length === 0) {
        throw new DeactivatedError();
    }
    const employeeId = activeMemberships.length === 1 ? activeMemberships[0].employeeId : null;
    return createSession(context, { accountId, employeeId, method: 'password' });
}

/** Returns a session token. */
export function signInWithPassword(rootContext, credentials) {
    const refusal = new RequestError(401, 'invalid_credentials', 'Wrong email or password');
    return runWithVerifiedPassword(rootContext, { ...credentials, refusal }, (context, account) =>
        createPasswordSession(context, account.id),
    );
}

/** Sets a first or forgotten password, ends the account's sessions and returns a new token. */
export async function resetPassword(rootContext, { email, code, newPassword }) {
    await assertUncommonPassword(newPassword, email);
    const accountId = await verifyPasswordCode(rootContext, { email, code });
    await resetRateLimits(rootContext, ATTEMPT_LIMITS, email);
    const passwordHash = await hashPassword(newPassword);
    return runInTransaction(rootContext, async context => {
        await queries.updatePasswordHash(context.db, accountId, passwordHash);
        // Of concurrent requests with the same code, only one deletes it. The others roll back.
        if (!(await queries.deletePasswordCode(context.db, accountId))) {
            throw new InvalidCodeError();
        }
        await endAccountSessions(context, accountId);
        return createPasswordSession(context, accountId);
    });
}

/** Replaces the password and ends every other session of the account. */
export async function changePassword(rootContext, session, { currentPassword, newPassword }) {
    if (session.method === 'sso') {
        throw new ForbiddenError('An SSO session cannot set the password');
    }
    const { email } = await getAccount(rootContext.db, session.accountId);
    await assertUncommonPassword(newPassword, email);
    // Not a 401, which would tell a client that its session has ended.
    const refusal = new RequestError(400, 'wrong_password', 'currentPassword is wrong');
    const credentials = { email, password: currentPassword, refusal };
    const notice = buildMail('passwordChanged', { email, language: session.actor.language });
    await runWithVerifiedPassword(rootContext, credentials, async (context, account) => {
        await queries.updatePasswordHash(context.db, account.id, await hashPassword(newPassword));
        await queries.deletePasswordCode(context.db, account.id);
        await endAccountSessions(context, account.id, { exceptSessionId: session.id });
        await enqueueMails(context, [notice]);
    });
}

/** Opens companyId in a session that has no company. Repeating the same choice succeeds. */
export async function selectCompany(context, session, { companyId }) {
    if (session.method === 'sso') {
        throw new ForbiddenError('An SSO session cannot select a company');
    }
    const memberships = await listMemberships(context.db, session.accountId);
    const membership = memberships.find(row => row.active && row.companyId === companyId);
    if (!membership) {
        throw new NotFoundError('Company');
    }
    if (!(await assignSessionEmployee(context, session.id, membership.employeeId))) {
        throw new ForbiddenError('The session already has another company');
    }
}
