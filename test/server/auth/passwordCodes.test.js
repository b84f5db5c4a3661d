import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@noonbell/domain/dates.js';
import { enqueueJob } from '../../../server/src/jobs/enqueue.js';
import { verifyPasswordCode } from '../../../server/src/modules/auth/passwordCodes.js';
import {
    assignNewEmail,
    createCompany,
    createEmployee,
    updateEmployee,
} from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import {
    ageRateLimits,
    countConcurrentReplies,
    describeReply,
    listMails,
    receiveCode,
    requestCode,
    signIn,
} from '../../support/signIn.js';

const server = setUpTestServer();

async function createEmployeeWithCode(overrides) {
    const { team } = await createCompany(server.context);
    const employee = await createEmployee(server.context, team, overrides);
    return { employee, code: await receiveCode(server, employee) };
}

function resetPassword({ email }, code, newPassword = randomUUID()) {
    return server.request(null, 'POST /auth/password/reset', { email, code, newPassword });
}

function sendWrongCodes(person, code, count) {
    const wrongCode = code === '000000' ? '000001' : '000000';
    return countConcurrentReplies(count, () => resetPassword(person, wrongCode));
}

test('a code signs an invited person in', async () => {
    const { employee, code } = await createEmployeeWithCode({ passwordHash: null });

    const { body: session } = await resetPassword(employee, code);

    assert.equal((await server.request(session, 'GET /me')).body.employee.id, employee.id);
});

test('a reset replaces the password', async () => {
    const { employee, code } = await createEmployeeWithCode();
    const password = randomUUID();

    await resetPassword(employee, code, password);

    assert.equal((await signIn(server, { ...employee, password })).status, 200);
    assert.equal((await signIn(server, employee)).status, 401);
});

test('a reset ends the other sign-ins', async () => {
    const { employee, code } = await createEmployeeWithCode();

    await resetPassword(employee, code);

    assert.equal(describeReply(await server.request(employee, 'GET /me')), '401 session_expired');
});

test('a reset lifts the limit that wrong passwords reached', async () => {
    const { employee, code } = await createEmployeeWithCode();
    const password = randomUUID();
    await countConcurrentReplies(11, () => signIn(server, { ...employee, password }));

    await resetPassword(employee, code, password);

    assert.equal((await signIn(server, { ...employee, password })).status, 200);
});

