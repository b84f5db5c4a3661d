// Follows docs/deploying.md and docs/company-setup.md on a copy of the tracked files that has only the
// server's production dependencies. It needs the npm registry, git, pg_dump and pg_restore.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { createApiService } from '../../src/services/api.service.js';
import { createTestEnvironment } from '../support/environment.js';
import { SAMPLE_PDF } from '../support/sampleFiles.js';
import { startServerProcess } from '../support/serverProcess.js';
import { waitUntil } from '../support/waitUntil.js';

const EMAIL = 'ines@example.com';
const PEOPLE_CSV = `Email,Full name,Team,Contract hours,Start date\n${EMAIL},Inés Prado,Front desk,37.5,2024-03-15\n`;

const directory = await mkdtemp(join(tmpdir(), 'noonbell-deployment-'));
const cleanups = [() => rm(directory, { recursive: true, force: true })];
let original;
let token;

function runCommand([command, ...args], variables) {
    return promisify(execFile)(command, args, {
        cwd: directory,
        env: { ...process.env, ...variables },
    });
}

async function createEnvironment() {
    const environment = await createTestEnvironment();
    cleanups.push(environment.destroy);
    return environment;
}

async function startDeployedServer(environment) {
    const server = await startServerProcess(
        environment.variables,
        join(directory, 'server/src/main.js'),
    );
    cleanups.push(server.stop);
    return { ...environment, url: server.url, api: createApiService({ apiUrl: server.url }) };
}

async function setUpCompany({ variables }) {
    const runAdmin = (...args) => runCommand(['npm', 'run', 'admin', '--', ...args], variables);
    await writeFile(join(directory, 'people.csv'), PEOPLE_CSV);
    await mkdir(join(directory, 'payslips'));
    await writeFile(join(directory, 'payslips', 'Inés Prado.pdf'), SAMPLE_PDF);
    await runAdmin(
        'company',
        'create',
        'Hotel Sol',
        '--timezone',
        'Europe/Madrid',
        '--country',
        'ES',
    );
    await runAdmin('people', 'import', 'people.csv');
    await runAdmin('payslips', 'publish', 'payslips', '--period', '2026-12', '--confirm');
}

async function signInWithMailedCode({ api, mails }) {
    await api.request({ method: 'POST', url: '/auth/password/code', body: { email: EMAIL } });
    const [code] = await waitUntil(() => mails[0]?.text.match(/\b\d{6}\b/));
    const body = { email: EMAIL, code, newPassword: randomUUID() };
    return (await api.request({ method: 'POST', url: '/auth/password/reset', body })).token;
}

before(async () => {
    await promisify(execFile)('git', ['checkout-index', '--all', `--prefix=${directory}/`]);
    for (const name of ['dev', 'test', 'bench', 'src']) {
        await rm(join(directory, name), { recursive: true });
    }
    await runCommand([
        'npm',
        'ci',
        '--omit=dev',
        '--workspace=server',
        '--workspace=domain',
        '--prefer-offline',
    ]);

    original = await startDeployedServer(await createEnvironment());
    await setUpCompany(original);
    token = await signInWithMailedCode(original);
    const body = { id: randomUUID(), type: 'in', at: new Date(), createdOffline: false };
    await original.api.request({ method: 'POST', url: '/clock-events', token, body });
});

after(async () => {
    for (const cleanUp of cleanups.reverse()) {
        await cleanUp();
    }
});

test('the production install has no React Native', () => {
    assert.equal(existsSync(join(directory, 'node_modules/react-native')), false);
});

test('a company that was set up by the commands can clock in', async () => {
    assert.equal((await original.api.request({ url: '/clock', token })).state, 'working');
});

test('a backup of the running server restores sessions, clock events and payslips', async () => {
    const environment = await createEnvironment();
    const { DATABASE_URL, FILES_DIRECTORY } = environment.variables;
    await runCommand([
        'pg_dump',
        '--format=custom',
        '--file=noonbell.dump',
        original.variables.DATABASE_URL,
    ]);
    await cp(original.variables.FILES_DIRECTORY, FILES_DIRECTORY, { recursive: true });

    await runCommand([
        'pg_restore',
        '--no-owner',
        '--single-transaction',
        `--dbname=${DATABASE_URL}`,
        'noonbell.dump',
    ]);

    const { api, url } = await startDeployedServer(environment);
    const [payslip] = (await api.request({ url: '/documents', token })).items;
    const download = await fetch(`${url}/documents/${payslip.id}/file`, {
        headers: { authorization: `Bearer ${token}` },
    });
    assert.equal((await api.request({ url: '/clock', token })).state, 'working');
    assert.deepEqual(Buffer.from(await download.arrayBuffer()), SAMPLE_PDF);
});
