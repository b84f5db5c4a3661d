import { createTextSchema } from '@noonbell/domain/schemas/common.js';
import {
    archiveLeaveType,
    listLeaveTypes,
    saveLeaveTypes,
} from '../../modules/leave/setupService.js';
import { createCompanyAction, createValueParser } from '../actions.js';
import { resolveLeaveType } from '../leaveLookups.js';
import { addImportCommand } from '../tableCommands.js';

const NAME_COLUMN = {
    key: 'name',
    header: 'Name',
    aliases: ['Leave type', 'Nombre', 'Tipo de ausencia'],
    required: true,
    schema: createTextSchema(60),
};
const KIND_COLUMN = {
    key: 'kind',
    header: 'Kind',
    aliases: ['Category', 'Clase', 'Categoría'],
    type: 'choice',
    choices: {
        vacation: ['annual leave', 'vacaciones'],
        personal: ['personal leave', 'asuntos propios'],
        sick: ['sick leave', 'baja', 'enfermedad'],
    },
    required: true,
};
const COLUMNS = [
    NAME_COLUMN,
    KIND_COLUMN,
    {
        key: 'countsAgainstAllowance',
        header: 'Counts against allowance',
        aliases: ['Descuenta del saldo'],
        type: 'boolean',
    },
    {
        key: 'requiresAttachment',
        header: 'Requires attachment',
        aliases: ['Requiere justificante'],
        type: 'boolean',
    },
];
const LIST_COLUMNS = [...COLUMNS, { key: 'archived', header: 'Archived' }];

async function printLeaveTypes({ context, company, output }) {
    const emptyMessage = 'There is no leave type yet. Add one with "leave-types set".';
    output.printTable(LIST_COLUMNS, await listLeaveTypes(context, company.id), emptyMessage);
}

async function runSet({ context, company, options, output }, name) {
    await saveLeaveTypes(context, company.id, [{ ...options, name }]);
    output.printTable(LIST_COLUMNS, [await resolveLeaveType(context, company, name)]);
}

async function runArchive({ context, company, output }, name) {
    const leaveType = await resolveLeaveType(context, company, name);
    await archiveLeaveType(context, leaveType);
    output.printLine(`Archived "${leaveType.name}". Its requests are kept.`);
}

export default function registerLeaveTypeCommands(program) {
    const leaveTypes = program.command('leave-types').description('define the types of leave');
    const parseBoolean = createValueParser({ type: 'boolean' });

    leaveTypes
        .command('list')
        .description('list the leave types')
        .action(createCompanyAction(printLeaveTypes));

    leaveTypes
        .command('set')
        .description('add a leave type, or change or restore the one with this name')
        .argument('<name>', 'the name that people see', createValueParser(NAME_COLUMN))
        .requiredOption(
            '--kind <kind>',
            'vacation, personal or sick',
            createValueParser(KIND_COLUMN),
        )
        .option(
            '--counts-against-allowance <yes|no>',
            'default for a new type: yes, unless the kind is sick',
            parseBoolean,
        )
        .option('--requires-attachment <yes|no>', 'default for a new type: no', parseBoolean)
        .action(createCompanyAction(runSet));

    leaveTypes
        .command('archive')
        .description('stop offering a leave type, and keep its requests')
        .argument('<name>', 'the name of the leave type')
        .action(createCompanyAction(runArchive));

    addImportCommand(leaveTypes, {
        description: 'add or change leave types from a file',
        columns: COLUMNS,
        uniqueKeys: ['name'],
        applyRows: (context, rows, { company }) => saveLeaveTypes(context, company.id, rows),
    });
}
