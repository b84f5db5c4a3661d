import { sql } from 'kysely';
import { buildCursorFilter } from './paging.js';

/** Selects leaveRequestSchema, plus who may see each request, for the leave_requests rows of source. */
function buildRequestSelect(source) {
    return sql`
        select request.id, request.employee_id, request.leave_type_id, request.start_date,
            request.end_date, request.start_half, request.end_half, request.days, request.note,
            request.attachment_path, request.attachment_name, request.attachment_content_type,
            request.status, request.decided_by, request.decided_at, request.decision_reason,
            request.cancelled_at, request.created_at, employees.full_name, employees.team_id,
            leave_types.name as leave_type_name, leave_types.kind as leave_kind,
            leave_types.counts_against_allowance,
            approver.id as approver_id, approver.full_name as approver_name,
            (select full_name from employees where id = request.decided_by) as decided_by_name
        from ${source} request
        join employees on employees.id = request.employee_id
        join leave_types on leave_types.id = request.leave_type_id
        left join employees approver on approver.id = (
            select approver_id from employee_approvers where employee_id = request.employee_id
        )
    `;
}

// employee_approvers has no index on its approver, so employee_managers narrows the employees first.
function buildAwaitingDecisionFilter(approverId) {
    return sql`
        request.status = 'pending' and request.employee_id in (
            select employee_id
            from employee_managers
            join employee_approvers using (employee_id)
            join employees on employees.id = employee_id and employees.active
            where employee_managers.manager_id = ${approverId} and approver_id = ${approverId}
        )
    `;
}

export async function findRequest(db, requestId) {
    const { rows } = await sql`
        ${buildRequestSelect(sql`leave_requests`)} where request.id = ${requestId}
    `.execute(db);
    return rows[0];
}

/** Returns the employee's requests, latest start date first. */
export async function listEmployeeRequests(db, employeeId, { status, cursor, limit }) {
    const { rows } = await sql`
        ${buildRequestSelect(sql`leave_requests`)}
        where request.employee_id = ${employeeId}
            and request.status = coalesce(${status ?? null}, request.status)
            and ${buildCursorFilter(cursor, 'desc')}
        order by request.start_date desc, request.id desc
        limit ${limit}
    `.execute(db);
    return rows;
}

/** Returns the pending requests that approverId decides, earliest start date first. */
export async function listRequestsAwaitingDecision(db, approverId, { cursor, limit }) {
    const { rows } = await sql`
        with page as (
            select * from leave_requests request
            where ${buildAwaitingDecisionFilter(approverId)} and ${buildCursorFilter(cursor)}
            order by start_date, id
            limit ${limit}
        )
        ${buildRequestSelect(sql`page`)}
        order by request.start_date, request.id
    `.execute(db);
    return rows;
}

export async function countRequestsAwaitingDecision(db, approverId) {
    const { rows } = await sql`
        select count(*) from leave_requests request where ${buildAwaitingDecisionFilter(approverId)}
    `.execute(db);
    return rows[0].count;
}

/** Returns the stored request, or undefined when its id is in use. */
export async function insertRequest(db, request) {
    const { attachment } = request;
    const { rows } = await sql`
        with inserted as (
            insert into leave_requests (
                id, employee_id, leave_type_id, start_date, end_date, start_half, end_half, days,
                counted_dates, note, attachment_path, attachment_name, attachment_content_type, created_at
            )
            values (
                ${request.id}, ${request.employeeId}, ${request.leaveTypeId}, ${request.startDate},
                ${request.endDate}, ${request.startHalf}, ${request.endHalf}, ${request.days},
                ${request.countedDates}, ${request.note}, ${attachment?.storagePath ?? null},
                ${attachment?.name ?? null}, ${attachment?.contentType ?? null}, ${request.createdAt}
            )
            on conflict (id) do nothing
            returning *
        )
        ${buildRequestSelect(sql`inserted`)}
    `.execute(db);
    return rows[0];
}

export async function updateRequest(db, requestId, changes) {
    await db.updateTable('leaveRequests').set(changes).where('id', '=', requestId).execute();
}

/** Returns the employee's {managerIds, teamIds}. teamIds has their own team and those they manage. */
export async function getAudience(db, employeeId) {
    const { rows } = await sql`
        select
            array(select manager_id from employee_managers where employee_id = ${employeeId}) as manager_ids,
            team_id || array(select id from teams where teams.manager_id = ${employeeId}) as team_ids
        from employees where id = ${employeeId}
    `.execute(db);
    return rows[0];
}
