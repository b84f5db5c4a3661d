import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@noonbell/domain/dates.js';
import { sql } from 'kysely';
import { hideFromPlanner } from '../../database/planHints.js';
import { RequestError } from '../../errors.js';
import { disconnectRooms } from '../../realtime/emit.js';
import { getSessionRoom } from '../../realtime/rooms.js';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
const TOKEN_BYTES = 32;

export class DeactivatedError extends RequestError {
    constructor() {
        super(403, 'employee_deactivated', 'The employee is deactivated');
    }
}

export function generateToken() {
    return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token) {
    return createHash('sha256').update(token).digest();
}

export function computeExpiry(context, lifetimeMs) {
    return new Date(context.clock.now().getTime() + lifetimeMs);
}

/** Returns the bearer token of a new session. employeeId is null until a company is chosen. */
export async function createSession(context, { accountId, employeeId, method }) {
    const token = generateToken();
    const expiresAt = computeExpiry(context, SESSION_LIFETIME_MS);
    await context.db
        .insertInto('sessions')
        .values({ tokenHash: hashToken(token), accountId, employeeId, method, expiresAt })
        .execute();
    return token;
}

/** Returns false when the session already belongs to another employee. */
export async function assignSessionEmployee(context, sessionId, employeeId) {
    const { numAffectedRows } = await sql`
        update sessions set employee_id = ${employeeId}
        where id = ${sessionId} and (employee_id is null or employee_id = ${employeeId})
    `.execute(context.db);
    return numAffectedRows > 0;
}

async function endSessionsWhere(context, condition) {
    const sessions = await context.db
        .deleteFrom('sessions')
        .where(condition)
        .returning('id')
        .execute();
    const rooms = sessions.map(session => getSessionRoom(session.id));
    disconnectRooms(context, rooms);
}

export function endSession(context, sessionId) {
    return endSessionsWhere(context, sql`id = ${sessionId}`);
}

export function endAccountSessions(context, accountId, { exceptSessionId = null } = {}) {
    return endSessionsWhere(
        context,
        sql`account_id = ${accountId} and id is distinct from ${exceptSessionId}`,
    );
}

export function endCompanySsoSessions(context, companyId) {
    return endSessionsWhere(
        context,
        sql`method = 'sso' and employee_id in (select id from employees where company_id = ${companyId})`,
    );
}

/** Returns one row, or undefined, for each of tokenHashes. */
export async function findSessionRows({ db, clock }, tokenHashes) {
    // The limit keeps this one index lookup per token, whatever the size of the batch.
    const { rows } = await sql`
        select token.position::integer, session.*
        from unnest(${hideFromPlanner(tokenHashes, 'bytea[]')})
            with ordinality token (hash, position), lateral (
            select sessions.id as session_id, sessions.account_id, sessions.method, employees.active,
                employees.id, employees.company_id, employees.team_id, employees.role,
                employees.full_name, employees.language, employees.manager_id,
                teams.manager_id as team_manager_id, companies.timezone, companies.work_week
            from sessions
            left join employees on employees.id = sessions.employee_id
            left join teams on teams.id = employees.team_id
            left join companies on companies.id = employees.company_id
            where sessions.token_hash = token.hash and sessions.expires_at > ${clock.now()}
            limit 1
        ) session
    `.execute(db);
    const rowsByPosition = new Map(rows.map(({ position, ...row }) => [position, row]));
    return tokenHashes.map((_, index) => rowsByPosition.get(index + 1));
}

/**
 * Returns the session {id, accountId, method, actor} of token. actor is null without a company, else
 * {id, companyId, teamId, role, fullName, language, managerId, teamManagerId, timezone, workWeek}.
 */
export async function authenticateToken(context, token) {
    const row = typeof token === 'string' && (await context.sessionLoader.load(hashToken(token)));
    if (!row) {
        throw new RequestError(401, 'session_expired', 'The session token is missing or expired');
    }
    const { sessionId, accountId, method, active, ...actor } = row;
    if (active === false) {
        throw new DeactivatedError();
    }
    return { id: sessionId, accountId, method, actor: actor.id ? actor : null };
}

export function requireActor(session) {
    if (!session.actor) {
        throw new RequestError(403, 'company_required', 'Your account is not linked to a company');
    }
    return session.actor;
}

/** Returns the sessionIds that have not ended or expired and belong to an active employee. */
export async function listValidSessionIds(context, sessionIds) {
    const { rows } = await sql`
        select sessions.id
        from sessions
        join employees on employees.id = sessions.employee_id and employees.active
        where sessions.id = any(${sessionIds}::uuid[]) and sessions.expires_at > ${context.clock.now()}
    `.execute(context.db);
    return rows.map(row => row.id);
}
