import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { listDates } from '@noonbell/domain/dates.js';
import { insertAbsence, insertShift, listStoredShifts } from '../../support/calendarFixtures.js';
import { createCompany, createEmployee, updateEmployee } from '../../support/fixtures.js';
import { listStoredNotifications } from '../../support/notificationFixtures.js';
import { setUpTestServer } from '../../support/server.js';

const MONDAY = '2027-02-08';
const TUESDAY = '2027-02-09';
const TIMES = { startTime: '09:00', endTime: '17:00', label: 'Day' };
const MONDAY_SHIFT = {
    start: '2027-02-08T08:00:00.000Z',
    end: '2027-02-08T16:00:00.000Z',
    label: 'Day',
};

const server = setUpTestServer();
let people;

beforeEach(async () => {
    people = await createCompany(server.context);
});

const addShift = (employee = people.employee, shift = MONDAY_SHIFT) =>
    insertShift(server.context, employee, shift);
const listShifts = (employee = people.employee) => listStoredShifts(server.context, employee);
const listStarts = async employee => (await listShifts(employee)).map(shift => shift.start);
const listNotifications = (employee = people.employee) =>
    listStoredNotifications(server.context, employee);

describe('adding', () => {
    function postShifts(overrides) {
        const body = { employeeIds: [people.employee.id], dates: [MONDAY], ...TIMES, ...overrides };
        return server.request(people.manager, 'POST /shifts', body);
    }

    test('one request gives a shift to several people on several dates', async () => {
        const { body } = await postShifts({
            employeeIds: [people.employee.id, people.colleague.id],
            dates: [MONDAY, TUESDAY],
        });

        assert.equal(body.savedCount, 4);
        assert.deepEqual(await listStarts(people.colleague), [
            MONDAY_SHIFT.start,
            '2027-02-09T08:00:00.000Z',
        ]);
    });

    test('a bulk change gives each person one notification and the manager none', async () => {
        await postShifts({
            employeeIds: [people.employee.id, people.manager.id],
            dates: [TUESDAY, MONDAY],
        });

        assert.deepEqual(await listNotifications(), [
            {
                kind: 'shifts_added',
                params: { actorName: 'Marta Ruiz', startDate: MONDAY, endDate: TUESDAY },
            },
        ]);
        assert.deepEqual(await listNotifications(people.manager), []);
    });

    test('the same request sent three times at once stores and notifies once', async () => {
        const replies = await Promise.all([postShifts(), postShifts(), postShifts()]);

        assert.deepEqual(
            replies.map(reply => reply.status),
            [200, 200, 200],
        );
        assert.equal((await listShifts()).length, 1);
        assert.equal((await listNotifications()).length, 1);
    });

    test('a person or a date listed twice counts once', async () => {
        const { id } = people.employee;

        assert.equal(
            (await postShifts({ employeeIds: [id, id], dates: [MONDAY, MONDAY] })).body.savedCount,
            1,
        );
    });

    test("the team's calendars and attendance are invalidated", async () => {
        const socket = await server.connectSocket(people.colleague);

        await postShifts();

        assert.deepEqual(await socket.waitForEvent('data:changed'), {
            tags: ['Calendar', 'Attendance'],
        });
    });

    test('a clash with leave is reported and nothing is saved', async () => {
        await insertAbsence(server.context, people.employee, { startDate: TUESDAY });

        const { status, body } = await postShifts({ dates: [MONDAY, TUESDAY] });

        assert.equal(status, 409);
        assert.deepEqual(body.clashes, [
            {
                employeeId: people.employee.id,
                fullName: 'Eva Lund',
                date: TUESDAY,
                reason: 'approved_leave',
            },
        ]);
        assert.deepEqual(await listShifts(), []);
    });

    test('an overnight shift clashes on the date on which pending leave begins', async () => {
        await insertAbsence(server.context, people.employee, {
            startDate: TUESDAY,
            status: 'pending',
        });

        const [clash] = (await postShifts({ startTime: '22:00', endTime: '06:00' })).body.clashes;

        assert.deepEqual([clash.reason, clash.date], ['pending_leave', TUESDAY]);
    });

    test('an afternoon shift does not clash with morning leave', async () => {
        await insertAbsence(server.context, people.employee, { startDate: MONDAY, endHalf: true });

        assert.equal((await postShifts({ startTime: '14:00' })).status, 200);
    });

    test("a shift clashes with the end of the previous night's shift", async () => {
        await addShift(people.employee, {
            start: '2027-02-07T22:00:00Z',
            end: '2027-02-08T08:30:00Z',
        });

        assert.equal((await postShifts()).body.clashes[0].reason, 'shift');
    });

    test('onClash "skip" saves only the shifts without a clash', async () => {
        await insertAbsence(server.context, people.employee, { startDate: TUESDAY });

        await postShifts({ dates: [MONDAY, TUESDAY], onClash: 'skip' });

        assert.deepEqual(await listStarts(), [MONDAY_SHIFT.start]);
    });

    test('onClash "save" saves a shift that clashes', async () => {
        await insertAbsence(server.context, people.employee, { startDate: MONDAY });

        await postShifts({ onClash: 'save' });

        assert.deepEqual(await listStarts(), [MONDAY_SHIFT.start]);
    });

    test('equal start and end times are refused', async () => {
        assert.equal((await postShifts({ endTime: '09:00' })).body.fields[0].field, 'endTime');
    });

    test('more than 62 dates are refused with the limit', async () => {
        assert.match(
            (await postShifts({ dates: listDates('2027-01-01', '2027-03-04') })).body.message,
            /at most 62/,
        );
    });
});

