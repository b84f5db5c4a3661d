import { readFile, readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { migrateJobTables } from '../jobs/worker.js';
import { createPool } from './pool.js';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);
const MIGRATION_LOCK_ID = 1200;

async function getMigrations() {
    const migrations = {};
    for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
        const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
        migrations[basename(fileName, '.sql')] = { up: db => sql.raw(statements).execute(db) };
    }
    return migrations;
}

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase({ databaseUrl, logger }) {
    const pool = createPool({ databaseUrl, size: 2, logger });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const lockClient = await pool.connect();
    try {
        await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
        await migrateJobTables({ pool, logger });
        const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
        if (error) {
            throw error;
        }
    } finally {
        lockClient.release();
        await pool.end();
    }
}
