import { Option } from 'commander';
import { listCompanies } from '../../modules/companies/queries.js';
import { createCompany, editCompany } from '../../modules/companies/service.js';
import {
    createAction,
    createCompanyAction,
    createValueParser,
    requireAnyOption,
} from '../actions.js';
import { formatWorkWeek, parseCountry, parseTimezone, parseWorkWeek } from '../companyOptions.js';
import { nameSchema } from '../peopleColumns.js';

const DEFAULT_WORK_WEEK = 'mon-fri';
const LIST_COLUMNS = [
    { key: 'name', header: 'Name' },
    { key: 'timezone', header: 'Time zone' },
    { key: 'country', header: 'Country' },
    { key: 'workWeek', header: 'Work week' },
    { key: 'id', header: 'Id' },
];

const parseName = createValueParser({ schema: nameSchema });

const createTimezoneOption = () =>
    new Option('--timezone <zone>', 'such as Europe/Madrid').argParser(parseTimezone);
const createCountryOption = () =>
    new Option('--country <code>', 'an ISO 3166 code such as ES').argParser(parseCountry);
const createWorkWeekOption = () =>
    new Option('--work-week <days>', 'the days that leave counts, such as sun-thu').argParser(
        parseWorkWeek,
    );

function printCompanies(output, companies) {
    const rows = companies.map(company => ({
        ...company,
        workWeek: formatWorkWeek(company.workWeek),
    }));
    output.printTable(
        LIST_COLUMNS,
        rows,
        'There is no company yet. Create one with "company create".',
    );
}

async function runCreate({ context, options, output }, name) {
    printCompanies(output, [await createCompany(context, { ...options, name })]);
}

async function runEdit({ context, company, options, output }) {
    requireAnyOption(options);
    const result = await editCompany(context, company.id, options);
    printCompanies(output, [result.company]);
    if (result.recountedLeaveCount > 0) {
        output.printLine(`Leave requests recounted: ${result.recountedLeaveCount}`);
    }
}

async function runList({ context, output }) {
    printCompanies(output, await listCompanies(context.db));
}

export default function registerCompanyCommands(program) {
    const company = program.command('company').description('create, edit and list companies');

    company
        .command('create')
        .description('create a company')
        .argument('<name>', 'the name that its staff see', parseName)
        .addOption(createTimezoneOption().makeOptionMandatory())
        .addOption(createCountryOption().makeOptionMandatory())
        .addOption(
            createWorkWeekOption().default(parseWorkWeek(DEFAULT_WORK_WEEK), DEFAULT_WORK_WEEK),
        )
        .action(createAction(runCreate));

    company
        .command('edit')
        .description('change settings; a new work week recounts pending and future leave')
        .option('--name <name>', 'a new name', parseName)
        .addOption(createTimezoneOption())
        .addOption(createCountryOption())
        .addOption(createWorkWeekOption())
        .action(createCompanyAction(runEdit));

    company.command('list').description('list the companies').action(createAction(runList));
}
