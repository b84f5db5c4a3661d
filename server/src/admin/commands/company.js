import { listCompanies } from '../../modules/companies/queries.js';
import { createAction } from '../actions.js';

const LIST_COLUMNS = [
    { key: 'name', header: 'Name' },
    { key: 'timezone', header: 'Time zone' },
    { key: 'country', header: 'Country' },
    { key: 'id', header: 'Id' },
];

async function printCompanies({ context, output }) {
    output.printTable(LIST_COLUMNS, await listCompanies(context.db), 'There is no company yet.');
}

export default function registerCompanyCommands(program) {
    const company = program.command('company').description('create, edit and list companies');

    company.command('list').description('list the companies').action(createAction(printCompanies));
}
