import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertRow } from '../../../dev/server/records.js';
import { findCompanyByName } from '../../../server/src/modules/companies/queries.js';
import { runAdminCommand, writeTemporaryFile } from '../../support/admin.js';
import { setUpTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal, createAdminFixture } from './adminFixture.js';

const server = setUpTestServer();

function runCreate(name, ...args) {
    return runAdminCommand(server, [
        'company',
        'create',
        name,
        '--timezone',
        'UTC',
        '--country',
        'ES',
        ...args,
    ]);
}

async function connectProvider(runCommand, clientSecret = randomUUID()) {
    const secretPath = await writeTemporaryFile('secret.txt', `${clientSecret}\n`);
    const args = ['--issuer', 'https://login.example.com', '--client-id', 'noonbell'];
    return runCommand('sso', 'set', ...args, '--client-secret-file', secretPath);
}

const ACCEPTED_SETTINGS = [
    ['--timezone', 'europe/madrid', 'timezone', 'Europe/Madrid'],
    ['--timezone', 'US/Eastern', 'timezone', 'America/New_York'],
    ['--country', 'uk', 'country', 'GB'],
    ['--work-week', 'sun-thu', 'workWeek', [1, 2, 3, 4, 7]],
    ['--work-week', 'Monday, 3-5', 'workWeek', [1, 3, 4, 5]],
];

for (const [flag, text, key, expectedValue] of ACCEPTED_SETTINGS) {
    test(`${flag} ${text} is stored as ${expectedValue}`, async () => {
        const name = randomUUID();

        await runCreate(name, flag, text);

        assert.deepEqual((await findCompanyByName(server.db, name))[key], expectedValue);
    });
}

const REFUSED_SETTINGS = [
    ['--timezone', 'EST', /such as Europe\/Madrid/],
    ['--timezone', 'Etc/GMT+1', /such as Europe\/Madrid/],
    ['--timezone', 'Europe/Barcelona', /such as Europe\/Madrid/],
    ['--country', 'Spain', /ISO 3166/],
    ['--country', 'XX', /ISO 3166/],
    ['--work-week', '0-4', /such as mon-fri/],
];

for (const [flag, text, expectedMessage] of REFUSED_SETTINGS) {
    test(`${flag} ${text} is refused`, async () => {
        assertRefusal(await runCreate(randomUUID(), flag, text), expectedMessage);
    });
}

test('two companies cannot share a name', async () => {
    const { company } = await createAdminFixture(server);

    assertRefusal(await runCreate(company.name.toUpperCase()), /already exists/);
});

test('an edit keeps the settings that it does not name', async () => {
    const { company, employee, runCommand } = await createAdminFixture(server);

    await runCommand('company', 'edit', '--timezone', 'Atlantic/Canary');

    const { body } = await server.request(employee, 'GET /me');
    assert.deepEqual(body.company, { ...company, timezone: 'Atlantic/Canary' });
});

test('an edit without options is refused', async () => {
    const { runCommand } = await createAdminFixture(server);

    assertRefusal(await runCommand('company', 'edit'), /at least one option/);
});

test("an edit makes the company's phones reconnect", async () => {
    const { employee, runCommand } = await createAdminFixture(server);
    const socket = await server.connectSocket(employee);

    await runCommand('company', 'edit', '--country', 'PT');

    assert.ok(await waitUntil(() => socket.disconnected));
});

test('a new work week recounts pending leave', async () => {
    const { company, employee, runCommand } = await createAdminFixture(server);
    const leaveType = await insertRow(server.db, 'leaveTypes', {
        companyId: company.id,
        name: 'Unpaid',
        kind: 'personal',
        countsAgainstAllowance: false,
    });
    const { id } = await insertRow(server.db, 'leaveRequests', {
        employeeId: employee.id,
        leaveTypeId: leaveType.id,
        startDate: '2027-02-12',
        endDate: '2027-02-13',
        countedDates: ['2027-02-12'],
        days: 1,
    });

    await runCommand('company', 'edit', '--work-week', 'mon-sat');

    const requests = await server.db
        .selectFrom('leaveRequests')
        .select('days')
        .where('id', '=', id)
        .execute();
    assert.deepEqual(requests, [{ days: 2 }]);
});

test('sso set prints the redirect URI and never the secret', async () => {
    const { runCommand } = await createAdminFixture(server);
    const clientSecret = randomUUID();

    const { stdout } = await connectProvider(runCommand, clientSecret);

    assert.match(stdout, /Issuer: https:\/\/login.example.com\n.*\n.*\/auth\/sso\/callback/);
    assert.ok(!stdout.includes(clientSecret));
});

test('sso remove deletes the connection', async () => {
    const { runCommand } = await createAdminFixture(server);
    await connectProvider(runCommand);

    await runCommand('sso', 'remove');

    assert.match((await runCommand('sso', 'show')).stdout, /has no SSO connection/);
});

test("sso unlink forgets a person's provider account", async () => {
    const { company, employee, runCommand } = await createAdminFixture(server);
    await connectProvider(runCommand);
    await insertRow(server.db, 'ssoIdentities', {
        companyId: company.id,
        issuer: 'https://login.example.com',
        subject: 'old-subject',
        employeeId: employee.id,
        email: employee.email,
    });

    await runCommand('sso', 'unlink', employee.email);

    assert.deepEqual(await server.db.selectFrom('ssoIdentities').selectAll().execute(), []);
});
