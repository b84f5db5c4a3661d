import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTeamManager } from '../../../dev/server/records.js';
import { updateEmployee } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { createProject, createProjectFixture } from '../../support/taskFixtures.js';

const server = setUpTestServer();

// `employee` is the task's assignee, and `colleague` has no part in it.
const TEAM_ROLES = ['manager', 'creator', 'employee', 'colleague'];
const EDITOR_ROLES = ['manager', 'creator'];
const ACTIONS = [
    ['read a project', 'GET /projects/:id', TEAM_ROLES],
    ["list a project's tasks", 'GET /projects/:id/tasks', TEAM_ROLES],
    ['read progress per assignee', 'GET /projects/:id/assignees', TEAM_ROLES],
    [
        'create a project',
        'POST /projects',
        ['manager'],
        ({ team }) => ({ id: randomUUID(), teamId: team.id, name: 'New' }),
    ],
    ['archive a project', 'PATCH /projects/:id', ['manager'], () => ({ archived: true })],
    [
        'create a task',
        'POST /tasks',
        TEAM_ROLES,
        ({ project }) => ({ id: randomUUID(), projectId: project.id, title: 'New' }),
    ],
    ['read a task', 'GET /tasks/:id', TEAM_ROLES],
    [
        'change a status',
        'PATCH /tasks/:id',
        [...EDITOR_ROLES, 'employee'],
        () => ({ status: 'done' }),
    ],
    ['edit a task', 'PATCH /tasks/:id', EDITOR_ROLES, () => ({ title: 'Edited', status: 'done' })],
    [
        'reassign a task',
        'PATCH /tasks/:id',
        EDITOR_ROLES,
        ({ colleague }) => ({ assigneeId: colleague.id }),
    ],
    ['delete a task', 'DELETE /tasks/:id', EDITOR_ROLES],
    ['read comments', 'GET /tasks/:id/comments', TEAM_ROLES],
    [
        'comment',
        'POST /tasks/:id/comments',
        TEAM_ROLES,
        () => ({ id: randomUUID(), body: 'Noted' }),
    ],
];

async function sendAction(fixture, role, route, buildBody) {
    const { id } = route.includes('/projects') ? fixture.project : await fixture.addTask();
    return server.request(fixture[role], route.replace(':id', id), buildBody?.(fixture));
}

for (const [action, route, allowedRoles, buildBody] of ACTIONS) {
    test(`only the ${allowedRoles.join(', ')} may ${action}`, async () => {
        const fixture = await createProjectFixture(server.context);
        const expectedStatuses = {
            ...Object.fromEntries(
                TEAM_ROLES.map(role => [role, allowedRoles.includes(role) ? 200 : 403]),
            ),
            otherManager: 404,
            outsider: 404,
            anonymous: 401,
        };
        const statuses = {};
        for (const role of Object.keys(expectedStatuses)) {
            statuses[role] = (await sendAction(fixture, role, route, buildBody)).status;
        }
        assert.deepEqual(statuses, expectedStatuses);
    });
}

test('every route refuses a malformed id', async () => {
    const fixture = await createProjectFixture(server.context);
    for (const [, route, , buildBody] of ACTIONS.filter(([, path]) => path.includes(':id'))) {
        const { body } = await server.request(
            fixture.manager,
            route.replace(':id', '42'),
            buildBody?.(fixture),
        );
        assert.equal(body.code, 'validation_failed', route);
    }
});

test("an archived project's tasks refuse every write", async () => {
    const fixture = await createProjectFixture(server.context);
    await server.request(fixture.manager, `PATCH /projects/${fixture.project.id}`, {
        archived: true,
    });
    for (const [, route, , buildBody] of ACTIONS.filter(([, path]) =>
        /^(POST|PATCH|DELETE) \/tasks/.test(path),
    )) {
        const { body } = await sendAction(fixture, 'manager', route, buildBody);
        assert.equal(body.code, 'project_archived', route);
    }
});

test('a manager manages the tasks of a team that they lead from outside', async () => {
    const { team, otherManager, addTask } = await createProjectFixture(server.context);
    await setTeamManager(server.db, team.id, otherManager.id);
    const { status } = await server.request(otherManager, `DELETE /tasks/${(await addTask()).id}`);
    assert.equal(status, 200);
});

test('an assignee who moved to another team can still finish their task', async () => {
    const { employee, otherTeam, addTask } = await createProjectFixture(server.context);
    await updateEmployee(server.context, employee, { teamId: otherTeam.id });
    const { body } = await server.request(employee, `PATCH /tasks/${(await addTask()).id}`, {
        status: 'done',
    });
    assert.equal(body.status, 'done');
});

test('a creator who moved to another team no longer sees the task', async () => {
    const { creator, otherTeam, addTask } = await createProjectFixture(server.context);
    await updateEmployee(server.context, creator, { teamId: otherTeam.id });
    const { status } = await server.request(creator, `GET /tasks/${(await addTask()).id}`);
    assert.equal(status, 404);
});

test("a task cannot be moved into another team's project", async () => {
    const { manager, otherTeam, addTask } = await createProjectFixture(server.context);
    const { id: projectId } = await createProject(server.context, otherTeam);
    const { status } = await server.request(manager, `PATCH /tasks/${(await addTask()).id}`, {
        projectId,
    });
    assert.equal(status, 404);
});

test("creating a task with the id of someone else's task is refused", async () => {
    const { colleague, project, addTask } = await createProjectFixture(server.context);
    const input = { id: (await addTask()).id, projectId: project.id, title: 'Replaced' };
    assert.equal((await server.request(colleague, 'POST /tasks', input)).body.code, 'id_conflict');
});

test("creating a project with the id of another company's project changes nothing", async () => {
    const { manager, outsider, project } = await createProjectFixture(server.context);
    const input = { id: project.id, teamId: outsider.teamId, name: 'Replaced' };
    assert.equal((await server.request(outsider, 'POST /projects', input)).status, 404);
    assert.equal(
        (await server.request(manager, `GET /projects/${project.id}`)).body.name,
        project.name,
    );
});
