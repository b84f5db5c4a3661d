import { z } from 'zod';
import { LEAVE_KINDS, LEAVE_STATUSES } from '../leave.js';
import { absenceSchema, holidaySchema } from './absences.js';
import {
    addDateRangeRules,
    createOptionalTextSchema,
    dateSchema,
    defineRule,
    idSchema,
} from './common.js';
import { createKeysetQuerySchema } from './paging.js';

const MAX_NOTE_LENGTH = 1000;

function createRangeSchema(shape) {
    const schema = z.object({ startDate: dateSchema, endDate: dateSchema, ...shape });
    return addDateRangeRules(schema, 'startDate', 'endDate');
}

const pageShape = createKeysetQuerySchema([dateSchema, idSchema]).shape;

export const leavePeriodSchema = createRangeSchema({
    startHalf: z.boolean().default(false).describe('The first date is afternoon only.'),
    endHalf: z.boolean().default(false).describe('The last date is morning only.'),
}).refine(
    ({ startDate, endDate, startHalf, endHalf }) =>
        !(startDate === endDate && startHalf && endHalf),
    defineRule({
        code: 'invalid_value',
        message: 'A single date must not have both startHalf and endHalf',
        path: ['endHalf'],
    }),
);

export const newLeaveRequestSchema = leavePeriodSchema.safeExtend({
    id: idSchema.describe('Generated on the device. Sending it again returns the stored request.'),
    leaveTypeId: idSchema,
    note: createOptionalTextSchema(MAX_NOTE_LENGTH).default(''),
});

export const leaveRequestsQuerySchema = z.object({
    status: z.enum(LEAVE_STATUSES).optional(),
    ...pageShape,
});
export const leaveApprovalsQuerySchema = z.object(pageShape);
export const leaveCalendarQuerySchema = createRangeSchema({});
export const absenceCountsQuerySchema = createRangeSchema({ teamId: idSchema });
export const absencesQuerySchema = createRangeSchema({ teamId: idSchema, ...pageShape });

const leaveTypeSchema = z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(LEAVE_KINDS),
    countsAgainstAllowance: z.boolean(),
    requiresAttachment: z.boolean(),
});

const leaveBalanceSchema = z.object({
    leaveTypeId: z.string(),
    year: z.number(),
    totalDays: z.number().nullable().describe('Null without an allowance for the year.'),
    usedDays: z.number(),
    pendingDays: z.number(),
    remainingDays: z.number().nullable(),
});

const employeeAbsenceSchema = absenceSchema.extend({ employeeId: z.string() });

export const teamAbsenceSchema = employeeAbsenceSchema.extend({ fullName: z.string() });

export const absenceCountsSchema = z.object({
    days: z
        .array(z.object({ date: z.string(), approvedCount: z.number(), pendingCount: z.number() }))
        .describe('The number of absent people on each date that has any.'),
    holidays: z.array(holidaySchema),
});

export const leaveCalendarSchema = z.object({
    holidays: z.array(holidaySchema),
    absences: z.array(employeeAbsenceSchema),
    shiftDates: z.array(z.string()),
});

export const leaveSummarySchema = z.object({
    leaveTypes: z.array(leaveTypeSchema),
    balances: z.array(leaveBalanceSchema),
    requestCounts: z.record(z.enum(LEAVE_STATUSES), z.number()),
    awaitingDecisionCount: z.number().describe('Pending requests that the caller decides.'),
    approverName: z.string().nullable(),
});

export const leaveRequestSchema = teamAbsenceSchema.extend({
    status: z.enum(LEAVE_STATUSES),
    leaveTypeId: z.string(),
    leaveTypeName: z.string(),
    leaveKind: z.enum(LEAVE_KINDS),
    days: z.number(),
    note: z.string(),
    attachmentName: z.string().nullable(),
    attachmentContentType: z.string().nullable(),
    approverName: z.string().nullable().describe('Who would decide now. Null when nobody can.'),
    decidedBy: z.string().nullable(),
    decidedByName: z.string().nullable(),
    decidedAt: z.string().nullable(),
    decisionReason: z.string().nullable(),
    cancelledAt: z.string().nullable(),
    createdAt: z.string(),
});

const overlapSchema = z.object({
    colleagueCount: z.number(),
    absences: z.array(teamAbsenceSchema).describe('One absence each for the first few colleagues.'),
});

export const leaveApprovalSchema = leaveRequestSchema.extend({ overlap: overlapSchema });

export const leaveRequestDetailSchema = leaveRequestSchema.extend({
    overlap: overlapSchema.optional().describe('Present while the caller can decide.'),
    balances: z.array(leaveBalanceSchema).describe('The allowances of the years of the request.'),
});
