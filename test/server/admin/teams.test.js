import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryPath, writeTemporaryFile } from '../../support/admin.js';
import { setUpTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal, createAdminFixture } from './adminFixture.js';

const server = setUpTestServer();

async function listTeamNames(person) {
    const { body } = await server.request(person, 'GET /me');
    return body.teams.map(team => team.name);
}

test('a new team appears in the profile of its manager', async () => {
    const { manager, runCommand } = await createAdminFixture(server);

    await runCommand('teams', 'add', 'Kitchen', '--manager', manager.email);

    assert.deepEqual(await listTeamNames(manager), ['Front desk', 'Kitchen']);
});

test('two teams of a company cannot share a name', async () => {
    const { runCommand } = await createAdminFixture(server);

    assertRefusal(await runCommand('teams', 'add', 'FRONT DESK'), /"Front desk" already exists/);
});

test('renaming a team keeps its manager and members', async () => {
    const { manager, runCommand } = await createAdminFixture(server);

    await runCommand('teams', 'edit', 'front desk', '--name', 'Reception');

    assert.match(
        (await runCommand('teams', 'list')).stdout,
        new RegExp(`Reception +${manager.email} +3`),
    );
});

test('the manager of a team needs the manager role', async () => {
    const { employee, runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('teams', 'edit', 'Front desk', '--manager', employee.email),
        /manager role/,
    );
});

test('the manager of a team cannot come from another company', async () => {
    const { runCommand } = await createAdminFixture(server);
    const { manager: outsider } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('teams', 'add', 'Kitchen', '--manager', outsider.email),
        /Nobody in the company/,
    );
});

test('a removed manager leaves the room of the team', async () => {
    const { manager, runCommand } = await createAdminFixture(server);
    await runCommand('teams', 'add', 'Kitchen', '--manager', manager.email);
    const socket = await server.connectSocket(manager);

    await runCommand('teams', 'edit', 'Kitchen', '--manager', '');

    assert.ok(await waitUntil(() => socket.disconnected));
    assert.deepEqual(await listTeamNames(manager), ['Front desk']);
});

test('an import adds teams and changes managers', async () => {
    const { manager, runCommand } = await createAdminFixture(server);
    const lines = ['Equipo;Responsable', 'Front desk;', `Kitchen;${manager.email}`];

    const { stdout } = await runCommand(
        'teams',
        'import',
        await writeTemporaryFile('teams.csv', lines),
    );

    assert.equal(stdout, '1 created, 1 updated, 0 unchanged.\n');
    assert.deepEqual(await listTeamNames(manager), ['Front desk', 'Kitchen']);
});

test('an export of teams imports again unchanged', async () => {
    const { runCommand } = await createAdminFixture(server);
    const filePath = createTemporaryPath('teams.csv');
    await runCommand('teams', 'export', filePath);

    const { stdout } = await runCommand('teams', 'import', filePath);

    assert.equal(stdout, '0 created, 0 updated, 1 unchanged.\n');
});
