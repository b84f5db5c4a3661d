import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@noonbell/domain/dates.js';
import {
    findSsoConnection,
    saveSsoConnection,
} from '../../../server/src/modules/sso/connections.js';
import { startSso } from '../../../server/src/modules/sso/service.js';
import { createCompany } from '../../support/fixtures.js';
import { submitProviderLogin } from '../../support/oidcLogin.js';
import {
    countConcurrentReplies,
    describeReply,
    receiveCode,
    signIn,
} from '../../support/signIn.js';
import { generateCodeVerifier, setUpSsoServer } from '../../support/ssoServer.js';

const { server, provider, logLines, sso } = await setUpSsoServer();

async function authorizeEmployee() {
    const { company, employee } = await sso.createCompany();
    return sso.authorizeLogin(company, employee.email);
}

test('the redirect to the app carries only a code, which is not a session token', async () => {
    const { redirectUrl, code } = await authorizeEmployee();

    assert.equal(redirectUrl, `com.noonbell.app:/sso?code=${code}`);
    assert.equal((await server.request({ token: code }, 'GET /me')).status, 401);
});

test('the company name matches whatever its case, accents or surrounding spaces', async () => {
    await sso.createCompany({ name: 'Café Peña' });

    assert.equal((await sso.startSignIn(' CAFE pena ')).status, 200);
});

test('a company without SSO and an unknown company get the same answer', async () => {
    const { company } = await createCompany(server.context);

    const reply = await sso.startSignIn(company.name);

    assert.equal(describeReply(reply), '404 sso_not_configured');
    assert.deepEqual((await sso.startSignIn('Unknown')).body, reply.body);
});

test('a code signs in once, even when it is replayed concurrently', async () => {
    const grant = await authorizeEmployee();

    const counts = await countConcurrentReplies(4, () => sso.redeemCode(grant));

    assert.deepEqual(counts, { 200: 1, '400 sso_expired': 3 });
});

test('a wrong verifier is refused and uses up the code', async () => {
    const grant = await authorizeEmployee();

    const reply = await sso.redeemCode({ ...grant, codeVerifier: generateCodeVerifier() });

    assert.equal(describeReply(reply), '400 sso_expired');
    assert.equal(describeReply(await sso.redeemCode(grant)), '400 sso_expired');
});

for (const [seconds, expected] of [
    [59, '200'],
    [60, '400 sso_expired'],
]) {
    test(`a code that is ${seconds} seconds old gets ${expected}`, async () => {
        server.clock.set(new Date());
        const grant = await authorizeEmployee();

        server.clock.advance(seconds * SECOND_MS);

        assert.equal(describeReply(await sso.redeemCode(grant)), expected);
    });
}

test("a replay of the provider's response is refused", async () => {
    const { callbackPath } = await authorizeEmployee();

    assert.equal((await sso.requestCallback(callbackPath)).error, 'sso_expired');
});

test('a response without a state is refused', async () => {
    assert.equal((await sso.requestCallback('/auth/sso/callback?code=abc')).error, 'sso_expired');
});

test('a response after 15 minutes is refused', async () => {
    const { company, employee } = await sso.createCompany();
    const { callbackPath } = await sso.visitProvider(company, { login: employee.email });

    server.clock.advance(15 * MINUTE_MS);

    assert.equal((await sso.requestCallback(callbackPath)).error, 'sso_expired');
});

for (const parameterName of ['nonce', 'code_challenge']) {
    test(`a response to a request with another ${parameterName} is refused`, async () => {
        const { company, employee } = await sso.createCompany();
        const url = new URL((await sso.startSignIn(company.name)).body.authorizationUrl);
        url.searchParams.set(parameterName, generateCodeVerifier());

        const callbackPath = await submitProviderLogin(url, { login: employee.email });

        assert.equal((await sso.requestCallback(callbackPath)).error, 'sso_failed');
    });
}

test('cancelling at the provider returns to the app with the reason', async () => {
    const { company } = await sso.createCompany();

    const { callbackPath } = await sso.visitProvider(company, { cancel: '' });

    assert.equal((await sso.requestCallback(callbackPath)).error, 'sso_denied');
});

test('a replaced client secret applies at once, and its refusal is logged with the reason', async () => {
    const { company, employee } = await sso.createCompany();
    await sso.signIn(company, employee.email);
    await saveSsoConnection(server.context, company.id, {
        ...provider.connection,
        clientSecret: randomUUID(),
    });

    const { error } = await sso.authorizeLogin(company, employee.email);

    assert.equal(error, 'sso_failed');
    assert.match(
        logLines.find(line => line.includes(company.id)),
        /invalid_client/,
    );
});

test('by default, a provider on plain HTTP is not used', async () => {
    const { company } = await sso.createCompany();
    const input = { companyName: company.name, codeChallenge: generateCodeVerifier() };

    await assert.rejects(startSso({ ...server.context, sso: undefined }, input), {
        code: 'sso_failed',
    });
});

test('an issuer without HTTPS cannot be saved', async () => {
    const { company } = await createCompany(server.context);
    const connection = { ...provider.connection, issuer: 'http://login.example.com' };

    await assert.rejects(
        saveSsoConnection(server.context, company.id, connection),
        /issuer: Must be an https URL/,
    );
});

test('the client secret is neither stored readable nor returned', async () => {
    const { company } = await sso.createCompany();
    const { clientSecret, ...publicFields } = provider.connection;

    const rows = await server.db.selectFrom('ssoConnections').selectAll().execute();

    assert.ok(rows.every(row => !row.encryptedClientSecret.includes(clientSecret)));
    assert.deepEqual(await findSsoConnection(server.context, company.id), publicFields);
});

test('no token, code, password or secret reaches the debug log', async () => {
    const { company, employee } = await sso.createCompany();
    const grant = await sso.authorizeLogin(company, employee.email);
    const secrets = [
        grant.code,
        new URL(grant.callbackPath, server.url).searchParams.get('code'),
        (await sso.redeemCode(grant)).body.token,
        (await signIn(server, employee)).body.token,
        await receiveCode(server, employee),
        employee.password,
        employee.token,
        provider.connection.clientSecret,
    ];
    await server.connectSocket(employee);
    await server.request(employee, 'POST /auth/logout');

    const loggedWords = new Set(logLines.join('').match(/[\w-]+/g));
    assert.ok(loggedWords.has('sendPasswordCode'));
    assert.deepEqual(
        secrets.filter(secret => loggedWords.has(secret)),
        [],
    );
});
