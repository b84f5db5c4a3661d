import { readFile, stat } from 'node:fs/promises';
import { MAX_FILE_BYTES, MAX_IMPORT_ROWS } from '@noonbell/domain/limits.js';
import { getCellText, parseCell } from './cells.js';
import { parseCsv } from './csv.js';
import { inferDateOrder } from './dates.js';
import { CellError, TableError, createErrorCollector } from './errors.js';
import { getTableFormat } from './formats.js';
import { findHeader, validateHeader } from './header.js';
import { isBlankCell } from './text.js';
import { parseXlsx } from './xlsx.js';

async function readBytes(filePath) {
    const stats = await stat(filePath);
    if (!stats.isFile()) {
        throw new TableError(`${filePath} is not a file.`);
    }
    if (stats.size === 0) {
        throw new TableError(`${filePath} is empty.`);
    }
    if (stats.size > MAX_FILE_BYTES) {
        throw new TableError(
            `${filePath} is larger than ${MAX_FILE_BYTES / 2 ** 20} MB. Split it.`,
        );
    }
    return readFile(filePath);
}

/** Returns {rowNumber, cells} for each row below the header that is not blank. */
function listRecords(cellRows, header) {
    const records = [];
    for (let index = header.rowIndex + 1; index < cellRows.length; index += 1) {
        if (!cellRows[index].every(isBlankCell)) {
            records.push({ rowNumber: index + 1, cells: cellRows[index] });
        }
        if (records.length > MAX_IMPORT_ROWS) {
            const limit = MAX_IMPORT_ROWS.toLocaleString('en');
            throw new TableError(`The file has more than ${limit} rows. Split it.`);
        }
    }
    return records;
}

function listDateTexts(records, header) {
    return header.fields.flatMap(({ column }, index) =>
        column?.type === 'date' ? records.map(({ cells }) => getCellText(cells[index])) : [],
    );
}

function parseRecord({ rowNumber, cells }, { header, dateOrder, errors }) {
    const row = { rowNumber };
    // An unquoted separator inside a value moves every later value to the wrong column.
    if (cells.length > header.fields.length) {
        errors.add(
            row,
            null,
            'It has more values than the header. Remove the extra separator, or quote the value that contains it.',
        );
        return row;
    }
    header.fields.forEach(({ column }, index) => {
        // A row that ends early lacks the remaining columns, so it cannot clear their stored values.
        const isAbsent = index >= cells.length;
        if (!column || (isAbsent && !column.required)) {
            return;
        }
        try {
            row[column.key] = parseCell(column, cells[index], dateOrder);
        } catch (error) {
            if (!(error instanceof CellError)) {
                throw error;
            }
            errors.add(row, column.key, error.message);
        }
    });
    return row;
}

/** Maps each column key to its header as the file spells it. */
function getHeadersByKey(header, columns) {
    const findText = column => header.fields.find(field => field.column === column)?.text;
    return new Map(columns.map(column => [column.key, findText(column) ?? column.header]));
}

/**
 * Reads a CSV or xlsx file by columns (see cells.js), or throws a TableError that lists its errors.
 * Returns {rows, ignoredHeaders, errors}. A row is {rowNumber, [key]: value}: the value is null for
 * a blank cell and undefined for a column that the file lacks. `errors` is an empty collector.
 */
export async function readTable(filePath, { columns, encoding = 'utf-8', dateOrder, sheet }) {
    const bytes = await readBytes(filePath);
    const isCsv = getTableFormat(filePath) === 'csv';
    const cellRows = isCsv
        ? parseCsv(bytes, columns, encoding)
        : await parseXlsx(bytes, columns, sheet);
    const header = findHeader(cellRows, columns);
    validateHeader(header, columns);

    const records = listRecords(cellRows, header);
    const errors = createErrorCollector(getHeadersByKey(header, columns));
    const parseOptions = {
        header,
        errors,
        dateOrder: dateOrder ?? inferDateOrder([...new Set(listDateTexts(records, header))]),
    };
    const rows = records.map(record => parseRecord(record, parseOptions));
    errors.throwIfAny();

    const unknownFields = header.fields.filter(({ text, column }) => text !== '' && !column);
    return { rows, ignoredHeaders: unknownFields.map(field => field.text), errors };
}
