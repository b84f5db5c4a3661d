import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { dirname } from 'node:path';
import { test } from 'node:test';
import { runAdminCommand, spawnAdminCommand, writeTemporaryFile } from '../../support/admin.js';
import { updateEmployee } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal, createAdminFixture } from './adminFixture.js';

const server = setUpTestServer();

function writeSettingsFile() {
    const lines = Object.entries(server.environment.variables).map(
        ([key, value]) => `${key}="${value}"`,
    );
    return writeTemporaryFile('server.env', lines);
}

test('help needs no settings', async () => {
    const { exitCode, stdout } = await spawnAdminCommand({}, ['people', 'import', '--help']);

    assert.equal(exitCode, 0);
    assert.match(stdout, /Email +email \(required\)/);
});

test('a relative path is resolved against the directory where npm was run', async () => {
    const { company } = await createAdminFixture(server);
    const variables = { INIT_CWD: dirname(await writeSettingsFile()) };

    const { stdout } = await spawnAdminCommand(variables, [
        'company',
        'list',
        '--settings',
        'server.env',
    ]);

    assert.match(stdout, new RegExp(company.name));
});

test('an environment variable overrides the settings file', async () => {
    const variables = { DATABASE_URL: `${server.environment.variables.DATABASE_URL}_missing` };

    const result = await spawnAdminCommand(variables, [
        'company',
        'list',
        '--settings',
        await writeSettingsFile(),
    ]);

    assertRefusal(result, /^error: Cannot use the database in DATABASE_URL: .*_missing.*\n$/);
});

test('a command closes sockets on a server in another process', async () => {
    const { company, employee } = await createAdminFixture(server);
    const socket = await server.connectSocket(employee);

    await spawnAdminCommand(server.environment.variables, [
        'people',
        'deactivate',
        employee.email,
        '--company',
        company.id,
    ]);

    assert.ok(await waitUntil(() => socket.disconnected));
});

test('--company is required when there are several companies', async () => {
    await createAdminFixture(server);
    await createAdminFixture(server);

    assertRefusal(
        await runAdminCommand(server, ['people', 'list']),
        /Choose a company with --company/,
    );
});

test('--company takes a name in any case', async () => {
    const { company, employee } = await createAdminFixture(server);

    const { stdout } = await runAdminCommand(server, [
        'people',
        'list',
        '--company',
        company.name.toUpperCase(),
    ]);

    assert.ok(stdout.includes(employee.email));
});

test('a missing file is reported in one line', async () => {
    const { runCommand } = await createAdminFixture(server);

    assertRefusal(
        await runCommand('people', 'import', 'absent.csv'),
        /^error: .*absent.csv: no such file or directory\n$/,
    );
});

test('a stored name cannot send control codes to the terminal', async () => {
    const { employee, runCommand } = await createAdminFixture(server);
    await updateEmployee(server.context, employee, { fullName: 'Eva\u001B[2J\nLund' });

    const { stdout } = await runCommand('people', 'list');

    assert.match(stdout, /Eva \[2J Lund/);
});

test('mail test delivers without the job worker', async () => {
    await runAdminCommand(server, ['mail', 'test', 'operator@example.com']);

    assert.equal(server.environment.mails.at(-1).to, 'operator@example.com');
});

test("mail test prints the SMTP server's refusal", async t => {
    const smtpServer = createServer(socket => socket.end('554 No service\r\n'));
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    t.after(() => smtpServer.close());
    const config = {
        ...server.context.config,
        smtpUrl: `smtp://127.0.0.1:${smtpServer.address().port}`,
    };

    const result = await runAdminCommand({ context: { config } }, [
        'mail',
        'test',
        'operator@example.com',
    ]);

    assertRefusal(result, /554 No service.*Check SMTP_URL/);
});
