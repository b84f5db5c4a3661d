import closeWithGrace from 'close-with-grace';
import { ConfigError, loadConfig } from './config.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
    const server = await startServer(loadConfig(process.env));
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
        if (err) {
            server.context.logger.error({ err }, 'Stopping after an unhandled error');
        }
        await server.stop();
    });
} catch (error) {
    const cause = error.message || error.code;
    console.error(error instanceof ConfigError ? cause : `Noonbell could not start: ${cause}`);
    process.exit(1);
}
