import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { test } from 'node:test';
import { MAX_FILE_BYTES, MAX_IMPORT_ROWS } from '@noonbell/domain/limits.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { readTable } from '../../../server/src/tables/readTable.js';
import { writeTemporaryFile } from '../../support/admin.js';

const columns = [
    { key: 'name', header: 'Full name', aliases: ['Nombre'], required: true },
    { key: 'hours', header: 'Hours', aliases: ['Horas'], type: 'number' },
    { key: 'date', header: 'Start date', aliases: ['Día'], type: 'date' },
];
const HEADER = 'Full name,Hours,Start date';
const CLEAN_LINES = [HEADER, 'Inés Prado,37.5,2024-03-15', 'Bo Li,40,2023-01-02'];
const CLEAN_ROWS = [
    { name: 'Inés Prado', hours: 37.5, date: '2024-03-15' },
    { name: 'Bo Li', hours: 40, date: '2023-01-02' },
];
const CLEAN_SHEET = [
    HEADER.split(','),
    ...CLEAN_ROWS.map(({ name, hours, date }) => [name, hours, new Date(date)]),
];

async function readRows(content, { fileName = 'table.csv', ...options } = {}) {
    const { rows } = await readTable(await writeTemporaryFile(fileName, content), {
        columns,
        ...options,
    });
    return rows.map(({ rowNumber, ...values }) => values);
}

async function readWorkbookRows(dataBySheet, options) {
    const sheets = Object.entries(dataBySheet).map(([sheet, data]) => ({
        sheet,
        data,
        dateFormat: 'dd/mm/yy',
    }));
    return readRows(await writeExcelFile(sheets).toBuffer(), {
        fileName: 'table.xlsx',
        ...options,
    });
}

const EQUIVALENT_FILES = {
    'a byte order mark and Windows line ends': `\uFEFF${CLEAN_LINES.join('\r\n')}\r\n`,
    'mixed line ends': `${CLEAN_LINES[0]}\r\n${CLEAN_LINES[1]}\n${CLEAN_LINES[2]}\r`,
    'semicolons and a decimal comma': CLEAN_LINES.map(line =>
        line.replaceAll(',', ';').replace('.', ','),
    ),
    tabs: CLEAN_LINES.map(line => line.replaceAll(',', '\t')),
    'a title row': ['Staff; all sites; March', '', ...CLEAN_LINES],
    'empty rows': [HEADER, '', CLEAN_LINES[1], '   ', CLEAN_LINES[2], ',,'],
    'headers in another case': ['FULL_NAME ,hours,start-date', ...CLEAN_LINES.slice(1)],
    'Spanish headers without accents': ['Nombre,Horas,Dia', ...CLEAN_LINES.slice(1)],
    'columns in another order': CLEAN_LINES.map(line => line.split(',').reverse().join(',')),
    'an unknown column': CLEAN_LINES.map(line => `${line},Locker`),
    'decomposed accents and no-break spaces': CLEAN_LINES.map(line =>
        line.normalize('NFD').replaceAll(' ', '\u00A0'),
    ),
    'dates that only fit day-first': [HEADER, 'Inés Prado,37.5,15/03/2024', 'Bo Li,40,02/01/2023'],
    'dates that only fit month-first': [HEADER, 'Inés Prado,37.5,3/15/24', 'Bo Li,40,1/2/23'],
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
    test(`a file with ${description} gives the rows of the clean file`, async () => {
        assert.deepEqual(await readRows(content), CLEAN_ROWS);
    });
}

const REFUSED_FILES = {
    'an ambiguous date': [
        [HEADER, 'Bo,40,02/01/2023'],
        /2 January 2023 or 1 February 2023.*--date-order/,
    ],
    'dates in both orders': [
        [HEADER, 'A,40,15/03/2024', 'B,40,03/15/2024', 'C,40,02/01/2023'],
        /Row 4, column "Start date": "02\/01\/2023" is ambiguous/,
    ],
    'an unquoted decimal comma': [
        ['Full name,Hours', 'Bo,37,5'],
        /Row 2: It has more values than the header/,
    ],
    'an unbalanced quote': [[HEADER, 'Bo,40,', '"Li,40,'], /Row 3 has an unbalanced quote/],
    'no header': [CLEAN_LINES.slice(1), /no header row. The columns are "Full name"/],
    'a missing required column': [['Hours', '40'], /lacks a required column: "Full name"/],
    'one column twice': [['Full name,Nombre', 'Bo,Li'], /has "Full name" twice/],
    'no content': ['', /is empty/],
    'bytes that are not UTF-8': [
        Buffer.from(CLEAN_LINES.join('\n'), 'latin1'),
        /not valid utf-8.*--encoding/,
    ],
    'too many rows': [`Full name\n${'Bo\n'.repeat(MAX_IMPORT_ROWS + 1)}`, /more than 50,000 rows/],
};

