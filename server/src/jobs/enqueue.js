import { sql } from 'kysely';

/**
 * Stores a job through context.db, so inside a transaction it commits with its cause. A failed job
 * is retried with exponential backoff.
 */
export async function enqueueJob(context, name, payload) {
    await sql`select 1 from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`.execute(
        context.db,
    );
}
