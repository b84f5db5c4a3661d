import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { updateEmployee } from '../../support/fixtures.js';
import { listNotificationKinds } from '../../support/notificationFixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { createProjectFixture, fetchAllItems } from '../../support/taskFixtures.js';

const server = setUpTestServer();

function postTask({ creator, project }, overrides) {
    const input = {
        id: randomUUID(),
        projectId: project.id,
        title: 'Order key cards',
        ...overrides,
    };
    return server.request(creator, 'POST /tasks', input);
}

const patchTask = (person, task, changes) =>
    server.request(person, `PATCH /tasks/${task.id}`, changes);

async function listTitles(person, path = '/tasks') {
    return (await fetchAllItems(server, person, path)).map(task => task.title);
}

for (const [description, title, expectedStatus] of [
    ['1 character', 'A', 200],
    ['120 emoji', '🛎'.repeat(120), 200],
    ['121 characters', 'A'.repeat(121), 400],
    ['only spaces', '   ', 400],
    ['a NUL character', 'A\0B', 400],
]) {
    test(`a title of ${description} gets status ${expectedStatus}`, async () => {
        const { status } = await postTask(await createProjectFixture(server.context), { title });
        assert.equal(status, expectedStatus);
    });
}

test('a new task keeps every field that was sent', async () => {
    const fixture = await createProjectFixture(server.context);
    const fields = {
        description: '200 cards',
        assigneeId: fixture.employee.id,
        priority: 'urgent',
        dueDate: '2027-02-08',
    };
    const { body } = await postTask(fixture, fields);
    assert.deepEqual(body, { ...body, ...fields, status: 'todo', creatorId: fixture.creator.id });
});

test('the same creation sent three times at once stores and notifies once', async () => {
    const fixture = await createProjectFixture(server.context);
    const input = { id: randomUUID(), assigneeId: fixture.employee.id };
    const replies = await Promise.all([1, 2, 3].map(() => postTask(fixture, input)));
    assert.deepEqual(
        replies.map(reply => reply.status),
        [200, 200, 200],
    );
    assert.deepEqual(await listTitles(fixture.employee), ['Order key cards']);
    assert.deepEqual(await listNotificationKinds(server.context, fixture.employee), [
        'task_assigned',
    ]);
});

test('a form that was edited after a lost reply is saved by the retry', async () => {
    const fixture = await createProjectFixture(server.context);
    const { body: task } = await postTask(fixture);
    const { body } = await postTask(fixture, { id: task.id, title: 'Order 200 key cards' });
    assert.equal(body.title, 'Order 200 key cards');
});

test("a repeated creation does not undo a manager's edit", async () => {
    const fixture = await createProjectFixture(server.context);
    const { body: task } = await postTask(fixture);
    await patchTask(fixture.manager, task, { priority: 'urgent' });
    assert.equal((await postTask(fixture, { id: task.id })).body.priority, 'urgent');
});

for (const role of ['otherManager', 'outsider']) {
    test(`the ${role} cannot be the assignee`, async () => {
        const fixture = await createProjectFixture(server.context);
        const { body } = await postTask(fixture, { assigneeId: fixture[role].id });
        assert.equal(body.code, 'assignee_not_in_team');
    });
}

test('a task cannot be reassigned to a deactivated employee', async () => {
    const { manager, colleague, addTask } = await createProjectFixture(server.context);
    await updateEmployee(server.context, colleague, { active: false });
    const { body } = await patchTask(manager, await addTask(), { assigneeId: colleague.id });
    assert.equal(body.code, 'assignee_not_in_team');
});

test('concurrent edits of different fields are all kept', async () => {
    const { manager, creator, employee, addTask } = await createProjectFixture(server.context);
    const task = await addTask({ description: '200 cards', dueDate: '2027-02-08' });

    await Promise.all([
        patchTask(manager, task, { priority: 'urgent' }),
        patchTask(creator, task, { dueDate: null }),
        patchTask(employee, task, { status: 'in_progress' }),
    ]);

    const { body } = await server.request(employee, `GET /tasks/${task.id}`);
    const expectedFields = {
        description: '200 cards',
        priority: 'urgent',
        dueDate: null,
        status: 'in_progress',
    };
    assert.deepEqual(body, { ...body, ...expectedFields });
});

