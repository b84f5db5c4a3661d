import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { findIllegalEvent } from '@noonbell/domain/clock.js';
import { HOUR_MS } from '@noonbell/domain/dates.js';
import { createCompany, createEmployee, listStoredEvents } from '../../support/fixtures.js';
import { createHistoryClient } from '../../support/historyClient.js';
import { setUpTestServer } from '../../support/server.js';

process.env.TZ = 'Pacific/Auckland';

const MONDAY = '2027-02-01';
const TUESDAY = '2027-02-02';
const TODAY = '2027-02-10';

const server = setUpTestServer();
const {
    correctDay,
    decideCorrection,
    getDay,
    listDays,
    postClockAction,
    recordEvents,
    requestCorrection,
} = createHistoryClient(server);
let people;
let employee;
let manager;

beforeEach(async () => {
    server.clock.set(`${TODAY}T20:00:00+01:00`);
    people = await createCompany(server.context);
    ({ employee, manager } = people);
});

const getWorkedMinutes = async date => (await listDays(employee, date))[0].workedMin;
const listEventTypes = async date => (await getDay(employee, date)).events.map(event => event.type);

test('an approved clock-out makes a day with a missing one count', async () => {
    await recordEvents(employee, MONDAY, 'in 09:00');

    await correctDay(people, MONDAY, 'in 09:00, out 17:00');

    assert.equal(await getWorkedMinutes(MONDAY), 480);
});

test('a forgotten night across a clock change can be entered', async () => {
    await correctDay(people, '2026-10-24', 'in 22:00, out 2026-10-25 06:00');

    assert.equal(await getWorkedMinutes('2026-10-24'), 540);
});

test('an empty proposal removes the day', async () => {
    await recordEvents(employee, MONDAY, 'in 09:00, out 09:01');

    await correctDay(people, MONDAY, '');

    assert.deepEqual(await listDays(employee, MONDAY), []);
});

test('an untouched event keeps its row, with its seconds and location', async () => {
    const at = `${TODAY}T08:00:37.250Z`;
    await postClockAction(employee, 'in', { at, createdOffline: true, lat: 41.38, lng: 2.17 });
    const [originalEvent] = await listStoredEvents(server.context, employee);
    const proposedEvents = [
        { type: 'in', at },
        { type: 'out', at: `${TODAY}T17:00:00+01:00` },
    ];

    const { body } = await requestCorrection(employee, TODAY, '', { proposedEvents });
    await decideCorrection(manager, body, 'approved');

    const [keptEvent, addedEvent] = await listStoredEvents(server.context, employee);
    assert.deepEqual(keptEvent, originalEvent);
    assert.equal(addedEvent.source, 'correction');
});

test('a moved event is kept as superseded, with who, when and why', async () => {
    const [clockIn] = await recordEvents(employee, MONDAY, 'in 10:00, out 17:00');

    await correctDay(people, MONDAY, 'in 09:00, out 17:00');

    const { supersededEvents, corrections } = await getDay(employee, MONDAY);
    const [{ id, decidedByName, decidedAt, reason }] = corrections;
    assert.deepEqual(
        supersededEvents.map(event => [event.id, event.supersededByCorrectionId]),
        [[clockIn.id, id]],
    );
    assert.deepEqual(
        [decidedByName, decidedAt, reason],
        ['Marta Ruiz', server.clock.now().toISOString(), 'My phone was off'],
    );
});

test('a corrected day can be corrected again', async () => {
    await correctDay(people, MONDAY, 'in 09:00, out 17:00');

    await correctDay(people, MONDAY, 'in 09:00, out 16:00');

    assert.equal(await getWorkedMinutes(MONDAY), 420);
});

test('a new break end precedes the kept clock-out of the same instant', async () => {
    await recordEvents(employee, MONDAY, 'in 09:00, out 17:00');

    await correctDay(people, MONDAY, 'in 09:00, break_start 16:30, break_end 17:00, out 17:00');

    assert.deepEqual(await listEventTypes(MONDAY), ['in', 'break_start', 'break_end', 'out']);
});

test('new events of one instant keep their proposed order', async () => {
    await correctDay(
        people,
        MONDAY,
        'in 09:00, break_start 12:00, break_end 13:00, out 13:00, in 13:00, out 15:00',
    );

    assert.deepEqual(await listEventTypes(MONDAY), [
        'in',
        'break_start',
        'break_end',
        'out',
        'in',
        'out',
    ]);
});

test("a period may end at the instant of the next day's clock-in", async () => {
    await recordEvents(employee, TUESDAY, 'in 06:00, out 10:00');

    await correctDay(people, MONDAY, `in 22:00, out ${TUESDAY} 06:00`);

    assert.deepEqual([await getWorkedMinutes(MONDAY), await getWorkedMinutes(TUESDAY)], [480, 240]);
});

