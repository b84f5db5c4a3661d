// The reply fields that leave, the calendar and attendance share.
import { z } from 'zod';

export const absenceStatusSchema = z.enum(['approved', 'pending']);

export const absencePeriodSchema = z.object({
    startDate: z.string(),
    endDate: z.string(),
    startHalf: z.boolean(),
    endHalf: z.boolean(),
});

/** Colleagues receive it, so it has no leave type, note or attachment. */
export const absenceSchema = absencePeriodSchema.extend({
    id: z.string(),
    status: absenceStatusSchema,
});

export const holidaySchema = z.object({ date: z.string(), name: z.string() });
