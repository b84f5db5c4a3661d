import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { loadConfig } from '../../../server/src/config.js';
import { closeContext, createContext } from '../../../server/src/context.js';
import { lockTimeline } from '../../../server/src/modules/clock/queries.js';
import { createApiService } from '../../../src/services/api.service.js';
import { createRealtimeService } from '../../../src/services/realtime.service.js';
import { createTestEnvironment } from '../../support/environment.js';
import { createCompany } from '../../support/fixtures.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

let environment;
let cleanups;

beforeEach(async () => {
    environment = await createTestEnvironment();
    cleanups = [environment.destroy];
});

afterEach(async () => {
    for (const cleanUp of cleanups.reverse()) {
        await cleanUp();
    }
});

async function startProcess() {
    const serverProcess = await startServerProcess(environment.variables);
    cleanups.push(serverProcess.stop);
    return { ...serverProcess, api: createApiService({ apiUrl: serverProcess.url }) };
}

async function openContext() {
    const context = await createContext(
        loadConfig({ ...environment.variables, LOG_LEVEL: 'silent' }),
    );
    cleanups.push(() => closeContext(context));
    return context;
}

function postClockIn({ api }, { token }) {
    const body = {
        id: randomUUID(),
        type: 'in',
        at: new Date(),
        createdOffline: false,
        lat: 41.38517,
        lng: 2.17,
    };
    return api.request({ method: 'POST', url: '/clock-events', token, body });
}

test('invalid settings are all named at start', () => {
    const variables = { ...environment.variables, DATABASE_URL: '', SMTP_URL: 'mail.example.com' };

    assert.throws(() => loadConfig(variables), /DATABASE_URL: is required[^]*SMTP_URL: must be/);
});

test('processes that start together on an empty database all migrate safely', async () => {
    const processes = await Promise.all([startProcess(), startProcess(), startProcess()]);

    const replies = await Promise.all(processes.map(({ api }) => api.request({ url: '/health' })));

    assert.deepEqual(replies, Array(3).fill({ status: 'ok' }));
});

test('SIGTERM lets a request in progress finish', async () => {
    const serverProcess = await startProcess();
    const context = await openContext();
    const { employee } = await createCompany(context);
    const blocker = await context.db.startTransaction().execute();
    await lockTimeline(blocker, employee.id);
    const reply = postClockIn(serverProcess, employee);
    const lockWaits = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await waitUntil(async () => (await lockWaits.execute(context.db)).rows.length > 0);

    const exitCode = serverProcess.stop();
    await waitUntil(() =>
        serverProcess.api.request({ url: '/health' }).then(
            () => false,
            () => true,
        ),
    );
    await blocker.rollback().execute();

    assert.equal((await reply).clock.state, 'working');
    assert.equal(await exitCode, 0);
});

test('the server keeps working after its database connections are cut', async () => {
    const serverProcess = await startProcess();
    const { employee } = await createCompany(await openContext());

    await environment.cutDatabaseConnections();

    const reply = await waitUntil(() => postClockIn(serverProcess, employee).catch(() => null));
    assert.equal(reply.clock.state, 'working');
});

test('after its database connections are cut, the server makes clients reconnect and refetch', async () => {
    const serverProcess = await startProcess();
    const { manager } = await createCompany(await openContext());
    const realtime = createRealtimeService({ apiUrl: serverProcess.url });
    cleanups.push(realtime.disconnect);
    let connectionCount = 0;
    realtime.subscribe('connected', () => (connectionCount += 1));
    realtime.connect(manager.token);
    await waitUntil(realtime.isConnected);

    await environment.cutDatabaseConnections();

    assert.ok(await waitUntil(() => connectionCount === 2));
});

test('the log of a failed write holds neither coordinates nor the token', async () => {
    const serverProcess = await startProcess();
    const context = await openContext();
    const { employee } = await createCompany(context);
    await sql`alter table clock_events add check (lat is null)`.execute(context.db);

    await assert.rejects(postClockIn(serverProcess, employee), { code: 'server_error' });

    const logLine = await waitUntil(() =>
        serverProcess.logLines.find(line => line.includes('Request failed')),
    );
    assert.ok(!logLine.includes('41.38517') && !logLine.includes(employee.token));
});
