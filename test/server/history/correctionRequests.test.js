import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import {
    createCompany,
    createTeam,
    listStoredEvents,
    updateEmployee,
} from '../../support/fixtures.js';
import { createHistoryClient } from '../../support/historyClient.js';
import { listNotificationKinds } from '../../support/notificationFixtures.js';
import { setUpTestServer } from '../../support/server.js';

const DATE = '2027-02-01';
const PROPOSAL = 'in 09:00, out 17:00';

const server = setUpTestServer();
const { decideCorrection, requestCorrection } = createHistoryClient(server);
let people;
let employee;
let manager;
let correction;

beforeEach(async () => {
    server.clock.set('2027-02-10T11:00:00Z');
    people = await createCompany(server.context);
    ({ employee, manager } = people);
    correction = (await requestCorrection(employee, DATE, PROPOSAL)).body;
    server.clock.advance(1000);
});

const getBody = async (person, path) => (await server.request(person, `GET ${path}`)).body;
const cancelCorrection = person =>
    server.request(person, `POST /corrections/${correction.id}/cancel`);
const countStoredEvents = async () => (await listStoredEvents(server.context, employee)).length;

async function listAwaitingIds(person) {
    const { items } = await getBody(person, '/corrections?scope=awaiting_decision');
    return items.map(item => item.id);
}

test('a request sent twice is stored and announced once', async () => {
    const reply = await requestCorrection(employee, DATE, PROPOSAL, { id: correction.id });

    assert.deepEqual(reply.body, correction);
    assert.deepEqual(await listNotificationKinds(server.context, manager), [
        'correction_requested',
    ]);
});

test("the id of someone else's request is refused", async () => {
    const reply = await requestCorrection(people.colleague, DATE, PROPOSAL, { id: correction.id });

    assert.equal(reply.body.code, 'id_conflict');
});

test('a new request for the same day replaces the pending one', async () => {
    await requestCorrection(employee, DATE, 'in 09:00, out 16:00');

    const { items } = await getBody(employee, '/corrections');

    assert.deepEqual(
        items.map(item => item.status),
        ['pending', 'cancelled'],
    );
});

test('the database refuses a second pending request for a day', async () => {
    await requestCorrection(employee, DATE, 'in 09:00, out 16:00');

    const update = server.db
        .updateTable('correctionRequests')
        .set({ status: 'pending' })
        .where('id', '=', correction.id)
        .execute();

    await assert.rejects(update, { constraint: 'correction_requests_pending_key' });
});

test('a refused replacement leaves the pending request', async () => {
    await requestCorrection(employee, DATE, 'out 16:00');

    assert.deepEqual(await listAwaitingIds(manager), [correction.id]);
});

const REFUSAL_CASES = [
    ['a blank reason', DATE, { reason: ' ' }, 'validation_failed'],
    [
        'more than 200 events',
        DATE,
        { proposedEvents: Array(201).fill({ type: 'in', at: `${DATE}T09:00:00Z` }) },
        'validation_failed',
    ],
    [
        'an outdated view of the day',
        DATE,
        { recordedEventIds: [randomUUID()] },
        'correction_day_changed',
    ],
    ['a future date', '2027-02-11', {}, 'correction_in_future'],
    ['a date before the start date', '2019-12-02', {}, 'correction_before_start'],
];

for (const [name, date, overrides, expectedCode] of REFUSAL_CASES) {
    test(`a request with ${name} is refused`, async () => {
        const reply = await requestCorrection(employee, date, PROPOSAL, overrides);

        assert.equal(reply.body.code, expectedCode);
    });
}

test('the counts separate own requests from those to decide', async () => {
    assert.deepEqual(await getBody(employee, '/corrections/counts'), {
        ownPendingCount: 1,
        awaitingDecisionCount: 0,
    });
    assert.deepEqual(await getBody(manager, '/corrections/counts'), {
        ownPendingCount: 0,
        awaitingDecisionCount: 1,
    });
});

