import { buildPage } from '../../database/paging.js';
import { IdConflictError } from '../../errors.js';
import { getVisibleTask } from './access.js';
import * as queries from './commentQueries.js';
import { emitCommentAdded, notifyAboutTask } from './taskEvents.js';
import { runWithLockedTask } from './taskService.js';

export async function listComments({ db }, viewer, taskId, { cursor, limit }) {
    await getVisibleTask(db, viewer, taskId);
    return buildPage(await queries.listComments(db, taskId, { cursor, limit: limit + 1 }), limit);
}

/** A repeated id returns the stored comment and notifies nobody again. */
export function addComment(rootContext, viewer, taskId, { id, body }) {
    return runWithLockedTask(rootContext, viewer, taskId, async (context, task) => {
        const row = { id, taskId, authorId: viewer.id, body, createdAt: context.clock.now() };
        const isInserted = await queries.insertComment(context.db, row);
        const comment = await queries.findComment(context.db, taskId, id);
        if (comment?.authorId !== viewer.id) {
            throw new IdConflictError('comment');
        }
        if (isInserted) {
            const employeeIds = await queries.listParticipantIds(context.db, task);
            await notifyAboutTask(context, viewer, { task, kind: 'task_commented', employeeIds });
            emitCommentAdded(context, task);
        }
        return comment;
    });
}
