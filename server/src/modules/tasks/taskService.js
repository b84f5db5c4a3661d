import { canChangeTaskStatus, canEditTask, pickChangedFields } from '@noonbell/domain/tasks.js';
import { runInTransaction } from '../../database/transaction.js';
import { ForbiddenError, IdConflictError, RequestError } from '../../errors.js';
import { getVisibleProject, getVisibleTask } from './access.js';
import { emitTaskChanged, notifyAboutTask } from './taskEvents.js';
import * as queries from './taskQueries.js';

class ProjectArchivedError extends RequestError {
    constructor() {
        super(409, 'project_archived', 'The project is archived');
    }
}

/** Checks that a task can be put in projectId with assigneeId, which may be null. */
async function assertValidAssignment(db, viewer, { projectId, assigneeId }) {
    const project = await getVisibleProject(db, viewer, projectId);
    if (project.archived) {
        throw new ProjectArchivedError();
    }
    if (assigneeId && !(await queries.isAssignable(db, assigneeId, project.teamId))) {
        const message = "assigneeId must be an active member or the manager of the project's team";
        throw new RequestError(422, 'assignee_not_in_team', message);
    }
}

function assertCanChange(task, viewer, fields) {
    if (fields.includes('status') && !canChangeTaskStatus(task, viewer)) {
        throw new ForbiddenError(
            'Only the assignee, the creator or a manager can change the status',
        );
    }
    if (fields.some(field => field !== 'status') && !canEditTask(task, viewer)) {
        throw new ForbiddenError('Only the creator or a manager can edit or reassign a task');
    }
}

function notifyAssignee(context, viewer, task) {
    return notifyAboutTask(context, viewer, {
        task,
        kind: 'task_assigned',
        employeeIds: [task.assigneeId],
    });
}

/** Calls operation(context, task) in a transaction, with a visible task of an active project locked. */
export function runWithLockedTask(rootContext, viewer, taskId, operation) {
    return runInTransaction(rootContext, async context => {
        await queries.lockTask(context.db, taskId);
        const task = await getVisibleTask(context.db, viewer, taskId);
        if (task.projectArchived) {
            throw new ProjectArchivedError();
        }
        return operation(context, task);
    });
}

export function getTask({ db }, viewer, taskId) {
    return getVisibleTask(db, viewer, taskId);
}

export function listOpenTasks({ db }, viewer, query) {
    return queries.listOpenTasks(db, viewer.id, query);
}

export function listDoneTasks({ db }, viewer, query) {
    return queries.listDoneTasks(db, viewer.id, query);
}

export async function listProjectTasks({ db }, viewer, projectId, query) {
    await getVisibleProject(db, viewer, projectId);
    return queries.listProjectTasks(db, projectId, query);
}

/** Writes only the fields in values, so concurrent edits of different fields are both kept. */
export function updateTask(rootContext, viewer, taskId, values) {
    return runWithLockedTask(rootContext, viewer, taskId, async (context, task) => {
        assertCanChange(task, viewer, Object.keys(values));
        const changes = pickChangedFields(task, values);
        if (Object.keys(changes).length === 0) {
            return task;
        }
        if ('assigneeId' in changes || 'projectId' in changes) {
            await assertValidAssignment(context.db, viewer, { ...task, ...changes });
            // The previous assignee and project lose the task.
            emitTaskChanged(context, task);
        }
        await queries.updateTask(context.db, taskId, changes, context.clock.now());
        const updatedTask = await queries.findTask(context.db, taskId);
        if ('assigneeId' in changes) {
            await notifyAssignee(context, viewer, updatedTask);
        }
        emitTaskChanged(context, updatedTask);
        return updatedTask;
    });
}

/**
 * A repeated id adds nothing. The creator may have edited the form after a lost reply, so the
 * repeated fields are applied, unless the task has been changed since it was created.
 */
export function createTask(rootContext, viewer, { id, ...fields }) {
    return runInTransaction(rootContext, async context => {
        await assertValidAssignment(context.db, viewer, fields);
        const now = context.clock.now();
        const row = { id, ...fields, creatorId: viewer.id, createdAt: now, updatedAt: now };
        const isInserted = await queries.insertTask(context.db, row);
        const task = await queries.findTask(context.db, id);
        if (task?.creatorId !== viewer.id) {
            throw new IdConflictError('task');
        }
        if (!isInserted) {
            const isUnchanged = task.updatedAt === task.createdAt;
            return updateTask(context, viewer, id, isUnchanged ? fields : {});
        }
        await notifyAssignee(context, viewer, task);
        emitTaskChanged(context, task);
        return task;
    });
}

export function deleteTask(rootContext, viewer, taskId) {
    return runWithLockedTask(rootContext, viewer, taskId, async (context, task) => {
        if (!canEditTask(task, viewer)) {
            throw new ForbiddenError('Only the creator or a manager can delete a task');
        }
        await queries.deleteTask(context.db, taskId);
        emitTaskChanged(context, task);
    });
}
