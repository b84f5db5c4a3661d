import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import Provider from 'oidc-provider';
import { SSO_CALLBACK_PATH } from '../../server/src/modules/sso/connections.js';

const CLIENT_ID = 'noonbell-development';
const LIFETIME_SECONDS = 3600;
const EXPIRING_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
const LOGIN_PAGE = readFileSync(new URL('./oidcLoginPage.html', import.meta.url), 'utf8');

// The built-in adapter is shared by every provider in the process, and prints a warning.
function createMemoryAdapter() {
    const payloads = new Map();
    return {
        upsert: async (id, payload) => payloads.set(id, payload),
        find: async id => payloads.get(id),
        findByUid: async uid => [...payloads.values()].find(payload => payload.uid === uid),
        consume: async id => Object.assign(payloads.get(id), { consumed: true }),
        destroy: async id => payloads.delete(id),
        revokeByGrantId: async grantId =>
            payloads.forEach((payload, id) => payload.grantId === grantId && payloads.delete(id)),
    };
}

function createProvider({ issuer, clientSecret }, claimsByLogin) {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    return new Provider(issuer, {
        adapter: createMemoryAdapter,
        clients: [
            {
                client_id: CLIENT_ID,
                client_secret: clientSecret,
                token_endpoint_auth_method: 'client_secret_post',
                // The loopback redirect URI of a native client matches any port.
                application_type: 'native',
                redirect_uris: [`http://127.0.0.1${SSO_CALLBACK_PATH}`],
            },
        ],
        claims: { email: ['email', 'email_verified'] },
        findAccount: (_koaContext, login) => ({
            accountId: login,
            claims: () => ({
                sub: login,
                email: login,
                email_verified: true,
                ...claimsByLogin.get(login),
            }),
        }),
        cookies: { keys: [randomUUID()] },
        jwks: { keys: [privateKey.export({ format: 'jwk' })] },
        features: { devInteractions: { enabled: false } },
        ttl: Object.fromEntries(EXPIRING_MODELS.map(model => [model, LIFETIME_SECONDS])),
        renderError(koaContext, details) {
            koaContext.body = details;
        },
    });
}

async function buildInteractionResult(provider, form) {
    if (form.has('cancel')) {
        return { error: 'access_denied' };
    }
    const accountId = form.get('login').toLowerCase();
    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid email');
    return { login: { accountId }, consent: { grantId: await grant.save() } };
}

function createLoginMiddleware(provider) {
    return async (koaContext, next) => {
        const { path, method, req, res } = koaContext;
        if (!path.startsWith('/interaction/')) {
            await next();
        } else if (method === 'GET') {
            koaContext.body = LOGIN_PAGE;
        } else {
            const form = new URLSearchParams(await readText(req));
            const result = await buildInteractionResult(provider, form);
            koaContext.redirect(await provider.interactionResult(req, res, result));
        }
    };
}

/**
 * Starts an OpenID provider on a free loopback port. The login that is typed becomes the subject and
 * the verified email, unless `claimsByLogin` has other claims for it.
 * Returns {connection: {issuer, clientId, clientSecret}, claimsByLogin, stop}.
 */
export async function startOidcProvider() {
    const httpServer = createServer().listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    const issuer = `http://127.0.0.1:${httpServer.address().port}`;
    const connection = { issuer, clientId: CLIENT_ID, clientSecret: randomUUID() };
    const claimsByLogin = new Map();

    const provider = createProvider(connection, claimsByLogin);
    provider.use(createLoginMiddleware(provider));
    httpServer.on('request', provider.callback());

    async function stop() {
        httpServer.close().closeAllConnections();
        await once(httpServer, 'close');
    }

    return { connection, claimsByLogin, stop };
}
