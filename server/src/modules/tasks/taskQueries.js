import { sql } from 'kysely';
import { buildKeysetFilter, buildKeysetPage } from '../../database/paging.js';
import { buildTeamMemberCondition } from '../people/conditions.js';

const DUE_ORDER_KEYS = ['sortDate', 'priority', 'createdAt', 'id'];

function selectTaskSummaries(db) {
    return db
        .selectFrom('tasks')
        .innerJoin('projects', 'projects.id', 'tasks.projectId')
        .select(['tasks.id', 'title', 'assigneeId', 'creatorId', 'priority', 'status'])
        .select(['dueDate', 'sortDate', 'createdAt', 'updatedAt'])
        .select(['projectId', 'name as projectName', 'archived as projectArchived', 'teamId'])
        .select(sql`(select full_name from employees where id = assignee_id)`.as('assigneeName'));
}

/** Returns a page of query, sorted by the task columns in keys. cursor has a value for each key. */
async function fetchTaskPage(query, { keys, direction = 'asc' }, { cursor, limit }) {
    const columns = keys.map(key => `tasks.${key}`);
    const rows = await columns
        .reduce((sortedQuery, column) => sortedQuery.orderBy(column, direction), query)
        .where(buildKeysetFilter(columns, cursor, direction))
        .limit(limit + 1)
        .execute();
    return buildKeysetPage(rows, limit, keys);
}

function selectAssignedTasks(db, assigneeId) {
    return selectTaskSummaries(db)
        .where('assigneeId', '=', assigneeId)
        .where('archived', 'is', false);
}

export function listOpenTasks(db, assigneeId, page) {
    const query = selectAssignedTasks(db, assigneeId).where(sql`status <> 'done'`);
    return fetchTaskPage(query, { keys: DUE_ORDER_KEYS }, page);
}

export function listDoneTasks(db, assigneeId, page) {
    const query = selectAssignedTasks(db, assigneeId).where(sql`status = 'done'`);
    return fetchTaskPage(query, { keys: ['updatedAt', 'id'], direction: 'desc' }, page);
}

export function listProjectTasks(db, projectId, { status, ...page }) {
    const query = selectTaskSummaries(db).where(({ and }) => and({ projectId, status }));
    return fetchTaskPage(query, { keys: ['status', ...DUE_ORDER_KEYS] }, page);
}

export function findTask(db, taskId) {
    return selectTaskSummaries(db)
        .select('tasks.description')
        .select(sql`(select full_name from employees where id = creator_id)`.as('creatorName'))
        .where('tasks.id', '=', taskId)
        .executeTakeFirst();
}

/** Serialises the writes of one task until the transaction ends. */
export function lockTask(db, taskId) {
    return db.selectFrom('tasks').select('id').where('id', '=', taskId).forUpdate().execute();
}

/** Returns false if the id exists. */
export async function insertTask(db, task) {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('tasks')
        .values(task)
        .onConflict(conflict => conflict.doNothing())
        .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0;
}

export function updateTask(db, taskId, changes, now) {
    // Clients order versions of a task by updatedAt, so it increases even if the clock does not.
    const updatedAt = sql`greatest(${now}, updated_at + interval '1 millisecond')`;
    return db
        .updateTable('tasks')
        .set({ ...changes, updatedAt })
        .where('id', '=', taskId)
        .execute();
}

export function deleteTask(db, taskId) {
    return db.deleteFrom('tasks').where('id', '=', taskId).execute();
}

/** True for an active member or the active manager of the team. */
export async function isAssignable(db, employeeId, teamId) {
    const { rows } = await sql`
        select 1 from employees
        where id = ${employeeId} and active and ${buildTeamMemberCondition(teamId)}
    `.execute(db);
    return rows.length > 0;
}
