import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setUpTestServer } from '../../support/server.js';
import { createProject, createProjectFixture, fetchAllItems } from '../../support/taskFixtures.js';

const server = setUpTestServer();

async function listProjectNames(person, params) {
    return (await fetchAllItems(server, person, '/projects', params)).map(project => project.name);
}

async function getProgressPercent({ employee, project }) {
    return (await server.request(employee, `GET /projects/${project.id}`)).body.progressPercent;
}

async function createProjectWithTasks(statuses) {
    const fixture = await createProjectFixture(server.context);
    return {
        ...fixture,
        tasks: await Promise.all(statuses.map(status => fixture.addTask({ status }))),
    };
}

test("the list has the projects of the caller's team, by name in any case", async () => {
    const { employee, team, otherTeam } = await createProjectFixture(server.context);
    await createProject(server.context, team, { name: 'Terrace' });
    await createProject(server.context, team, { name: 'audit' });
    await createProject(server.context, otherTeam, { name: 'New menu' });
    assert.deepEqual(await listProjectNames(employee), ['audit', 'Lobby refresh', 'Terrace']);
});

test('a repeated creation keeps one project, with the latest name', async () => {
    const { otherManager, otherTeam } = await createProjectFixture(server.context);
    const input = { id: randomUUID(), teamId: otherTeam.id };
    await server.request(otherManager, 'POST /projects', { ...input, name: 'Menu' });
    await server.request(otherManager, 'POST /projects', { ...input, name: 'New menu' });
    assert.deepEqual(await listProjectNames(otherManager), ['New menu']);
});

test('an archived project moves to the archived list', async () => {
    const { manager, project } = await createProjectFixture(server.context);
    await server.request(manager, `PATCH /projects/${project.id}`, { archived: true });
    assert.deepEqual(await listProjectNames(manager), []);
    assert.deepEqual(await listProjectNames(manager, { archived: true }), [project.name]);
});

test("an archived project's tasks leave My tasks until it is restored", async () => {
    const { manager, employee, project } = await createProjectWithTasks(['todo']);
    await server.request(manager, `PATCH /projects/${project.id}`, { archived: true });
    assert.equal((await fetchAllItems(server, employee, '/tasks')).length, 0);
    await server.request(manager, `PATCH /projects/${project.id}`, { archived: false });
    assert.equal((await fetchAllItems(server, employee, '/tasks')).length, 1);
});

test('an empty project has no percentage', async () => {
    assert.equal(await getProgressPercent(await createProjectWithTasks([])), null);
});

test('progress is the done tasks divided by all tasks', async () => {
    const fixture = await createProjectWithTasks(['done', 'in_progress', 'todo', 'todo']);
    assert.equal(await getProgressPercent(fixture), 25);
});

test('a deleted task no longer counts towards progress', async () => {
    const fixture = await createProjectWithTasks(['todo', 'todo', 'done']);
    await server.request(fixture.manager, `DELETE /tasks/${fixture.tasks[0].id}`);
    assert.equal(await getProgressPercent(fixture), 50);
});

test('progress is counted per assignee, and for unassigned tasks', async () => {
    const { employee, colleague, project, addTask } = await createProjectWithTasks([
        'todo',
        'done',
    ]);
    await addTask({ assigneeId: colleague.id, status: 'in_progress' });
    await addTask({ assigneeId: null });

    const { body } = await server.request(employee, `GET /projects/${project.id}/assignees`);

    assert.deepEqual(body, {
        items: [
            {
                id: colleague.id,
                fullName: 'Carlos Vega',
                taskCounts: { todo: 0, in_progress: 1, done: 0 },
            },
            {
                id: employee.id,
                fullName: 'Eva Lund',
                taskCounts: { todo: 1, in_progress: 0, done: 1 },
            },
        ],
        nextCursor: null,
        unassignedTaskCounts: { todo: 1, in_progress: 0, done: 0 },
    });
});

test('assignees are paged by name', async () => {
    const { manager, colleague, project, addTask } = await createProjectWithTasks(['todo']);
    await Promise.all([manager, colleague].map(person => addTask({ assigneeId: person.id })));
    const assignees = await fetchAllItems(server, manager, `/projects/${project.id}/assignees`);
    assert.deepEqual(
        assignees.map(assignee => assignee.fullName),
        ['Carlos Vega', 'Eva Lund', 'Marta Ruiz'],
    );
});

test("a project's tasks are paged in groups by status", async () => {
    const { employee, project } = await createProjectWithTasks([
        'done',
        'todo',
        'in_progress',
        'todo',
        'todo',
    ]);
    const tasks = await fetchAllItems(server, employee, `/projects/${project.id}/tasks`);
    assert.deepEqual(
        tasks.map(task => task.status),
        ['todo', 'todo', 'todo', 'in_progress', 'done'],
    );
});

test("a project's tasks can be narrowed to one status", async () => {
    const { employee, project } = await createProjectWithTasks(['done', 'todo', 'done', 'done']);
    const tasks = await fetchAllItems(server, employee, `/projects/${project.id}/tasks`, {
        status: 'done',
    });
    assert.deepEqual(
        tasks.map(task => task.status),
        ['done', 'done', 'done'],
    );
});

test('a status change tells the team, and no other team, to refetch the project', async () => {
    const { employee, colleague, otherManager, project, tasks } = await createProjectWithTasks([
        'todo',
    ]);
    const teamSocket = await server.connectSocket(colleague);
    const otherTeamSocket = await server.connectSocket(otherManager);

    await server.request(employee, `PATCH /tasks/${tasks[0].id}`, { status: 'done' });
    await server.flushEvents();

    const tags = [
        { type: 'Tasks', id: tasks[0].id },
        { type: 'Projects', id: project.id },
    ];
    assert.deepEqual(teamSocket.listEvents('data:changed'), [{ tags }]);
    assert.deepEqual(otherTeamSocket.listEvents('data:changed'), []);
});
