import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createCompany } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { countConcurrentReplies, describeReply, listMails, signIn } from '../../support/signIn.js';

const server = setUpTestServer();

const commonPassword = dictionary['passwords-common'].findLast(word => word.length >= 8);

function changePassword(person, newPassword = randomUUID()) {
    const body = { currentPassword: person.password, newPassword };
    return server.request(person, 'POST /auth/password/change', body);
}

/** Returns length random characters from the 26 that begin at firstCharacter. */
function generatePassword(length, firstCharacter = 'a') {
    const firstCodePoint = firstCharacter.codePointAt(0);
    return String.fromCodePoint(
        ...Array.from(randomBytes(length), byte => firstCodePoint + (byte % 26)),
    );
}

for (const [description, password] of [
    ['8 lowercase letters', generatePassword(8)],
    ['128 emoji', generatePassword(128, '😀')],
    ['text with surrounding spaces', ` ${generatePassword(6)} `],
]) {
    test(`a password of ${description} is accepted and signs in`, async () => {
        const { employee } = await createCompany(server.context);

        await changePassword(employee, password);

        assert.equal((await signIn(server, { ...employee, password })).status, 200);
    });
}

for (const [description, password, expectedCode] of [
    ['7 emoji', generatePassword(7, '😀'), 'validation_failed'],
    ['129 letters', generatePassword(129), 'validation_failed'],
    ['a common word in capitals', commonPassword.toUpperCase(), 'common_password'],
    ['a repeated pair', generatePassword(2).repeat(5), 'common_password'],
    ['descending digits', [...Array(9).keys()].reverse().join(''), 'common_password'],
]) {
    test(`a password of ${description} is refused`, async () => {
        const { employee } = await createCompany(server.context);

        assert.equal(
            describeReply(await changePassword(employee, password)),
            `400 ${expectedCode}`,
        );
    });
}

test('a change keeps this session and ends the others', async () => {
    const { employee } = await createCompany(server.context);
    const { body: otherSession } = await signIn(server, employee);

    await changePassword(employee);

    assert.equal((await server.request(employee, 'GET /me')).status, 200);
    assert.equal((await server.request(otherSession, 'GET /me')).status, 401);
});

test('a change is reported to the owner by mail', async () => {
    const { employee } = await createCompany(server.context);

    await changePassword(employee);
    await server.runJobs();

    const subjects = listMails(server, employee).map(mail => mail.subject);
    assert.deepEqual(subjects, ['Your Noonbell password was changed']);
});

test('guesses of the current password are refused and limited', async () => {
    const { employee } = await createCompany(server.context);

    const counts = await countConcurrentReplies(12, () =>
        changePassword({ ...employee, password: randomUUID() }),
    );

    assert.deepEqual(counts, { '400 wrong_password': 10, '429 rate_limited': 2 });
});

test('of concurrent changes from the same password, one succeeds', async () => {
    const { employee } = await createCompany(server.context);

    const counts = await countConcurrentReplies(3, () => changePassword(employee));

    assert.deepEqual(counts, { 200: 1, '400 wrong_password': 2 });
});

test('no sign-in with the old password outlives a concurrent change', async () => {
    const { employee } = await createCompany(server.context);

    const [, ...signIns] = await Promise.all([
        changePassword(employee),
        ...Array.from({ length: 8 }, () => signIn(server, employee)),
    ]);

    const counts = await countConcurrentReplies(8, index =>
        server.request(signIns[index].body, 'GET /me'),
    );
    assert.deepEqual(counts, { '401 session_expired': 8 });
});
