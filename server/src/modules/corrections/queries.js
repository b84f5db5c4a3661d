import { sql } from 'kysely';

// The window holds every period that began on the date, in any time zone.
const nearbyEventsOfPendingRequest = sql`(
    select json_agg(json_build_object('id', id, 'type', type, 'at', at) order by at, sequence)
    from clock_events
    where request.status = 'pending'
        and employee_id = request.employee_id and superseded_by_correction_id is null
        and at >= (request.date - 1)::timestamp at time zone 'UTC'
        and at < (request.date + 3)::timestamp at time zone 'UTC'
)`;

const requestApproverId = sql`(
    select approver_id from employee_approvers where employee_id = request.employee_id
)`;

function selectFullName(employeeIdExpression) {
    return sql`(select full_name from employees where id = ${employeeIdExpression})`;
}

/**
 * Selects the fields of correctionSchema, with `nearbyEvents` in place of isOutdated. Subqueries run
 * only for the returned rows, whereas joins let the planner scan all employees.
 */
function selectCorrections(db) {
    return db
        .selectFrom('correctionRequests as request')
        .selectAll('request')
        .select([
            selectFullName(sql`request.employee_id`).as('employeeName'),
            requestApproverId.as('approverId'),
            selectFullName(requestApproverId).as('approverName'),
            selectFullName(sql`request.decided_by`).as('decidedByName'),
            nearbyEventsOfPendingRequest.as('nearbyEvents'),
        ]);
}

// approver_id is computed and has no index, so employee_managers narrows the candidates first.
function buildAwaitingDecisionFilter(approverId) {
    return sql`request.status = 'pending'
        and request.employee_id = any(array(
            select employee_id from employee_managers where manager_id = ${approverId}
        ))
        and ${requestApproverId} = ${approverId}`;
}

export function findCorrection(db, id) {
    return selectCorrections(db).where('request.id', '=', id).executeTakeFirst();
}

/** Returns the employee's own requests, or those awaiting their decision, newest first. */
export function listCorrections(db, employeeId, { scope, cursor, limit }) {
    const isInScope = {
        own: sql`request.employee_id = ${employeeId}`,
        own_pending: sql`request.employee_id = ${employeeId} and request.status = 'pending'`,
        awaiting_decision: buildAwaitingDecisionFilter(employeeId),
    }[scope];
    const followsCursor = sql`(request.created_at, request.id) < (
        select created_at, id from correction_requests where id = ${cursor}
    )`;
    return selectCorrections(db)
        .where(isInScope)
        .$if(cursor !== undefined, query => query.where(followsCursor))
        .orderBy('request.createdAt', 'desc')
        .orderBy('request.id', 'desc')
        .limit(limit)
        .execute();
}

/** Returns the requests that were not cancelled, newest first. */
export function listCorrectionsByDate(db, { employeeIds, startDate, endDate }) {
    return selectCorrections(db)
        .where(sql`request.employee_id = any(${employeeIds}::uuid[])`)
        .where('request.date', '>=', startDate)
        .where('request.date', '<=', endDate)
        .where('request.status', '<>', 'cancelled')
        .orderBy('request.createdAt', 'desc')
        .execute();
}

export async function countPendingCorrections(db, employeeId) {
    const { rows } = await sql`
        select (
            select count(*) from correction_requests
            where employee_id = ${employeeId} and status = 'pending'
        ) as own_pending_count, (
            select count(*) from correction_requests request
            where ${buildAwaitingDecisionFilter(employeeId)}
        ) as awaiting_decision_count
    `.execute(db);
    return rows[0];
}

/** Returns false when another request already has the id. */
export async function insertCorrection(db, { recordedEvents, proposedEvents, ...columns }) {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('correctionRequests')
        .values({
            ...columns,
            recordedEvents: JSON.stringify(
                recordedEvents.map(({ id, type, at }) => ({ id, type, at })),
            ),
            proposedEvents: JSON.stringify(proposedEvents),
        })
        .onConflict(conflict => conflict.column('id').doNothing())
        .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0;
}

/** Applies changes to the employee's pending request for date, if there is one. */
export function updatePendingCorrection(db, { employeeId, date }, changes) {
    return db
        .updateTable('correctionRequests')
        .set(changes)
        .where('employeeId', '=', employeeId)
        .where('date', '=', date)
        .where('status', '=', 'pending')
        .execute();
}

/** Returns {id, startDate, managerId, teamManagerId}. */
export function getRequester(db, employeeId) {
    return db
        .selectFrom('employees')
        .innerJoin('teams', 'teams.id', 'employees.teamId')
        .select([
            'employees.id',
            'employees.startDate',
            'employees.managerId',
            'teams.managerId as teamManagerId',
        ])
        .where('employees.id', '=', employeeId)
        .executeTakeFirstOrThrow();
}

export function supersedeEvents(db, correction, events) {
    return sql`
        update clock_events set superseded_by_correction_id = ${correction.id}
        where employee_id = ${correction.employeeId}
            and id = any(${events.map(event => event.id)}::uuid[])
    `.execute(db);
}

/** Inserts events ({type, at, sequence?}) in order. A missing sequence takes the next value. */
export function insertCorrectedEvents(db, correction, { events, now }) {
    return sql`
        insert into clock_events (id, employee_id, sequence, type, at, received_at, source, correction_id)
        overriding system value
        select gen_random_uuid(), ${correction.employeeId},
            coalesce(event.sequence, nextval(pg_get_serial_sequence('clock_events', 'sequence'))),
            event.type, event.at, ${now}, 'correction', ${correction.id}
        from rows from (
            json_to_recordset(${JSON.stringify(events)}) as (type text, at timestamptz, sequence bigint)
        ) with ordinality event
        order by event.ordinality
    `.execute(db);
}
