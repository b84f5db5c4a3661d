// The queries and replies that read the calendar.
import { z } from 'zod';
import { countDaysBetween } from '../dates.js';
import { absenceSchema, absenceStatusSchema, holidaySchema } from './absences.js';
import {
    addDateRangeRules,
    createOptionalTextSchema,
    createPageSchema,
    dateSchema,
    defineRule,
    idSchema,
    pageSizeSchema,
} from './common.js';

const MAX_SUMMARY_DAYS = 42;
const MAX_DETAIL_DAYS = 7;
const MAX_OFFSET = 1_000_000;

export const scopeShape = {
    teamId: idSchema.optional().describe("One of the caller's teams. Without it: only the caller."),
};

export const offsetPagingShape = {
    cursor: z.coerce.number().int().min(0).max(MAX_OFFSET).default(0),
    limit: pageSizeSchema,
};

function createRangeQuerySchema(maxDays, shape) {
    const schema = z.object({
        ...scopeShape,
        startDate: dateSchema,
        endDate: dateSchema,
        ...shape,
    });
    return addDateRangeRules(schema, 'startDate', 'endDate').refine(
        ({ startDate, endDate }) => countDaysBetween(startDate, endDate) < maxDays,
        defineRule({
            code: 'invalid_value',
            message: `The date range must not exceed ${maxDays} days`,
            path: ['endDate'],
        }),
    );
}

export const daySummariesQuerySchema = createRangeQuerySchema(MAX_SUMMARY_DAYS);
export const agendaQuerySchema = createRangeQuerySchema(MAX_DETAIL_DAYS, offsetPagingShape);
export const membersQuerySchema = createRangeQuerySchema(MAX_DETAIL_DAYS, {
    ...offsetPagingShape,
    search: createOptionalTextSchema(100).default(''),
    absenceStatus: absenceStatusSchema.optional().describe('Keeps members with such an absence.'),
});

const intervalSchema = z.object({ start: z.string(), end: z.string() });

const personNameSchema = z.object({ id: z.string(), fullName: z.string() });

const groupShape = {
    count: z.number(),
    people: z.array(personNameSchema).describe('The first few, starting with the caller.'),
};

const shiftSchema = intervalSchema.extend({
    id: z.string(),
    employeeId: z.string(),
    label: z.string(),
    createdBy: z.string(),
});

export const calendarEventSchema = intervalSchema.extend({
    id: z.string(),
    teamId: z.string(),
    title: z.string(),
    allDay: z.boolean(),
    createdBy: z.string(),
});

export const daySummariesSchema = z.object({
    days: z.array(
        z.object({
            date: z.string(),
            shiftCount: z.number().describe('Shifts that start on the date.'),
            firstShiftStart: z.string().nullable(),
            absenceCount: z.number(),
            eventCount: z.number(),
            holidayName: z.string().nullable(),
        }),
    ),
});

const shiftGroupSchema = intervalSchema
    .extend({ label: z.string(), ...groupShape })
    .describe('The shifts that share start, end and label.');

export const agendaSchema = createPageSchema(shiftGroupSchema).extend({
    absenceGroups: z.array(
        z.object({
            date: z.string(),
            status: absenceStatusSchema,
            part: z.enum(['full', 'morning', 'afternoon', 'mixed']),
            ...groupShape,
        }),
    ),
    events: z.array(calendarEventSchema.extend({ creatorName: z.string() })),
    holidays: z.array(holidaySchema),
});

const memberSchema = personNameSchema.extend({
    canSchedule: z.boolean().describe("Whether the caller may change this person's shifts."),
});

export const membersSchema = createPageSchema(
    memberSchema.extend({ shifts: z.array(shiftSchema), absences: z.array(absenceSchema) }),
);

export const groupShiftsSchema = createPageSchema(
    shiftSchema.extend({ member: memberSchema }),
).extend({
    editableCount: z.number().describe('How many shifts of the group the caller may change.'),
});

export const upcomingShiftsSchema = z.object({ items: z.array(shiftSchema) });
