import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';
import { DAY_MS } from '@noonbell/domain/dates.js';
import { disconnectInvalidSockets } from '../../../server/src/realtime/socketServer.js';
import { runAdminCommand } from '../../support/admin.js';
import { createCompany } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { signIn } from '../../support/signIn.js';
import { connectSocket } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

// Shorter than the interval of the periodic session check, which would also close the socket.
const DISCONNECT_TIMEOUT_MS = 15_000;

const server = setUpTestServer();

async function assertDisconnects(socket, operation) {
    const disconnection = once(socket, 'disconnect', {
        signal: AbortSignal.timeout(DISCONNECT_TIMEOUT_MS),
    });
    await operation();
    const [reason] = await disconnection;
    assert.equal(reason, 'io server disconnect');
}

describe('a socket on another server process', () => {
    let otherProcess;
    before(async () => {
        otherProcess = await startServerProcess(server.environment.variables);
    });
    after(() => otherProcess.stop());

    test('closes on sign-out', async () => {
        const { employee } = await createCompany(server.context);
        const socket = await connectSocket(otherProcess.url, employee.token);

        await assertDisconnects(socket, () => server.request(employee, 'POST /auth/logout'));
    });

    test('closes when another session changes the password', async () => {
        const { employee } = await createCompany(server.context);
        const socket = await connectSocket(otherProcess.url, employee.token);
        const { body: session } = await signIn(server, employee);
        const body = { currentPassword: employee.password, newPassword: randomUUID() };

        await assertDisconnects(socket, () =>
            server.request(session, 'POST /auth/password/change', body),
        );
    });

    test('closes on deactivation', async () => {
        const { company, employee } = await createCompany(server.context);
        const socket = await connectSocket(otherProcess.url, employee.token);
        const args = ['people', 'deactivate', employee.email, '--company', company.id];

        await assertDisconnects(socket, () => runAdminCommand(server, args));
    });
});

test("each process's session check closes the socket of an expired session", async () => {
    const { employee } = await createCompany(server.context);
    const socket = await server.connectSocket(employee);

    await assertDisconnects(socket, () => {
        server.clock.advance(30 * DAY_MS);
        return disconnectInvalidSockets(server.context);
    });
});

test('a socket whose session ends during its handshake is closed', async () => {
    const { employee } = await createCompany(server.context);
    server.context.realtime.io.use(async (_socket, next) => {
        await server.db.deleteFrom('sessions').where('employeeId', '=', employee.id).execute();
        next();
    });

    const socket = await server.connectSocket(employee);

    assert.ok(await waitUntil(() => socket.disconnected, DISCONNECT_TIMEOUT_MS));
});

test("signing out leaves the socket of the person's other session open", async () => {
    const { employee } = await createCompany(server.context);
    const socket = await server.connectSocket((await signIn(server, employee)).body);

    await server.request(employee, 'POST /auth/logout');
    await server.flushEvents();

    assert.equal(socket.connected, true);
});

test('the token of an ended session cannot connect', async () => {
    const { employee } = await createCompany(server.context);
    await server.request(employee, 'POST /auth/logout');

    await assert.rejects(server.connectSocket(employee), /unauthorized/);
});
