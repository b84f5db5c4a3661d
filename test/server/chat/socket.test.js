import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { buildApp } from '../../../server/src/app.js';
import { closeContext, createContext } from '../../../server/src/context.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { addGroupMembers, leaveGroup } from '../../../server/src/modules/chat/conversations.js';
import { MAX_ACTIONS_PER_MINUTE } from '../../../server/src/modules/chat/rateLimit.js';
import { createGroup, postMessage } from '../../support/chatFixtures.js';
import { createCompany, createEmployee } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { connectSocket } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer();
let people;
let group;

beforeEach(async () => {
    people = await createCompany(server.context);
    people.outsider = await createEmployee(server.context, people.team);
    group = await createGroup(server.context, [people.manager, people.employee, people.colleague]);
});

const buildMessage = (body = 'Hi') => ({ id: randomUUID(), conversationId: group.id, body });
const postAsManager = body => postMessage(server.context, people.manager, group, body);
const connectSockets = (...persons) =>
    Promise.all(persons.map(async person => server.connectSocket(person)));

function addMember(person) {
    return addGroupMembers(server.context, people.manager, {
        conversationId: group.id,
        memberIds: [person.id],
    });
}

async function countEvents(sockets, eventName) {
    await server.flushEvents();
    return sockets.map(socket => socket.listEvents(eventName).length);
}

/** Connects person, and runs operation after the handshake has listed the socket's rooms. */
function connectDuring(person, operation) {
    server.context.realtime.io.use(async (socket, next) => {
        if (socket.data.session.actor.id === person.id) {
            await operation();
            await server.flushEvents();
        }
        next();
    });
    return server.connectSocket(person);
}

test('a message reaches every member and nobody else', async () => {
    const sockets = await connectSockets(people.manager, people.employee, people.outsider);

    const { data } = await sockets[0].emitWithAck('message:send', buildMessage());

    assert.deepEqual(await countEvents(sockets, 'message:new'), [1, 1, 0]);
    assert.deepEqual(sockets[1].listEvents('message:new'), [data]);
});

test('a message alerts every member except its sender', async () => {
    const sockets = await connectSockets(people.manager, people.employee, people.outsider);

    await postAsManager();

    assert.deepEqual(await countEvents(sockets, 'notification:new'), [0, 1, 0]);
});

test('the alert of a message equals its inbox item', async () => {
    const socket = await server.connectSocket(people.employee);

    await postAsManager('🔔'.repeat(200));

    const alert = await socket.waitForEvent('notification:new');
    const { body: inbox } = await server.request(people.employee, 'GET /notifications');
    assert.deepEqual(inbox.items, [{ ...alert, employeeId: people.employee.id }]);
});

test('a repeated message is not announced again', async () => {
    const socket = await server.connectSocket(people.manager);
    const message = buildMessage();

    await socket.emitWithAck('message:send', message);
    await socket.emitWithAck('message:send', message);

    assert.deepEqual(await countEvents([socket], 'message:new'), [1]);
});

test("reading is told to the reader's devices and the sender only", async () => {
    const { manager, employee, colleague } = people;
    const sockets = await connectSockets(employee, employee, manager, colleague);
    await postAsManager();

    await sockets[0].emitWithAck('message:read', { conversationId: group.id, sequence: 1 });

    assert.deepEqual(await countEvents(sockets, 'message:read'), [1, 1, 1, 0]);
});

test('a non-member can neither send nor mark as read', async () => {
    const socket = await server.connectSocket(people.outsider);

    const sendReply = await socket.emitWithAck('message:send', buildMessage());
    const readReply = await socket.emitWithAck('message:read', {
        conversationId: group.id,
        sequence: 1,
    });

    assert.deepEqual([sendReply.status, readReply.status], [404, 404]);
});

test('an invalid payload gets an error and the socket carries on', async () => {
    const socket = await server.connectSocket(people.employee);
    socket.emit('message:send', 'no acknowledgement', 'not a function');

    for (const args of [[], [null], ['text'], [[]], [Buffer.from('x')], [buildMessage('')]]) {
        const reply = await socket.emitWithAck('message:send', ...args);
        assert.equal(reply.error.code, 'validation_failed');
    }

    assert.equal((await socket.emitWithAck('message:send', buildMessage())).data.sequence, 1);
});

