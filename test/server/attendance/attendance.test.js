import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import {
    applyTimeline,
    evaluateAttendance,
    findCurrentWorkDay,
} from '@noonbell/domain/attendance.js';
import { DAY_MS, toEpochMs } from '@noonbell/domain/dates.js';
import { attendanceSchema } from '@noonbell/domain/schemas/attendance.js';
import { insertAbsence, insertShift } from '../../support/calendarFixtures.js';
import {
    createCompany,
    createEmployee,
    createTeam,
    insertClockEvents,
    updateEmployee,
} from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const timezone = 'Asia/Tokyo';
const getTodayAt = time => `2027-02-03T${time}:00+09:00`;
const getYesterdayAt = time => `2027-02-02T${time}:00+09:00`;
const DAY_SHIFT = { start: getTodayAt('09:00'), end: getTodayAt('17:00') };

const server = setUpTestServer();
let people;

beforeEach(async () => {
    server.clock.set(getTodayAt('10:00'));
    people = await createCompany(server.context, { timezone });
});

const getAttendance = (person = people.manager) => server.request(person, 'GET /attendance');
const listNames = async person =>
    (await getAttendance(person)).body.people.map(({ fullName }) => fullName);
const getTime = () => ({
    nowMs: server.clock.now().getTime(),
    todayStartMs: toEpochMs(getTodayAt('00:00')),
    timezone,
});

async function getEmployeeItem() {
    return (await getAttendance()).body.people.find(({ id }) => id === people.employee.id);
}

function postClockIn(overrides) {
    const action = {
        id: randomUUID(),
        type: 'in',
        at: server.clock.now().toISOString(),
        createdOffline: false,
        ...overrides,
    };
    return server.request(people.employee, 'POST /clock-events', action);
}

test('an employee may not read attendance', async () => {
    assert.equal((await getAttendance(people.employee)).status, 403);
});

test('a manager gets their own people by name, and nobody of another team or company', async () => {
    const { team } = await createTeam(server.context, people.company, {
        name: 'Kitchen',
        managerName: 'Kim Roth',
    });
    await createEmployee(server.context, team);
    await createCompany(server.context);

    assert.deepEqual(await listNames(), ['Carlos Vega', 'Eva Lund']);
});

test('a direct report in another team is listed for both managers', async () => {
    const { team, manager } = await createTeam(server.context, people.company, {
        name: 'Kitchen',
        managerName: 'Kim Roth',
    });
    await createEmployee(server.context, team, {
        fullName: 'Dana Wolf',
        managerId: people.manager.id,
    });

    assert.deepEqual(await listNames(), ['Carlos Vega', 'Dana Wolf', 'Eva Lund']);
    assert.deepEqual(await listNames(manager), ['Dana Wolf']);
});

test('deactivated employees are not listed', async () => {
    await updateEmployee(server.context, people.employee, { active: false });
    await updateEmployee(server.context, people.colleague, { active: false });

    assert.deepEqual(await listNames(), []);
});

test('a name with JSON syntax stays text', async () => {
    const fullName = 'Zoë "},{\\ 🙂';
    await updateEmployee(server.context, people.employee, { fullName });

    assert.equal((await getEmployeeItem()).fullName, fullName);
});

test('the reply has exactly the fields of its schema, so no coordinates or leave note', async () => {
    await insertShift(server.context, people.employee, DAY_SHIFT);
    await insertAbsence(server.context, people.employee, {
        startDate: '2027-02-03',
        note: 'Dentist',
    });
    await postClockIn({ lat: 41.3851, lng: 2.1734, accuracyM: 12 });

    const { body } = await getAttendance();

    const { events, shifts, absences } = body.people[1];
    assert.deepEqual([events.length, shifts.length, absences.length], [1, 1, 1]);
    assert.deepEqual(attendanceSchema.parse(body), body);
});

test('pending leave does not excuse a shift', async () => {
    await insertShift(server.context, people.employee, DAY_SHIFT);
    await insertAbsence(server.context, people.employee, {
        startDate: '2027-02-03',
        status: 'pending',
    });

    assert.equal(evaluateAttendance(await getEmployeeItem(), getTime()).status, 'late');
});

test('an earlier clock-in that syncs clears the late flag through the socket', async () => {
    await insertShift(server.context, people.employee, DAY_SHIFT);
    const socket = await server.connectSocket(people.manager);
    const item = await getEmployeeItem();

    await postClockIn({ at: getTodayAt('08:57'), createdOffline: true });

    const patchedItem = applyTimeline(item, await socket.waitForEvent('attendance:changed'));
    assert.equal(evaluateAttendance(item, getTime()).isLate, true);
    assert.equal(evaluateAttendance(patchedItem, getTime()).isLate, false);
});

test("a colleague's socket gets no attendance events", async () => {
    const socket = await server.connectSocket(people.colleague);

    await postClockIn();

    await server.flushEvents();
    assert.deepEqual(socket.listEvents('attendance:changed'), []);
});

test('a day that closed before midnight is left out', async () => {
    await insertClockEvents(server.context, people.employee, [
        ['in', getYesterdayAt('09:00')],
        ['out', getYesterdayAt('17:00')],
    ]);

    assert.deepEqual((await getEmployeeItem()).events, []);
});

test('leaving a night shift before midnight is not late after midnight', async () => {
    server.clock.set(getTodayAt('01:00'));
    await insertShift(server.context, people.employee, {
        start: getYesterdayAt('22:00'),
        end: getTodayAt('06:00'),
    });
    await insertClockEvents(server.context, people.employee, [
        ['in', getYesterdayAt('21:55')],
        ['out', getYesterdayAt('23:30')],
    ]);

    assert.equal(evaluateAttendance(await getEmployeeItem(), getTime()).isLate, false);
});

test('after midnight, the minutes of an overnight day equal those of the history', async () => {
    server.clock.set(getTodayAt('05:00'));
    await insertClockEvents(server.context, people.employee, [
        ['in', getYesterdayAt('01:00')],
        ['out', getYesterdayAt('03:00')],
        ['in', getYesterdayAt('22:00')],
        ['break_start', getTodayAt('02:00')],
        ['break_end', getTodayAt('02:30')],
    ]);

    const workDay = findCurrentWorkDay((await getEmployeeItem()).events, getTime());

    const historyQuery = `employeeId=${people.employee.id}&startDate=2027-02-02&endDate=2027-02-02`;
    const { body: history } = await server.request(
        people.manager,
        `GET /work-days?${historyQuery}`,
    );
    assert.deepEqual([workDay.workedMin, history.days[0].workedMin], [510, 510]);
});

test('a second request shows a clock-in that followed the first', async () => {
    await getAttendance();

    await postClockIn();

    assert.deepEqual((await getEmployeeItem()).events, [
        { type: 'in', at: toEpochMs(getTodayAt('10:00')), hasLocation: false },
    ]);
});

test('a request on the next day does not reuse the events of the day before', async () => {
    await insertClockEvents(server.context, people.employee, [
        ['in', getTodayAt('08:00')],
        ['out', getTodayAt('09:00')],
    ]);
    await getAttendance();

    server.clock.advance(DAY_MS);

    assert.deepEqual((await getEmployeeItem()).events, []);
});
