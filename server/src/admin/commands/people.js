import { toZonedDate } from '@noonbell/domain/dates.js';
import { Option } from 'commander';
import { RequestError } from '../../errors.js';
import { inviteEmployees } from '../../modules/auth/invitations.js';
import { listContracts } from '../../modules/people/queries.js';
import { countReports } from '../../modules/staff/queries.js';
import { listStaff } from '../../modules/staff/roster.js';
import { addPerson, editPerson } from '../../modules/staff/service.js';
import { createCompanyAction, createValueParser, requireAnyOption } from '../actions.js';
import { resolvePerson, resolveTeam } from '../lookups.js';
import { PEOPLE_COLUMNS, describePeopleKeys, getPeopleColumn } from '../peopleColumns.js';
import { PEOPLE_IMPORT_COLUMNS, importPeople } from '../peopleImport.js';
import { addPersonOptions, buildEntry, parseEmail } from '../peopleOptions.js';
import { addExportCommand, addImportCommand } from '../tableCommands.js';

const LIST_KEYS = [
    'fullName',
    'email',
    'role',
    'teamName',
    'managerEmail',
    'hoursPerWeek',
    'active',
];
const CONTRACT_COLUMNS = [
    { key: 'effectiveDate', header: 'From' },
    getPeopleColumn('hoursPerWeek'),
];
const IMPORT_HELP = `
People are matched by email. A new person also needs a name, a team, contract hours and a start date.
A blank manager, job title or department is removed. Any other blank cell keeps the stored value.`;

const createHoursFromOption = () =>
    new Option('--hours-from <date>', 'the first date of changed hours (default: today)').argParser(
        createValueParser({ type: 'date' }),
    );

async function runAdd({ context, company, options, output }, email) {
    const entry = { ...(await buildEntry(context, company, options)), email };
    entry.startDate ??= toZonedDate(context.clock.now(), company.timezone);
    await addPerson(context, company, entry, options);
    const nextStep = options.invite
        ? 'The server mails the invitation.'
        : 'Invite them with "people invite".';
    output.printLine(`Added ${entry.fullName} (${email}). ${nextStep}`);
}

async function runEdit({ context, company, options, output }, email) {
    requireAnyOption(options);
    const person = await resolvePerson(context, company, email);
    const entry = await buildEntry(context, company, options);
    const changedKeys = await editPerson(context, company, person, entry, options);
    output.printLine(
        changedKeys.length > 0
            ? `Changed ${email}: ${describePeopleKeys(changedKeys)}`
            : 'Nothing changed.',
    );
    if (options.hours !== undefined) {
        output.printTable(CONTRACT_COLUMNS, await listContracts(context.db, person.id));
    }
    if (changedKeys.includes('email')) {
        output.printLine(`They are signed out. Invite them with "people invite ${entry.email}".`);
    }
}

async function runDeactivate({ context, company, output }, email) {
    const person = await resolvePerson(context, company, email);
    await editPerson(context, company, person, { active: false });
    output.printLine(`${person.fullName} is deactivated and signed out. Their records are kept.`);
    const reportCount = await countReports(context.db, person.id);
    if (reportCount > 0) {
        output.printLine(
            `People who need another manager: ${reportCount}. See "people list" and "teams list".`,
        );
    }
}

async function runReactivate({ context, company, output }, email) {
    const person = await resolvePerson(context, company, email);
    await editPerson(context, company, person, { active: true });
    output.printLine(`${person.fullName} is active and can sign in.`);
}

async function listTeamOrCompany({ context, company, options }) {
    const team = options.team !== undefined && (await resolveTeam(context, company, options.team));
    const people = await listStaff(context, company);
    return team ? people.filter(person => person.teamId === team.id) : people;
}

async function resolveInvitee({ context, company }, email) {
    const person = await resolvePerson(context, company, email);
    if (!person.active) {
        throw new RequestError(
            409,
            'employee_deactivated',
            `${email} is deactivated. Reactivate them first.`,
        );
    }
    return person;
}

async function runInvite(invocation, emails) {
    const { context, options, output } = invocation;
    if ([emails.length > 0, options.team, options.all].filter(Boolean).length !== 1) {
        throw new RequestError(400, 'invalid_selection', 'Give one of: emails, --team or --all.');
    }
    const people =
        emails.length > 0
            ? await Promise.all(emails.map(email => resolveInvitee(invocation, email)))
            : await listTeamOrCompany(invocation);
    const invitedCount = await inviteEmployees(
        context,
        people.map(person => person.id),
    );
    output.printLine(`Invitations queued: ${invitedCount}. The server mails them.`);
}

async function runList(invocation) {
    const people = await listTeamOrCompany(invocation);
    invocation.output.printTable(LIST_KEYS.map(getPeopleColumn), people, 'There is nobody yet.');
}

async function buildPeopleSheets({ context, company }) {
    return [{ name: 'People', columns: PEOPLE_COLUMNS, rows: await listStaff(context, company) }];
}

export default function registerPeopleCommands(program) {
    const people = program
        .command('people')
        .description('add, invite, edit, import and export people');
    const addPersonCommand = (name, description, handler) =>
        people
            .command(name)
            .description(description)
            .argument('<email>', "the person's email", parseEmail)
            .action(createCompanyAction(handler));

    addPersonOptions(addPersonCommand('add', 'add a person', runAdd), { isNewPerson: true }).option(
        '--invite',
        'mail them an invitation',
    );
    addPersonOptions(addPersonCommand('edit', 'change a person', runEdit), { isNewPerson: false })
        .addOption(createHoursFromOption())
        .option('--email <email>', 'a new email, which signs them out', parseEmail);
    addPersonCommand('deactivate', 'sign a leaver out and keep their records', runDeactivate);
    addPersonCommand('reactivate', 'let a deactivated person sign in again', runReactivate);

    people
        .command('invite')
        .description('mail active people how to sign in')
        .argument('[emails...]', 'the people to invite')
        .option('--team <name>', 'invite a team')
        .option('--all', 'invite everyone')
        .action(createCompanyAction(runInvite));

    people
        .command('list')
        .description('list the people, leavers included')
        .option('--team <name>', 'list one team')
        .action(createCompanyAction(runList));

    addImportCommand(people, {
        description: 'add and update people, and create the teams that they name',
        columns: PEOPLE_IMPORT_COLUMNS,
        uniqueKeys: ['email'],
        applyRows: importPeople,
    })
        .addOption(createHoursFromOption())
        .option('--invite', 'mail an invitation to each new person')
        .addHelpText('after', IMPORT_HELP);

    addExportCommand(people, {
        description: 'write everyone to a file that "people import" reads',
        buildSheets: buildPeopleSheets,
    });
}
