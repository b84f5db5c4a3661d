// Leave lists are ordered by (start_date, id). The query schemas parse a cursor into that pair.
import { sql } from 'kysely';
import { buildPage } from '../../database/paging.js';

export function buildLeavePage(rows, pageSize) {
    return buildPage(rows, pageSize, row => `${row.startDate}_${row.id}`);
}

/** Returns the condition for the rows of the alias `request` that follow cursor. */
export function buildCursorFilter(cursor, { isDescending = false } = {}) {
    if (!cursor) {
        return sql`true`;
    }
    const [startDate, id] = cursor;
    const operator = isDescending ? sql`<` : sql`>`;
    return sql`(request.start_date, request.id) ${operator} (${startDate}::date, ${id}::uuid)`;
}
