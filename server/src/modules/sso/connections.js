import { createTextSchema } from '@noonbell/domain/schemas/common.js';
import { z } from 'zod';
import { runInTransaction } from '../../database/transaction.js';
import { parseInput } from '../../errors.js';
import { endCompanySsoSessions } from '../auth/sessions.js';
import { encryptClientSecret } from './clientSecrets.js';

export const SSO_CALLBACK_PATH = '/auth/sso/callback';

const DISCOVERY_PATH_PATTERN = /\/\.well-known\/openid-configuration$/;
// A loopback provider can be stored, but only a server with allowInsecureRequests will call it.
const ISSUER_PATTERN = /^(https:\/\/[^/?#@]+|http:\/\/127\.0\.0\.1:\d+)(\/[^?#]*)?$/;
const ISSUER_MESSAGE = 'Must be an https URL without a query, such as https://login.example.com';

const ssoConnectionSchema = z.object({
    issuer: z
        .url({ error: ISSUER_MESSAGE, abort: true })
        .max(500)
        .regex(ISSUER_PATTERN, ISSUER_MESSAGE)
        // Providers show the URL of the discovery document more prominently than the issuer.
        .overwrite(issuer => issuer.replace(DISCOVERY_PATH_PATTERN, '')),
    clientId: createTextSchema(500),
    clientSecret: createTextSchema(2000),
});

/** The redirect URI that a company registers with its provider. */
export function getSsoCallbackUrl(config) {
    return `${config.publicUrl}${SSO_CALLBACK_PATH}`;
}

/** Creates or replaces the connection of companyId. input is validated by ssoConnectionSchema. */
export async function saveSsoConnection(context, companyId, input) {
    const { issuer, clientId, clientSecret } = parseInput(ssoConnectionSchema, input);
    const encryptedClientSecret = encryptClientSecret(context.config, clientSecret);
    const columns = { issuer, clientId, encryptedClientSecret };
    await context.db
        .insertInto('ssoConnections')
        .values({ companyId, ...columns })
        .onConflict(conflict => conflict.column('companyId').doUpdateSet(columns))
        .execute();
}

/** Returns {issuer, clientId}, or undefined when companyId has no connection. */
export function findSsoConnection(context, companyId) {
    return context.db
        .selectFrom('ssoConnections')
        .select(['issuer', 'clientId'])
        .where('companyId', '=', companyId)
        .executeTakeFirst();
}

/**
 * Removes the connection with its identity links and ends the sessions that it opened. Returns false
 * when companyId had no connection.
 */
export function removeSsoConnection(rootContext, companyId) {
    return runInTransaction(rootContext, async context => {
        const { numDeletedRows } = await context.db
            .deleteFrom('ssoConnections')
            .where('companyId', '=', companyId)
            .executeTakeFirst();
        await endCompanySsoSessions(context, companyId);
        return numDeletedRows > 0;
    });
}

/**
 * Lets the next SSO sign-in link employeeId by email again, for a provider account that was
 * recreated with a new subject. Returns false when the employee had no link.
 */
export async function unlinkSsoIdentity(context, employeeId) {
    const { numDeletedRows } = await context.db
        .deleteFrom('ssoIdentities')
        .where('employeeId', '=', employeeId)
        .executeTakeFirst();
    return numDeletedRows > 0;
}