test('new events between two kept events of one instant are refused', async () => {
    const firstHalf = 'in 09:00, break_start 11:00, break_end 12:00';
    const secondHalf = 'break_start 12:00, break_end 13:00, out 17:00';
    await recordEvents(employee, MONDAY, `${firstHalf}, ${secondHalf}`);

    const reply = await requestCorrection(
        employee,
        MONDAY,
        `${firstHalf}, out 12:00, in 12:00, ${secondHalf}`,
    );

    assert.equal(reply.body.code, 'correction_invalid_order');
});

const OVERLAP_CASES = [
    ['the night before', MONDAY, `in 22:00, out ${TUESDAY} 06:00`, 'in 05:00, out 09:00'],
    ['an unclosed period of the day before', MONDAY, 'in 22:00', 'in 09:00, out 12:00'],
    ['the morning after', '2027-02-03', 'in 05:00, out 09:00', 'in 22:00, out 2027-02-03 06:00'],
];

for (const [name, neighbourDate, neighbourText, proposedText] of OVERLAP_CASES) {
    test(`a proposal that overlaps ${name} is refused`, async () => {
        await recordEvents(employee, neighbourDate, neighbourText);

        const reply = await requestCorrection(employee, TUESDAY, proposedText);

        assert.equal(reply.body.code, 'correction_overlap');
    });
}

test('of two overlapping requests approved at once, one is refused', async () => {
    const night = await requestCorrection(employee, MONDAY, `in 22:00, out ${TUESDAY} 06:00`);
    const morning = await requestCorrection(employee, TUESDAY, 'in 05:00, out 09:00');

    const replies = await Promise.all(
        [night, morning].map(({ body }) => decideCorrection(manager, body, 'approved')),
    );

    const outcomes = replies.map(({ body }) => body.status ?? body.code);
    assert.deepEqual(outcomes.sort(), ['approved', 'correction_overlap']);
});

test('approval is refused when the day has changed since the request', async () => {
    await recordEvents(employee, TODAY, 'in 07:00');
    const { body } = await requestCorrection(employee, TODAY, 'in 07:00, out 15:00');
    await postClockAction(employee, 'out');

    const reply = await decideCorrection(manager, body, 'approved');

    assert.deepEqual([reply.status, reply.body.code], [409, 'correction_day_changed']);
});

test('a pending request is marked as outdated when its day changes', async () => {
    await requestCorrection(employee, TODAY, 'in 07:00, out 15:00');

    await postClockAction(employee, 'in');

    assert.equal((await getDay(employee, TODAY)).corrections[0].isOutdated, true);
});

test('work on the next day does not make a request outdated', async () => {
    await recordEvents(employee, TODAY, 'in 07:00');
    const { body } = await requestCorrection(employee, TODAY, 'in 07:00, out 15:00');
    server.clock.advance(11 * HOUR_MS);
    await postClockAction(employee, 'in');

    const reply = await decideCorrection(manager, body, 'approved');

    assert.equal(reply.body.status, 'approved');
});

test("closing a running period shows as Off in the manager's live view", async () => {
    await recordEvents(employee, TODAY, 'in 07:00');
    const socket = await server.connectSocket(manager);

    await correctDay(people, TODAY, 'in 07:00, out 15:00');

    assert.equal((await socket.waitForEvent('attendance:changed')).state, 'off');
});

test('a forgotten clock-in starts a period that the employee can clock out of', async () => {
    await correctDay(people, TODAY, 'in 14:00');

    await postClockAction(employee, 'out');

    assert.equal(await getWorkedMinutes(TODAY), 360);
});

test('an open proposal cannot be approved once its period has passed 16 hours', async () => {
    const { body } = await requestCorrection(employee, TODAY, 'in 14:00');
    server.clock.advance(11 * HOUR_MS);

    const reply = await decideCorrection(manager, body, 'approved');

    assert.equal(reply.body.code, 'correction_clock_out_missing');
});

test('of an approval and a simultaneous clock-out, exactly one closes the period', async () => {
    for (let round = 0; round < 5; round++) {
        const person = await createEmployee(server.context, people.team);
        await recordEvents(person, TODAY, 'in 07:00');
        const { body } = await requestCorrection(person, TODAY, 'in 07:00, out 15:00');

        const replies = await Promise.all([
            decideCorrection(manager, body, 'approved'),
            sleep(round * 2).then(() => postClockAction(person, 'out')),
        ]);

        assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
        assert.equal(findIllegalEvent(await listStoredEvents(server.context, person)), null);
    }
});

test('a queued clock-out still ends a period whose clock-in was corrected meanwhile', async () => {
    const [clockIn] = await recordEvents(employee, TODAY, 'in 10:24');
    await correctDay(people, TODAY, 'in 09:00');

    await postClockAction(employee, 'out', {
        at: `${TODAY}T17:00:00+01:00`,
        createdOffline: true,
        periodId: clockIn.id,
    });

    assert.equal(await getWorkedMinutes(TODAY), 480);
});
