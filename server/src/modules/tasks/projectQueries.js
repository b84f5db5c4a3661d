import { sql } from 'kysely';

const TASK_COUNTS = sql`json_build_object(
    'todo', count(*) filter (where status = 'todo'),
    'in_progress', count(*) filter (where status = 'in_progress'),
    'done', count(*) filter (where status = 'done')
)`;

export function findProject(db, projectId) {
    return db.selectFrom('projects').selectAll().where('id', '=', projectId).executeTakeFirst();
}

/** Returns projects by name, with their taskCounts. cursor is a project id. */
export function listProjects(db, teamIds, { archived, cursor, limit }) {
    const isInTeams = sql`team_id = any(${teamIds}::uuid[])`;
    const followsCursor = sql`(lower(name), id) > (
        select lower(name), id from projects where id = ${cursor} and ${isInTeams}
    )`;
    return db
        .selectFrom('projects')
        .select(['id', 'teamId', 'name', 'archived'])
        .select(
            sql`(select ${TASK_COUNTS} from tasks where project_id = projects.id)`.as('taskCounts'),
        )
        .where(isInTeams)
        .where('archived', '=', archived)
        .$if(cursor !== undefined, query => query.where(followsCursor))
        .orderBy(sql`lower(name), id`)
        .limit(limit)
        .execute();
}

/** Returns the count per status of the tasks that have the column values of filter. */
export async function getTaskCounts(db, filter) {
    const { taskCounts } = await db
        .selectFrom('tasks')
        .select(TASK_COUNTS.as('taskCounts'))
        .where(({ and }) => and(filter))
        .executeTakeFirstOrThrow();
    return taskCounts;
}

/** Returns the project's assignees by name, with their taskCounts. cursor is an employee id. */
export function listAssignees(db, { projectId, companyId }, { cursor, limit }) {
    const progress = db
        .selectFrom('tasks')
        .select(['assigneeId', TASK_COUNTS.as('taskCounts')])
        .where('projectId', '=', projectId)
        .groupBy('assigneeId');
    const followsCursor = sql`(full_name, id) > (
        select full_name, id from employees where id = ${cursor} and company_id = ${companyId}
    )`;
    return db
        .selectFrom(progress.as('progress'))
        .innerJoin('employees', 'employees.id', 'progress.assigneeId')
        .select(['id', 'fullName', 'taskCounts'])
        .$if(cursor !== undefined, query => query.where(followsCursor))
        .orderBy(sql`full_name, id`)
        .limit(limit)
        .execute();
}

/** Does nothing if the id exists. */
export function insertProject(db, project) {
    return db
        .insertInto('projects')
        .values(project)
        .onConflict(conflict => conflict.doNothing())
        .execute();
}

export function updateProject(db, projectId, changes) {
    return db.updateTable('projects').set(changes).where('id', '=', projectId).execute();
}

/** Returns the ids of the project's assignees who are not members of teamId. */
export async function listExternalAssigneeIds(db, { id, teamId }) {
    const rows = await db
        .selectFrom('employees')
        .select('id')
        .where('id', 'in', db.selectFrom('tasks').select('assigneeId').where('projectId', '=', id))
        .where('teamId', '<>', teamId)
        .execute();
    return rows.map(row => row.id);
}