test('a code pasted with spaces is accepted', async () => {
    const { employee, code } = await createEmployeeWithCode();

    const reply = await resetPassword(employee, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    assert.equal(reply.status, 200);
});

test('a used code is refused', async () => {
    const { employee, code } = await createEmployeeWithCode();
    await resetPassword(employee, code);

    assert.equal(describeReply(await resetPassword(employee, code)), '400 invalid_code');
});

test('of concurrent uses of a code, one succeeds', async () => {
    const { employee, code } = await createEmployeeWithCode();

    const counts = await countConcurrentReplies(4, () => resetPassword(employee, code));

    assert.deepEqual(counts, { 200: 1, '400 invalid_code': 3 });
});

for (const [minutes, expected] of [
    [9, '200'],
    [10, '400 invalid_code'],
]) {
    test(`a code that is ${minutes} minutes old gets ${expected}`, async () => {
        const { employee, code } = await createEmployeeWithCode();

        server.clock.advance(minutes * MINUTE_MS);

        assert.equal(describeReply(await resetPassword(employee, code)), expected);
    });
}

test("a code does not open another person's account", async () => {
    const { code } = await createEmployeeWithCode();
    const { colleague } = await createCompany(server.context);

    assert.equal(describeReply(await resetPassword(colleague, code)), '400 invalid_code');
});

test('a code sent to a previous address is refused', async () => {
    const { employee, code } = await createEmployeeWithCode();
    const email = await assignNewEmail(server.context, employee);

    assert.equal(describeReply(await resetPassword({ email }, code)), '400 invalid_code');
});

test('a stored code cannot be verified without the secret key', async () => {
    const { employee, code } = await createEmployeeWithCode();
    const context = { ...server.context, config: { secretKey: randomUUID() } };

    await assert.rejects(verifyPasswordCode(context, { ...employee, code }), {
        code: 'invalid_code',
    });
});

test('the fifth try can succeed', async () => {
    const { employee, code } = await createEmployeeWithCode();
    await sendWrongCodes(employee, code, 4);

    assert.equal((await resetPassword(employee, code)).status, 200);
});

test('of concurrent guesses, only five are checked', async () => {
    const { employee, code } = await createEmployeeWithCode();

    const counts = await sendWrongCodes(employee, code, 30);

    assert.deepEqual(counts, { '400 invalid_code': 5, '429 rate_limited': 25 });
});

test("asking for a new code does not reset the account's count", async () => {
    const { employee, code } = await createEmployeeWithCode();
    await sendWrongCodes(employee, code, 5);

    const reply = await resetPassword(employee, await receiveCode(server, employee));

    assert.equal(describeReply(reply), '429 rate_limited');
});

test('a code stays refused after five wrong tries, even when the window has ended', async () => {
    const { employee, code } = await createEmployeeWithCode();
    await sendWrongCodes(employee, code, 5);

    await ageRateLimits(server, 15 * MINUTE_MS);

    assert.equal(describeReply(await resetPassword(employee, code)), '400 invalid_code');
});

test('a new code works 15 minutes after five wrong tries', async () => {
    const { employee, code } = await createEmployeeWithCode();
    await sendWrongCodes(employee, code, 5);

    await ageRateLimits(server, 15 * MINUTE_MS);

    assert.equal((await resetPassword(employee, await receiveCode(server, employee))).status, 200);
});

test('an account gets 20 guesses a day', async () => {
    const { employee, code } = await createEmployeeWithCode();
    for (let windowIndex = 0; windowIndex < 4; windowIndex += 1) {
        await sendWrongCodes(employee, code, 5);
        await ageRateLimits(server, 15 * MINUTE_MS);
    }

    assert.deepEqual(await sendWrongCodes(employee, code, 1), { '429 rate_limited': 1 });
});

test('an unknown address gets the same answers as a known one, and no mail', async () => {
    const { employee, code } = await createEmployeeWithCode();
    const unknownPerson = { email: `${randomUUID()}@example.com` };

    assert.deepEqual(
        await sendWrongCodes(unknownPerson, code, 6),
        await sendWrongCodes(employee, code, 6),
    );
    assert.deepEqual(
        (await requestCode(server, unknownPerson)).body,
        (await requestCode(server, employee)).body,
    );
    await server.runJobs();
    assert.deepEqual(listMails(server, unknownPerson), []);
});

test('an address can ask for five codes in 15 minutes', async () => {
    const { employee } = await createCompany(server.context);

    const counts = await countConcurrentReplies(7, () => requestCode(server, employee));

    assert.deepEqual(counts, { 200: 5, '429 rate_limited': 2 });
});

test('a refused password does not use up the code or its tries', async () => {
    const { employee, code } = await createEmployeeWithCode();

    const counts = await countConcurrentReplies(6, () =>
        resetPassword(employee, code, employee.email),
    );

    assert.deepEqual(counts, { '400 common_password': 6 });
    assert.equal((await resetPassword(employee, code)).status, 200);
});

test('a code does not sign a deactivated employee in', async () => {
    const { employee, code } = await createEmployeeWithCode();
    await updateEmployee(server.context, employee, { active: false });

    assert.equal(describeReply(await resetPassword(employee, code)), '403 employee_deactivated');
});

test('the cleanup job deletes expired rows and keeps the others', async () => {
    await createEmployeeWithCode();
    server.clock.advance(31 * DAY_MS);
    const { employee } = await createEmployeeWithCode();

    await enqueueJob(server.context, 'deleteExpiredCredentials', {});
    await server.runJobs();

    const listRows = tableName => server.db.selectFrom(tableName).selectAll().execute();
    assert.equal((await listRows('sessions')).length, 4);
    assert.deepEqual(
        (await listRows('passwordCodes')).map(row => row.accountId),
        [employee.accountId],
    );
    assert.deepEqual(await listRows('rateLimits'), []);
});
