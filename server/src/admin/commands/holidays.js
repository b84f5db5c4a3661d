import { getYearRange } from '@noonbell/domain/leave.js';
import { createTextSchema } from '@noonbell/domain/schemas/common.js';
import { listHolidays } from '../../modules/leave/absences.js';
import { removeHoliday, saveHolidays } from '../../modules/leave/setupService.js';
import { createCompanyAction, createValueParser } from '../actions.js';
import { addImportCommand } from '../tableCommands.js';
import { createYearOption, resolveYear } from '../yearOption.js';

const DATE_COLUMN = {
    key: 'date',
    header: 'Date',
    aliases: ['Fecha'],
    type: 'date',
    required: true,
};
const NAME_COLUMN = {
    key: 'name',
    header: 'Name',
    aliases: ['Holiday', 'Holiday name', 'Nombre', 'Festivo', 'Festividad'],
    required: true,
    schema: createTextSchema(100),
};
const COLUMNS = [DATE_COLUMN, NAME_COLUMN];

const describeRecount = recountedCount => `Leave requests recounted: ${recountedCount}.`;

async function printHolidays(invocation) {
    const { context, company, output } = invocation;
    const year = resolveYear(invocation);
    const holidays = await listHolidays(context.db, company.id, getYearRange(year));
    output.printTable(COLUMNS, holidays, `There is no holiday in ${year}.`);
}

async function runAdd({ context, company, output }, date, name) {
    const { recountedCount } = await saveHolidays(context, company.id, [{ date, name }]);
    output.printLine(`Saved "${name}" on ${date}. ${describeRecount(recountedCount)}`);
}

async function runRemove({ context, company, output }, date) {
    const recountedCount = await removeHoliday(context, company.id, date);
    output.printLine(`Removed the holiday on ${date}. ${describeRecount(recountedCount)}`);
}

async function applyRows(context, rows, { company }) {
    const { recountedCount, ...counts } = await saveHolidays(context, company.id, rows);
    return { ...counts, notes: [describeRecount(recountedCount)] };
}

export default function registerHolidayCommands(program) {
    const holidays = program.command('holidays').description('maintain the public holidays');
    const parseDate = createValueParser(DATE_COLUMN);

    holidays
        .command('list')
        .description('list the holidays of a year')
        .addOption(createYearOption())
        .action(createCompanyAction(printHolidays));

    holidays
        .command('add')
        .description('add or rename a holiday, and recount pending and future leave')
        .argument('<date>', 'YYYY-MM-DD', parseDate)
        .argument('<name>', 'the name that people see', createValueParser(NAME_COLUMN))
        .action(createCompanyAction(runAdd));

    holidays
        .command('remove')
        .description('remove a holiday, and recount pending and future leave')
        .argument('<date>', 'YYYY-MM-DD', parseDate)
        .action(createCompanyAction(runRemove));

    addImportCommand(holidays, {
        description: 'add or rename holidays from a file',
        columns: COLUMNS,
        uniqueKeys: ['date'],
        applyRows,
    });
}
