import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { beforeEach, test } from 'node:test';
import { listDates } from '@noonbell/domain/dates.js';
import readExcelFile from 'read-excel-file/node';
import { insertRow } from '../../../dev/server/records.js';
import { createTemporaryPath, runAdminCommand } from '../../support/admin.js';
import { insertAbsence, insertShift } from '../../support/calendarFixtures.js';
import { createCompany, createTeam, updateEmployee } from '../../support/fixtures.js';
import { createHistoryClient } from '../../support/historyClient.js';
import { setUpTestServer } from '../../support/server.js';

process.env.TZ = 'America/Toronto';

const DATE = '2027-01-12';

const server = setUpTestServer();
const { correctDay, listDays, recordEvents, requestCorrection } = createHistoryClient(server);
let people;
let employee;

beforeEach(async () => {
    server.clock.set('2027-01-20T12:00:20+01:00');
    people = await createCompany(server.context);
    ({ employee } = people);
});

function runTimesheetCommand(filePath, ...options) {
    const company = ['--company', people.company.id];
    return runAdminCommand(server, ['timesheet', 'export', filePath, ...company, ...options]);
}

/** Exports a workbook and returns readColumns(sheetName, ...headers), which gives rows of cells. */
async function exportWorkbook(month = '2027-01', ...options) {
    const filePath = createTemporaryPath('hours.xlsx');
    const { exitCode, stderr } = await runTimesheetCommand(filePath, '--month', month, ...options);
    assert.equal(exitCode, 0, stderr);
    const sheets = await readExcelFile(filePath);
    return (sheetName, ...headers) => {
        const [headerRow, ...rows] = sheets.find(({ sheet }) => sheet === sheetName).data;
        return rows.map(row => headers.map(header => row[headerRow.indexOf(header)]));
    };
}

test("a day has its date, its times in the company's zone, and its minutes", async () => {
    await recordEvents(employee, DATE, 'in 18:30, out 2027-01-13 07:10');

    const readColumns = await exportWorkbook();

    assert.deepEqual(
        readColumns('Days', 'Name', 'Date', 'First in', 'Last out', 'Worked minutes'),
        [['Eva Lund', new Date(DATE), '18:30', '07:10 next day', 760]],
    );
});

test('the export and the history give the same minutes', async () => {
    await recordEvents(
        employee,
        DATE,
        'in 09:00:10, break_start 12:00:50, break_end 12:31, out 17:00:45',
    );
    await recordEvents(employee, '2027-01-14', 'in 09:00');
    await correctDay(people, '2027-01-18', 'in 09:00, out 13:00, in 17:00, out 21:00');
    await recordEvents(employee, '2027-01-20', 'in 08:59:40');

    const readColumns = await exportWorkbook();

    const days = await listDays(employee, '2027-01-01', '2027-01-31');
    const expectedMinutes = [450, 0, 480, 181];
    assert.deepEqual(readColumns('Days', 'Worked minutes').flat(), expectedMinutes);
    assert.deepEqual(
        days.map(day => day.workedMin),
        expectedMinutes,
    );
});

test('a night across the end of a month is paid in the month of its clock-in', async () => {
    await recordEvents(employee, '2026-12-31', 'in 22:00, out 2027-01-01 06:00');

    const readDecember = await exportWorkbook('2026-12');
    const readJanuary = await exportWorkbook('2027-01');

    assert.deepEqual(readDecember('Days', 'Worked minutes'), [[480]]);
    assert.deepEqual(readJanuary('Days', 'Worked minutes'), []);
});

test('the overtime of a week across two months is divided between them', async () => {
    for (const date of listDates('2026-12-28', '2027-01-01')) {
        await recordEvents(employee, date, 'in 08:00, out 19:00');
    }
    const columns = ['Weeks', 'Week', 'Overtime minutes', 'Overtime minutes in this month'];

    const readDecember = await exportWorkbook('2026-12');
    const readJanuary = await exportWorkbook('2027-01');

    assert.deepEqual(readDecember(...columns), [['2026-W53', 900, 240]]);
    assert.deepEqual(readJanuary(...columns), [['2026-W53', 900, 660]]);
});

