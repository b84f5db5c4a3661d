import { buildKeysetCursor } from '@noonbell/domain/schemas/paging.js';
import { sql } from 'kysely';

/** Builds {items, nextCursor} from rows that were fetched with a limit of pageSize + 1. */
export function buildPage(rows, pageSize, getCursor = row => row.id) {
    const items = rows.slice(0, pageSize);
    return { items, nextCursor: rows.length > pageSize ? getCursor(items.at(-1)) : null };
}

/** Like buildPage, with a cursor that holds the last item's value for each of keys. */
export function buildKeysetPage(rows, pageSize, keys) {
    return buildPage(rows, pageSize, row => buildKeysetCursor(keys.map(key => row[key])));
}

/** Returns the condition for the rows that follow cursor, which has a value for each of columns. */
export function buildKeysetFilter(columns, cursor, direction = 'asc') {
    if (!cursor) {
        return sql`true`;
    }
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    const references = columns.map(column => sql.ref(column));
    return sql`(${sql.join(references)}) ${operator} (${sql.join(cursor)})`;
}
