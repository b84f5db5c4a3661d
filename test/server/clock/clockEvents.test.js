import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs, toIsoString } from '@noonbell/domain/dates.js';
import { createCompany, listStoredEvents } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const START = '2027-02-03T08:00:00.000Z';
const FIX = { lat: 41.3851, lng: 2.1734, accuracyM: 12 };

const server = setUpTestServer();
let people;

beforeEach(async () => {
    server.clock.set(START);
    people = await createCompany(server.context);
});

const offsetStart = offsetMs => toIsoString(toEpochMs(START) + offsetMs);
const listEvents = () => listStoredEvents(server.context, people.employee);

function postAction(type, overrides, person = people.employee) {
    const at = server.clock.now().toISOString();
    const action = { id: randomUUID(), type, at, createdOffline: false, ...overrides };
    return server.request(person, 'POST /clock-events', action);
}

function postQueuedAction(type, offsetMs, overrides) {
    return postAction(type, { at: offsetStart(offsetMs), createdOffline: true, ...overrides });
}

test('a clock-in stores its coordinates and makes the state Working', async () => {
    const reply = await postAction('in', FIX);

    const [{ lat, lng, accuracyM }] = await listEvents();
    assert.equal(reply.body.clock.state, 'working');
    assert.deepEqual({ lat, lng, accuracyM }, FIX);
});

test('an action without a fix stores the reason', async () => {
    await postAction('in', { locationStatus: 'denied' });

    const [event] = await listEvents();
    assert.equal(event.lat, null);
    assert.equal(event.locationStatus, 'denied');
});

test('an illegal transition gets 409 "Invalid clock action" with the current state', async () => {
    await postAction('in');

    const reply = await postAction('break_end');

    assert.equal(reply.status, 409);
    assert.equal(reply.body.message, 'Invalid clock action');
    assert.equal(reply.body.clock.state, 'working');
});

test('clocking out on a break stores break_end and then out at the same time', async () => {
    await postAction('in');
    await postAction('break_start');
    server.clock.advance(30 * MINUTE_MS);

    await postAction('out');

    const lastEvents = (await listEvents()).slice(2).map(({ type, at }) => [type, at]);
    const expectedAt = offsetStart(30 * MINUTE_MS);
    assert.deepEqual(lastEvents, [
        ['break_end', expectedAt],
        ['out', expectedAt],
    ]);
});

test('a resent action returns its first outcome and stores one row', async () => {
    const id = randomUUID();
    const firstReply = await postAction('in', { id });
    server.clock.advance(3 * DAY_MS);

    const secondReply = await postAction('in', { id });

    assert.deepEqual(secondReply.body.event, firstReply.body.event);
    assert.equal((await listEvents()).length, 1);
});

test('a resent conflict stays a conflict after the action has become legal', async () => {
    const id = randomUUID();
    await postAction('out', { id });
    await postAction('in');

    const reply = await postAction('out', { id });

    assert.equal(reply.status, 409);
    assert.equal(reply.body.clock.state, 'working');
});

test("an id that a colleague has used does not return the colleague's event", async () => {
    const id = randomUUID();
    await postAction('in', { id, ...FIX }, people.colleague);

    const reply = await postAction('in', { id });

    assert.equal(reply.body.event.lat, null);
    assert.equal((await listEvents()).length, 1);
});

test('50 simultaneous clock-ins store one event', async () => {
    const replies = await Promise.all(Array.from({ length: 50 }, () => postAction('in')));

    assert.deepEqual(replies.map(reply => reply.status).sort(), [200, ...Array(49).fill(409)]);
    assert.equal((await listEvents()).length, 1);
});

test('50 simultaneous copies of one action all succeed and store one event', async () => {
    const id = randomUUID();

    const replies = await Promise.all(Array.from({ length: 50 }, () => postAction('in', { id })));

    assert.deepEqual(
        replies.map(reply => reply.status),
        Array(50).fill(200),
    );
    assert.equal((await listEvents()).length, 1);
});

test("an online event takes the server's time and stores the device's too", async () => {
    await postAction('in', { at: offsetStart(-HOUR_MS) });

    const [{ at, deviceAt }] = await listEvents();
    assert.deepEqual({ at, deviceAt }, { at: START, deviceAt: offsetStart(-HOUR_MS) });
});

