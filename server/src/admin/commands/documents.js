import { basename, parse } from 'node:path';
import { DEFAULT_PAYSLIP_TITLE, DOCUMENT_CATEGORIES } from '@noonbell/domain/documents.js';
import { toZonedDate } from '@noonbell/domain/dates.js';
import { idParamsSchema } from '@noonbell/domain/schemas/common.js';
import { documentDetailsSchema, periodSchema } from '@noonbell/domain/schemas/documents.js';
import { InvalidArgumentError, Option } from 'commander';
import { RequestError, parseInput } from '../../errors.js';
import { isRefused, planDocument, planPayslips } from '../../modules/documents/planning.js';
import {
    assertPublishable,
    publishPlan,
    withdrawDocuments,
} from '../../modules/documents/publishing.js';
import { listCompanyDocuments, listDocumentsWithDetails } from '../../modules/documents/queries.js';
import { createCompanyAction } from '../actions.js';
import { resolvePerson } from '../lookups.js';

const ACTION_LABELS = { publish: 'Publish', replace: 'Replace', skip: 'Already published' };
const PLAN_COLUMNS = [
    { key: 'fileName', header: 'File' },
    { key: 'recipient', header: 'Goes to' },
    { key: 'action', header: 'Action' },
];
const LIST_COLUMNS = [
    { key: 'id', header: 'Id' },
    { key: 'category', header: 'Category' },
    { key: 'period', header: 'Period' },
    { key: 'title', header: 'Title' },
    { key: 'recipient', header: 'For' },
    { key: 'publishedDate', header: 'Published' },
];

function parsePeriod(text) {
    const { data, error } = periodSchema.safeParse(text);
    if (error) {
        throw new InvalidArgumentError(error.issues[0].message);
    }
    return data;
}

function parsePayslipDetails(options) {
    return parseInput(documentDetailsSchema, { ...options, category: 'payslip' });
}

function describeEntry(entry) {
    const { filePath, recipient, action, problem } = entry;
    const fileName = basename(filePath);
    if (isRefused(entry)) {
        return { fileName, recipient: '', action: `Refused: ${problem}` };
    }
    const name = recipient ? `${recipient.fullName} <${recipient.email}>` : 'Everyone';
    const suffix = recipient?.active === false ? ' (deactivated)' : '';
    return { fileName, recipient: name + suffix, action: ACTION_LABELS[action] };
}

/** Refusals come last, so that they stay in view under a long plan. */
function printPlan(output, plan) {
    const entries = [...plan.filter(entry => !isRefused(entry)), ...plan.filter(isRefused)];
    output.printTable(PLAN_COLUMNS, entries.map(describeEntry));
}

function printSummary(output, plan) {
    const countEntries = action => plan.filter(entry => entry.action === action).length;
    output.printLine(
        `${countEntries('publish')} published, ${countEntries('replace')} replaced, ${countEntries('skip')} unchanged.`,
    );
}

// A forgotten --person must never publish a contract or a payslip to the whole company.
function assertRecipientOptions({ category, period, person, everyone }) {
    if (category === 'payslip' && !(person && period)) {
        throw new RequestError(400, 'validation_failed', 'A payslip needs --person and --period.');
    }
    if (!person && !everyone) {
        throw new RequestError(400, 'validation_failed', 'Pass --person <email> or --everyone.');
    }
}

async function runDocumentPublish({ context, company, options, output, resolvePath }, file) {
    assertRecipientOptions(options);
    const defaultTitle =
        options.category === 'payslip' ? DEFAULT_PAYSLIP_TITLE : parse(file).name.normalize();
    const details = parseInput(documentDetailsSchema, { title: defaultTitle, ...options });
    const plan = await planDocument(context, company, {
        filePath: resolvePath(file),
        recipient: options.everyone ? null : await resolvePerson(context, company, options.person),
        details,
        shouldReplace: options.replace,
    });
    printPlan(output, plan);
    await publishPlan(context, company, { plan, details });
    printSummary(output, plan);
}

