import { getCellText } from './cells.js';
import { TableError } from './errors.js';
import { quoteText, toMatchKey } from './text.js';

/** Titles and export details may take up the rows above the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/**
 * Finds the row that names the most columns. Returns {rowIndex, matchCount, fields}, with one
 * {text, column} for each of its cells; `column` is undefined for an unknown header.
 */
export function findHeader(cellRows, columns) {
    const columnsByName = new Map(
        columns.flatMap(column =>
            [column.header, column.key, ...(column.aliases ?? [])].map(name => [
                toMatchKey(name),
                column,
            ]),
        ),
    );
    let bestHeader = { rowIndex: 0, matchCount: 0, fields: [] };
    cellRows.slice(0, HEADER_SEARCH_ROW_COUNT).forEach((cells, rowIndex) => {
        const fields = cells
            .map(getCellText)
            .map(text => ({ text, column: columnsByName.get(toMatchKey(text)) }));
        const matchCount = new Set(fields.map(field => field.column).filter(Boolean)).size;
        if (matchCount > bestHeader.matchCount) {
            bestHeader = { rowIndex, matchCount, fields };
        }
    });
    return bestHeader;
}

export function listMissingColumns(header, columns) {
    return columns.filter(
        column => column.required && !header.fields.some(field => field.column === column),
    );
}

export function validateHeader(header, columns) {
    const joinHeaders = list => list.map(column => quoteText(column.header)).join(', ');
    if (header.matchCount === 0) {
        throw new TableError(
            `The file has no header row. The columns are ${joinHeaders(columns)}.`,
        );
    }
    const location = `The header (row ${header.rowIndex + 1})`;
    const missingColumns = listMissingColumns(header, columns);
    if (missingColumns.length > 0) {
        throw new TableError(
            `${location} lacks a required column: ${joinHeaders(missingColumns)}.`,
        );
    }
    for (const column of columns) {
        const matches = header.fields.filter(field => field.column === column);
        if (matches.length > 1) {
            const names = matches.map(field => quoteText(field.text)).join(' and ');
            throw new TableError(`${location} has "${column.header}" twice: ${names}. Remove one.`);
        }
    }
}
