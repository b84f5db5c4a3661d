import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listDates } from '@noonbell/domain/dates.js';
import { sumWorkDays } from '@noonbell/domain/workTime.js';
import { insertRow } from '../../../dev/server/records.js';
import { listWorkDays } from '../../../server/src/modules/workDays/service.js';
import { createCompany, createTeam, updateEmployee } from '../../support/fixtures.js';
import { createHistoryClient } from '../../support/historyClient.js';
import { setUpTestServer } from '../../support/server.js';

// No result may depend on the server's own time zone.
process.env.TZ = 'America/Los_Angeles';

const MONDAY = '2027-02-01';

const server = setUpTestServer();
const { getDay, listDays, postClockAction, recordEvents } = createHistoryClient(server);
let people;
let employee;

beforeEach(async () => {
    server.clock.set('2027-02-10T11:00:00Z');
    people = await createCompany(server.context);
    ({ employee } = people);
});

async function recordNineHourDays(startDate, endDate) {
    for (const date of listDates(startDate, endDate)) {
        await recordEvents(employee, date, 'in 08:00, out 17:00');
    }
}

const WORKED_MINUTES_CASES = [
    ['a day adds up its periods', MONDAY, 'in 09:00, out 13:00, in 17:00, out 21:00', 480],
    ['an overnight period counts on its first date', MONDAY, 'in 18:30, out 2027-02-02 07:10', 760],
    [
        'the repeated hour of a clock change counts',
        '2026-10-24',
        'in 22:00, out 2026-10-25 06:00',
        540,
    ],
    [
        'the skipped hour of a clock change does not count',
        '2026-03-28',
        'in 22:00, out 2026-03-29 06:00',
        420,
    ],
    ['a 16-hour period from 23:59 is complete', MONDAY, 'in 23:59, out 2027-02-02 15:59', 960],
    ['a day is rounded once', MONDAY, 'in 09:00, out 10:00:20, in 11:00, out 12:00:20', 121],
    ['a running period counts up to now', '2027-02-10', 'in 09:00', 180],
];

for (const [name, date, eventText, expectedMinutes] of WORKED_MINUTES_CASES) {
    test(name, async () => {
        await recordEvents(employee, date, eventText);

        const [day] = await listDays(employee, date);

        assert.equal(day.workedMin, expectedMinutes);
    });
}

test('the second date of an overnight period has no work day', async () => {
    await recordEvents(employee, MONDAY, 'in 18:30, out 2027-02-02 07:10');

    assert.deepEqual(await listDays(employee, '2027-02-02'), []);
    assert.deepEqual((await getDay(employee, '2027-02-02')).events, []);
});

test("a period has the date of the company's time zone", async () => {
    const tokyo = await createCompany(server.context, { timezone: 'Asia/Tokyo' });
    await recordEvents(tokyo.employee, '2026-04-01', 'in 05:00, out 09:00', 'Asia/Tokyo');

    const days = await listDays(tokyo.employee, '2026-03-30', '2026-04-05');

    assert.deepEqual(
        days.map(day => day.date),
        ['2026-04-01'],
    );
});

test('a clock-out on a break ends the break', async () => {
    await recordEvents(employee, '2027-02-10', 'in 09:00, break_start 12:00');
    server.clock.set('2027-02-10T12:30:00+01:00');
    await postClockAction(employee, 'out');

    const [{ workedMin, breakMin, state }] = await listDays(employee, '2027-02-10');

    assert.deepEqual(
        { workedMin, breakMin, state },
        { workedMin: 180, breakMin: 30, state: 'closed' },
    );
});

test('a period open for more than 16 hours is flagged and counts nothing', async () => {
    await recordEvents(employee, MONDAY, 'in 09:00');

    const [{ workedMin, missingClockOut }] = await listDays(employee, MONDAY);

    assert.deepEqual({ workedMin, missingClockOut }, { workedMin: 0, missingClockOut: true });
});

test('overtime counts the whole ISO week when the range starts on 1 January', async () => {
    await recordNineHourDays('2026-12-28', '2027-01-01');

    const days = await listDays(employee, '2027-01-01', '2027-01-31');

    assert.deepEqual(
        days.map(day => day.overtimeMin),
        [300],
    );
});

