import { randomUUID } from 'node:crypto';
import { toEpochMs, toIsoString } from '@noonbell/domain/dates.js';
import { taskChangesSchema, taskCreationSchema } from '@noonbell/domain/schemas/tasks.js';
import { TASK_STATUSES } from '@noonbell/domain/tasks.js';
import { createRefusal } from './refusal.js';

const toPage = items => ({ items, nextCursor: null });

function getRecord(records, id) {
    if (!records.has(id)) {
        throw createRefusal(404, 'not_found');
    }
    return records.get(id);
}

function saveRecord(records, record) {
    records.set(record.id, record);
    return record;
}

/**
 * Adds the maps api.projects, api.tasks and api.taskComments, keyed by id, with api.addProject and
 * api.addTask. Lists keep the order of insertion.
 */
export function addTaskRoutes(api) {
    const { employee, manager } = api.users;
    const getFullName = id =>
        Object.values(api.users).find(user => user.id === id)?.fullName ?? null;
    Object.assign(api, { projects: new Map(), tasks: new Map(), taskComments: new Map() });

    api.addProject = overrides =>
        saveRecord(api.projects, {
            id: randomUUID(),
            teamId: employee.profile.employee.teamId,
            name: 'Lobby refresh',
            description: '',
            archived: false,
            ...overrides,
        });
    api.addTask = overrides =>
        saveRecord(api.tasks, {
            id: randomUUID(),
            title: 'Order key cards',
            description: '',
            assigneeId: employee.id,
            creatorId: manager.id,
            priority: 'medium',
            dueDate: null,
            status: 'todo',
            createdAt: toIsoString(Date.now()),
            updatedAt: toIsoString(Date.now()),
            ...overrides,
        });

    function describeTask(task) {
        const { name, archived, teamId } = getRecord(api.projects, task.projectId);
        const names = {
            assigneeName: getFullName(task.assigneeId),
            creatorName: getFullName(task.creatorId),
        };
        return { ...task, ...names, teamId, projectName: name, projectArchived: archived };
    }

    const listTasks = predicate => [...api.tasks.values()].filter(predicate).map(describeTask);

    function describeProject(project) {
        const countByStatus = status =>
            listTasks(task => task.projectId === project.id && task.status === status).length;
        return {
            ...project,
            taskCounts: Object.fromEntries(
                TASK_STATUSES.map(status => [status, countByStatus(status)]),
            ),
        };
    }

    api.addRoute('GET /projects', ({ query }) =>
        toPage(
            [...api.projects.values()]
                .filter(project => project.archived === query.archived)
                .map(describeProject),
        ),
    );
    api.addRoute('POST /projects', ({ body }) => describeProject(api.addProject(body)));
    api.addRoute('GET /projects/:id', ({ params }) =>
        describeProject(getRecord(api.projects, params.id)),
    );
    api.addRoute('PATCH /projects/:id', ({ params, body }) =>
        describeProject(Object.assign(getRecord(api.projects, params.id), body)),
    );
    api.addRoute('GET /projects/:id/tasks', ({ params }) =>
        toPage(listTasks(task => task.projectId === params.id)),
    );

    api.addRoute('GET /tasks', ({ user }) =>
        toPage(listTasks(task => task.assigneeId === user.id && task.status !== 'done')),
    );
    api.addRoute('POST /tasks', ({ user, body }) =>
        describeTask(api.addTask({ ...taskCreationSchema.parse(body), creatorId: user.id })),
    );
    api.addRoute('GET /tasks/:id', ({ params }) => describeTask(getRecord(api.tasks, params.id)));
    api.addRoute('PATCH /tasks/:id', ({ params, body }) => {
        const task = getRecord(api.tasks, params.id);
        const updatedAt = toIsoString(toEpochMs(task.updatedAt) + 1);
        return describeTask(Object.assign(task, taskChangesSchema.parse(body), { updatedAt }));
    });
    api.addRoute('DELETE /tasks/:id', ({ params }) => ({ ok: api.tasks.delete(params.id) }));

    api.addRoute('GET /tasks/:id/comments', ({ params }) =>
        toPage([...api.taskComments.values()].filter(comment => comment.taskId === params.id)),
    );
    api.addRoute('POST /tasks/:id/comments', ({ user, params, body }) =>
        saveRecord(api.taskComments, {
            ...body,
            taskId: params.id,
            authorId: user.id,
            authorName: user.fullName,
            createdAt: toIsoString(Date.now()),
        }),
    );
}
