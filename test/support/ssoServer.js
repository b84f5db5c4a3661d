import { createHash, randomBytes } from 'node:crypto';
import { after } from 'node:test';
import { startOidcProvider } from '../../dev/server/oidcProvider.js';
import { createLogger } from '../../server/src/logger.js';
import { saveSsoConnection } from '../../server/src/modules/sso/connections.js';
import { createCompany } from './fixtures.js';
import { submitProviderLogin } from './oidcLogin.js';
import { setUpTestServer } from './server.js';

export function generateCodeVerifier() {
    return randomBytes(32).toString('base64url');
}

/** Gives a test file a server, its `logLines`, a local `provider` and the steps of an SSO sign-in. */
export async function setUpSsoServer() {
    const provider = await startOidcProvider();
    after(provider.stop);
    const logLines = [];
    const logger = createLogger('debug', { write: line => logLines.push(line) });
    const server = setUpTestServer({
        contextOverrides: { logger, sso: { allowInsecureRequests: true } },
    });

    const sso = {
        async createCompany(overrides) {
            const fixture = await createCompany(server.context, overrides);
            await saveSsoConnection(server.context, fixture.company.id, provider.connection);
            return fixture;
        },

        startSignIn(companyName, codeVerifier = generateCodeVerifier()) {
            const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
            return server.request(null, 'POST /auth/sso/start', { companyName, codeChallenge });
        },

        /** Returns {callbackPath, codeVerifier} after submitting the provider's form. */
        async visitProvider(company, formFields) {
            const codeVerifier = generateCodeVerifier();
            const { body } = await sso.startSignIn(company.name, codeVerifier);
            const callbackPath = await submitProviderLogin(body.authorizationUrl, formFields);
            return { callbackPath, codeVerifier };
        },

        /** Returns the `redirectUrl` for the app, and its `code` or `error`. */
        async requestCallback(callbackPath) {
            const redirectUrl = (await server.request(null, `GET ${callbackPath}`)).headers
                .location;
            return { redirectUrl, ...Object.fromEntries(new URL(redirectUrl).searchParams) };
        },

        /** Runs every step before the app redeems its code. */
        async authorizeLogin(company, login) {
            const visit = await sso.visitProvider(company, { login });
            return { ...visit, ...(await sso.requestCallback(visit.callbackPath)) };
        },

        redeemCode: ({ code, codeVerifier }) =>
            server.request(null, 'POST /auth/sso/token', { code, codeVerifier }),

        signIn: async (company, login) => sso.redeemCode(await sso.authorizeLogin(company, login)),
    };
    return { server, provider, logLines, sso };
}
