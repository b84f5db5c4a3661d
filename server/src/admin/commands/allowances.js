import { Option } from 'commander';
import { z } from 'zod';
import { RequestError } from '../../errors.js';
import { listCompanyBalances } from '../../modules/leave/balanceReport.js';
import {
    listAllowanceHolders,
    listLeaveTypes,
    saveAllowances,
} from '../../modules/leave/setupService.js';
import { createCompanyAction, createValueParser } from '../actions.js';
import {
    describeUnknownLeaveType,
    findLeaveTypeByName,
    resolveLeaveType,
} from '../leaveLookups.js';
import { resolvePerson, resolveTeam } from '../lookups.js';
import { EMAIL_COLUMN } from '../peopleColumns.js';
import { addExportCommand, addImportCommand } from '../tableCommands.js';
import { YEAR_COLUMN, createYearOption, resolveYear } from '../yearOption.js';

const DAYS_MESSAGE = 'Write whole or half days from 0 to 366';
const DAYS_COLUMN = {
    key: 'totalDays',
    header: 'Total days',
    aliases: ['Days', 'Total', 'Allowance', 'Días', 'Días totales'],
    type: 'number',
    required: true,
    schema: z.number().min(0, DAYS_MESSAGE).max(366, DAYS_MESSAGE).multipleOf(0.5, DAYS_MESSAGE),
};
const IMPORT_COLUMNS = [
    EMAIL_COLUMN,
    {
        key: 'leaveTypeName',
        header: 'Leave type',
        aliases: ['Type', 'Tipo', 'Tipo de ausencia'],
        required: true,
    },
    YEAR_COLUMN,
    DAYS_COLUMN,
];
const BALANCE_COLUMNS = [
    { key: 'fullName', header: 'Name' },
    ...IMPORT_COLUMNS,
    { key: 'usedDays', header: 'Used', type: 'number' },
    { key: 'pendingDays', header: 'Pending', type: 'number' },
    { key: 'remainingDays', header: 'Remaining', type: 'number' },
];

function listBalances(invocation) {
    return listCompanyBalances(invocation.context, invocation.company.id, resolveYear(invocation));
}

async function printBalances(invocation) {
    const emptyMessage = `There is no allowance for ${resolveYear(invocation)}. See "allowances set".`;
    invocation.output.printTable(BALANCE_COLUMNS, await listBalances(invocation), emptyMessage);
}

async function listSelectedPeople({ context, company, options }) {
    if (options.person) {
        return [await resolvePerson(context, company, options.person)];
    }
    if (!options.team && !options.everyone) {
        const message = 'Choose who gets the allowance: --everyone, --team or --person.';
        throw new RequestError(400, 'validation_failed', message);
    }
    const team = options.team && (await resolveTeam(context, company, options.team));
    const people = await listAllowanceHolders(context, company.id);
    return people.filter(person => person.active && (!team || person.teamId === team.id));
}

async function runSet(invocation, leaveTypeName, totalDays) {
    const { context, company, output } = invocation;
    const year = resolveYear(invocation);
    const { id: leaveTypeId, name } = await resolveLeaveType(context, company, leaveTypeName);
    const people = await listSelectedPeople(invocation);
    const allowances = people.map(({ id }) => ({ employeeId: id, leaveTypeId, year, totalDays }));
    const { created, updated, unchanged } = await saveAllowances(context, company.id, allowances);
    output.printLine(
        `${name} ${year}, ${totalDays} days: ${created} created, ${updated} updated, ${unchanged} unchanged.`,
    );
}

async function applyRows(context, rows, { company, errors }) {
    const leaveTypes = await listLeaveTypes(context, company.id);
    const people = await listAllowanceHolders(context, company.id);
    const employeeIdsByEmail = new Map(people.map(person => [person.email, person.id]));
    const allowances = rows.map(row => {
        const employeeId = employeeIdsByEmail.get(row.email);
        const leaveTypeId = findLeaveTypeByName(leaveTypes, row.leaveTypeName)?.id;
        if (!employeeId) {
            errors.add(row, 'email', `Nobody in ${company.name} has the email ${row.email}.`);
        }
        if (!leaveTypeId) {
            errors.add(row, 'leaveTypeName', describeUnknownLeaveType(row.leaveTypeName));
        }
        return { employeeId, leaveTypeId, year: row.year, totalDays: row.totalDays };
    });
    errors.throwIfAny();
    return saveAllowances(context, company.id, allowances);
}

export default function registerAllowanceCommands(program) {
    const allowances = program.command('allowances').description('set the yearly days of leave');

    allowances
        .command('list')
        .description("list a year's allowances with their used, pending and remaining days")
        .addOption(createYearOption())
        .action(createCompanyAction(printBalances));

    allowances
        .command('set')
        .description("set a year's allowance for everyone, a team or a person")
        .argument('<leave-type>', 'the name of the leave type')
        .argument('<days>', 'the total for the year', createValueParser(DAYS_COLUMN))
        .addOption(createYearOption())
        .addOption(new Option('--everyone', 'all active people').conflicts(['team', 'person']))
        .addOption(new Option('--team <name>', 'the active people of a team').conflicts('person'))
        .option('--person <email>', 'one person')
        .action(createCompanyAction(runSet));

    addImportCommand(allowances, {
        description: 'set allowances from a file',
        columns: IMPORT_COLUMNS,
        uniqueKeys: ['email', 'leaveTypeName', 'year'],
        applyRows,
    });

    addExportCommand(allowances, {
        description: "write a year's allowances and balances to a file",
        buildSheets: async invocation => [
            { name: 'Allowances', columns: BALANCE_COLUMNS, rows: await listBalances(invocation) },
        ],
    }).addOption(createYearOption());
}
