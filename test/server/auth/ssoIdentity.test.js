import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
    removeSsoConnection,
    unlinkSsoIdentity,
} from '../../../server/src/modules/sso/connections.js';
import {
    assignNewEmail,
    createCompany,
    createEmployee,
    updateEmployee,
} from '../../support/fixtures.js';
import { describeReply } from '../../support/signIn.js';
import { setUpSsoServer } from '../../support/ssoServer.js';

const { server, provider, sso } = await setUpSsoServer();

/** Registers a provider user with a new subject, and returns its login. */
function createProviderUser(claims) {
    const login = randomUUID();
    provider.claimsByLogin.set(login, claims);
    return login;
}

async function fetchSsoProfile(company, login) {
    const { body: session } = await sso.signIn(company, login);
    return (await server.request(session, 'GET /me')).body;
}

test('the first sign-in links by email, whatever its case', async () => {
    const { company, employee } = await sso.createCompany();
    const login = createProviderUser({ email: employee.email.toUpperCase() });

    const profile = await fetchSsoProfile(company, login);

    assert.deepEqual([profile.employee.id, profile.account.signInMethod], [employee.id, 'sso']);
});

test('a provider that omits email_verified can link', async () => {
    const { company, employee } = await sso.createCompany();
    const login = createProviderUser({ email: employee.email, email_verified: undefined });

    assert.equal((await fetchSsoProfile(company, login)).employee.id, employee.id);
});

for (const [description, claims] of [
    ['an email marked false', { email_verified: false }],
    ['an email marked "false"', { email_verified: 'false' }],
    ['no email', { email: undefined }],
]) {
    test(`an identity with ${description} is not linked`, async () => {
        const { company, employee } = await sso.createCompany();
        const login = createProviderUser({ email: employee.email, ...claims });

        assert.equal((await sso.authorizeLogin(company, login)).error, 'sso_email_unverified');
    });
}

test("one company's provider cannot name another company's employee", async () => {
    const { company } = await sso.createCompany();
    const other = await sso.createCompany();
    await sso.signIn(other.company, other.employee.email);

    const reply = await sso.signIn(company, other.employee.email);

    assert.equal(describeReply(reply), '403 sso_not_linked');
});

test('someone who was not invited is told so after proving their identity', async () => {
    const { company } = await sso.createCompany();

    const { body } = await sso.signIn(company, 'stranger@example.com');

    assert.deepEqual(body, {
        code: 'sso_not_linked',
        message: 'Your account is not linked to a company',
        email: 'stranger@example.com',
    });
});

test("a linked subject keeps its employee when it claims a colleague's email", async () => {
    const { company, employee, manager } = await sso.createCompany();
    const login = createProviderUser({ email: employee.email });
    await sso.signIn(company, login);

    provider.claimsByLogin.set(login, { email: manager.email });

    assert.equal((await fetchSsoProfile(company, login)).employee.id, employee.id);
});

test("a second subject with a linked employee's email is refused", async () => {
    const { company, employee } = await sso.createCompany();
    await sso.signIn(company, employee.email);

    const { error } = await sso.authorizeLogin(
        company,
        createProviderUser({ email: employee.email }),
    );

    assert.equal(error, 'sso_identity_mismatch');
});

test('after unlinking, a new subject can link', async () => {
    const { company, employee } = await sso.createCompany();
    await sso.signIn(company, employee.email);

    await unlinkSsoIdentity(server.context, employee.id);

    const login = createProviderUser({ email: employee.email });
    assert.equal((await fetchSsoProfile(company, login)).employee.id, employee.id);
});

test("correcting an employee's email moves the link to the owner of the new address", async () => {
    const { company, employee } = await sso.createCompany();
    await sso.signIn(company, employee.email);

    const email = await assignNewEmail(server.context, employee);

    assert.equal(describeReply(await sso.signIn(company, employee.email)), '403 sso_not_linked');
    assert.equal((await fetchSsoProfile(company, email)).employee.id, employee.id);
});

test("an SSO session cannot open the person's other company", async () => {
    const { company, employee } = await sso.createCompany();
    const other = await createCompany(server.context);
    await createEmployee(server.context, other.team, { email: employee.email });
    const { body: session } = await sso.signIn(company, employee.email);

    const reply = await server.request(session, 'POST /auth/company', {
        companyId: other.company.id,
    });

    const { body: profile } = await server.request(session, 'GET /me');
    assert.equal(describeReply(reply), '403 not_allowed');
    assert.deepEqual([profile.company.id, profile.companies], [company.id, []]);
});

test("an SSO session cannot set the account's password", async () => {
    const { company, employee } = await sso.createCompany();
    const { body: session } = await sso.signIn(company, employee.email);
    const body = { currentPassword: employee.password, newPassword: randomUUID() };

    const reply = await server.request(session, 'POST /auth/password/change', body);

    assert.equal(describeReply(reply), '403 not_allowed');
});

test('a deactivated employee cannot sign in through SSO', async () => {
    const { company, employee } = await sso.createCompany();
    await updateEmployee(server.context, employee, { active: false });

    assert.equal(
        describeReply(await sso.signIn(company, employee.email)),
        '403 employee_deactivated',
    );
});

test('removing the connection ends its sessions and keeps password sessions', async () => {
    const { company, employee } = await sso.createCompany();
    const { body: ssoSession } = await sso.signIn(company, employee.email);

    await removeSsoConnection(server.context, company.id);

    assert.equal((await server.request(ssoSession, 'GET /me')).status, 401);
    assert.equal((await server.request(employee, 'GET /me')).status, 200);
});
