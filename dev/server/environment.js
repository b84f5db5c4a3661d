import { fileURLToPath } from 'node:url';
import { developmentDatabaseUrl } from './database.js';

const port = process.env.PORT || '3000';

/** Values for every required setting, for development, tests and benchmarks. */
export const developmentEnvironment = {
    DATABASE_URL: developmentDatabaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    FILES_DIRECTORY: fileURLToPath(new URL('../../.data/files', import.meta.url)),
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Noonbell <noonbell@example.com>',
    SECRET_KEY: 'development-only-secret-key-0123456789',
    LOG_LEVEL: 'warn',
};
