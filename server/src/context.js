import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { createSessionLoader } from './modules/auth/sessionLoader.js';
import { joinRealtimeCluster } from './realtime/cluster.js';

const systemClock = { now: () => new Date() };

/**
 * Migrates the database and returns the dependencies that every service takes as its first
 * parameter. `overrides` adds or replaces properties, such as `clock` and `logger`.
 */
export async function createContext(config, overrides = {}) {
    const { databaseUrl } = config;
    const logger = overrides.logger ?? createLogger(config.logLevel);
    const clock = overrides.clock ?? systemClock;
    await migrateDatabase({ databaseUrl, logger });

    const pool = createPool({ databaseUrl, size: config.databasePoolSize, logger });
    const db = new Kysely({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
    return {
        config,
        logger,
        pool,
        db,
        realtime: await joinRealtimeCluster({ databaseUrl, logger }),
        clock,
        sessionLoader: createSessionLoader({ db, clock }),
        afterCommit: callback => callback(),
        ...overrides,
    };
}

export async function closeContext(context) {
    await context.realtime.close();
    await context.pool.end();
}
