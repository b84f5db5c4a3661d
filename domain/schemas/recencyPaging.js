// Paging of the inbox and the chat list, which are ordered by an instant and then by id, newest first.
import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema, pageSizeSchema } from './common.js';
import { buildKeysetCursor, createKeysetCursorSchema } from './paging.js';

// Sorts after every stored row, so the first page needs no query of its own.
const FIRST_PAGE_CURSOR = buildKeysetCursor([
    '2999-12-31T00:00:00Z',
    'ffffffff-ffff-ffff-ffff-ffffffffffff',
]);

/** Parses `cursor` into [instant, id]. */
export const recencyQuerySchema = z.object({
    cursor: z
        .string()
        .default(FIRST_PAGE_CURSOR)
        .pipe(createKeysetCursorSchema([instantSchema, idSchema])),
    limit: pageSizeSchema,
});

export function createUnreadPageSchema(itemSchema) {
    return createPageSchema(itemSchema).extend({
        unreadCount: z.number().describe('The number of unread items on all pages.'),
    });
}