test('the next page starts after the cursor', async () => {
    await requestCorrection(employee, '2027-02-02', PROPOSAL);
    const { nextCursor } = await getBody(employee, '/corrections?limit=1');

    const secondPage = await getBody(employee, `/corrections?limit=1&cursor=${nextCursor}`);

    assert.deepEqual(secondPage, { items: [correction], nextCursor: null });
});

test('a rejection gives its reason and writes no event', async () => {
    await decideCorrection(manager, correction, 'rejected', 'You were on leave');

    const { status, decisionReason } = await getBody(employee, `/corrections/${correction.id}`);

    assert.deepEqual([status, decisionReason], ['rejected', 'You were on leave']);
    assert.equal(await countStoredEvents(), 0);
});

test('an approval sent three times at once is applied and announced once', async () => {
    await Promise.all([1, 2, 3].map(() => decideCorrection(manager, correction, 'approved')));

    assert.equal(await countStoredEvents(), 2);
    assert.deepEqual(await listNotificationKinds(server.context, employee), [
        'correction_approved',
    ]);
});

test('of a simultaneous approval, rejection and withdrawal, one succeeds', async () => {
    const replies = await Promise.all([
        decideCorrection(manager, correction, 'approved'),
        decideCorrection(manager, correction, 'rejected'),
        cancelCorrection(employee),
    ]);

    assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409, 409]);
});

test('a withdrawn request cannot be approved', async () => {
    await cancelCorrection(employee);

    const reply = await decideCorrection(manager, correction, 'approved');

    assert.equal(reply.body.code, 'correction_not_pending');
});

test('the manager cannot withdraw a request', async () => {
    assert.equal((await cancelCorrection(manager)).status, 403);
});

test('a manager cannot decide their own request', async () => {
    const { body } = await requestCorrection(manager, DATE, PROPOSAL);

    const reply = await decideCorrection(manager, body, 'approved');

    assert.equal(body.approverId, null);
    assert.equal(reply.status, 403);
});

test('a pending request follows a change of manager', async () => {
    const teamNames = { name: 'Kitchen', managerName: 'Ola Berg' };
    const { manager: newManager } = await createTeam(server.context, people.company, teamNames);

    await updateEmployee(server.context, employee, { managerId: newManager.id });

    assert.deepEqual(await listAwaitingIds(newManager), [correction.id]);
    assert.deepEqual(await listAwaitingIds(manager), []);
    assert.equal((await decideCorrection(manager, correction, 'approved')).status, 403);
});

test("a decision reaches the employee's socket and not a colleague's", async () => {
    const employeeSocket = await server.connectSocket(employee);
    const colleagueSocket = await server.connectSocket(people.colleague);

    await decideCorrection(manager, correction, 'approved');
    await server.flushEvents();

    assert.deepEqual(employeeSocket.listEvents('data:changed'), [
        { tags: ['Corrections', 'WorkDays'] },
    ]);
    assert.deepEqual(
        colleagueSocket.received.map(event => event.name),
        ['flush'],
    );
});

for (const route of [
    'GET /corrections/:id',
    'POST /corrections/:id/decision',
    'POST /corrections/:id/cancel',
]) {
    const body = route.startsWith('POST') ? { status: 'approved' } : undefined;
    const getStatus = async (person, id) =>
        (await server.request(person, route.replace(':id', id), body)).status;

    test(`${route} does not exist for a colleague or another company`, async () => {
        const otherCompany = await createCompany(server.context);

        assert.equal(await getStatus(people.colleague, correction.id), 404);
        assert.equal(await getStatus(otherCompany.manager, correction.id), 404);
    });

    test(`${route} needs a session`, async () => {
        assert.equal(await getStatus(null, correction.id), 401);
    });

    test(`${route} refuses a malformed id`, async () => {
        assert.equal(await getStatus(manager, 'first'), 400);
    });
}
