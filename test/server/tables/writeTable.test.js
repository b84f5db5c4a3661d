import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import readExcelFile from 'read-excel-file/node';
import { readTable } from '../../../server/src/tables/readTable.js';
import { writeTable } from '../../../server/src/tables/writeTable.js';
import { createTemporaryPath, writeTemporaryFile } from '../../support/admin.js';

const columns = [
    { key: 'name', header: 'Name', required: true },
    { key: 'hours', header: 'Hours', type: 'number' },
    { key: 'date', header: 'Date', type: 'date' },
];
const sheet = { name: 'Days', columns, rows: [{ name: '=1+1', hours: -1.5, date: '2027-02-08' }] };

test('a CSV file has a byte order mark and escapes formulas but not negative numbers', async () => {
    const filePath = createTemporaryPath('table.csv');

    await writeTable(filePath, [sheet]);

    assert.equal(
        await readFile(filePath, 'utf8'),
        `\uFEFFName,Hours,Date\r\n"'=1+1",-1.5,2027-02-08\r\n`,
    );
});

test('a workbook keeps text, numbers and dates as their own types', async () => {
    const filePath = createTemporaryPath('table.xlsx');

    await writeTable(filePath, [sheet]);

    const [{ data }] = await readExcelFile(filePath);
    assert.deepEqual(data[1], ['=1+1', -1.5, new Date('2027-02-08')]);
});

test('each sheet of a CSV export gets its own file', async () => {
    const files = await writeTable(createTemporaryPath('hours.csv'), [
        sheet,
        { ...sheet, name: 'Week totals' },
    ]);

    assert.deepEqual(
        files.map(file => basename(file.filePath)),
        ['hours.csv', 'hours-week-totals.csv'],
    );
});

test('an existing file is not replaced without overwrite', async () => {
    const filePath = await writeTemporaryFile('table.csv', 'original');

    await assert.rejects(writeTable(filePath, [sheet]), /--overwrite/);

    assert.equal(await readFile(filePath, 'utf8'), 'original');
});

for (const fileName of ['table.csv', 'table.xlsx']) {
    test(`any text written to ${fileName} is read back unchanged`, async () => {
        const unit = fc.constantFrom(...`='"+-@,;|<&é😀a1`, '_x0041_');
        const names = fc.sample(fc.string({ unit, minLength: 1 }), { seed: 1, numRuns: 500 });
        const filePath = createTemporaryPath(fileName);

        await writeTable(filePath, [{ ...sheet, rows: names.map(name => ({ name })) }]);

        const { rows } = await readTable(filePath, { columns });
        assert.deepEqual(
            rows.map(row => row.name),
            names,
        );
    });
}
