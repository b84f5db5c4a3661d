import { z } from 'zod';
import { idSchema, pageSizeSchema } from './common.js';

const CURSOR_SEPARATOR = ',';

/** A keyset cursor holds the sort keys of the last item, so it outlives a change of that item. */
export function buildKeysetCursor(keyValues) {
    return keyValues.join(CURSOR_SEPARATOR);
}

/** Parses a result of buildKeysetCursor into one value for each of keySchemas. */
export function createKeysetCursorSchema(keySchemas) {
    return z
        .string()
        .transform(cursor => cursor.split(CURSOR_SEPARATOR))
        .pipe(z.tuple(keySchemas));
}

export function createKeysetQuerySchema(keySchemas) {
    return z.object({
        cursor: createKeysetCursorSchema(keySchemas).optional(),
        limit: pageSizeSchema,
    });
}

/** The query of a list whose cursor is the id of the last item. */
export const idPageQuerySchema = z.object({ cursor: idSchema.optional(), limit: pageSizeSchema });