for (const [description, [content, expectedMessage]] of Object.entries(REFUSED_FILES)) {
    test(`a file with ${description} is refused with the cause`, async () => {
        await assert.rejects(readRows(content), expectedMessage);
    });
}

test('errors name the row and the header as the file has them', async () => {
    const lines = ['Title', '', 'Nombre,Horas', 'Bo,many', '', ',40'];

    await assert.rejects(readRows(lines), /Row 4, column "Horas".*\n.*Row 6, column "Nombre"/);
});

test('dateOrder settles an ambiguous date', async () => {
    const [row] = await readRows([HEADER, 'Bo,40,02/01/2023'], { dateOrder: 'month-first' });

    assert.equal(row.date, '2023-02-01');
});

test('encoding decodes the letters that windows-1252 adds to Latin-1', async () => {
    const bytes = Buffer.from('Full name\n\x8Aárka O\x92Brien', 'latin1');

    assert.deepEqual(await readRows(bytes, { encoding: 'windows-1252' }), [
        { name: 'Šárka O’Brien' },
    ]);
});

test('an unknown encoding is refused by name', async () => {
    await assert.rejects(
        readRows(CLEAN_LINES, { encoding: 'ansi' }),
        /"ansi" is not a known encoding/,
    );
});

test('a blank cell is null and an absent column is undefined', async () => {
    assert.deepEqual(await readRows(['Full name,Hours', 'Bo,']), [{ name: 'Bo', hours: null }]);
});

test('a row that ends early has no value for the remaining columns', async () => {
    assert.deepEqual(await readRows([HEADER, 'Bo']), [{ name: 'Bo' }]);
});

test('a file over the size limit is refused', async () => {
    const filePath = await writeTemporaryFile('table.csv', CLEAN_LINES);
    await truncate(filePath, MAX_FILE_BYTES + 1);

    await assert.rejects(readTable(filePath, { columns }), /larger than 20 MB/);
});

test('a workbook is read from the sheet that has the columns', async () => {
    const rows = await readWorkbookRows({
        Notes: [['Read me']],
        Staff: [['Title'], [], ...CLEAN_SHEET],
    });

    assert.deepEqual(rows, CLEAN_ROWS);
});

test('a workbook with two matching sheets is refused', async () => {
    await assert.rejects(
        readWorkbookRows({ North: CLEAN_SHEET, South: CLEAN_SHEET }),
        /--sheet: "North", "South"/,
    );
});

test('sheet chooses between matching sheets', async () => {
    const workbook = { North: CLEAN_SHEET.slice(0, 2), South: CLEAN_SHEET };

    assert.deepEqual(await readWorkbookRows(workbook, { sheet: 'south' }), CLEAN_ROWS);
});

test('a CSV file named .xlsx is refused', async () => {
    await assert.rejects(
        readRows(CLEAN_LINES, { fileName: 'table.xlsx' }),
        /not a readable xlsx workbook/,
    );
});

test('a failed formula in a workbook is refused, not read as blank', async () => {
    const sheetPath = 'xl/worksheets/sheet1.xml';
    const parts = unzipSync(
        await writeExcelFile([
            ['Full name', 'Hours'],
            ['Bo', 40],
        ]).toBuffer(),
    );
    const sheetXml = strFromU8(parts[sheetPath]).replace(
        /<c r="B2".*?<\/c>/,
        '<c r="B2" t="e"><v>#N/A</v></c>',
    );
    const workbook = zipSync({ ...parts, [sheetPath]: strToU8(sheetXml) });

    await assert.rejects(
        readRows(workbook, { fileName: 'table.xlsx' }),
        /Row 2, column "Hours": "#N\/A" is the result of a failed formula/,
    );
});
