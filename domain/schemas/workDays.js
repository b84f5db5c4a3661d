import { z } from 'zod';
import { clockEventSchema } from './clock.js';
import { addDateRangeRules, dateSchema, idSchema } from './common.js';
import { correctionSchema, timedEventSchema } from './corrections.js';

export const workDayParamsSchema = z.object({ date: dateSchema });

export const workDayQuerySchema = z.object({
    employeeId: idSchema.optional().describe('An employee whom the caller manages.'),
});

export const workDayRangeQuerySchema = addDateRangeRules(
    workDayQuerySchema.extend({ startDate: dateSchema, endDate: dateSchema }),
    'startDate',
    'endDate',
);

const workDaySchema = z.object({
    employeeId: z.string(),
    date: z.string(),
    firstIn: z.string(),
    lastOut: z.string().nullable(),
    workedMin: z.number(),
    breakMin: z.number(),
    overtimeMin: z.number().describe("The day's minutes beyond the contract hours of its week."),
    state: z.enum(['off', 'working', 'on_break', 'closed']),
    missingClockOut: z.boolean(),
});

export const workDayRangeSchema = z.object({
    days: z.array(workDaySchema).describe('The dates that have a work period, oldest first.'),
    lastDayEvents: z
        .array(timedEventSchema)
        .describe('The events of the last of `days`, which later clock actions can extend.'),
    correctedDates: z.array(z.string()),
    pendingCorrectionDates: z.array(z.string()),
    contracts: z.array(z.object({ effectiveDate: z.string(), hoursPerWeek: z.number() })),
    historyStartDate: z.string().describe('The start date, or the first event if it is earlier.'),
});

export const workDayDetailSchema = z.object({
    serverTime: z.string(),
    events: z.array(clockEventSchema),
    supersededEvents: z.array(clockEventSchema.extend({ supersededByCorrectionId: z.string() })),
    corrections: z.array(correctionSchema).describe('Newest first, without cancelled requests.'),
});
