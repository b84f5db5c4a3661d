import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { createBatchLoader } from './database/batchLoader.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { findSessionRows } from './modules/auth/sessions.js';
import { readTimelines } from './modules/clock/queries.js';
import { readTimeRecords } from './modules/workDays/queries.js';
import { joinRealtimeCluster } from './realtime/cluster.js';

const systemClock = { now: () => new Date() };

/** The reads that precede and follow every clock action. They never join a transaction. */
export function createLoaders({ db, clock }) {
    return {
        sessionLoader: createBatchLoader(tokenHashes =>
            findSessionRows({ db, clock }, tokenHashes),
        ),
        timelineLoader: createBatchLoader(lookups => readTimelines(db, lookups, clock.now())),
        timeRecordLoader: createBatchLoader(lookups => readTimeRecords(db, lookups)),
    };
}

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
        ...createLoaders({ db, clock }),
        afterCommit: callback => callback(),
        ...overrides,
    };
}

export async function closeContext(context) {
    await context.realtime.close();
    await context.pool.end();
}
