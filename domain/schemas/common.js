import { z } from 'zod';
import { countDaysBetween, toIsoString } from '../dates.js';
import { DEFAULT_PAGE_SIZE, MAX_DATE_RANGE_DAYS, MAX_PAGE_SIZE } from '../limits.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
// With the u flag, this range matches only unpaired surrogates.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

// The global error map has the lowest precedence, so a form can replace a message with a translation.
z.config({ customError: issue => issue.params?.message });

/**
 * Builds the options of a refinement. The API replies with `message`; the app translates
 * `errors.<code>` with `values`.
 */
export function defineRule({ code, message, path, values }) {
    return { path, params: { code, message, values } };
}

export function countCodePoints(text) {
    return [...text].length;
}

function hasSupportedYear(isoText) {
    const year = Number(isoText.slice(0, 4));
    return year >= MIN_YEAR && year <= MAX_YEAR;
}

const yearRule = defineRule({
    code: 'year_out_of_range',
    message: `Year must be from ${MIN_YEAR} to ${MAX_YEAR}`,
});

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, yearRule);
export const timeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso
    .datetime({ offset: true, abort: true })
    .refine(hasSupportedYear, yearRule)
    .overwrite(toIsoString);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

/** Trimmed text of at most maxLength code points that PostgreSQL can store. It may be empty. */
export function createOptionalTextSchema(maxLength) {
    return z
        .string()
        .trim()
        .refine(
            text => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text),
            defineRule({
                code: 'invalid_characters',
                message: 'Must not contain NUL or unpaired surrogates',
            }),
        )
        .refine(
            text => countCodePoints(text) <= maxLength,
            defineRule({
                code: 'too_long',
                message: `Must have at most ${maxLength} characters`,
                values: { maxLength },
            }),
        );
}

/** Trimmed text of 1 to maxLength code points. */
export function createTextSchema(maxLength) {
    return createOptionalTextSchema(maxLength).refine(
        text => text.length > 0,
        defineRule({ code: 'required', message: 'Must not be blank' }),
    );
}

/** Adds the order and maximum length rules of a date range to an object schema. */
export function addDateRangeRules(schema, startField, endField) {
    return schema
        .refine(
            value => value[endField] >= value[startField],
            defineRule({
                code: 'end_before_start',
                message: 'The end date must be on or after the start date',
                path: [endField],
            }),
        )
        .refine(
            value => countDaysBetween(value[startField], value[endField]) < MAX_DATE_RANGE_DAYS,
            defineRule({
                code: 'date_range_too_long',
                message: 'The date range must not exceed 2 years',
                path: [endField],
            }),
        );
}

export const pageSizeSchema = z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE);

/** The reply of a paged list. nextCursor is the `cursor` of the next request, or null at the end. */
export function createPageSchema(itemSchema) {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const successSchema = z.object({ ok: z.literal(true) });
export const errorSchema = z.looseObject({ code: z.string(), message: z.string() });
