/** Builds {items, nextCursor} from rows that were fetched with a limit of pageSize + 1. */
export function buildPage(rows, pageSize, getCursor = row => row.id) {
    const items = rows.slice(0, pageSize);
    return { items, nextCursor: rows.length > pageSize ? getCursor(items.at(-1)) : null };
}
