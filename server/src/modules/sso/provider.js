import { MINUTE_MS } from '@noonbell/domain/dates.js';
import * as openid from 'openid-client';
import { decryptClientSecret } from './clientSecrets.js';
import { getSsoCallbackUrl } from './connections.js';

const REQUEST_TIMEOUT_SECONDS = 10;
const DISCOVERY_LIFETIME_MS = 10 * MINUTE_MS;

const discoveriesByCompanyId = new Map();

// Saving a connection always changes encryptedClientSecret, so it identifies the cached version.
async function getClientConfiguration(context, connection) {
    const { companyId, issuer, clientId, encryptedClientSecret } = connection;
    const nowMs = context.clock.now().getTime();
    const cached = discoveriesByCompanyId.get(companyId);
    if (cached?.encryptedClientSecret.equals(encryptedClientSecret) && cached.expiresAtMs > nowMs) {
        return cached.configuration;
    }
    const clientSecret = decryptClientSecret(context.config, encryptedClientSecret);
    const configuration = await openid.discovery(
        new URL(issuer),
        clientId,
        clientSecret,
        undefined,
        {
            timeout: REQUEST_TIMEOUT_SECONDS,
            execute: context.sso?.allowInsecureRequests ? [openid.allowInsecureRequests] : [],
        },
    );
    const expiresAtMs = nowMs + DISCOVERY_LIFETIME_MS;
    discoveriesByCompanyId.set(companyId, { configuration, encryptedClientSecret, expiresAtMs });
    return configuration;
}

export async function buildAuthorizationUrl(context, connection, { state, nonce, serverVerifier }) {
    const url = openid.buildAuthorizationUrl(await getClientConfiguration(context, connection), {
        redirect_uri: getSsoCallbackUrl(context.config),
        scope: 'openid email',
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(serverVerifier),
        code_challenge_method: 'S256',
        // On a shared phone, the browser may still hold the previous person's provider session.
        prompt: 'login',
    });
    return url.href;
}

// A provider may give either email claim only through the userinfo endpoint.
async function fetchMissingClaims(configuration, tokens) {
    const claims = tokens.claims();
    const hasEmailClaims = 'email' in claims && 'email_verified' in claims;
    if (hasEmailClaims || !configuration.serverMetadata().userinfo_endpoint) {
        return {};
    }
    return openid.fetchUserInfo(configuration, tokens.access_token, claims.sub);
}

/**
 * Validates and redeems the provider's response, whose parameters are in query.
 * Returns {issuer, subject, email, isEmailUnverified}; email is undefined when the provider has none.
 */
export async function fetchIdentity(context, connection, { query, nonce, serverVerifier }) {
    const configuration = await getClientConfiguration(context, connection);
    const url = new URL(`${getSsoCallbackUrl(context.config)}?${new URLSearchParams(query)}`);
    const tokens = await openid.authorizationCodeGrant(configuration, url, {
        // The caller has matched query.state to a stored request.
        expectedState: query.state,
        expectedNonce: nonce,
        pkceCodeVerifier: serverVerifier,
    });
    const claims = { ...(await fetchMissingClaims(configuration, tokens)), ...tokens.claims() };
    return {
        issuer: claims.iss,
        subject: claims.sub,
        email: claims.email?.trim().toLowerCase(),
        // Amazon Cognito sends the claim as a string.
        isEmailUnverified: String(claims.email_verified) === 'false',
    };
}
