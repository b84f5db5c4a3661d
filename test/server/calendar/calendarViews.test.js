import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { insertRow } from '../../../dev/server/records.js';
import { insertAbsence, insertShift } from '../../support/calendarFixtures.js';
import {
    createCompany,
    createEmployee,
    createTeam,
    updateEmployee,
} from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const WEEK = { startDate: '2027-02-08', endDate: '2027-02-14' };
const OPENING = {
    start: '2027-02-08T06:30:00.000Z',
    end: '2027-02-08T14:30:00.000Z',
    label: 'Opening',
};
const PATHS = ['/calendar/days', '/calendar/agenda', '/calendar/members', '/shift-group'];

const server = setUpTestServer();
let people;

beforeEach(async () => {
    server.clock.set('2027-02-08T09:00:00Z');
    people = await createCompany(server.context);
});

function requestView(path, query, person = people.colleague) {
    const params = new URLSearchParams({ teamId: people.team.id, ...WEEK, ...OPENING, ...query });
    return server.request(person, `GET ${path}?${params}`);
}

const getView = async (...args) => (await requestView(...args)).body;
const listNames = members => members.map(member => member.fullName);
const addShift = (employee, shift = OPENING) => insertShift(server.context, employee, shift);
const createKitchen = () =>
    createTeam(server.context, people.company, { name: 'Kitchen', managerName: 'Kim Roth' });

for (const path of PATHS) {
    test(`${path} of another team is not found`, async () => {
        const { manager } = await createKitchen();

        assert.equal((await requestView(path, {}, manager)).status, 404);
    });

    test(`${path} of another company is not found`, async () => {
        const { manager } = await createCompany(server.context);

        assert.equal((await requestView(path, {}, manager)).status, 404);
    });

    test(`${path} refuses a malformed teamId`, async () => {
        assert.equal((await requestView(path, { teamId: 'front-desk' })).status, 400);
    });
}

test('an agenda of more than 7 days is refused with the limit', async () => {
    assert.match((await getView('/calendar/agenda', { endDate: '2027-02-15' })).message, /7 days/);
});

test("a shift counts on its start date in the company's time zone", async () => {
    await addShift(people.employee, { start: '2027-02-08T23:30:00Z', end: '2027-02-09T07:00:00Z' });

    const { days } = await getView('/calendar/days');

    assert.deepEqual(
        days.map(day => day.shiftCount),
        [0, 1, 0, 0, 0, 0, 0],
    );
});

test('an absence counts on each of its dates, and rejected leave on none', async () => {
    await insertAbsence(server.context, people.employee, {
        startDate: '2027-02-05',
        endDate: '2027-02-09',
    });
    await insertAbsence(server.context, people.employee, {
        startDate: '2027-02-11',
        status: 'rejected',
    });

    const { days } = await getView('/calendar/days');

    assert.deepEqual(
        days.map(day => day.absenceCount),
        [1, 1, 0, 0, 0, 0, 0],
    );
});

test('a holiday is named in the month and in the agenda', async () => {
    const holiday = { date: '2027-02-10', name: 'Carnival' };
    await insertRow(server.db, 'holidays', { companyId: people.company.id, ...holiday });

    assert.equal((await getView('/calendar/days')).days[2].holidayName, 'Carnival');
    assert.deepEqual((await getView('/calendar/agenda')).holidays, [holiday]);
});

test('equal shifts form one group that names three people, the caller first', async () => {
    const fourthPerson = await createEmployee(server.context, people.team, {
        fullName: 'Abel Soto',
    });
    for (const person of [people.manager, people.employee, people.colleague, fourthPerson]) {
        await addShift(person);
    }

    const { items } = await getView('/calendar/agenda');

    assert.deepEqual(
        items.map(group => ({ ...group, people: listNames(group.people) })),
        [{ ...OPENING, count: 4, people: ['Carlos Vega', 'Abel Soto', 'Eva Lund'] }],
    );
});

test('the agenda includes an overnight shift from the day before its range', async () => {
    await addShift(people.employee, { start: '2027-02-07T21:00:00Z', end: '2027-02-08T05:00:00Z' });

    assert.equal((await getView('/calendar/agenda')).items.length, 1);
});

