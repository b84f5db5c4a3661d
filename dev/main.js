import closeWithGrace from 'close-with-grace';
import { createServer } from 'vite';
import { loadConfig } from '../server/src/config.js';
import { startServer } from '../server/src/server.js';
import { createViteConfig } from './browser/viteConfig.js';
import { seedDemoCompany } from './demo/seed.js';
import { DatabaseUnavailableError, ensureDevelopmentDatabase } from './server/database.js';
import { developmentEnvironment } from './server/environment.js';

const APP_PORT = Number(process.env.APP_PORT || 5173);

async function startDevelopment() {
    await ensureDevelopmentDatabase();
    const server = await startServer(loadConfig(developmentEnvironment));
    await seedDemoCompany(server.context);

    const viteConfig = createViteConfig({
        mode: 'development',
        apiUrl: server.url,
        port: APP_PORT,
    });
    const vite = await (await createServer(viteConfig)).listen();
    closeWithGrace(async ({ err }) => {
        if (err) {
            console.error(err);
        }
        await vite.close();
        await server.stop();
    });

    console.log(`Noonbell is running.
  App     ${vite.resolvedUrls.local[0]}
  API     ${server.url}
  Logins  dev/demo/logins.json`);
}

try {
    await startDevelopment();
} catch (error) {
    if (error.code === 'EADDRINUSE') {
        console.error(`Port ${error.port} is in use. Stop what uses it, or set PORT.`);
    } else {
        console.error(error instanceof DatabaseUnavailableError ? error.message : error);
    }
    process.exit(1);
}
