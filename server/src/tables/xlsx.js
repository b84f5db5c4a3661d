import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { formatCell } from './cells.js';
import { TableError } from './errors.js';
import { findHeader, listMissingColumns } from './header.js';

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

/** Returns the rows, as arrays of cells, of sheetName or else of the sheet that has columns. */
export async function parseXlsx(bytes, columns, sheetName) {
    const sheets = await readExcelFile(bytes).catch(error => {
        throw new TableError(
            `The file is not a readable xlsx workbook (${error.message}). ` +
                'Save it again as .xlsx, without a password.',
        );
    });
    return chooseSheet(sheets, columns, sheetName).data;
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
