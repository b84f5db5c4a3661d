import { RequestError } from '../errors.js';

const MAX_LISTED_ERRORS = 50;

/** A file that cannot be read or written as a table. */
export class TableError extends RequestError {
    constructor(message) {
        super(400, 'invalid_table', message);
    }
}

/** A value that does not fit its column. */
export class CellError extends Error {}

/** Collects errors by row and column, so that one run reports all of them. */
export function createErrorCollector(headersByKey) {
    const errors = [];
    return {
        /** key is the key of a column, or null for an error of the whole row. */
        add({ rowNumber }, key, message) {
            const column = key ? `, column "${headersByKey.get(key)}"` : '';
            errors.push({ rowNumber, text: `  Row ${rowNumber}${column}: ${message}` });
        },

        throwIfAny() {
            if (errors.length === 0) {
                return;
            }
            errors.sort((first, second) => first.rowNumber - second.rowNumber);
            const lines = errors.slice(0, MAX_LISTED_ERRORS).map(error => error.text);
            if (errors.length > lines.length) {
                lines.push(`  and ${errors.length - lines.length} more`);
            }
            throw new TableError(
                ['Nothing was imported. Correct these rows:', ...lines].join('\n'),
            );
        },
    };
}
