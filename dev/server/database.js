import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://noonbell:noonbell@127.0.0.1:5432/noonbell';
const CREATE_ROLE_COMMAND = `sudo -u postgres psql -c "CREATE ROLE noonbell LOGIN CREATEDB PASSWORD 'noonbell'"`;
const UNKNOWN_DATABASE_CODE = '3D000';

export const developmentDatabaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export class DatabaseUnavailableError extends Error {
    constructor(cause) {
        const { host } = new URL(developmentDatabaseUrl);
        super(
            `Cannot use PostgreSQL at ${host} (${cause.message || cause.code}).\n` +
                `Start it, then set DATABASE_URL or run: ${CREATE_ROLE_COMMAND}`,
            { cause },
        );
    }
}

/** Returns the address of databaseName on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
    const url = new URL(developmentDatabaseUrl);
    url.pathname = `/${databaseName}`;
    return url.href;
}

async function runStatement(databaseUrl, statement) {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
    });
    try {
        await client.connect();
        return await client.query(statement);
    } catch (error) {
        throw new DatabaseUnavailableError(error);
    } finally {
        await client.end();
    }
}

export function runMaintenanceStatement(statement) {
    return runStatement(getDatabaseUrl('postgres'), statement);
}

export function createDatabase(databaseName) {
    const identifier = pg.escapeIdentifier(databaseName);
    return runMaintenanceStatement(
        `create database ${identifier} template template0 encoding 'UTF8'`,
    );
}

export function dropDatabase(databaseName) {
    // Without FORCE, which a role that is not a superuser cannot apply to an autovacuum worker.
    return runMaintenanceStatement(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}

export async function ensureDevelopmentDatabase() {
    try {
        await runStatement(developmentDatabaseUrl, 'select 1');
    } catch (error) {
        if (error.cause.code !== UNKNOWN_DATABASE_CODE) {
            throw error;
        }
        await createDatabase(decodeURIComponent(new URL(developmentDatabaseUrl).pathname.slice(1)));
    }
}
