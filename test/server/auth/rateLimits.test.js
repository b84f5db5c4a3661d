import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@noonbell/domain/dates.js';
import argon2 from 'argon2';
import { insertRow } from '../../../dev/server/records.js';
import { IP_ADDRESS_LIMIT } from '../../../server/src/modules/auth/rateLimits.js';
import { createCompany } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import {
    ageRateLimits,
    countConcurrentReplies,
    describeReply,
    signIn,
} from '../../support/signIn.js';

// Requests are injected, so these documentation addresses are only labels and are never contacted.
const PROXY_ADDRESS = '192.0.2.1';

const server = setUpTestServer({ variables: { TRUSTED_PROXIES: PROXY_ADDRESS } });

async function postFrom(remoteAddress, options) {
    const reply = await server.app.inject({ method: 'POST', remoteAddress, ...options });
    return { status: reply.statusCode, body: reply.json() };
}

function signInFrom(remoteAddress, { email, password }, headers) {
    return postFrom(remoteAddress, { url: '/auth/login', payload: { email, password }, headers });
}

function sendWrongPasswords({ email }, count) {
    return countConcurrentReplies(count, index =>
        signInFrom(`198.51.100.${index}`, { email, password: randomUUID() }),
    );
}

function exhaustAddressLimit(address) {
    const { keyPrefix, points } = IP_ADDRESS_LIMIT;
    const expire = Date.now() + 10 * MINUTE_MS;
    return insertRow(server.db, 'rateLimits', { key: `${keyPrefix}:${address}`, points, expire });
}

test('of concurrent password guesses from many addresses, only ten are checked', async () => {
    const { employee } = await createCompany(server.context);

    const counts = await sendWrongPasswords(employee, 25);

    assert.deepEqual(counts, { '401 invalid_credentials': 10, '429 rate_limited': 15 });
});

test('an unknown email is limited like a known one', async () => {
    const counts = await sendWrongPasswords({ email: 'unknown@example.com' }, 11);

    assert.deepEqual(counts, { '401 invalid_credentials': 10, '429 rate_limited': 1 });
});

test('the right password is refused for the time that the refusal states', async () => {
    const { employee } = await createCompany(server.context);
    await sendWrongPasswords(employee, 10);

    const refusal = await signIn(server, employee);
    await ageRateLimits(server, refusal.body.retryAfterMinutes * MINUTE_MS);

    assert.equal(describeReply(refusal), '429 rate_limited');
    assert.equal((await signIn(server, employee)).status, 200);
});

test('a successful sign-in resets the count', async () => {
    const { employee } = await createCompany(server.context);
    await sendWrongPasswords(employee, 9);

    await signIn(server, employee);

    assert.deepEqual(await sendWrongPasswords(employee, 2), { '401 invalid_credentials': 2 });
});

test('500 people behind one address sign in, each after a typing mistake', async () => {
    const password = randomUUID();
    // Minimal cost parameters keep 1,000 verifications fast.
    const passwordHash = await argon2.hash(password, {
        memoryCost: 1024,
        timeCost: 2,
        parallelism: 1,
    });
    const accounts = Array.from({ length: 500 }, (_, index) => ({
        email: `office-${index}@example.com`,
        passwordHash,
    }));
    await server.db.insertInto('accounts').values(accounts).execute();
    const batchSize = 50;

    for (let offset = 0; offset < accounts.length; offset += batchSize) {
        const counts = await countConcurrentReplies(batchSize, async index => {
            const { email } = accounts[offset + index];
            await signInFrom('203.0.113.1', { email, password: randomUUID() });
            return signInFrom('203.0.113.1', { email, password });
        });

        assert.deepEqual(counts, { 200: batchSize });
    }
});

test('an address and an account at their limits can still clock in', async () => {
    const { employee } = await createCompany(server.context);
    await sendWrongPasswords(employee, 11);
    await exhaustAddressLimit('203.0.113.2');

    const reply = await postFrom('203.0.113.2', {
        url: '/clock-events',
        headers: { authorization: `Bearer ${employee.token}` },
        payload: { id: randomUUID(), type: 'in', at: new Date(), createdOffline: false },
    });

    assert.equal(reply.status, 200);
});

test('behind a trusted proxy, the limit applies to the forwarded address', async () => {
    const { employee } = await createCompany(server.context);
    await exhaustAddressLimit('203.0.113.3');

    const limited = await signInFrom(PROXY_ADDRESS, employee, { 'x-forwarded-for': '203.0.113.3' });
    const other = await signInFrom(PROXY_ADDRESS, employee, { 'x-forwarded-for': '203.0.113.4' });

    assert.deepEqual([limited.status, other.status], [429, 200]);
});

test('X-Forwarded-For from another sender is ignored', async () => {
    const { employee } = await createCompany(server.context);
    await exhaustAddressLimit('203.0.113.5');

    const reply = await signInFrom('203.0.113.5', employee, { 'x-forwarded-for': '203.0.113.6' });

    assert.equal(reply.status, 429);
});
