import { mkdir, writeFile } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import { createServer } from 'vite';
import { loadConfig } from '../server/src/config.js';
import { closeContext, createContext } from '../server/src/context.js';
import { findSsoConnection, saveSsoConnection } from '../server/src/modules/sso/connections.js';
import { createViteConfig } from './browser/viteConfig.js';
import { COMPANY_NAME } from './demo/roster.js';
import { seedDemoCompany } from './demo/seed.js';
import { DatabaseUnavailableError, ensureDevelopmentDatabase } from './server/database.js';
import { developmentEnvironment } from './server/environment.js';
import { startLocalServer } from './server/localServer.js';
import { startMailCatcher } from './server/mailCatcher.js';
import { startOidcProvider } from './server/oidcProvider.js';

const APP_PORT = Number(process.env.APP_PORT || 5173);
const SETTINGS_PATH = '.data/dev.env';

function printMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}`);
}

// Vite takes the next free port when APP_PORT is in use.
async function serveApp(apiUrl) {
    const viteConfig = createViteConfig({ mode: 'development', apiUrl, port: APP_PORT });
    const vite = await (await createServer(viteConfig)).listen();
    return { url: vite.resolvedUrls.local[0], stop: () => vite.close() };
}

/** Points the demo company at this run's provider, unless a developer has connected another one. */
async function connectDemoCompany(context, connection) {
    const company = await context.db
        .selectFrom('companies')
        .select('id')
        .where('name', '=', COMPANY_NAME)
        .executeTakeFirst();
    if (!company) {
        return;
    }
    const storedConnection = await findSsoConnection(context, company.id);
    if (!storedConnection || storedConnection.clientId === connection.clientId) {
        await saveSsoConnection(context, company.id, connection);
    }
}

// Runs before the server listens, so the logins work as soon as GET /health does.
async function prepareDemo(variables, ssoConnection) {
    const context = await createContext(loadConfig(variables));
    if (!(await context.db.selectFrom('companies').select('id').executeTakeFirst())) {
        await seedDemoCompany(context);
    }
    await connectDemoCompany(context, ssoConnection);
    await closeContext(context);
}

async function writeSettingsFile(variables) {
    const fileUrl = new URL(`../${SETTINGS_PATH}`, import.meta.url);
    const lines = Object.entries(variables).map(([name, value]) => `${name}="${value}"\n`);
    await mkdir(new URL('.', fileUrl), { recursive: true });
    await writeFile(fileUrl, lines.join(''), { mode: 0o600 });
}

async function startDevelopment() {
    await ensureDevelopmentDatabase();
    const mailCatcher = await startMailCatcher({ onMail: printMail });
    const oidcProvider = await startOidcProvider();
    const variables = { ...developmentEnvironment, SMTP_URL: mailCatcher.url };
    await prepareDemo(variables, oidcProvider.connection);
    const server = await startLocalServer(variables, serveApp);
    await writeSettingsFile({ ...variables, PUBLIC_URL: server.url });

    closeWithGrace(async ({ err }) => {
        if (err) {
            console.error(err);
        }
        await server.stop();
        await Promise.all([mailCatcher.stop(), oidcProvider.stop()]);
    });

    console.log(`Noonbell is running.
  App     ${server.appUrl}
  API     ${server.url}
  Logins  dev/demo/logins.json
  SSO     company name "${COMPANY_NAME}", then the email of any login
  Mail    printed here as it arrives
  Admin   npm run admin -- --settings ${SETTINGS_PATH} --help`);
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
