import { HOUR_MS } from '@noonbell/domain/dates.js';
import { groupItems } from '@noonbell/domain/lists.js';
import { sql } from 'kysely';
import { hideFromPlanner } from '../../database/planHints.js';

/** The columns of clockEventSchema. */
export const clockEventColumns = sql`
    id, type, at, lat, lng, accuracy_m, location_status, source, created_offline, clock_skew_seconds
`;

// Covers every period that began today: the longest local day has 25 hours.
const RECENT_WINDOW_MS = 25 * HOUR_MS;

/**
 * Reads a timeline for each of lookups ({employeeId, actionId?}), in one snapshot: its revision, its
 * recent events, reaching back to the latest `in`, and the stored outcome of actionId, if any.
 */
export async function readTimelines(db, lookups, now) {
    const employeeIds = hideFromPlanner(
        lookups.map(lookup => lookup.employeeId),
        'uuid[]',
    );
    const actionIds = hideFromPlanner(
        lookups.map(lookup => lookup.actionId ?? null),
        'uuid[]',
    );
    const since = new Date(now.getTime() - RECENT_WINDOW_MS);
    const isOnTimeline = sql`employee_id = lookup.employee_id and superseded_by_correction_id is null`;
    const isAction = sql`employee_id = lookup.employee_id and id = lookup.action_id`;
    // `offset 0` keeps each lateral subquery an index lookup that runs once per timeline.
    const { rows } = await sql`
        select lookup.position::integer, timeline.*, event.*
        from unnest(${employeeIds}, ${actionIds}) with ordinality lookup (employee_id, action_id, position)
        cross join lateral (
            select coalesce(
                    (select revision from clock_timelines where employee_id = lookup.employee_id), 0
                ) as revision,
                (select true from clock_events where ${isAction}) is not null as is_accepted,
                (select reason from clock_conflicts where ${isAction}) as conflict_reason
            offset 0
        ) timeline
        left join lateral (
            select ${clockEventColumns}, sequence
            from clock_events
            where ${isOnTimeline} and at >= least(${since}::timestamptz, (
                select at from clock_events where ${isOnTimeline} and type = 'in' order by at desc limit 1
            ))
            offset 0
        ) event on true
        order by lookup.position, event.at, event.sequence
    `.execute(db);
    return [...groupItems(rows, row => row.position).values()].map(timelineRows => {
        const [{ revision, isAccepted, conflictReason }] = timelineRows;
        return {
            revision,
            isAccepted,
            conflictReason,
            events: timelineRows.filter(row => row.id !== null),
        };
    });
}

export async function getClockEvent(db, employeeId, eventId) {
    const { rows } = await sql`
        select ${clockEventColumns} from clock_events
        where employee_id = ${employeeId} and id = ${eventId}
    `.execute(db);
    return rows[0];
}

/** Returns the id of the `in` that a correction put in place of the event periodId, else periodId. */
export async function resolvePeriodId(db, employeeId, periodId) {
    const { rows } = await sql`
        select replacement.id
        from clock_events original
        join clock_events replacement on replacement.employee_id = original.employee_id
            and replacement.correction_id = original.superseded_by_correction_id
        where original.employee_id = ${employeeId} and original.id = ${periodId} and replacement.type = 'in'
        order by replacement.at desc
        limit 1
    `.execute(db);
    return rows.length > 0 ? resolvePeriodId(db, employeeId, rows[0].id) : periodId;
}

// Compare-and-set: returns no row when another writer has moved the timeline past expectedRevision.
function buildRevisionUpdate(employeeId, expectedRevision) {
    return sql`
        insert into clock_timelines (employee_id, revision) values (${employeeId}, 1)
        on conflict (employee_id) do update set revision = clock_timelines.revision + 1
        where clock_timelines.revision = ${expectedRevision}
        returning employee_id
    `;
}

/**
 * Appends the events of one action, which differ only in id and type, atomically and in order.
 * Returns false when expectedRevision is out of date.
 */
export async function insertEvents(db, { employeeId, expectedRevision, events }) {
    const [shared] = events;
    const ids = events.map(event => event.id);
    const types = events.map(event => event.type);
    const { numAffectedRows } = await sql`
        with timeline as (${buildRevisionUpdate(employeeId, expectedRevision)})
        insert into clock_events (
            employee_id, id, type, at, device_at, received_at, clock_skew_seconds, created_offline,
            lat, lng, accuracy_m, location_status
        )
        select timeline.employee_id, event.id, event.type, ${shared.at}, ${shared.deviceAt},
            ${shared.receivedAt}, ${shared.clockSkewSeconds}, ${shared.createdOffline},
            ${shared.lat}, ${shared.lng}, ${shared.accuracyM}, ${shared.locationStatus}
        from timeline, unnest(${ids}::uuid[], ${types}::text[]) with ordinality event (id, type)
        order by event.ordinality
    `.execute(db);
    return numAffectedRows > 0;
}

/** Stores a refused action. Returns false when expectedRevision is out of date. */
export async function insertConflict(db, { employeeId, expectedRevision, action, reason, now }) {
    const { numAffectedRows } = await sql`
        with timeline as (${buildRevisionUpdate(employeeId, expectedRevision)})
        insert into clock_conflicts (employee_id, id, type, device_at, received_at, reason)
        select employee_id, ${action.id}, ${action.type}, ${action.at}, ${now}, ${reason}
        from timeline
    `.execute(db);
    return numAffectedRows > 0;
}

/**
 * Increments the revision and holds the row lock until the transaction ends. Call it before
 * changing a timeline in any other way, so concurrent clock actions are evaluated again.
 */
export async function lockTimeline(transaction, employeeId) {
    await sql`
        insert into clock_timelines (employee_id, revision) values (${employeeId}, 1)
        on conflict (employee_id) do update set revision = clock_timelines.revision + 1
    `.execute(transaction);
}
