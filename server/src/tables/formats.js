import { extname } from 'node:path';
import { TableError } from './errors.js';

const FORMATS_BY_EXTENSION = { '.csv': 'csv', '.tsv': 'csv', '.txt': 'csv', '.xlsx': 'xlsx' };

/** Returns 'csv' or 'xlsx', from the extension of filePath. */
export function getTableFormat(filePath) {
    const format = FORMATS_BY_EXTENSION[extname(filePath).toLowerCase()];
    if (!format) {
        throw new TableError(`${filePath} must be a .csv or .xlsx file.`);
    }
    return format;
}
