import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createCompany } from '../../support/fixtures.js';
import { listNotificationKinds } from '../../support/notificationFixtures.js';
import { setUpTestServer } from '../../support/server.js';

const WEEK_QUERY = 'startDate=2027-02-08&endDate=2027-02-14';

const server = setUpTestServer();
let people;
let input;

beforeEach(async () => {
    people = await createCompany(server.context);
    input = {
        id: randomUUID(),
        teamId: people.team.id,
        title: 'Planning',
        allDay: false,
        startDate: '2027-02-09',
        endDate: '2027-02-09',
        startTime: '11:00',
        endTime: '11:30',
    };
});

const postEvent = overrides =>
    server.request(people.manager, 'POST /calendar-events', { ...input, ...overrides });

async function listTitles(person = people.employee) {
    const { body } = await server.request(person, `GET /calendar/agenda?${WEEK_QUERY}`);
    return body.events.map(event => event.title);
}

test("an event's times are wall-clock times of the company", async () => {
    assert.deepEqual((await postEvent()).body, {
        id: input.id,
        teamId: people.team.id,
        title: 'Planning',
        start: '2027-02-09T10:00:00.000Z',
        end: '2027-02-09T10:30:00.000Z',
        allDay: false,
        createdBy: people.manager.id,
    });
});

test('an event is shown to its team only', async () => {
    const { employee: outsider } = await createCompany(server.context);

    await postEvent();

    assert.deepEqual([await listTitles(), await listTitles(outsider)], [['Planning'], []]);
});

test('an all-day event of several days counts on exactly its dates', async () => {
    await postEvent({ allDay: true, endDate: '2027-02-11' });

    const { body } = await server.request(people.employee, `GET /calendar/days?${WEEK_QUERY}`);

    assert.deepEqual(
        body.days.map(day => day.eventCount),
        [0, 1, 1, 1, 0, 0, 0],
    );
});

test('a repeated request notifies the team once and the manager never', async () => {
    await Promise.all([postEvent(), postEvent()]);

    assert.deepEqual(await listNotificationKinds(server.context, people.employee), ['event_added']);
    assert.deepEqual(await listNotificationKinds(server.context, people.manager), []);
});

test('a retry with a new title keeps one event with that title', async () => {
    await postEvent();

    await postEvent({ title: 'Review' });

    assert.deepEqual(await listTitles(), ['Review']);
});

test('a change is stored and announced', async () => {
    await postEvent();

    await server.request(people.manager, `PUT /calendar-events/${input.id}`, {
        ...input,
        title: 'Review',
    });

    assert.deepEqual(await listTitles(), ['Review']);
    assert.deepEqual(await listNotificationKinds(server.context, people.employee), [
        'event_added',
        'event_changed',
    ]);
});

test('a deletion is stored and announced', async () => {
    await postEvent();

    await server.request(people.manager, `DELETE /calendar-events/${input.id}`);

    assert.deepEqual(await listTitles(), []);
    assert.deepEqual(await listNotificationKinds(server.context, people.employee), [
        'event_added',
        'event_removed',
    ]);
});

for (const [field, value] of [
    ['title', '  '],
    ['endTime', '11:00'],
    ['endDate', '2027-02-08'],
    ['startDate', '2027-02-30'],
]) {
    test(`${field} "${value}" is refused by name`, async () => {
        assert.equal((await postEvent({ [field]: value })).body.fields[0].field, field);
    });
}
