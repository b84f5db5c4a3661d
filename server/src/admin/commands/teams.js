import { listTeams } from '../../modules/teams/queries.js';
import { importTeams, saveTeam } from '../../modules/teams/service.js';
import { createCompanyAction, createValueParser, requireAnyOption } from '../actions.js';
import { resolveTeam } from '../lookups.js';
import { getPeopleColumn, nameSchema } from '../peopleColumns.js';
import { convertBlankToNull } from '../peopleOptions.js';
import { addExportCommand, addImportCommand } from '../tableCommands.js';

const NAME_COLUMN = {
    key: 'name',
    header: 'Team',
    aliases: ['Team name', 'Equipo', 'Nombre'],
    schema: nameSchema,
    required: true,
};
const MANAGER_COLUMN = getPeopleColumn('managerEmail');
const TEAM_COLUMNS = [NAME_COLUMN, MANAGER_COLUMN];

const parseName = createValueParser(NAME_COLUMN);
const parseManager = createValueParser({ ...MANAGER_COLUMN, required: false });

async function runAdd({ context, company, options, output }, name) {
    await saveTeam(context, company, { name, managerEmail: convertBlankToNull(options.manager) });
    output.printLine(`Added the team "${name}".`);
}

async function runEdit({ context, company, options, output }, currentName) {
    requireAnyOption(options);
    const team = await resolveTeam(context, company, currentName);
    const { name = team.name } = options;
    await saveTeam(
        context,
        company,
        { name, managerEmail: convertBlankToNull(options.manager) },
        team.id,
    );
    output.printLine(`Saved the team "${name}".`);
}

async function runList({ context, company, output }) {
    const columns = [...TEAM_COLUMNS, { key: 'memberCount', header: 'Members' }];
    output.printTable(columns, await listTeams(context.db, company.id), 'There is no team yet.');
}

async function buildTeamSheets({ context, company }) {
    return [
        { name: 'Teams', columns: TEAM_COLUMNS, rows: await listTeams(context.db, company.id) },
    ];
}

export default function registerTeamCommands(program) {
    const teams = program.command('teams').description('add, edit, import and export teams');

    teams
        .command('add')
        .description('add a team')
        .argument('<name>', "the team's name", parseName)
        .option('--manager <email>', "the team's manager", parseManager)
        .action(createCompanyAction(runAdd));

    teams
        .command('edit')
        .description('rename a team or change its manager')
        .argument('<name>', "the team's current name")
        .option('--name <name>', 'a new name', parseName)
        .option('--manager <email>', 'a new manager; "" removes them', parseManager)
        .action(createCompanyAction(runEdit));

    teams.command('list').description('list the teams').action(createCompanyAction(runList));

    addImportCommand(teams, {
        description: 'add teams and set their managers',
        columns: TEAM_COLUMNS,
        uniqueKeys: ['name'],
        applyRows: importTeams,
    });

    addExportCommand(teams, {
        description: 'write the teams to a file that "teams import" reads',
        buildSheets: buildTeamSheets,
    });
}