describe('changing', () => {
    const putShift = (path, overrides) =>
        server.request(people.manager, `PUT ${path}`, { date: MONDAY, ...TIMES, ...overrides });
    const getGroupPath = () =>
        `/shift-group?${new URLSearchParams({ teamId: people.team.id, ...MONDAY_SHIFT })}`;

    test('a changed shift does not clash with its own previous times', async () => {
        const { id } = await addShift();

        await putShift(`/shifts/${id}`, { startTime: '10:00' });

        assert.deepEqual(await listShifts(), [
            { id, ...MONDAY_SHIFT, start: '2027-02-08T09:00:00.000Z' },
        ]);
    });

    test('a repeated change notifies once, with the new date', async () => {
        const { id } = await addShift();

        await putShift(`/shifts/${id}`, { date: TUESDAY });
        await putShift(`/shifts/${id}`, { date: TUESDAY });

        assert.deepEqual(await listNotifications(), [
            {
                kind: 'shift_moved',
                params: { actorName: 'Marta Ruiz', previousDate: MONDAY, date: TUESDAY },
            },
        ]);
    });

    test('moving a shift onto leave reports the clash', async () => {
        const { id } = await addShift();
        await insertAbsence(server.context, people.employee, { startDate: TUESDAY });

        assert.equal((await putShift(`/shifts/${id}`, { date: TUESDAY })).body.code, 'shift_clash');
    });

    test('a shift cannot become a copy of another', async () => {
        await addShift();
        const { id } = await addShift(people.employee, { ...MONDAY_SHIFT, label: 'Training' });

        assert.equal(
            (await putShift(`/shifts/${id}`, { onClash: 'save' })).body.code,
            'shift_exists',
        );
    });

    test('a group change applies to everyone in the group', async () => {
        await addShift();
        await addShift(people.colleague);

        await putShift(getGroupPath(), { date: TUESDAY });

        assert.deepEqual(
            [...(await listStarts()), ...(await listStarts(people.colleague))],
            Array(2).fill('2027-02-09T08:00:00.000Z'),
        );
    });

    test('deleting a shift notifies its employee', async () => {
        const { id } = await addShift();

        await server.request(people.manager, `DELETE /shifts/${id}`);

        assert.deepEqual(await listShifts(), []);
        assert.equal((await listNotifications())[0].kind, 'shift_removed');
    });

    test('deleting a group keeps the shifts of people that the caller does not manage', async () => {
        const directManager = await createEmployee(server.context, people.team, {
            role: 'manager',
        });
        await updateEmployee(server.context, people.colleague, { managerId: directManager.id });
        await addShift();
        await addShift(people.colleague);

        await server.request(directManager, `DELETE ${getGroupPath()}`);

        assert.deepEqual(
            [await listStarts(), await listStarts(people.colleague)],
            [[MONDAY_SHIFT.start], []],
        );
    });
});

describe('copying the previous week', () => {
    const copyWeek = (date = '2027-02-17') =>
        server.request(people.manager, 'POST /shifts/copy-week', { teamId: people.team.id, date });

    test('wall-clock times are kept across a daylight saving change', async () => {
        await addShift(people.employee, {
            start: '2027-03-22T08:00:00Z',
            end: '2027-03-22T16:00:00Z',
        });

        await copyWeek('2027-03-29');

        assert.equal((await listStarts())[1], '2027-03-29T07:00:00.000Z');
    });

    test('repeating the copy doubles nothing', async () => {
        await addShift();
        await copyWeek();

        assert.deepEqual((await copyWeek()).body, {
            savedCount: 0,
            skippedCount: 0,
            unchangedCount: 1,
        });
        assert.equal((await listShifts()).length, 2);
    });

    test('an overnight shift that only ends in the previous week is not copied', async () => {
        await addShift(people.employee, {
            start: '2027-02-07T21:00:00Z',
            end: '2027-02-08T05:00:00Z',
        });

        assert.equal((await copyWeek()).body.savedCount, 0);
    });

    test('a clash with leave is reported', async () => {
        await addShift();
        await insertAbsence(server.context, people.employee, { startDate: '2027-02-15' });

        assert.equal((await copyWeek()).body.code, 'shift_clash');
    });
});