test("without teamId, the agenda holds only the caller's shifts", async () => {
    await addShift(people.employee);
    await addShift(people.colleague);

    const { body } = await server.request(
        people.employee,
        `GET /calendar/agenda?${new URLSearchParams(WEEK)}`,
    );

    assert.deepEqual(listNames(body.items[0].people), ['Eva Lund']);
});

test('the cursor of the agenda continues with the next group', async () => {
    await addShift(people.employee);
    await addShift(people.colleague, { ...OPENING, label: 'Training' });

    const { nextCursor } = await getView('/calendar/agenda', { limit: 1 });
    const lastPage = await getView('/calendar/agenda', { limit: 1, cursor: nextCursor });

    assert.deepEqual([lastPage.items[0].label, lastPage.nextCursor], ['Training', null]);
});

test('approved and pending absences are separate groups, with their part of the day', async () => {
    await insertAbsence(server.context, people.employee, {
        startDate: '2027-02-09',
        endHalf: true,
    });
    await insertAbsence(server.context, people.manager, {
        startDate: '2027-02-09',
        status: 'pending',
    });

    const { absenceGroups } = await getView('/calendar/agenda');

    assert.deepEqual(
        absenceGroups.map(group => [group.status, group.part, ...listNames(group.people)]),
        [
            ['approved', 'morning', 'Eva Lund'],
            ['pending', 'full', 'Marta Ruiz'],
        ],
    );
});

test('no view gives a colleague the type or the note of leave', async () => {
    const { leaveTypeId } = await insertAbsence(server.context, people.employee, {
        startDate: '2027-02-09',
        note: 'Surgery',
    });

    const replies = JSON.stringify(await Promise.all(PATHS.map(path => getView(path))));

    assert.match(replies, /"approved"/);
    assert.doesNotMatch(replies, new RegExp(`sick|surgery|${leaveTypeId}`, 'i'));
});

test('the shifts of a deactivated employee leave the calendar', async () => {
    await addShift(people.employee);
    await updateEmployee(server.context, people.employee, { active: false });

    assert.deepEqual((await getView('/calendar/agenda')).items, []);
});

test('a member search ignores case and accents', async () => {
    assert.deepEqual(listNames((await getView('/calendar/members', { search: 'ÉVA' })).items), [
        'Eva Lund',
    ]);
});

test('absenceStatus keeps the members with such an absence', async () => {
    await insertAbsence(server.context, people.employee, { startDate: '2027-02-09' });
    await insertAbsence(server.context, people.manager, {
        startDate: '2027-02-09',
        status: 'pending',
    });

    assert.deepEqual(
        listNames((await getView('/calendar/members', { absenceStatus: 'pending' })).items),
        ['Marta Ruiz'],
    );
});

test("a direct report in another team is on the manager's calendar only", async () => {
    const { team } = await createKitchen();
    await createEmployee(server.context, team, {
        fullName: 'Dana Wolf',
        managerId: people.manager.id,
    });

    const countMatches = async person =>
        (await getView('/calendar/members', { search: 'Dana' }, person)).items.length;

    assert.deepEqual(
        [await countMatches(people.manager), await countMatches(people.colleague)],
        [1, 0],
    );
});

test('the shifts of a group are editable for the manager only', async () => {
    await addShift(people.employee);
    await addShift(people.colleague);

    assert.equal((await getView('/shift-group', {}, people.manager)).editableCount, 2);
    assert.equal((await getView('/shift-group')).editableCount, 0);
});

test("upcoming shifts are the caller's running and later ones", async () => {
    await addShift(people.employee, { start: '2027-02-07T21:00:00Z', end: '2027-02-08T05:00:00Z' });
    await addShift(people.employee, {
        start: '2027-06-01T07:00:00Z',
        end: '2027-06-01T15:00:00Z',
        label: 'Summer',
    });
    await addShift(people.employee);
    await addShift(people.colleague);

    const { body } = await server.request(people.employee, 'GET /shifts/upcoming');

    assert.deepEqual(
        body.items.map(shift => shift.label),
        ['Opening', 'Summer'],
    );
});
