import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MAX_GROUP_MEMBERS } from '@noonbell/domain/limits.js';
import { sql } from 'kysely';
import { createGroup, postMessage } from '../../support/chatFixtures.js';
import { createCompany, createEmployee, updateEmployee } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let team;
let manager;
let employee;
let colleague;

beforeEach(async () => {
    ({ team, manager, employee, colleague } = await createCompany(server.context));
});

const createTeamGroup = () => createGroup(server.context, [manager, employee, colleague]);

function startDirect(person, otherPerson) {
    const body = { id: randomUUID(), kind: 'direct', memberIds: [otherPerson.id] };
    return server.request(person, 'POST /conversations', body);
}

function requestGroup(person, otherPeople, id = randomUUID()) {
    const body = {
        id,
        kind: 'group',
        name: 'Lobby',
        memberIds: otherPeople.map(other => other.id),
    };
    return server.request(person, 'POST /conversations', body);
}

function addMembers(group, memberIds) {
    return server.request(employee, `POST /conversations/${group.id}/members`, { memberIds });
}

async function getChatList(person, query = '') {
    return (await server.request(person, `GET /conversations${query}`)).body;
}

async function insertColleagues(count) {
    const { rows } = await sql`
        with account as (
            insert into accounts (email)
            select gen_random_uuid() || '@example.com' from generate_series(1, ${count}::integer)
            returning id
        )
        insert into employees (company_id, account_id, team_id, full_name, role, start_date)
        select ${team.companyId}, id, ${team.id}, 'Robin Ortega', 'employee', '2020-01-06' from account
        returning id
    `.execute(server.db);
    return rows.map(row => row.id);
}

test('a pair has one direct conversation, even when both start it at once', async () => {
    const replies = await Promise.all([
        startDirect(employee, colleague),
        startDirect(colleague, employee),
        startDirect(employee, colleague),
    ]);

    assert.deepEqual(
        replies.map(reply => reply.status),
        [200, 200, 200],
    );
    assert.equal(new Set(replies.map(reply => reply.body.id)).size, 1);
});

test('a direct conversation is titled with the name of the other person', async () => {
    assert.equal((await startDirect(employee, colleague)).body.title, 'Carlos Vega');
    assert.equal((await startDirect(colleague, employee)).body.title, 'Eva Lund');
});

test('a direct conversation reaches the other list with its first message', async () => {
    const { body: conversation } = await startDirect(employee, colleague);
    assert.equal((await getChatList(colleague)).items.length, 0);

    await postMessage(server.context, employee, conversation);

    assert.equal((await getChatList(colleague)).items.length, 1);
});

test('a direct conversation cannot be renamed, added to or left', async () => {
    const { body: conversation } = await startDirect(employee, colleague);

    const replies = [
        await server.request(employee, `PATCH /conversations/${conversation.id}`, { name: 'Us' }),
        await addMembers(conversation, [manager.id]),
        await server.request(employee, `POST /conversations/${conversation.id}/leave`),
    ];

    assert.deepEqual(
        replies.map(reply => reply.status),
        [403, 403, 403],
    );
});

test('a group includes its creator', async () => {
    const { body } = await requestGroup(employee, [manager, colleague]);

    assert.deepEqual(body.memberIds, [colleague.id, employee.id, manager.id]);
});

test('a group needs 3 different members', async () => {
    assert.equal((await requestGroup(employee, [colleague])).status, 400);
    assert.equal((await requestGroup(employee, [colleague, colleague])).status, 400);
    assert.equal((await requestGroup(employee, [colleague, employee])).status, 422);
});

test('a person of another company cannot be made a member', async () => {
    const { employee: outsider } = await createCompany(server.context);

    assert.equal((await startDirect(employee, outsider)).body.code, 'unknown_member');
    assert.equal(
        (await addMembers(await createTeamGroup(), [outsider.id])).body.code,
        'unknown_member',
    );
});

test('a deactivated person cannot be made a member', async () => {
    await updateEmployee(server.context, colleague, { active: false });

    assert.equal((await requestGroup(employee, [manager, colleague])).body.code, 'unknown_member');
});

test('a repeated create returns the same group', async () => {
    const id = randomUUID();
    await requestGroup(employee, [manager, colleague], id);

    const reply = await requestGroup(employee, [manager, colleague], id);

    assert.equal(reply.body.id, id);
    assert.equal((await getChatList(employee)).items.length, 1);
});

