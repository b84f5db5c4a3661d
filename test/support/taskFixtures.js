import { insertRow } from '../../dev/server/records.js';
import { createCompany, createEmployee, createTeam } from './fixtures.js';

export function createProject(context, team, overrides) {
    return insertRow(context.db, 'projects', {
        teamId: team.id,
        name: 'Lobby refresh',
        ...overrides,
    });
}

/**
 * Returns the result of createCompany with a `project`, a `creator` in its team, an
 * `otherTeam` with its `otherManager`, an `outsider` who manages another company's team, and
 * `addTask(overrides)`, which stores a task of the creator that is assigned to the employee.
 */
export async function createProjectFixture(context) {
    const fixture = await createCompany(context);
    const creator = await createEmployee(context, fixture.team, { fullName: 'Noor Aziz' });
    const { team: otherTeam, manager: otherManager } = await createTeam(context, fixture.company, {
        name: 'Kitchen',
        managerName: 'Kai Berg',
    });
    const { manager: outsider } = await createCompany(context);
    const project = await createProject(context, fixture.team);
    const addTask = overrides =>
        insertRow(context.db, 'tasks', {
            projectId: project.id,
            title: 'Order key cards',
            creatorId: creator.id,
            assigneeId: fixture.employee.id,
            ...overrides,
        });
    return { ...fixture, creator, otherTeam, otherManager, outsider, project, addTask };
}

/** Follows the cursors of a paged path, two items at a time, and returns every item. */
export async function fetchAllItems(server, person, path, params = {}) {
    const query = new URLSearchParams({ ...params, limit: 2 });
    const { body } = await server.request(person, `GET ${path}?${query}`);
    const nextParams = { ...params, cursor: body.nextCursor };
    const laterItems = body.nextCursor ? await fetchAllItems(server, person, path, nextParams) : [];
    return [...body.items, ...laterItems];
}
