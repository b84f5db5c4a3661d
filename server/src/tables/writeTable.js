import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { format, parse } from 'node:path';
import { buildCsv } from './csv.js';
import { TableError } from './errors.js';
import { getTableFormat } from './formats.js';
import { buildXlsx } from './xlsx.js';

// Exports hold personal data.
const OWNER_ONLY_MODE = 0o600;

function listCsvFiles(filePath, sheets) {
    const { dir, name, ext } = parse(filePath);
    return sheets.map((sheet, index) => {
        const suffix = index === 0 ? '' : `-${sheet.name.toLowerCase().replaceAll(' ', '-')}`;
        return { filePath: format({ dir, name: name + suffix, ext }), sheets: [sheet] };
    });
}

/**
 * Writes sheets ([{name, columns, rows}], see cells.js) as CSV or xlsx, by the extension of
 * filePath, and returns [{filePath, rowCount}]. Rows are objects. Numbers, booleans and the values
 * of 'date' columns keep their type; all other text stays text. A CSV file holds one sheet, so each
 * later sheet goes to a sibling file: hours.csv, hours-weeks.csv.
 */
export async function writeTable(filePath, sheets, { overwrite = false } = {}) {
    const isCsv = getTableFormat(filePath) === 'csv';
    const files = isCsv ? listCsvFiles(filePath, sheets) : [{ filePath, sheets }];
    const existingFile = files.find(file => existsSync(file.filePath));
    if (existingFile && !overwrite) {
        throw new TableError(`${existingFile.filePath} exists. Add --overwrite to replace it.`);
    }
    for (const file of files) {
        const content = isCsv ? buildCsv(file.sheets[0]) : await buildXlsx(file.sheets);
        await writeFile(file.filePath, content, { mode: OWNER_ONLY_MODE });
    }
    return files.map(file => ({
        filePath: file.filePath,
        rowCount: file.sheets.reduce((total, sheet) => total + sheet.rows.length, 0),
    }));
}
