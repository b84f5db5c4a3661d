// Requests of the sign-in API, for a server from setUpTestServer.
import { sql } from 'kysely';

export function signIn(server, { email, password }) {
    return server.request(null, 'POST /auth/login', { email, password });
}

export function extractCode(mail) {
    return mail.text.match(/\b\d{6}\b/)[0];
}

export function listMails(server, { email }) {
    return server.environment.mails.filter(mail => mail.to === email);
}

export function requestCode(server, { email }, language) {
    return server.request(null, 'POST /auth/password/code', { email, language });
}

/** Requests a code for person and returns it from the delivered mail. */
export async function receiveCode(server, person) {
    await requestCode(server, person);
    await server.runJobs();
    return extractCode(listMails(server, person).at(-1));
}

/** Returns "<status> <code>" of a refusal, or "200". */
export function describeReply({ status, body }) {
    return [status, body.code].join(' ').trim();
}

/** Calls sendRequest(index) count times at once. Returns the number of replies by describeReply. */
export async function countConcurrentReplies(count, sendRequest) {
    const replies = await Promise.all(
        Array.from({ length: count }, (_, index) => sendRequest(index)),
    );
    const counts = {};
    for (const description of replies.map(describeReply)) {
        counts[description] = (counts[description] ?? 0) + 1;
    }
    return counts;
}

/** Moves every rate limit window into the past, because the limiter reads the system clock. */
export function ageRateLimits(server, durationMs) {
    return sql`update rate_limits set expire = expire - ${durationMs}`.execute(server.db);
}
