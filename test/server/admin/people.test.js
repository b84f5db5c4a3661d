import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listContracts } from '../../../server/src/modules/people/queries.js';
import { createEmployee, createTeam } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { assertRefusal, createAdminFixture, listInvitedEmails } from './adminFixture.js';

const server = setUpTestServer();

const NEW_EMAIL = 'ana@example.com';
const NEW_PERSON_OPTIONS = ['--name', 'Ana Gil', '--team', 'front desk', '--hours', '37,5'];

const getProfile = person => server.request(person, 'GET /me');
const signIn = (email, password) => server.request(null, 'POST /auth/login', { email, password });

test('a new person is an employee who starts today in the company time zone', async () => {
    const { findPerson, runCommand } = await createAdminFixture(server);
    server.clock.set('2027-02-07T23:30:00Z');

    await runCommand('people', 'add', 'Ana@Example.com', ...NEW_PERSON_OPTIONS);

    const { role, teamName, hoursPerWeek, startDate } = await findPerson(NEW_EMAIL);
    assert.deepEqual(
        [role, teamName, hoursPerWeek, startDate],
        ['employee', 'Front desk', 37.5, '2027-02-08'],
    );
});

test('adding an existing email does not overwrite that person', async () => {
    const { employee, runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'add', employee.email, ...NEW_PERSON_OPTIONS),
        /already has a person/,
    );
});

test('a mistyped team is refused', async () => {
    const { employee, runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'edit', employee.email, '--team', 'Frnt desk'),
        /has no team "Frnt desk"/,
    );
});

test('a person of another company cannot be edited', async () => {
    const { runCommand } = await createAdminFixture(server);
    const { employee: outsider } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'edit', outsider.email, '--name', 'Ana'),
        /Nobody in Company/,
    );
});

test('add mails an invitation only with --invite', async () => {
    const { company, runCommand } = await createAdminFixture(server);

    await runCommand('people', 'add', 'bo@example.com', ...NEW_PERSON_OPTIONS);
    await runCommand('people', 'add', NEW_EMAIL, ...NEW_PERSON_OPTIONS, '--invite');

    assert.deepEqual(await listInvitedEmails(server, company), [NEW_EMAIL]);
});

test('invite --all skips leavers', async () => {
    const { company, manager, employee, colleague, runCommand } = await createAdminFixture(server);
    await runCommand('people', 'deactivate', colleague.email);

    await runCommand('people', 'invite', '--all');

    assert.deepEqual(
        await listInvitedEmails(server, company),
        [manager.email, employee.email].sort(),
    );
});

test('invite without a selection is refused', async () => {
    const { runCommand } = await createAdminFixture(server);

    assertRefusal(await runCommand('people', 'invite'), /emails, --team or --all/);
});

test('an edit changes only the fields that it names', async () => {
    const { employee, findPerson, runCommand } = await createAdminFixture(server);
    const before = await findPerson(employee.email);

    await runCommand(
        'people',
        'edit',
        employee.email,
        '--job-title',
        'Concierge',
        '--department',
        '',
    );

    assert.deepEqual(await findPerson(employee.email), {
        ...before,
        jobTitle: 'Concierge',
        department: '',
    });
});

test('new hours add a contract and keep the earlier one', async () => {
    const { employee, runCommand } = await createAdminFixture(server);
    server.clock.set('2027-02-10T12:00:00Z');

    await runCommand('people', 'edit', employee.email, '--hours', '30');

    assert.deepEqual(await listContracts(server.db, employee.id), [
        { effectiveDate: '2020-01-06', hoursPerWeek: 40 },
        { effectiveDate: '2027-02-10', hoursPerWeek: 30 },
    ]);
});

test('--hours-from delays new hours until that date', async () => {
    const { employee, findPerson, runCommand } = await createAdminFixture(server);
    server.clock.set('2027-02-10T12:00:00Z');

    await runCommand(
        'people',
        'edit',
        employee.email,
        '--hours',
        '30',
        '--hours-from',
        '2027-03-01',
    );

    assert.equal((await findPerson(employee.email)).hoursPerWeek, 40);
    server.clock.set('2027-03-01T12:00:00Z');
    assert.equal((await findPerson(employee.email)).hoursPerWeek, 30);
});

