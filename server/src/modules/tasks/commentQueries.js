import { sql } from 'kysely';

function selectComments(db, taskId) {
    return db
        .selectFrom('taskComments')
        .select(['id', 'taskId', 'authorId', 'body', 'createdAt'])
        .select(sql`(select full_name from employees where id = author_id)`.as('authorName'))
        .where('taskId', '=', taskId);
}

/** Returns comments, latest first. cursor is a comment id. */
export function listComments(db, taskId, { cursor, limit }) {
    const precedesCursor = sql`sequence < (
        select sequence from task_comments where id = ${cursor} and task_id = ${taskId}
    )`;
    return selectComments(db, taskId)
        .$if(cursor !== undefined, query => query.where(precedesCursor))
        .orderBy('sequence', 'desc')
        .limit(limit)
        .execute();
}

export function findComment(db, taskId, commentId) {
    return selectComments(db, taskId).where('id', '=', commentId).executeTakeFirst();
}

/** Returns false if the id exists. */
export async function insertComment(db, comment) {
    const insertedRow = await db
        .insertInto('taskComments')
        .values(comment)
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
    return insertedRow !== undefined;
}

/** Returns the ids of the task's assignee, creator and commenters who can still see it. */
export async function listParticipantIds(db, { id, teamId, assigneeId, creatorId }) {
    const { rows } = await sql`
        select id from employees
        where id = any(
                array[${assigneeId}, ${creatorId}]::uuid[]
                || array(select distinct author_id from task_comments where task_id = ${id})
            )
            and active
            and (
                id = ${assigneeId} or team_id = ${teamId}
                or role = 'manager' and id = (select manager_id from teams where id = ${teamId})
            )
    `.execute(db);
    return rows.map(row => row.id);
}
