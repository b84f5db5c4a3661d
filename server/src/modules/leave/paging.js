// Leave lists are ordered by (start_date, id). The query schemas parse a cursor into that pair.
import { buildKeysetFilter, buildKeysetPage } from '../../database/paging.js';

export function buildLeavePage(rows, pageSize) {
    return buildKeysetPage(rows, pageSize, ['startDate', 'id']);
}

/** Returns the condition for the rows of the alias `request` that follow cursor. */
export function buildCursorFilter(cursor, direction) {
    return buildKeysetFilter(['request.startDate', 'request.id'], cursor, direction);
}