test('hours that change before the start date still apply after it', async () => {
    const { findPerson, runCommand } = await createAdminFixture(server);
    server.clock.set('2027-02-10T12:00:00Z');
    await runCommand(
        'people',
        'add',
        NEW_EMAIL,
        ...NEW_PERSON_OPTIONS,
        '--start-date',
        '2027-03-01',
    );

    await runCommand('people', 'edit', NEW_EMAIL, '--hours', '20');

    server.clock.set('2027-03-02T12:00:00Z');
    assert.equal((await findPerson(NEW_EMAIL)).hoursPerWeek, 20);
});

test('a manager needs the manager role', async () => {
    const { employee, colleague, runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'edit', employee.email, '--manager', colleague.email),
        /manager role/,
    );
});

test('a deactivated manager cannot be assigned', async () => {
    const { team, employee, runCommand } = await createAdminFixture(server);
    const inactiveManager = await createEmployee(server.context, team, {
        role: 'manager',
        active: false,
    });

    assertRefusal(
        await runCommand('people', 'edit', employee.email, '--manager', inactiveManager.email),
        /is deactivated/,
    );
});

test('a person cannot be their own manager', async () => {
    const { manager, runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'edit', manager.email, '--manager', manager.email),
        /form a loop/,
    );
});

test('a manager with a team keeps the role', async () => {
    const { manager, runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'edit', manager.email, '--role', 'employee'),
        /still manages the team "Front desk"/,
    );
});

test('a change of manager reconnects the person and both managers, and nobody else', async () => {
    const { company, manager, employee, colleague, runCommand } = await createAdminFixture(server);
    const kitchen = await createTeam(server.context, company, {
        name: 'Kitchen',
        managerName: 'Kai Berg',
    });
    const sockets = [];
    for (const person of [employee, manager, kitchen.manager, colleague]) {
        sockets.push(await server.connectSocket(person));
    }

    await runCommand('people', 'edit', employee.email, '--manager', kitchen.manager.email);

    await server.flushEvents();
    assert.deepEqual(
        sockets.map(socket => socket.disconnected),
        [true, true, true, false],
    );
});

test("a deactivated person's phone is told the reason", async () => {
    const { employee, runCommand } = await createAdminFixture(server);

    await runCommand('people', 'deactivate', employee.email);

    const { status, body } = await getProfile(employee);
    assert.deepEqual([status, body.code], [403, 'employee_deactivated']);
});

test('deactivating a manager reports how many people need another', async () => {
    const { manager, runCommand } = await createAdminFixture(server);

    const { stdout } = await runCommand('people', 'deactivate', manager.email);

    assert.match(stdout, /People who need another manager: 2/);
});

test('reactivation requires a new sign-in', async () => {
    const { employee, runCommand } = await createAdminFixture(server);
    await runCommand('people', 'deactivate', employee.email);

    await runCommand('people', 'reactivate', employee.email);

    assert.equal((await getProfile(employee)).status, 401);
    assert.equal((await signIn(employee.email, employee.password)).status, 200);
});

test('reactivating an active person keeps their session', async () => {
    const { employee, runCommand } = await createAdminFixture(server);

    await runCommand('people', 'reactivate', employee.email);

    assert.equal((await getProfile(employee)).status, 200);
});

test('a new email keeps the employee record and ends its sessions', async () => {
    const { employee, findPerson, runCommand } = await createAdminFixture(server);

    await runCommand('people', 'edit', employee.email, '--email', NEW_EMAIL);

    assert.equal((await findPerson(NEW_EMAIL)).id, employee.id);
    assert.equal((await getProfile(employee)).status, 401);
});

test('after a change of email, the old password opens the record under neither address', async () => {
    const { employee, runCommand } = await createAdminFixture(server);
    const newEmail = `${randomUUID()}@example.com`;

    await runCommand('people', 'edit', employee.email, '--email', newEmail);

    const { body: oldSession } = await signIn(employee.email, employee.password);
    assert.equal((await getProfile(oldSession)).body.employee, null);
    assert.equal((await signIn(newEmail, employee.password)).status, 401);
});

test("a change of email leaves the person's record in another company alone", async () => {
    const { employee, runCommand } = await createAdminFixture(server);
    const { team: otherTeam } = await createAdminFixture(server);
    const otherRecord = await createEmployee(server.context, otherTeam, { email: employee.email });

    await runCommand('people', 'edit', employee.email, '--email', NEW_EMAIL);

    assert.equal((await getProfile(otherRecord)).body.employee.email, employee.email);
});

test("a person cannot take a colleague's email", async () => {
    const { employee, colleague, runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'edit', employee.email, '--email', colleague.email),
        /already has a person/,
    );
});
