import { idParamsSchema } from '@noonbell/domain/schemas/common.js';
import { idPageQuerySchema } from '@noonbell/domain/schemas/paging.js';
import {
    assigneePageSchema,
    projectChangesSchema,
    projectCreationSchema,
    projectPageSchema,
    projectSchema,
    projectTasksQuerySchema,
    projectsQuerySchema,
    taskPageSchema,
} from '@noonbell/domain/schemas/tasks.js';
import {
    createProject,
    getProject,
    listAssigneeProgress,
    listProjects,
    updateProject,
} from './projectService.js';
import { listProjectTasks } from './taskService.js';

export function addProjectRoutes(app, context) {
    app.get(
        '/projects',
        {
            schema: {
                summary: "List the projects of the caller's teams by name",
                querystring: projectsQuerySchema,
                response: { 200: projectPageSchema },
            },
        },
        request => listProjects(context, request.viewer, request.query),
    );

    app.post(
        '/projects',
        {
            config: { access: 'manager' },
            schema: {
                summary: "Create a project in one of the caller's teams",
                body: projectCreationSchema,
                response: { 200: projectSchema },
            },
        },
        request => createProject(context, request.viewer, request.body),
    );

    app.get(
        '/projects/:id',
        {
            schema: {
                summary: 'Get a project with its progress',
                params: idParamsSchema,
                response: { 200: projectSchema },
            },
        },
        request => getProject(context, request.viewer, request.params.id),
    );

    app.patch(
        '/projects/:id',
        {
            config: { access: 'manager' },
            schema: {
                summary: 'Edit, archive or restore a project',
                params: idParamsSchema,
                body: projectChangesSchema,
                response: { 200: projectSchema },
            },
        },
        request => updateProject(context, request.viewer, request.params.id, request.body),
    );

    app.get(
        '/projects/:id/tasks',
        {
            schema: {
                summary: "List a project's tasks by status, due date and priority",
                params: idParamsSchema,
                querystring: projectTasksQuerySchema,
                response: { 200: taskPageSchema },
            },
        },
        request => listProjectTasks(context, request.viewer, request.params.id, request.query),
    );

    app.get(
        '/projects/:id/assignees',
        {
            schema: {
                summary: "List a project's progress per assignee",
                params: idParamsSchema,
                querystring: idPageQuerySchema,
                response: { 200: assigneePageSchema },
            },
        },
        request => listAssigneeProgress(context, request.viewer, request.params.id, request.query),
    );
}
