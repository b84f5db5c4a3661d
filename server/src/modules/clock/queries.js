import { sql } from 'kysely';

/** The columns of clockEventSchema. */
export const clockEventColumns = sql`
    id, type, at, lat, lng, accuracy_m, location_status, source, created_offline, clock_skew_seconds
`;

/**
 * Reads, in one snapshot, the timeline's revision, its events from `since` or from the latest `in`
 * (whichever is earlier), and the stored outcome of actionId, if any.
 */
export async function readTimeline(db, { employeeId, since, actionId = null }) {
    const { rows } = await sql`
        select timeline.revision, event.*,
            exists (
                select from clock_events where employee_id = ${employeeId} and id = ${actionId}
            ) as is_accepted,
            (
                select reason from clock_conflicts where employee_id = ${employeeId} and id = ${actionId}
            ) as conflict_reason
        from clock_timelines timeline
        left join (
            select ${clockEventColumns}, sequence
            from clock_events
            where employee_id = ${employeeId} and superseded_by_correction_id is null
                and at >= least(${since}::timestamptz, (
                    select at from clock_events
                    where employee_id = ${employeeId} and superseded_by_correction_id is null
                        and type = 'in'
                    order by at desc limit 1
                ))
        ) event on true
        where timeline.employee_id = ${employeeId}
        order by event.at, event.sequence
    `.execute(db);
    return {
        revision: rows[0]?.revision ?? 0,
        isAccepted: rows[0]?.isAccepted ?? false,
        conflictReason: rows[0]?.conflictReason ?? null,
        events: rows.filter(row => row.id !== null),
    };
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