test('a correction is listed with who, when and why', async () => {
    await recordEvents(employee, DATE, 'in 09:00');
    await correctDay(people, DATE, 'in 09:00, out 17:00');

    const readColumns = await exportWorkbook();

    assert.deepEqual(
        readColumns('Corrections', 'Recorded', 'Proposed', 'Decided by', 'Decided at', 'Reason'),
        [['in 09:00', 'in 09:00; out 17:00', 'Marta Ruiz', '2027-01-20 12:00', 'My phone was off']],
    );
});

test('days whose hours are not final are listed as unresolved', async () => {
    await recordEvents(employee, DATE, 'in 09:00');
    await requestCorrection(employee, '2027-01-15', 'in 09:00, out 17:00');
    await recordEvents(employee, '2027-01-20', 'in 09:00');

    const readColumns = await exportWorkbook();

    assert.deepEqual(readColumns('Unresolved', 'Problem').flat(), [
        'Missing clock-out',
        'Correction pending',
        'Still clocked in',
    ]);
});

test("a day of the month before is unresolved if it can change this month's overtime", async () => {
    await recordEvents(employee, '2026-12-25', 'in 09:00');
    await recordEvents(employee, '2026-12-29', 'in 09:00');

    const readColumns = await exportWorkbook();

    assert.deepEqual(readColumns('Unresolved', 'Date'), [[new Date('2026-12-29')]]);
});

test('approved leave has a row for each of its days', async () => {
    const leaveType = await insertRow(server.db, 'leaveTypes', {
        companyId: people.company.id,
        name: 'Unpaid leave',
        kind: 'personal',
        countsAgainstAllowance: false,
    });
    const { body } = await server.request(employee, 'POST /leave-requests', {
        id: randomUUID(),
        leaveTypeId: leaveType.id,
        startDate: '2027-01-28',
        endDate: '2027-02-02',
        startHalf: true,
    });
    await server.request(people.manager, `POST /leave-requests/${body.id}/decision`, {
        status: 'approved',
    });

    const readColumns = await exportWorkbook();

    assert.deepEqual(readColumns('Days', 'Leave days', 'Leave type'), [
        [0.5, 'Unpaid leave'],
        [1, 'Unpaid leave'],
    ]);
});

test('a leaver is in the totals of the months in which they worked', async () => {
    await recordEvents(employee, DATE, 'in 09:00, out 16:20');
    await updateEmployee(server.context, employee, { active: false });
    await updateEmployee(server.context, people.colleague, { active: false });

    const readColumns = await exportWorkbook();

    assert.deepEqual(readColumns('Totals', 'Name', 'Active', 'Worked hours'), [
        ['Eva Lund', 'no', 7.33],
        ['Marta Ruiz', 'yes', 0],
    ]);
});

test('--team exports only that team', async () => {
    await createTeam(server.context, people.company, { name: 'Kitchen', managerName: 'Ola Berg' });

    const readColumns = await exportWorkbook('2027-01', '--team', 'kitchen');

    assert.deepEqual(readColumns('Totals', 'Name'), [['Ola Berg']]);
});

test('--person exports only that person', async () => {
    const readColumns = await exportWorkbook('2027-01', '--person', employee.email);

    assert.deepEqual(readColumns('Totals', 'Name'), [['Eva Lund']]);
});

test('a name is never a formula in a CSV file', async () => {
    await updateEmployee(server.context, employee, { fullName: '=1+1' });
    await recordEvents(employee, DATE, 'in 09:00, out 17:00');
    const filePath = createTemporaryPath('hours.csv');

    await runTimesheetCommand(filePath, '--month', '2027-01');

    assert.match(await readFile(filePath, 'utf8'), /^"'=1\+1",/m);
});

test('a malformed month is refused with an example', async () => {
    const result = await runTimesheetCommand(
        createTemporaryPath('hours.csv'),
        '--month',
        '2027-13',
    );

    assert.equal(result.exitCode, 1);
    assert.match(result.stderr, /YYYY-MM, such as 2027-01/);
});

test('leave on a weekend shift is exported with its type and no days', async () => {
    await insertShift(server.context, employee, {
        start: '2027-01-16T08:00:00Z',
        end: '2027-01-16T16:00:00Z',
    });
    await insertAbsence(server.context, employee, { startDate: '2027-01-16' });

    const readColumns = await exportWorkbook();

    const [[leaveDays, leaveType]] = readColumns('Days', 'Leave days', 'Leave type');
    assert.equal(leaveDays, 0);
    assert.match(leaveType, /^Sick/);
});
