import { sql } from 'kysely';

// Lower numbers run first, so a sign-in code (priority 0) does not wait behind bulk invitations.
const MAIL_PRIORITY = 10;

/**
 * Stores one job for each of mails ({to, subject, text}) through context.db, so inside a transaction
 * they commit with their cause. The payload is stored as plain text and must not hold a secret.
 */
export async function enqueueMails(context, mails) {
    if (mails.length === 0) {
        return;
    }
    await sql`
        select count(*) from graphile_worker.add_jobs(array(
            select row('sendMail', mail, null, null, null, null, ${MAIL_PRIORITY}::integer, null)
                ::graphile_worker.job_spec
            from json_array_elements(${JSON.stringify(mails)}::json) mail
        ))
    `.execute(context.db);
}