test('updatedAt increases with each change, even within one millisecond', async () => {
    const fixture = await createProjectFixture(server.context);
    server.clock.set(Date.now());
    const { body: task } = await postTask(fixture);
    const { body: updatedTask } = await patchTask(fixture.creator, task, { status: 'done' });
    assert.ok(updatedTask.updatedAt > task.updatedAt);
});

test('a reassignment notifies the new assignee once, even if it is repeated', async () => {
    const { manager, colleague, addTask } = await createProjectFixture(server.context);
    const task = await addTask();
    await patchTask(manager, task, { assigneeId: colleague.id });
    await patchTask(manager, task, { assigneeId: colleague.id });
    assert.deepEqual(await listNotificationKinds(server.context, colleague), ['task_assigned']);
});

test('a reassignment tells the previous assignee to refetch their tasks', async () => {
    const { manager, employee, addTask } = await createProjectFixture(server.context);
    const socket = await server.connectSocket(employee);
    await patchTask(manager, await addTask(), { assigneeId: null });
    await server.flushEvents();
    assert.ok(socket.listEvents('data:changed').some(({ tags }) => tags.includes('Tasks')));
});

test('assigning a task to oneself sends no notification', async () => {
    const fixture = await createProjectFixture(server.context);
    await postTask(fixture, { assigneeId: fixture.creator.id });
    assert.deepEqual(await listNotificationKinds(server.context, fixture.creator), []);
});

test('My tasks is sorted by due date, with none last, then by priority', async () => {
    const { employee, addTask } = await createProjectFixture(server.context);
    const expectedOrder = [
        ['2027-01-31', 'low'],
        ['2027-02-01', 'urgent'],
        ['2027-02-01', 'high'],
        ['2027-02-01', 'medium'],
        ['2027-02-01', 'low'],
        [null, 'urgent'],
        [null, 'low'],
    ];
    for (const [dueDate, priority] of expectedOrder.toReversed()) {
        await addTask({ dueDate, priority });
    }
    const tasks = await fetchAllItems(server, employee, '/tasks');
    assert.deepEqual(
        tasks.map(task => [task.dueDate, task.priority]),
        expectedOrder,
    );
});

test("My tasks has only the caller's open tasks", async () => {
    const { employee, colleague, addTask } = await createProjectFixture(server.context);
    await addTask({ title: 'Open', status: 'in_progress' });
    await addTask({ title: 'Finished', status: 'done' });
    await addTask({ title: "A colleague's", assigneeId: colleague.id });
    assert.deepEqual(await listTitles(employee), ['Open']);
});

test('done tasks are listed with the latest change first', async () => {
    const { employee, addTask } = await createProjectFixture(server.context);
    for (const date of ['2026-01-02', '2026-01-03', '2026-01-01']) {
        await addTask({ title: date, status: 'done', updatedAt: new Date(date) });
    }
    assert.deepEqual(await listTitles(employee, '/tasks/done'), [
        '2026-01-03',
        '2026-01-02',
        '2026-01-01',
    ]);
});

test('paging continues after the last task of a page is deleted', async () => {
    const { manager, employee, addTask } = await createProjectFixture(server.context);
    const firstTask = await addTask({ priority: 'urgent' });
    const secondTask = await addTask({ priority: 'low' });
    const { nextCursor } = (await server.request(employee, 'GET /tasks?limit=1')).body;
    await server.request(manager, `DELETE /tasks/${firstTask.id}`);

    const { body } = await server.request(employee, `GET /tasks?cursor=${nextCursor}`);

    assert.equal(body.items[0].id, secondTask.id);
});

test('a malformed cursor is refused', async () => {
    const { employee } = await createProjectFixture(server.context);
    assert.equal((await server.request(employee, 'GET /tasks?cursor=a,b,c,d')).status, 400);
});
