import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createGroup, postMessage } from '../../support/chatFixtures.js';
import { createCompany } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let manager;
let employee;
let colleague;
let group;

beforeEach(async () => {
    ({ manager, employee, colleague } = await createCompany(server.context));
    group = await createGroup(server.context, [manager, employee, colleague]);
});

const postAs = (sender, body) => postMessage(server.context, sender, group, body);
const getReply = async (person, path) => (await server.request(person, `GET ${path}`)).body;
const getMessages = (query = '') =>
    getReply(employee, `/conversations/${group.id}/messages${query}`);
const getInbox = person => getReply(person, '/notifications');
const getUnreadCount = async person =>
    (await getReply(person, `/conversations/${group.id}`)).unreadCount;

function requestSend(person, body, id = randomUUID()) {
    return server.request(person, `POST /conversations/${group.id}/messages`, { id, body });
}

function markRead(person, sequence) {
    return server.request(person, `POST /conversations/${group.id}/read`, { sequence });
}

for (const [description, body, expectedStatus] of [
    ['1 character', 'a', 200],
    ['4,000 emoji', '🔔'.repeat(4000), 200],
    ['4,001 emoji', '🔔'.repeat(4001), 400],
    ['4,001 letters', 'a'.repeat(4001), 400],
    ['blank text', ' \n ', 400],
    ['text with NUL', 'a\0b', 400],
]) {
    test(`a message of ${description} gets status ${expectedStatus}`, async () => {
        assert.equal((await requestSend(employee, body)).status, expectedStatus);
    });
}

test('a message that is sent several times at once is stored once', async () => {
    const id = randomUUID();

    const replies = await Promise.all([1, 2, 3].map(() => requestSend(employee, 'Hi', id)));

    const { items } = await getMessages();
    assert.equal(items.length, 1);
    replies.forEach(reply => assert.deepEqual(reply.body, items[0]));
});

test('a repeated message leaves no gap in the sequence', async () => {
    const id = randomUUID();
    await requestSend(employee, 'Hi', id);
    await requestSend(employee, 'Hi', id);

    assert.equal((await postAs(employee)).sequence, 2);
});

test("reusing the id of someone else's message does not reveal it", async () => {
    const { id } = await postAs(manager);

    assert.equal((await requestSend(employee, 'Other', id)).body.code, 'id_conflict');
});

test('concurrent messages get consecutive sequences', async () => {
    const senders = Array(10).fill([manager, employee, colleague]).flat();

    await Promise.all(senders.map(sender => postAs(sender)));

    const { items } = await getMessages();
    assert.deepEqual(
        items.map(message => message.sequence),
        senders.map((_, index) => index + 1),
    );
});

test('message times never go backwards, even when a server clock does', async () => {
    const first = await postAs(manager);
    server.clock.advance(-5000);

    assert.equal((await postAs(employee)).createdAt, first.createdAt);
});

test('pages go back from the latest message', async () => {
    for (const body of ['A', 'B', 'C']) {
        await postAs(manager, body);
    }

    const latestPage = await getMessages('?limit=2');
    const olderPage = await getMessages(`?limit=2&cursor=${latestPage.nextCursor}`);

    assert.deepEqual(
        [...olderPage.items, ...latestPage.items].map(message => message.body),
        ['A', 'B', 'C'],
    );
    assert.equal(olderPage.nextCursor, null);
});

test('a message is not unread for its sender', async () => {
    await postAs(manager);

    assert.deepEqual([await getUnreadCount(manager), await getUnreadCount(employee)], [0, 1]);
});

test('the read position never moves backwards', async () => {
    await Promise.all([postAs(manager), postAs(manager), postAs(manager)]);

    await markRead(employee, 2);
    await markRead(employee, 1);

    assert.equal(await getUnreadCount(employee), 1);
});

test('a future message cannot be marked as read', async () => {
    await markRead(employee, 50);

    await postAs(manager);

    assert.equal(await getUnreadCount(employee), 1);
});

test('the inbox keeps one item per conversation, with the latest message', async () => {
    await postAs(manager, 'First');
    await postAs(colleague, 'Second');

    const { items, unreadCount } = await getInbox(employee);

    assert.equal(unreadCount, 1);
    assert.deepEqual(
        items.map(({ title, body, targetId }) => ({ title, body, targetId })),
        [{ title: 'Front desk', body: 'Carlos Vega: Second', targetId: group.id }],
    );
});

test('the inbox never lists a message to its sender', async () => {
    await postAs(manager, 'Question');
    await postAs(employee, 'Answer');
    await postAs(employee, 'Detail');

    const { items } = await getInbox(employee);

    assert.deepEqual(
        items.map(({ body, read }) => ({ body, read })),
        [{ body: 'Marta Ruiz: Question', read: true }],
    );
});

test('reading the conversation reads its inbox item', async () => {
    await postAs(manager);

    await markRead(employee, 1);

    const { items, unreadCount } = await getInbox(employee);
    assert.deepEqual([items[0].read, unreadCount], [true, 0]);
});

test('reading the inbox item leaves the messages unread', async () => {
    const { id } = await postAs(manager);

    await server.request(employee, `POST /notifications/${id}/read`);

    assert.equal((await getInbox(employee)).unreadCount, 0);
    assert.equal(await getUnreadCount(employee), 1);
});

test('a new message makes a read inbox item unread again', async () => {
    await postAs(manager);
    await server.request(employee, 'POST /notifications/read');
    assert.equal((await getInbox(employee)).unreadCount, 0);

    await postAs(manager);

    assert.equal((await getInbox(employee)).unreadCount, 1);
});

test('leaving a group removes its inbox item', async () => {
    await postAs(manager);

    await server.request(employee, `POST /conversations/${group.id}/leave`);

    assert.deepEqual((await getInbox(employee)).items, []);
});
