// The requests with which a manager changes shifts and team events.
import { z } from 'zod';
import { offsetPagingShape, scopeShape } from './calendar.js';
import {
    addDateRangeRules,
    createOptionalTextSchema,
    createTextSchema,
    dateSchema,
    defineRule,
    errorSchema,
    idSchema,
    instantSchema,
    timeSchema,
} from './common.js';

const MAX_SHIFT_PEOPLE = 500;
const MAX_SHIFT_DATES = 62;

const shiftLabelSchema = createOptionalTextSchema(60).default('');

const clashPolicySchema = z
    .enum(['refuse', 'skip', 'save'])
    .default('refuse')
    .describe('What to do when a shift overlaps leave or another shift.');

/** A list of 1 to maxCount items, without repeats. */
function createSelectionSchema(itemSchema, { emptyCode, maxCount }) {
    return z
        .array(itemSchema)
        .overwrite(items => [...new Set(items)])
        .refine(
            items => items.length > 0,
            defineRule({ code: emptyCode, message: 'Must not be empty' }),
        )
        .refine(
            items => items.length <= maxCount,
            defineRule({
                code: 'too_many_selected',
                message: `Must have at most ${maxCount} items`,
                values: { maxCount },
            }),
        );
}

function createShiftInputSchema(shape) {
    return z
        .object({
            ...shape,
            startTime: timeSchema,
            endTime: timeSchema.describe('A time before startTime is on the next day.'),
            label: shiftLabelSchema,
            onClash: clashPolicySchema,
        })
        .refine(
            ({ startTime, endTime }) => startTime !== endTime,
            defineRule({
                code: 'shift_times_equal',
                message: 'Must differ from startTime',
                path: ['endTime'],
            }),
        );
}

export const newShiftsSchema = createShiftInputSchema({
    employeeIds: createSelectionSchema(idSchema, {
        emptyCode: 'shift_people_required',
        maxCount: MAX_SHIFT_PEOPLE,
    }),
    dates: createSelectionSchema(dateSchema, {
        emptyCode: 'shift_dates_required',
        maxCount: MAX_SHIFT_DATES,
    }),
});

export const shiftChangeSchema = createShiftInputSchema({ date: dateSchema });

export const shiftGroupKeySchema = z.object({
    ...scopeShape,
    start: instantSchema,
    end: instantSchema,
    label: shiftLabelSchema,
});

export const groupShiftsQuerySchema = shiftGroupKeySchema.extend(offsetPagingShape);

export const weekCopySchema = z.object({
    ...scopeShape,
    date: dateSchema.describe('A date in the week that receives the shifts of the week before.'),
    onClash: clashPolicySchema,
});

export const shiftOutcomeSchema = z.object({
    savedCount: z.number(),
    skippedCount: z.number().describe('Left out because of a clash.'),
    unchangedCount: z.number().describe('Already on the calendar.'),
});

export const shiftClashSchema = errorSchema.extend({
    clashCount: z.number().optional(),
    clashFreeCount: z.number().optional(),
    clashes: z
        .array(
            z.object({
                employeeId: z.string(),
                fullName: z.string(),
                date: z.string(),
                reason: z.enum(['approved_leave', 'pending_leave', 'shift']),
            }),
        )
        .optional()
        .describe('The first few clashes, with the code shift_clash.'),
});

function createEventInputSchema(shape) {
    const schema = z.object({
        ...shape,
        title: createTextSchema(120),
        allDay: z.boolean(),
        startDate: dateSchema,
        endDate: dateSchema,
        startTime: timeSchema.default('00:00').describe('Ignored with allDay.'),
        endTime: timeSchema.default('00:00').describe('Ignored with allDay.'),
    });
    return addDateRangeRules(schema, 'startDate', 'endDate').refine(
        event =>
            event.allDay || event.endDate !== event.startDate || event.endTime > event.startTime,
        defineRule({
            code: 'event_ends_before_start',
            message: 'Must be after startTime',
            path: ['endTime'],
        }),
    );
}

export const newEventSchema = createEventInputSchema({ id: idSchema, teamId: idSchema });
export const eventChangeSchema = createEventInputSchema({});