test('a new contract does not change the overtime of earlier weeks', async () => {
    await recordNineHourDays('2027-01-25', '2027-01-29');
    await recordNineHourDays(MONDAY, '2027-02-05');
    const contract = { employeeId: employee.id, effectiveDate: MONDAY, hoursPerWeek: 30 };
    await insertRow(server.db, 'contracts', contract);

    const earlierWeek = sumWorkDays(await listDays(employee, '2027-01-25', '2027-01-31'));
    const laterWeek = sumWorkDays(await listDays(employee, MONDAY, '2027-02-07'));

    assert.deepEqual([earlierWeek.overtimeMin, laterWeek.overtimeMin], [300, 900]);
});

test('history reaches back to events from before the start date', async () => {
    await recordEvents(employee, MONDAY, 'in 09:00, out 10:00');
    await updateEmployee(server.context, employee, { startDate: '2027-02-08' });

    const { body } = await server.request(
        employee,
        'GET /work-days?startDate=2027-02-08&endDate=2027-02-14',
    );

    assert.equal(body.historyStartDate, MONDAY);
});

test('the manager sees the coordinates of an event', async () => {
    await postClockAction(employee, 'in', { lat: 41.3851, lng: 2.1734, accuracyM: 12 });

    const { body } = await server.request(
        people.manager,
        `GET /work-days/2027-02-10?employeeId=${employee.id}`,
    );

    assert.equal(body.events[0].lat, 41.3851);
});

for (const query of [
    'startDate=2027-02-02&endDate=2027-02-01',
    'startDate=2024-01-01&endDate=2027-01-01',
]) {
    test(`the range ${query} is refused`, async () => {
        const reply = await server.request(employee, `GET /work-days?${query}`);

        assert.equal(reply.body.code, 'validation_failed');
    });
}

for (const prefix of [
    `/work-days?startDate=${MONDAY}&endDate=${MONDAY}&`,
    `/work-days/${MONDAY}?`,
]) {
    const [path] = prefix.split('?');
    const getStatus = async (person, employeeId) =>
        (await server.request(person, `GET ${prefix}employeeId=${employeeId}`)).status;

    test(`${path} of a leaver stays open to their manager`, async () => {
        await updateEmployee(server.context, employee, { active: false });

        assert.equal(await getStatus(people.manager, employee.id), 200);
    });

    test(`${path} does not exist for anyone who is not the employee's manager`, async () => {
        const teamNames = { name: 'Kitchen', managerName: 'Ola Berg' };
        const otherTeam = await createTeam(server.context, people.company, teamNames);
        const otherCompany = await createCompany(server.context);

        for (const person of [people.colleague, otherTeam.manager, otherCompany.manager]) {
            assert.equal(await getStatus(person, employee.id), 404);
        }
    });

    test(`${path} needs a session`, async () => {
        assert.equal(await getStatus(null, employee.id), 401);
    });

    test(`${path} refuses a malformed employee id`, async () => {
        assert.equal(await getStatus(people.manager, 'eva'), 400);
    });
}

test('reads that share a batch each get their own person and range', async () => {
    const tuesday = '2027-02-02';
    await recordEvents(employee, MONDAY, 'in 09:00, out 10:00');
    await recordEvents(employee, tuesday, 'in 09:00, out 11:00');
    await recordEvents(people.colleague, MONDAY, 'in 09:00, out 12:00');
    async function listWorkedMinutes({ id }, date) {
        const actor = { id, timezone: people.company.timezone };
        const { days } = await listWorkDays(server.context, actor, {
            startDate: date,
            endDate: date,
        });
        return days.map(day => day.workedMin);
    }

    const results = await Promise.all([
        listWorkedMinutes(employee, MONDAY),
        listWorkedMinutes(employee, tuesday),
        listWorkedMinutes(people.colleague, MONDAY),
        listWorkedMinutes(people.manager, MONDAY),
        listWorkedMinutes(employee, MONDAY),
    ]);

    assert.deepEqual(results, [[60], [120], [180], [], [60]]);
});