async function runDocumentList({ context, company, options, output }) {
    const person = options.person && (await resolvePerson(context, company, options.person));
    const documents = await listCompanyDocuments(context.db, company.id, {
        ...options,
        employeeId: person?.id,
    });
    const rows = documents.map(document => ({
        ...document,
        recipient: document.email ?? 'Everyone',
        publishedDate: toZonedDate(document.publishedAt, company.timezone),
    }));
    output.printTable(LIST_COLUMNS, rows, 'No documents.');
}

async function runDocumentWithdraw({ context, company, output }, ids) {
    const documentIds = ids.map(id => parseInput(idParamsSchema, { id }).id);
    output.printLine(`${await withdrawDocuments(context, company, documentIds)} withdrawn.`);
}

async function runPayslipPublish({ context, company, options, output, resolvePath }, directory) {
    const details = parsePayslipDetails(options);
    const plan = await planPayslips(context, company, {
        directory: resolvePath(directory),
        details,
        shouldReplace: options.replace,
    });
    printPlan(output, plan);
    if (options.confirm) {
        await publishPlan(context, company, { plan, details });
        printSummary(output, plan);
    } else {
        assertPublishable(plan);
        output.printLine('Nothing was published yet. Check the list, then repeat with --confirm.');
    }
}

async function runPayslipWithdraw(invocation) {
    const { context, company, options, output } = invocation;
    const payslips = await listDocumentsWithDetails(
        context.db,
        company.id,
        parsePayslipDetails(options),
    );
    if (options.confirm) {
        await runDocumentWithdraw(
            invocation,
            payslips.map(payslip => payslip.id),
        );
    } else {
        output.printLine(`${payslips.length} would be withdrawn. Repeat with --confirm.`);
    }
}

function addDocumentCommands(documents) {
    const createCategoryOption = description =>
        new Option('--category <category>', description).choices(DOCUMENT_CATEGORIES);
    documents
        .command('publish')
        .description('publish one file to a person or to everyone')
        .argument('<file>', 'a PDF, JPEG, PNG or HEIC file; a payslip must be a PDF')
        .addOption(createCategoryOption('where the app lists it').makeOptionMandatory())
        .option('--person <email>', 'the only person who receives it')
        .addOption(new Option('--everyone', 'publish it to the whole company').conflicts('person'))
        .option('--title <text>', "its title in the app (default: the file's name)")
        .option('--period <YYYY-MM>', 'the month that it covers', parsePeriod)
        .option(
            '--replace',
            'replace a document with the same recipient, category, title and period',
        )
        .action(createCompanyAction(runDocumentPublish));
    documents
        .command('list')
        .description('list published documents and payslips')
        .addOption(createCategoryOption('only this category'))
        .option('--person <email>', "only this person's own documents")
        .option('--period <YYYY-MM>', 'only this month', parsePeriod)
        .action(createCompanyAction(runDocumentList));
    documents
        .command('withdraw')
        .description('delete documents from the server and, at their next sync, from phones')
        .argument('<ids...>', 'ids from "documents list"')
        .action(createCompanyAction(runDocumentWithdraw));
}

function addPayslipCommands(payslips) {
    const addMonthCommand = name =>
        payslips
            .command(name)
            .requiredOption('--period <YYYY-MM>', 'the month that the payslips cover', parsePeriod)
            .option('--title <text>', 'names an extra payment in that month', DEFAULT_PAYSLIP_TITLE)
            .option('--confirm', `${name} them; without it, nothing changes`);
    addMonthCommand('publish')
        .description("show which file of a month's payslips goes to whom, and publish them")
        .argument('<directory>', 'one PDF for each person, named with their full name or email')
        .option('--replace', 'replace published payslips whose file has changed')
        .action(createCompanyAction(runPayslipPublish));
    addMonthCommand('withdraw')
        .description("withdraw everyone's payslip of a month")
        .action(createCompanyAction(runPayslipWithdraw));
}

export default function registerDocumentCommands(program) {
    addDocumentCommands(
        program.command('documents').description('publish, list and withdraw documents'),
    );
    addPayslipCommands(
        program.command('payslips').description("publish or withdraw a month's payslips"),
    );
}
