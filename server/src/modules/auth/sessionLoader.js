import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { hideFromPlanner } from '../../database/planHints.js';

const MAX_BATCH_SIZE = 200;

/** Returns one row, or undefined, for each of tokenHashes. */
async function findSessionRows({ db, clock }, tokenHashes) {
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

/** Looks up the tokens of requests that arrive together in one statement. Nothing is cached. */
export function createSessionLoader(context) {
    return new DataLoader(tokenHashes => findSessionRows(context, tokenHashes), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
    });
}
