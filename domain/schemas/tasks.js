import { z } from 'zod';
import { TASK_PRIORITIES, TASK_STATUSES } from '../tasks.js';
import {
    createOptionalTextSchema,
    createPageSchema,
    createTextSchema,
    dateSchema,
    idSchema,
    instantSchema,
} from './common.js';
import { createKeysetQuerySchema, idPageQuerySchema } from './paging.js';

const MAX_TITLE_LENGTH = 120;
const MAX_TEXT_LENGTH = 4000;

const statusSchema = z.enum(TASK_STATUSES);
const prioritySchema = z.enum(TASK_PRIORITIES);
const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
const descriptionSchema = createOptionalTextSchema(MAX_TEXT_LENGTH);
const taskCountsSchema = z.record(statusSchema, z.number());

export const projectCreationSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    name: titleSchema,
    description: descriptionSchema.default(''),
});

export const projectChangesSchema = z
    .strictObject({ name: titleSchema, description: descriptionSchema, archived: z.boolean() })
    .partial();

export const projectSchema = z.object({
    id: z.string(),
    teamId: z.string(),
    name: z.string(),
    description: z.string(),
    archived: z.boolean(),
    taskCounts: taskCountsSchema,
    progressPercent: z.number().nullable().describe('Null for a project without tasks.'),
});

export const projectsQuerySchema = idPageQuerySchema.extend({
    archived: z.stringbool().default(false),
});
export const projectPageSchema = createPageSchema(projectSchema.omit({ description: true }));

export const assigneePageSchema = createPageSchema(
    z.object({ id: z.string(), fullName: z.string(), taskCounts: taskCountsSchema }),
).extend({ unassignedTaskCounts: taskCountsSchema });

export const taskCreationSchema = z.object({
    id: idSchema,
    projectId: idSchema,
    title: titleSchema,
    description: descriptionSchema.default(''),
    assigneeId: idSchema.nullable().default(null),
    priority: prioritySchema.default('medium'),
    dueDate: dateSchema.nullable().default(null),
});

export const taskChangesSchema = z
    .strictObject({
        projectId: idSchema,
        title: titleSchema,
        description: descriptionSchema,
        assigneeId: idSchema.nullable(),
        priority: prioritySchema,
        dueDate: dateSchema.nullable(),
        status: statusSchema,
    })
    .partial();

const taskSummarySchema = z.object({
    id: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    projectArchived: z.boolean(),
    teamId: z.string(),
    title: z.string(),
    assigneeId: z.string().nullable(),
    assigneeName: z.string().nullable(),
    creatorId: z.string(),
    priority: prioritySchema,
    dueDate: z.string().nullable(),
    status: statusSchema,
    updatedAt: z.string().describe('Increases with every change of the task.'),
});

export const taskSchema = taskSummarySchema.extend({
    description: z.string(),
    creatorName: z.string(),
    createdAt: z.string(),
});

export const taskPageSchema = createPageSchema(taskSummarySchema);

const dueOrderKeySchemas = [
    z.literal('infinity').or(dateSchema),
    prioritySchema,
    instantSchema,
    idSchema,
];

export const openTasksQuerySchema = createKeysetQuerySchema(dueOrderKeySchemas);
export const doneTasksQuerySchema = createKeysetQuerySchema([instantSchema, idSchema]);
export const projectTasksQuerySchema = createKeysetQuerySchema([
    statusSchema,
    ...dueOrderKeySchemas,
]).extend({ status: statusSchema.optional() });

export const commentDraftSchema = z.object({ body: createTextSchema(MAX_TEXT_LENGTH) });
export const commentCreationSchema = commentDraftSchema.extend({ id: idSchema });

export const commentSchema = z.object({
    id: z.string(),
    taskId: z.string(),
    authorId: z.string(),
    authorName: z.string(),
    body: z.string(),
    createdAt: z.string(),
});