test('the socket and HTTP share one rate limit per person', async () => {
    const socket = await server.connectSocket(people.employee);
    await Promise.all(
        Array.from({ length: MAX_ACTIONS_PER_MINUTE }, () =>
            socket.emitWithAck('message:send', {}),
        ),
    );

    const route = `POST /conversations/${group.id}/messages`;
    assert.equal((await socket.emitWithAck('message:send', buildMessage())).status, 429);
    assert.equal((await server.request(people.employee, route, buildMessage())).status, 429);
    assert.equal((await server.request(people.colleague, route, buildMessage())).status, 200);
});

test('someone who is added while connected receives the next message', async () => {
    const socket = await server.connectSocket(people.outsider);

    await addMember(people.outsider);
    await postAsManager();

    assert.deepEqual(await countEvents([socket], 'message:new'), [1]);
});

test('someone who is added while connecting receives messages', async () => {
    await server.connectSocket(people.manager);
    const socket = await connectDuring(people.outsider, () => addMember(people.outsider));
    const serverSocket = server.context.realtime.io.of('/').sockets.get(socket.id);
    await waitUntil(() => serverSocket.rooms.has(group.chatChannelId));

    await postAsManager();

    assert.deepEqual(await countEvents([socket], 'message:new'), [1]);
});

test('someone who leaves while connecting receives nothing more', async () => {
    const earlierSocket = await server.connectSocket(people.employee);
    const connectingSocket = await connectDuring(people.employee, () =>
        leaveGroup(server.context, people.employee, group.id),
    );

    await postAsManager();

    const sockets = [earlierSocket, connectingSocket];
    assert.deepEqual(await countEvents(sockets, 'message:new'), [0, 0]);
    assert.deepEqual(await countEvents(sockets, 'notification:new'), [0, 0]);
});

test('someone who left and is added again receives messages again', async () => {
    const socket = await server.connectSocket(people.employee);
    await leaveGroup(server.context, people.employee, group.id);

    await addMember(people.employee);
    await postAsManager();

    assert.deepEqual(await countEvents([socket], 'message:new'), [1]);
});

test("a message that waits for its sender's leave to commit is refused", async () => {
    const blockedQueries = sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `;
    let refusal;

    await runInTransaction(server.context, async context => {
        await leaveGroup(context, people.employee, group.id);
        refusal = assert.rejects(postMessage(server.context, people.employee, group), {
            code: 'not_found',
        });
        await waitUntil(async () => (await blockedQueries.execute(server.db)).rows.length > 0);
    });

    await refusal;
});

/** Starts a second server on the same database for one test, and returns its URL. */
async function startOtherServer(testContext) {
    const context = await createContext(server.context.config);
    const app = await buildApp(context);
    testContext.after(() => app.close().then(() => closeContext(context)));
    return app.listen({ host: '127.0.0.1', port: 0 });
}

test('a new member on another server receives a message of 4,000 emoji', async testContext => {
    const socket = await connectSocket(await startOtherServer(testContext), people.outsider.token);

    await addMember(people.outsider);
    const message = await postAsManager('🔔'.repeat(4000));

    assert.deepEqual(await socket.waitForEvent('message:new'), message);
});

test('someone who left receives nothing more on another server', async testContext => {
    const otherUrl = await startOtherServer(testContext);
    const memberSocket = await connectSocket(otherUrl, people.colleague.token);
    const formerMemberSocket = await connectSocket(otherUrl, people.employee.token);

    await leaveGroup(server.context, people.employee, group.id);
    await postAsManager();

    await memberSocket.waitForEvent('message:new');
    // The acknowledgement follows everything that was written to the socket before it.
    await formerMemberSocket.emitWithAck('message:read', {});
    assert.deepEqual(formerMemberSocket.listEvents('message:new'), []);
});
