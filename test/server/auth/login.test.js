import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@noonbell/domain/dates.js';
import { insertRow } from '../../../dev/server/records.js';
import { hashPassword } from '../../../server/src/modules/auth/passwords.js';
import { createCompany, createEmployee, updateEmployee } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { describeReply, signIn } from '../../support/signIn.js';

const server = setUpTestServer();

async function createAccount(password = randomUUID()) {
    const email = `${randomUUID()}@example.com`;
    await insertRow(server.db, 'accounts', { email, passwordHash: await hashPassword(password) });
    return { email, password };
}

async function signInWithTwoCompanies() {
    const first = await createCompany(server.context);
    const second = await createCompany(server.context);
    const { email } = first.employee;
    const secondEmployee = await createEmployee(server.context, second.team, { email });
    const { body: session } = await signIn(server, first.employee);
    return { first, second, secondEmployee, session };
}

function selectCompany(session, companyId) {
    return server.request(session, 'POST /auth/company', { companyId });
}

test("the token of a sign-in opens the employee's profile", async () => {
    const { employee, company } = await createCompany(server.context);

    const { body: session } = await signIn(server, employee);

    const { body: profile } = await server.request(session, 'GET /me');
    assert.deepEqual([profile.employee.id, profile.company.id], [employee.id, company.id]);
});

test('email matches whatever its case or surrounding spaces', async () => {
    const { employee } = await createCompany(server.context);

    const reply = await signIn(server, { ...employee, email: ` ${employee.email.toUpperCase()} ` });

    assert.equal(reply.status, 200);
});

test('a password matches however its accents are composed', async () => {
    const account = await createAccount(`é${randomUUID()}`);

    const reply = await signIn(server, { ...account, password: account.password.normalize('NFD') });

    assert.equal(reply.status, 200);
});

test('a wrong password, no password and an unknown address get the same answer', async () => {
    const { employee, team } = await createCompany(server.context);
    const invitee = await createEmployee(server.context, team, { passwordHash: null });

    for (const email of [employee.email, invitee.email, 'unknown@example.com']) {
        const { status, body } = await signIn(server, { email, password: randomUUID() });

        assert.deepEqual(
            { status, ...body },
            { status: 401, code: 'invalid_credentials', message: 'Wrong email or password' },
        );
    }
});

test('a token has 256 bits and is not stored', async () => {
    const { employee } = await createCompany(server.context);

    const { token } = (await signIn(server, employee)).body;

    const tokenBytes = Buffer.from(token, 'base64url');
    const sessions = await server.db.selectFrom('sessions').select('tokenHash').execute();
    const storedBytes = Buffer.concat(sessions.map(session => session.tokenHash));
    assert.equal(tokenBytes.length, 32);
    assert.ok(!storedBytes.includes(tokenBytes) && !storedBytes.includes(token));
});

test('a session lasts 30 days', async () => {
    const { employee } = await createCompany(server.context);

    server.clock.advance(30 * DAY_MS - MINUTE_MS);
    assert.equal(describeReply(await server.request(employee, 'GET /me')), '200');
    server.clock.advance(MINUTE_MS);
    assert.equal(describeReply(await server.request(employee, 'GET /me')), '401 session_expired');
});

test('signing out ends only that session', async () => {
    const { employee } = await createCompany(server.context);
    const { body: otherSession } = await signIn(server, employee);

    await server.request(employee, 'POST /auth/logout');

    assert.equal(describeReply(await server.request(employee, 'GET /me')), '401 session_expired');
    assert.equal(describeReply(await server.request(otherSession, 'GET /me')), '200');
});

test('the session of a deactivated employee is refused with the reason', async () => {
    const { employee } = await createCompany(server.context);
    await updateEmployee(server.context, employee, { active: false });

    const reply = await server.request(employee, 'GET /me');

    assert.equal(describeReply(reply), '403 employee_deactivated');
});

test('deactivation is revealed only to someone who knows the password', async () => {
    const { employee } = await createCompany(server.context);
    await updateEmployee(server.context, employee, { active: false });

    const wrongPasswordReply = await signIn(server, { ...employee, password: randomUUID() });

    assert.equal(describeReply(wrongPasswordReply), '401 invalid_credentials');
    assert.equal(describeReply(await signIn(server, employee)), '403 employee_deactivated');
});

test('an account without an employee signs in but reaches no company data', async () => {
    const { body: session } = await signIn(server, await createAccount());

    const { body: profile } = await server.request(session, 'GET /me');

    assert.deepEqual([profile.employee, profile.companies], [null, []]);
    assert.equal(
        describeReply(await server.request(session, 'GET /people')),
        '403 company_required',
    );
});

test('someone with two companies is offered both', async () => {
    const { first, second, session } = await signInWithTwoCompanies();

    const { body: profile } = await server.request(session, 'GET /me');

    assert.deepEqual(
        new Set(profile.companies.map(company => company.id)),
        new Set([first.company.id, second.company.id]),
    );
});

test('selecting a company opens the employee of that company', async () => {
    const { second, secondEmployee, session } = await signInWithTwoCompanies();

    await selectCompany(session, second.company.id);

    assert.equal((await server.request(session, 'GET /me')).body.employee.id, secondEmployee.id);
});

test('a selection can be repeated but not changed', async () => {
    const { first, second, session } = await signInWithTwoCompanies();
    await selectCompany(session, second.company.id);

    assert.equal(describeReply(await selectCompany(session, second.company.id)), '200');
    assert.equal(describeReply(await selectCompany(session, first.company.id)), '403 not_allowed');
});

test('a company of other people cannot be selected', async () => {
    const { session } = await signInWithTwoCompanies();
    const { company } = await createCompany(server.context);

    assert.equal(describeReply(await selectCompany(session, company.id)), '404 not_found');
});

test('a company that deactivated the person cannot be selected', async () => {
    const { second, secondEmployee, session } = await signInWithTwoCompanies();
    await updateEmployee(server.context, secondEmployee, { active: false });

    assert.equal(describeReply(await selectCompany(session, second.company.id)), '404 not_found');
});

test('a malformed company id is refused', async () => {
    const { session } = await signInWithTwoCompanies();

    assert.equal(describeReply(await selectCompany(session, 'acme')), '400 validation_failed');
});

test('someone who left one of two companies signs in to the other directly', async () => {
    const { first, secondEmployee } = await signInWithTwoCompanies();
    await updateEmployee(server.context, first.employee, { active: false });

    const { body: session } = await signIn(server, first.employee);

    assert.equal((await server.request(session, 'GET /me')).body.employee.id, secondEmployee.id);
});
