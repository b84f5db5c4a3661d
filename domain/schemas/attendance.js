import { z } from 'zod';
import { CLOCK_EVENT_TYPES } from '../clock.js';
import { absencePeriodSchema } from './absences.js';

const epochMsSchema = z.number().describe('Epoch milliseconds, which keep a long list small.');

const attendanceEventSchema = z.object({
    type: z.enum(CLOCK_EVENT_TYPES),
    at: epochMsSchema,
    hasLocation: z.boolean(),
});

export const attendanceSchema = z.object({
    serverTime: z.string(),
    people: z.array(
        z.object({
            id: z.string(),
            fullName: z.string(),
            revision: z.number().describe('Orders this item against `attendance:changed` events.'),
            events: z
                .array(attendanceEventSchema)
                .describe("The clock events of today, and of yesterday's unfinished work."),
            shifts: z
                .array(z.object({ start: epochMsSchema, end: epochMsSchema }))
                .describe('The shifts that overlap today.'),
            absences: z
                .array(absencePeriodSchema)
                .describe('Approved leave that covers yesterday or today.'),
        }),
    ),
});
