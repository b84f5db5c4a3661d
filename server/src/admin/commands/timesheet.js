import { dateSchema } from '@noonbell/domain/schemas/common.js';
import { InvalidArgumentError, Option } from 'commander';
import { buildTimesheet } from '../../modules/timesheets/service.js';
import { resolvePerson, resolveTeam } from '../lookups.js';
import { addExportCommand } from '../tableCommands.js';

const SHEETS_HELP = `
Sheets (as CSV, each after the first is a file of its own, such as hours-weeks.csv):
  Days         each day with work or leave; times are in the company's time zone
  Totals       the month of each person, leavers included
  Weeks        whole ISO weeks, and how much of their overtime falls in this month
  Corrections  before and after, with who decided, when and why
  Unresolved   missing clock-outs, running periods and pending corrections`;

function parseMonth(text) {
    if (!dateSchema.safeParse(`${text}-01`).success) {
        throw new InvalidArgumentError('Write the month as YYYY-MM, such as 2027-01.');
    }
    return text;
}

async function buildSheets({ context, company, options, output }) {
    const { month: yearMonth, team: teamName, person: email } = options;
    const team = teamName === undefined ? null : await resolveTeam(context, company, teamName);
    const person = email === undefined ? null : await resolvePerson(context, company, email);
    const filter = { yearMonth, teamId: team?.id, employeeId: person?.id };
    const sheets = await buildTimesheet(context, company, filter);

    const unresolvedCount = sheets.find(sheet => sheet.name === 'Unresolved').rows.length;
    if (unresolvedCount > 0) {
        output.printStatus(`Days whose hours are not final: ${unresolvedCount}. See "Unresolved".`);
    }
    return sheets;
}

export default function registerTimesheetCommands(program) {
    const timesheet = program.command('timesheet').description('export worked hours for payroll');

    addExportCommand(timesheet, {
        description: 'write one month of the company, a team or a person',
        buildSheets,
    })
        .requiredOption('--month <YYYY-MM>', 'the month to export', parseMonth)
        .addOption(new Option('--team <name>', 'only this team').conflicts('person'))
        .option('--person <email>', 'only this person')
        .addHelpText('after', SHEETS_HELP);
}
