import { Logger, parseCronItems, run, runMigrations } from 'graphile-worker';
import { importFeatureFiles } from '../moduleLoader.js';

const WORKER_CONCURRENCY = 2;

export function createWorkerLogger(logger) {
    return new Logger(() => (level, message) => {
        logger[level === 'error' ? 'error' : 'debug'](message);
    });
}

export function migrateJobTables({ pool, logger }) {
    return runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
}

/**
 * Collects the jobs of all features. modules/<feature>/jobs.js exports `jobHandlers`
 * ({name: (context, payload) => Promise}) and optionally `jobSchedules` ({name: cron pattern}).
 */
export async function loadJobs(context) {
    const jobModules = await importFeatureFiles('jobs.js');
    const handlers = jobModules.flatMap(({ jobHandlers }) => Object.entries(jobHandlers));
    const schedules = jobModules.flatMap(({ jobSchedules = {} }) => Object.entries(jobSchedules));
    return {
        taskList: Object.fromEntries(
            handlers.map(([name, handler]) => [name, payload => handler(context, payload)]),
        ),
        parsedCronItems: parseCronItems(schedules.map(([task, match]) => ({ task, match }))),
    };
}

export async function startWorker(context) {
    return run({
        ...(await loadJobs(context)),
        pgPool: context.pool,
        concurrency: WORKER_CONCURRENCY,
        noHandleSignals: true,
        logger: createWorkerLogger(context.logger),
    });
}
