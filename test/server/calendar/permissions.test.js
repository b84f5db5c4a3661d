import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { insertShift } from '../../support/calendarFixtures.js';
import { createCompany, createTeam } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const DATE = '2027-02-08';
const SHIFT = { start: '2027-02-08T08:00:00Z', end: '2027-02-08T16:00:00Z' };
const TIMES = { startTime: '18:00', endTime: '20:00' };
const EVENT = { title: 'Planning', allDay: true, startDate: DATE, endDate: DATE };

const getGroupPath = teamId => `/shift-group?${new URLSearchParams({ teamId, ...SHIFT })}`;

// Each builder returns the route and the body of a request that the team's manager may send.
const REQUEST_BUILDERS = {
    'adding shifts': ids => [
        'POST /shifts',
        { employeeIds: [ids.employee], dates: [DATE], ...TIMES },
    ],
    'copying a week': ids => ['POST /shifts/copy-week', { teamId: ids.team, date: DATE }],
    'changing a shift': ids => [`PUT /shifts/${ids.shift}`, { date: DATE, ...TIMES }],
    'deleting a shift': ids => [`DELETE /shifts/${ids.shift}`],
    'changing a shift group': ids => [`PUT ${getGroupPath(ids.team)}`, { date: DATE, ...TIMES }],
    'deleting a shift group': ids => [`DELETE ${getGroupPath(ids.team)}`],
    'adding an event': ids => [
        'POST /calendar-events',
        { id: randomUUID(), teamId: ids.team, ...EVENT },
    ],
    'changing an event': ids => [`PUT /calendar-events/${ids.event}`, EVENT],
    'deleting an event': ids => [`DELETE /calendar-events/${ids.event}`],
};

const server = setUpTestServer();
let people;
let storedIds;

beforeEach(async () => {
    people = await createCompany(server.context);
    const shift = await insertShift(server.context, people.employee, SHIFT);
    storedIds = {
        team: people.team.id,
        employee: people.employee.id,
        shift: shift.id,
        event: randomUUID(),
    };
    await server.request(people.manager, 'POST /calendar-events', {
        id: storedIds.event,
        teamId: storedIds.team,
        ...EVENT,
    });
});

for (const [action, buildRequest] of Object.entries(REQUEST_BUILDERS)) {
    const getStatus = async (person, ids = storedIds) =>
        (await server.request(person, ...buildRequest(ids))).status;

    test(`${action} is only for the team's manager`, async () => {
        const otherTeam = await createTeam(server.context, people.company, {
            name: 'Kitchen',
            managerName: 'Kim Roth',
        });
        const otherCompany = await createCompany(server.context);

        assert.equal(await getStatus(null), 401);
        assert.equal(await getStatus(people.employee), 403);
        assert.equal(await getStatus(otherTeam.manager), 404);
        assert.equal(await getStatus(otherCompany.manager), 404);
        assert.equal(await getStatus(people.manager), 200);
    });

    test(`${action} refuses a malformed id`, async () => {
        assert.equal(
            await getStatus(people.manager, { team: '1', employee: '1', shift: '1', event: '1' }),
            400,
        );
    });
}

test("adding an event with the id of another company's event is refused", async () => {
    const { manager, team } = await createCompany(server.context);

    const reply = await server.request(manager, 'POST /calendar-events', {
        id: storedIds.event,
        teamId: team.id,
        ...EVENT,
    });

    assert.equal(reply.status, 404);
});
