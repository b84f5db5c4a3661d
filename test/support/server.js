import { after, afterEach, before } from 'node:test';
import { runOnce } from 'graphile-worker';
import { buildApp } from '../../server/src/app.js';
import { loadConfig } from '../../server/src/config.js';
import { closeContext, createContext } from '../../server/src/context.js';
import { createWorkerLogger, loadJobs } from '../../server/src/jobs/worker.js';
import { createTestEnvironment } from './environment.js';
import { connectSocket } from './sockets.js';

/** Follows the system time until `set` or `advance` freezes it. */
function createTestClock() {
    let frozenMs = null;
    const now = () => new Date(frozenMs ?? Date.now());
    return {
        now,
        set(instant) {
            frozenMs = new Date(instant).getTime();
        },
        advance(durationMs) {
            frozenMs = now().getTime() + durationMs;
        },
        reset() {
            frozenMs = null;
        },
    };
}

/**
 * Gives a test file its own database and a listening server without a job worker. `context`, `db`,
 * `app`, `url` and `environment` are set once the tests start. The clock is reset after each test.
 */
export function setUpTestServer({ variables, contextOverrides } = {}) {
    const sockets = [];
    const server = {
        clock: createTestClock(),

        /** Sends "METHOD /path" as person (or null), and returns {status, body, headers}. */
        async request(person, route, payload) {
            const [method, url] = route.split(' ');
            const headers = person ? { authorization: `Bearer ${person.token}` } : {};
            const reply = await server.app.inject({ method, url, headers, payload });
            const isJson = reply.headers['content-type']?.startsWith('application/json');
            const body = isJson ? reply.json() : reply.rawPayload;
            return { status: reply.statusCode, body, headers: reply.headers };
        },

        /** Returns a recording socket of person, which is closed after the test. */
        async connectSocket(person) {
            sockets.push(await connectSocket(server.url, person.token));
            return sockets.at(-1);
        },

        /** Resolves once the connected sockets have received everything emitted so far. */
        async flushEvents() {
            const connectedSockets = sockets.filter(socket => socket.connected);
            const receivedEvents = connectedSockets.map(
                socket =>
                    new Promise(resolve =>
                        socket.once('flush', resolve).once('disconnect', resolve),
                    ),
            );
            server.context.realtime.io.emit('flush');
            await Promise.all(receivedEvents);
        },

        /** Runs the queued jobs that are due. */
        async runJobs() {
            const { taskList } = await loadJobs(server.context);
            const logger = createWorkerLogger(server.context.logger);
            await runOnce({ pgPool: server.context.pool, taskList, logger, noHandleSignals: true });
        },
    };

    before(async () => {
        server.environment = await createTestEnvironment();
        const config = loadConfig({ ...server.environment.variables, ...variables });
        server.context = await createContext(config, { clock: server.clock, ...contextOverrides });
        server.db = server.context.db;
        server.app = await buildApp(server.context);
        server.url = await server.app.listen({ host: config.host, port: config.port });
    });
    afterEach(() => {
        server.clock.reset();
        sockets.splice(0).forEach(socket => socket.close());
    });
    after(async () => {
        await server.app.close();
        await closeContext(server.context);
        await server.environment.destroy();
    });
    return server;
}
