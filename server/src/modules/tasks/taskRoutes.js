import {
    createPageSchema,
    idParamsSchema,
    successSchema,
} from '@noonbell/domain/schemas/common.js';
import { idPageQuerySchema } from '@noonbell/domain/schemas/paging.js';
import {
    commentCreationSchema,
    commentSchema,
    doneTasksQuerySchema,
    openTasksQuerySchema,
    taskChangesSchema,
    taskCreationSchema,
    taskPageSchema,
    taskSchema,
} from '@noonbell/domain/schemas/tasks.js';
import { addComment, listComments } from './commentService.js';
import {
    createTask,
    deleteTask,
    getTask,
    listDoneTasks,
    listOpenTasks,
    updateTask,
} from './taskService.js';

export function addTaskRoutes(app, context) {
    app.get(
        '/tasks',
        {
            schema: {
                summary: "List the caller's open tasks by due date, then priority",
                querystring: openTasksQuerySchema,
                response: { 200: taskPageSchema },
            },
        },
        request => listOpenTasks(context, request.viewer, request.query),
    );

    app.get(
        '/tasks/done',
        {
            schema: {
                summary: "List the caller's done tasks, latest change first",
                querystring: doneTasksQuerySchema,
                response: { 200: taskPageSchema },
            },
        },
        request => listDoneTasks(context, request.viewer, request.query),
    );

    app.post(
        '/tasks',
        {
            schema: {
                summary: 'Create a task',
                body: taskCreationSchema,
                response: { 200: taskSchema },
            },
        },
        request => createTask(context, request.viewer, request.body),
    );

    app.get(
        '/tasks/:id',
        {
            schema: {
                summary: 'Get a task',
                params: idParamsSchema,
                response: { 200: taskSchema },
            },
        },
        request => getTask(context, request.viewer, request.params.id),
    );

    app.patch(
        '/tasks/:id',
        {
            schema: {
                summary: 'Change the given fields of a task',
                params: idParamsSchema,
                body: taskChangesSchema,
                response: { 200: taskSchema },
            },
        },
        request => updateTask(context, request.viewer, request.params.id, request.body),
    );

    app.delete(
        '/tasks/:id',
        {
            schema: {
                summary: 'Delete a task and its comments',
                params: idParamsSchema,
                response: { 200: successSchema },
            },
        },
        async request => {
            await deleteTask(context, request.viewer, request.params.id);
            return { ok: true };
        },
    );

    app.get(
        '/tasks/:id/comments',
        {
            schema: {
                summary: "List a task's comments, latest first",
                params: idParamsSchema,
                querystring: idPageQuerySchema,
                response: { 200: createPageSchema(commentSchema) },
            },
        },
        request => listComments(context, request.viewer, request.params.id, request.query),
    );

    app.post(
        '/tasks/:id/comments',
        {
            schema: {
                summary: 'Comment on a task',
                params: idParamsSchema,
                body: commentCreationSchema,
                response: { 200: commentSchema },
            },
        },
        request => addComment(context, request.viewer, request.params.id, request.body),
    );
}
