import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { notifyEmployees } from '../../../server/src/modules/notifications/notify.js';
import { createCompany, updateEmployee } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let employee;
let colleague;

beforeEach(async () => {
    ({ employee, colleague } = await createCompany(server.context));
});

function notifyOfTask({ title = 'Count towels', employeeIds = [employee.id], context } = {}) {
    return notifyEmployees(context ?? server.context, {
        employeeIds,
        kind: 'task_assigned',
        params: { actorName: 'Marta Ruiz', title },
        targetId: randomUUID(),
    });
}

async function getInbox(person = employee, query = '') {
    return (await server.request(person, `GET /notifications${query}`)).body;
}

function listDevices(token) {
    return server.db
        .selectFrom('deviceTokens')
        .select(['employeeId', 'platform'])
        .where('token', '=', token)
        .execute();
}

test('an inbox item has its category, wording and target type', async () => {
    await notifyOfTask();

    const [{ category, title, body, targetType, read }] = (await getInbox()).items;
    assert.deepEqual(
        { category, title, body, targetType, read },
        {
            category: 'task',
            title: 'New task for you',
            body: 'Marta Ruiz assigned you “Count towels”',
            targetType: 'task',
            read: false,
        },
    );
});

test("the inbox is worded in the reader's current language", async () => {
    await notifyOfTask();
    await updateEmployee(server.context, employee, { language: 'es' });

    assert.equal((await getInbox()).items[0].title, 'Tienes una tarea nueva');
});

test('only the recipient gets the item and the socket event', async () => {
    const sockets = [await server.connectSocket(employee), await server.connectSocket(colleague)];

    await notifyOfTask();
    await server.flushEvents();

    assert.deepEqual(
        sockets.map(socket => socket.listEvents('notification:new').length),
        [1, 0],
    );
    assert.deepEqual((await getInbox(colleague)).items, []);
});

test('a recipient who is named twice gets one item', async () => {
    await notifyOfTask({ employeeIds: [employee.id, employee.id] });

    assert.equal((await getInbox()).items.length, 1);
});

test('a rolled back cause stores and emits nothing', async () => {
    const socket = await server.connectSocket(employee);

    const transaction = runInTransaction(server.context, async context => {
        await notifyOfTask({ context });
        throw new Error('Rollback');
    });

    await assert.rejects(transaction, /Rollback/);
    await server.flushEvents();
    assert.deepEqual(socket.listEvents('notification:new'), []);
    assert.deepEqual((await getInbox()).items, []);
});

test('the inbox lists the newest item first', async () => {
    await notifyOfTask({ title: 'Older' });
    server.clock.advance(1000);
    await notifyOfTask({ title: 'Newer' });

    assert.deepEqual(
        (await getInbox()).items.map(item => item.params.title),
        ['Newer', 'Older'],
    );
});

test('paging neither skips nor repeats items of the same instant', async () => {
    server.clock.advance(0);
    await Promise.all(['A', 'B', 'C'].map(title => notifyOfTask({ title })));

    const firstPage = await getInbox(employee, '?limit=2');
    const secondPage = await getInbox(employee, `?limit=2&cursor=${firstPage.nextCursor}`);

    const titles = [...firstPage.items, ...secondPage.items].map(item => item.params.title);
    assert.deepEqual(titles.sort(), ['A', 'B', 'C']);
    assert.equal(secondPage.nextCursor, null);
});

test('the unread count covers every page', async () => {
    await Promise.all([notifyOfTask(), notifyOfTask(), notifyOfTask()]);

    assert.equal((await getInbox(employee, '?limit=1')).unreadCount, 3);
});

test('reading a shared notification leaves it unread for the other recipients', async () => {
    await notifyOfTask({ employeeIds: [employee.id, colleague.id] });
    const [{ id }] = (await getInbox()).items;

    await server.request(employee, `POST /notifications/${id}/read`);

    assert.equal((await getInbox(employee)).unreadCount, 0);
    assert.equal((await getInbox(colleague)).unreadCount, 1);
});

test("marking all as read clears only the caller's inbox", async () => {
    await notifyOfTask();
    await notifyOfTask({ employeeIds: [employee.id, colleague.id] });

    await server.request(employee, 'POST /notifications/read');

    assert.equal((await getInbox(employee)).unreadCount, 0);
    assert.equal((await getInbox(colleague)).unreadCount, 1);
});

test("reading tells the person's other devices to refetch", async () => {
    const socket = await server.connectSocket(employee);

    await server.request(employee, 'POST /notifications/read');

    assert.deepEqual(await socket.waitForEvent('data:changed'), { tags: ['Notifications'] });
});

test("another person's notification answers as if it did not exist", async () => {
    await notifyOfTask();
    const [{ id }] = (await getInbox()).items;
    const otherCompany = await createCompany(server.context);

    for (const person of [colleague, otherCompany.manager]) {
        assert.equal((await server.request(person, `POST /notifications/${id}/read`)).status, 404);
    }
});

test('a category toggle is kept per person', async () => {
    await server.request(employee, 'PUT /notification-settings/task', { enabled: false });

    const ownReply = await server.request(employee, 'GET /notification-settings');
    const colleagueReply = await server.request(colleague, 'GET /notification-settings');
    assert.deepEqual(ownReply.body, { message: true, task: false, leave: true, schedule: true });
    assert.equal(colleagueReply.body.task, true);
});

test('a category can be turned on again', async () => {
    await server.request(employee, 'PUT /notification-settings/task', { enabled: false });
    await server.request(employee, 'PUT /notification-settings/task', { enabled: true });

    assert.equal((await server.request(employee, 'GET /notification-settings')).body.task, true);
});

test('an item of a muted category still reaches the inbox', async () => {
    await server.request(employee, 'PUT /notification-settings/task', { enabled: false });

    await notifyOfTask();

    assert.equal((await getInbox()).unreadCount, 1);
});

test('a device belongs to the person who registered it last', async () => {
    const device = { token: randomUUID(), platform: 'android' };

    await server.request(employee, 'POST /devices', device);
    await server.request(colleague, 'POST /devices', device);

    assert.deepEqual(await listDevices(device.token), [
        { employeeId: colleague.id, platform: 'android' },
    ]);
});

test('signing out removes the device', async () => {
    const device = { token: randomUUID(), platform: 'ios' };
    await server.request(employee, 'POST /devices', device);

    await server.request(employee, 'POST /auth/logout');

    assert.deepEqual(await listDevices(device.token), []);
});

for (const [route, body] of [
    ['GET /notifications?cursor=invalid'],
    ['GET /notifications?limit=201'],
    ['POST /notifications/invalid/read'],
    ['PUT /notification-settings/payroll', { enabled: true }],
    ['PUT /notification-settings/task', { enabled: 'no' }],
    ['POST /devices', { token: ' ', platform: 'ios' }],
]) {
    test(`${route} refuses invalid input`, async () => {
        assert.equal((await server.request(employee, route, body)).body.code, 'validation_failed');
    });

    test(`${route} needs a session`, async () => {
        assert.equal((await server.request(null, route, body)).status, 401);
    });
}
