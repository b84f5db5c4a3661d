import { z } from 'zod';
import { CLOCK_EVENT_TYPES } from '../clock.js';
import { createTextSchema, dateSchema, idSchema, instantSchema } from './common.js';
import { idPageQuerySchema } from './paging.js';

const MAX_CORRECTION_EVENTS = 200;
const MAX_REASON_LENGTH = 500;

const eventTypeSchema = z.enum(CLOCK_EVENT_TYPES);

export const timedEventSchema = z.object({ type: eventTypeSchema, at: z.string() });

export const correctionInputSchema = z.object({
    id: idSchema.describe('Generated on the device. Sending it again returns the first request.'),
    date: dateSchema,
    recordedEventIds: z
        .array(idSchema)
        .describe('The events of the day, in order, on which the proposal is based.'),
    proposedEvents: z
        .array(z.object({ type: eventTypeSchema, at: instantSchema }))
        .max(MAX_CORRECTION_EVENTS)
        .describe('The whole day, in order. A recorded event with the same type and time is kept.'),
    reason: createTextSchema(MAX_REASON_LENGTH),
});

export const correctionListQuerySchema = z.object({
    scope: z.enum(['own', 'own_pending', 'awaiting_decision']).default('own'),
    ...idPageQuerySchema.shape,
});

export const correctionSchema = z.object({
    id: z.string(),
    employeeId: z.string(),
    employeeName: z.string(),
    date: z.string(),
    recordedEvents: z.array(timedEventSchema),
    proposedEvents: z.array(timedEventSchema),
    reason: z.string(),
    status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
    createdAt: z.string(),
    approverId: z.string().nullable().describe('Who would decide the request now.'),
    approverName: z.string().nullable(),
    isOutdated: z.boolean().describe('The request is pending and its day has changed since.'),
    decidedBy: z.string().nullable(),
    decidedByName: z.string().nullable(),
    decidedAt: z.string().nullable(),
    decisionReason: z.string().nullable(),
});

export const correctionCountsSchema = z.object({
    ownPendingCount: z.number(),
    awaitingDecisionCount: z.number(),
});
