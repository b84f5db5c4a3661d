import { MAX_FILE_BYTES } from '@noonbell/domain/limits.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { formatCell } from './cells.js';
import { TableError } from './errors.js';
import { findHeader, listMissingColumns } from './header.js';

const MAX_UNPACKED_BYTES = 5 * MAX_FILE_BYTES;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;
const MAX_SHEET_ROWS = 1_048_575;
const WIDTH_SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_WIDTH = 50;

function chooseSheet(sheets, columns, sheetName) {
    const joinNames = list => list.map(({ sheet }) => `"${sheet}"`).join(', ');
    if (sheetName !== undefined) {
        const match = sheets.find(({ sheet }) => sheet.toLowerCase() === sheetName.toLowerCase());
        if (!match) {
            throw new TableError(`There is no sheet "${sheetName}", only ${joinNames(sheets)}.`);
        }
        return match;
    }
    const candidates = sheets.filter(
        ({ data }) => listMissingColumns(findHeader(data, columns), columns).length === 0,
    );
    if (candidates.length > 1) {
        throw new TableError(`Choose a sheet with --sheet: ${joinNames(candidates)}.`);
    }
    return candidates[0] ?? sheets[0];
}

function unpackWorkbook(bytes) {
    let unpackedBytes = 0;
    return unzipSync(bytes, {
        filter({ name, originalSize }) {
            unpackedBytes += originalSize;
            if (unpackedBytes > MAX_UNPACKED_BYTES) {
                throw new TableError(
                    `The workbook unpacks to more than ${MAX_UNPACKED_BYTES / 2 ** 20} MB. Split it.`,
                );
            }
            return /\.(xml|rels)$/.test(name);
        },
    });
}

// read-excel-file returns a failed formula as a blank cell, and a blank cell can remove a stored
// value. As text, such as #N/A, it is refused by row and column.
function convertErrorCellsToText(bytes) {
    const parts = Object.entries(unpackWorkbook(bytes)).map(([name, content]) => [
        name,
        strToU8(strFromU8(content).replace(ERROR_CELL_TYPE, '$1"str"')),
    ]);
    return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
}

/** Returns the rows, as arrays of cells, of sheetName or else of the sheet that has columns. */
export async function parseXlsx(bytes, columns, sheetName) {
    try {
        const sheets = await readExcelFile(convertErrorCellsToText(bytes));
        return chooseSheet(sheets, columns, sheetName).data;
    } catch (error) {
        if (error instanceof TableError) {
            throw error;
        }
        throw new TableError(
            `The file is not a readable xlsx workbook (${error.message}). ` +
                'Save it again as .xlsx, without a password.',
        );
    }
}

// A string is stored as a text cell, which a spreadsheet never evaluates.
function buildCell({ type, format }, value) {
    const cell = formatCell(value);
    if (cell === '') {
        return null;
    }
    if (type === 'date') {
        return new Date(cell);
    }
    return format ? { value: cell, format } : cell;
}

function getColumnWidth({ key, header }, rows) {
    const sampleRows = rows.slice(0, WIDTH_SAMPLE_ROW_COUNT);
    const lengths = sampleRows.map(row => String(formatCell(row[key])).length);
    return Math.min(Math.max(header.length, ...lengths) + 2, MAX_COLUMN_WIDTH);
}

function buildSheet({ name, columns, rows }) {
    if (rows.length > MAX_SHEET_ROWS) {
        throw new TableError(
            `${rows.length} rows do not fit in an xlsx sheet. Export a .csv file.`,
        );
    }
    return {
        sheet: name,
        data: [
            columns.map(column => ({ value: column.header, fontWeight: 'bold' })),
            ...rows.map(row => columns.map(column => buildCell(column, row[column.key]))),
        ],
        columns: columns.map(column => ({ width: getColumnWidth(column, rows) })),
        dateFormat: 'yyyy-mm-dd',
        stickyRowsCount: 1,
    };
}

export function buildXlsx(sheets) {
    return writeExcelFile(sheets.map(buildSheet)).toBuffer();
}
