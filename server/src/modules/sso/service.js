// SSO has two PKCE exchanges: the server's with the provider, and the app's with the server.
import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { RequestError } from '../../errors.js';
import {
    DeactivatedError,
    computeExpiry,
    createSession,
    generateToken,
    hashToken,
} from '../auth/sessions.js';
import { buildAuthorizationUrl, fetchIdentity } from './provider.js';
import * as queries from './queries.js';

const APP_REDIRECT_URL = 'com.noonbell.app:/sso';
const REQUEST_LIFETIME_MS = 15 * MINUTE_MS;
const CODE_LIFETIME_MS = MINUTE_MS;

function logFailure(context, error, companyId) {
    // The message of an openid-client error is generic. The OAuth error code or the cause is specific.
    const reason = error.error ?? error.cause?.message;
    context.logger.warn({ err: error, reason, companyId }, 'SSO sign-in failed');
}

/** Returns the provider URL to open in the browser. It takes no email, so it reveals no account. */
export async function startSso(context, { companyName, codeChallenge }) {
    const connection = await queries.findConnectionByCompanyName(context.db, companyName);
    if (!connection) {
        throw new RequestError(404, 'sso_not_configured', 'No company with companyName uses SSO');
    }
    const { companyId } = connection;
    const state = generateToken();
    const checks = { nonce: generateToken(), serverVerifier: generateToken() };
    await queries.insertRequest(context.db, {
        ...checks,
        stateHash: hashToken(state),
        companyId,
        appChallenge: codeChallenge,
        expiresAt: computeExpiry(context, REQUEST_LIFETIME_MS),
    });
    try {
        return await buildAuthorizationUrl(context, connection, { ...checks, state });
    } catch (error) {
        logFailure(context, error, companyId);
        throw new RequestError(502, 'sso_failed', 'Discovery of the SSO provider failed');
    }
}

/** Returns the employee of companyId that identity belongs to, or null. Email only links once. */
async function resolveEmployeeId(db, companyId, identity) {
    const linkedEmployeeId = await queries.findLinkedEmployeeId(db, companyId, identity);
    if (linkedEmployeeId) {
        return linkedEmployeeId;
    }
    if (!identity.email || identity.isEmailUnverified) {
        throw new RequestError(403, 'sso_email_unverified', 'The provider gave no verified email');
    }
    const employeeId = await queries.findEmployeeIdByEmail(db, companyId, identity.email);
    if (!employeeId) {
        return null;
    }
    if (!(await queries.linkIdentity(db, { ...identity, companyId, employeeId }))) {
        throw new RequestError(403, 'sso_identity_mismatch', 'The employee has another subject');
    }
    return employeeId;
}

async function issueAppCode(context, request, query) {
    const { companyId, appChallenge, nonce, serverVerifier } = request;
    const connection = await queries.getConnection(context.db, companyId);
    const identity = await fetchIdentity(context, connection, { query, nonce, serverVerifier });
    const code = generateToken();
    await queries.insertCode(context.db, {
        codeHash: hashToken(code),
        companyId,
        employeeId: await resolveEmployeeId(context.db, companyId, identity),
        email: identity.email ?? '',
        appChallenge,
        expiresAt: computeExpiry(context, CODE_LIFETIME_MS),
    });
    return code;
}

async function buildRedirectParams(context, query) {
    const stateHash = hashToken(query.state);
    const request = await queries.consumeRequest(context.db, stateHash, context.clock.now());
    if (!request) {
        return { error: 'sso_expired' };
    }
    if (query.error === 'access_denied') {
        return { error: 'sso_denied' };
    }
    try {
        return { code: await issueAppCode(context, request, query) };
    } catch (error) {
        logFailure(context, error, request.companyId);
        return { error: error instanceof RequestError ? error.code : 'sso_failed' };
    }
}

/** Handles the provider's response. Returns the app's deep link, with a `code` or an `error`. */
export async function completeSso(context, query) {
    const params = new URLSearchParams(await buildRedirectParams(context, query));
    return `${context.sso?.appRedirectUrl ?? APP_REDIRECT_URL}?${params}`;
}

/** Returns a session token. Any attempt consumes code, even one with a wrong codeVerifier. */
export async function redeemSsoCode(context, { code, codeVerifier }) {
    const grant = await queries.consumeCode(context.db, hashToken(code), context.clock.now());
    if (grant?.appChallenge !== hashToken(codeVerifier).toString('base64url')) {
        throw new RequestError(
            400,
            'sso_expired',
            'code is used or expired, or codeVerifier is wrong',
        );
    }
    const { accountId, employeeId, email } = grant;
    // No session is created, because a provider has no authority over an account outside its company.
    if (!employeeId) {
        const message = 'Your account is not linked to a company';
        throw new RequestError(403, 'sso_not_linked', message, { email });
    }
    if (!grant.active) {
        throw new DeactivatedError();
    }
    return createSession(context, { accountId, employeeId, method: 'sso' });
}
