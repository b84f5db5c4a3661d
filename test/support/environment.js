import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
    createDatabase,
    dropDatabase,
    getDatabaseUrl,
    runMaintenanceStatement,
} from '../../dev/server/database.js';
import { developmentEnvironment } from '../../dev/server/environment.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';

/**
 * Creates an empty database, a files directory and a mail catcher. Returns the environment
 * `variables` that point a server at them, the caught `mails`, and `destroy`.
 */
export async function createTestEnvironment() {
    const databaseName = `noonbell_test_${randomBytes(6).toString('hex')}`;
    await createDatabase(databaseName);
    const filesDirectory = await mkdtemp(join(tmpdir(), 'noonbell-files-'));
    const mails = [];
    const mailCatcher = await startMailCatcher({ onMail: mail => mails.push(mail) });

    const variables = {
        ...developmentEnvironment,
        DATABASE_URL: getDatabaseUrl(databaseName),
        PORT: '0',
        FILES_DIRECTORY: filesDirectory,
        SMTP_URL: mailCatcher.url,
        LOG_LEVEL: 'error',
    };

    async function destroy() {
        await mailCatcher.stop();
        await rm(filesDirectory, { recursive: true, force: true });
        await dropDatabase(databaseName);
    }

    function cutDatabaseConnections() {
        return runMaintenanceStatement(`
            select pg_terminate_backend(pid) from pg_stat_activity
            where datname = '${databaseName}' and backend_type = 'client backend'
        `);
    }

    return { variables, mails, cutDatabaseConnections, destroy };
}
