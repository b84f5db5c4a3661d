import { z } from 'zod';
import { LANGUAGES } from '../languages.js';
import { createOptionalTextSchema, idSchema } from './common.js';
import { idPageQuerySchema } from './paging.js';

const ROLES = ['employee', 'manager'];

export const profileSchema = z.object({
    account: z.object({ id: z.string(), email: z.string(), signInMethod: z.string() }),
    employee: z
        .object({
            id: z.string(),
            companyId: z.string(),
            fullName: z.string(),
            email: z.string(),
            role: z.enum(ROLES),
            teamId: z.string(),
            teamName: z.string(),
            managerId: z.string().nullable(),
            managerName: z.string().nullable(),
            jobTitle: z.string(),
            department: z.string(),
            contractHoursWeek: z.number(),
            startDate: z.string(),
            language: z.enum(LANGUAGES),
        })
        .nullable()
        .describe('Null until the session has a company.'),
    company: z
        .object({
            id: z.string(),
            name: z.string(),
            timezone: z.string(),
            country: z.string(),
            workWeek: z.array(z.number()),
        })
        .nullable(),
    teams: z
        .array(z.object({ id: z.string(), name: z.string() }))
        .describe("The employee's own team, then the other teams that they manage."),
    companies: z
        .array(z.object({ id: z.string(), name: z.string() }))
        .describe('The companies to choose from, while the session has none.'),
});

export const profileUpdateSchema = z.object({ language: z.enum(LANGUAGES) });

export const personSchema = z.object({
    id: z.string(),
    fullName: z.string(),
    jobTitle: z.string(),
});

export const peopleQuerySchema = z.object({
    search: createOptionalTextSchema(100).default(''),
    scope: z.enum(['company', 'managed']).default('company'),
    teamId: idSchema.optional().describe("Keeps the team's members and its manager."),
    ...idPageQuerySchema.shape,
});
