import { buildApp } from './app.js';
import { closeContext, createContext } from './context.js';
import { startWorker } from './jobs/worker.js';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Starts the API, the sockets and the job worker. `stop` waits for requests and jobs in progress. */
export async function startServer(config, contextOverrides) {
    const context = await createContext(config, contextOverrides);
    const app = await buildApp(context);
    const url = await app.listen({ host: config.host, port: config.port });
    const worker = await startWorker(context);

    async function stop() {
        // A keep-alive connection that was busy when closing began would otherwise stay open.
        const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        await Promise.all([app.close(), worker.stop()]).finally(() => clearInterval(timer));
        await closeContext(context);
    }

    return { app, context, url, stop };
}
