import { EventEmitter, once } from 'node:events';
import { MAX_JSON_BODY_BYTES } from '@noonbell/domain/limits.js';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../database/pool.js';
import { createPublisher } from './publisher.js';

// One connection listens and one publishes, which keeps the events of a process in order.
const POOL_SIZE = 2;

/**
 * Creates the Socket.IO server and links it to the other processes through PostgreSQL. It can emit
 * without an HTTP server, which admin commands rely on. `events` emits 'listening' each time the
 * LISTEN connection is established.
 */
export async function joinRealtimeCluster({ databaseUrl, logger }) {
    const pool = createPool({ databaseUrl, size: POOL_SIZE, logger });
    const publisher = createPublisher(pool);
    const events = new EventEmitter();
    const adapterPool = {
        query: publisher.query,
        async connect() {
            const client = await pool.connect();
            // The adapter replaces a lost LISTEN connection but never returns it to the pool.
            client.once('end', () => client.release(true));
            setImmediate(() => events.emit('listening', client));
            return client;
        },
    };
    const io = new Server({
        adapter: createAdapter(adapterPool, {
            errorHandler: error => logger.warn({ err: error }, 'Realtime publish failed'),
        }),
        maxHttpBufferSize: MAX_JSON_BODY_BYTES,
        serveClient: false,
        // Without HTTP long-polling, a load balancer needs no sticky sessions.
        transports: ['websocket'],
    });
    const [listenClient] = await once(events, 'listening');
    if (!listenClient.readyForQuery) {
        await once(listenClient, 'drain');
    }

    async function close() {
        await publisher.drain();
        await io.of('/').adapter.close();
        await publisher.drain();
        await pool.end();
    }

    return { io, events, close };
}
