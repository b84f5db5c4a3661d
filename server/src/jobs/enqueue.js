import { sql } from 'kysely';

/**
 * Stores a job through context.db, so inside a transaction it commits with its cause. A failed job
 * is retried with exponential backoff. A pending job with the same jobKey is replaced.
 */
export async function enqueueJob(context, name, payload, { jobKey = null } = {}) {
    await sql`
        select from graphile_worker.add_job(
            ${name}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}
        )
    `.execute(context.db);
}