test("a queued event keeps the device's time and stores the time of receipt", async () => {
    await postQueuedAction('in', -HOUR_MS);

    const [{ at, receivedAt, createdOffline }] = await listEvents();
    assert.deepEqual(
        { at, receivedAt, createdOffline },
        { at: offsetStart(-HOUR_MS), receivedAt: START, createdOffline: true },
    );
});

test('a queued event up to 2 minutes before the previous one is moved up to it', async () => {
    await postAction('in');

    const reply = await postQueuedAction('break_start', -2 * MINUTE_MS);

    assert.equal(reply.body.event.at, START);
});

test('a queued event more than 2 minutes before the previous one is a conflict', async () => {
    await postAction('in');

    const reply = await postQueuedAction('break_start', -2 * MINUTE_MS - 1);

    assert.equal(reply.body.reason, 'out_of_order');
});

test('a queued event more than 2 minutes in the future is a conflict', async () => {
    const reply = await postQueuedAction('in', 2 * MINUTE_MS + 1);

    assert.equal(reply.body.reason, 'future_time');
});

test('a skew of more than 2 minutes at sending is marked on the event', async () => {
    const reply = await postQueuedAction('in', -HOUR_MS, { sentAt: offsetStart(-5 * MINUTE_MS) });

    assert.equal(reply.body.event.clockSkewSeconds, -300);
});

test('a queued action never attaches to another work period', async () => {
    const refusedId = randomUUID();
    await postAction('in');
    await postQueuedAction('in', 0, { id: refusedId });

    const reply = await postQueuedAction('out', 0, { periodId: refusedId });

    assert.equal(reply.body.reason, 'different_period');
});

test('an 8-hour period that syncs three days late is valid', async () => {
    await postAction('in');
    server.clock.advance(3 * DAY_MS);

    const reply = await postQueuedAction('out', 8 * HOUR_MS);

    assert.equal(reply.body.event.at, offsetStart(8 * HOUR_MS));
});

test('a clock-out after 16 hours is refused', async () => {
    await postAction('in');
    server.clock.advance(16 * HOUR_MS + 1);

    const reply = await postAction('out');

    assert.equal(reply.body.reason, 'period_expired');
});

test('a clock-in after a missing clock-out is accepted without inventing an out', async () => {
    await postAction('in');
    server.clock.advance(DAY_MS);

    await postAction('in');

    assert.deepEqual(
        (await listEvents()).map(event => event.type),
        ['in', 'in'],
    );
});

for (const [field, overrides] of [
    ['id', { id: '1 or 1=1' }],
    ['type', { type: 'lunch' }],
    ['at', { at: 'yesterday' }],
    ['at', { at: '0000-01-01T00:00:00Z' }],
    ['createdOffline', { createdOffline: 'yes' }],
    ['lat', { lat: 91, lng: 0 }],
    ['lng', { lat: 10 }],
    ['accuracyM', { ...FIX, accuracyM: -1 }],
    ['locationStatus', { ...FIX, locationStatus: 'denied' }],
]) {
    test(`${JSON.stringify(overrides)} gets a 400 that names ${field} and stores nothing`, async () => {
        const reply = await postAction('in', overrides);

        assert.equal(reply.status, 400);
        assert.match(reply.body.message, new RegExp(`^${field}: `));
        assert.deepEqual(await listEvents(), []);
    });
}

test('the database refuses to change an event', async () => {
    await postAction('in');

    const update = server.db.updateTable('clockEvents').set({ at: offsetStart(-HOUR_MS) });

    await assert.rejects(update.execute(), /append-only/);
});

test('the database refuses to delete an event', async () => {
    await postAction('in');

    await assert.rejects(server.db.deleteFrom('clockEvents').execute(), /append-only/);
});

test('attendance:changed reaches the manager without coordinates', async () => {
    const socket = await server.connectSocket(people.manager);

    await postAction('in', FIX);

    assert.deepEqual(await socket.waitForEvent('attendance:changed'), {
        employeeId: people.employee.id,
        state: 'working',
        revision: 1,
        events: [{ type: 'in', at: START, hasLocation: true }],
    });
});

test("a colleague's socket gets no attendance events", async () => {
    const socket = await server.connectSocket(people.colleague);

    await postAction('in');
    await server.flushEvents();

    assert.deepEqual(socket.listEvents('attendance:changed'), []);
});