test("reusing the id of someone else's group does not open it", async () => {
    const group = await createTeamGroup();
    const outsider = await createEmployee(server.context, team);

    assert.equal((await requestGroup(outsider, [manager, colleague], group.id)).status, 409);
    assert.deepEqual((await getChatList(outsider)).items, []);
});

test('a new group of more than 1,000 members is refused', async () => {
    const others = Array.from({ length: MAX_GROUP_MEMBERS }, () => ({ id: randomUUID() }));

    assert.match((await requestGroup(employee, others)).body.message, /more than 1000 members/);
});

test('concurrent additions cannot take a group past 1,000 members', async () => {
    const group = await createTeamGroup();
    const [firstId, secondId, ...otherIds] = await insertColleagues(MAX_GROUP_MEMBERS - 2);
    await addMembers(group, otherIds);

    const replies = await Promise.all([
        addMembers(group, [firstId]),
        addMembers(group, [secondId]),
    ]);

    assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422]);
});

test('any member can rename a group for everyone', async () => {
    const group = await createTeamGroup();

    await server.request(colleague, `PATCH /conversations/${group.id}`, { name: ' Nights ' });

    assert.equal((await getChatList(employee)).items[0].title, 'Nights');
});

test('a new member can read earlier messages, and none is unread', async () => {
    const group = await createTeamGroup();
    await postMessage(server.context, manager, group);
    const newMember = await createEmployee(server.context, team);

    await addMembers(group, [newMember.id]);

    const reply = await server.request(newMember, `GET /conversations/${group.id}/messages`);
    assert.equal(reply.body.items.length, 1);
    assert.equal((await getChatList(newMember)).items[0].unreadCount, 0);
});

test('adding a member again keeps their unread messages', async () => {
    const group = await createTeamGroup();
    await postMessage(server.context, manager, group);

    await addMembers(group, [colleague.id]);

    assert.equal((await getChatList(colleague)).items[0].unreadCount, 1);
});

test('the list shows the last message and the unread count', async () => {
    const group = await createTeamGroup();
    await postMessage(server.context, manager, group, 'First');
    await postMessage(server.context, colleague, group, 'Second');

    const [{ lastMessage, unreadCount }] = (await getChatList(employee)).items;

    assert.equal(unreadCount, 2);
    assert.deepEqual(lastMessage, {
        sequence: 2,
        senderId: colleague.id,
        senderName: 'Carlos Vega',
        preview: 'Second',
    });
});

test('the list pages by latest activity', async () => {
    const olderGroup = await createTeamGroup();
    const newerGroup = await createTeamGroup();
    server.clock.advance(1000);
    await postMessage(server.context, manager, olderGroup);

    const firstPage = await getChatList(employee, '?limit=1');
    const secondPage = await getChatList(employee, `?limit=1&cursor=${firstPage.nextCursor}`);

    assert.deepEqual(
        [firstPage.items[0].id, secondPage.items[0].id],
        [olderGroup.id, newerGroup.id],
    );
});

for (const [routePattern, body] of [
    ['GET /conversations/:id'],
    ['PATCH /conversations/:id', { name: 'Renamed' }],
    ['POST /conversations/:id/members', { memberIds: [randomUUID()] }],
    ['POST /conversations/:id/leave'],
    ['GET /conversations/:id/messages'],
    ['POST /conversations/:id/messages', { id: randomUUID(), body: 'Hi' }],
    ['POST /conversations/:id/read', { sequence: 1 }],
]) {
    const getStatus = async (person, id) =>
        (await server.request(person, routePattern.replace(':id', id), body)).status;

    test(`${routePattern} answers a non-member as if the group did not exist`, async () => {
        const group = await createTeamGroup();
        await server.request(colleague, `POST /conversations/${group.id}/leave`);
        const sameCompanyOutsider = await createEmployee(server.context, team);
        const otherCompany = await createCompany(server.context);

        for (const person of [colleague, sameCompanyOutsider, otherCompany.manager]) {
            assert.equal(await getStatus(person, group.id), 404);
        }
    });

    test(`${routePattern} needs a session`, async () => {
        assert.equal(await getStatus(null, randomUUID()), 401);
    });

    test(`${routePattern} refuses a malformed id`, async () => {
        assert.equal(await getStatus(employee, 'invalid'), 400);
    });
}
