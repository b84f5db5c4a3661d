import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listDates } from '@noonbell/domain/dates.js';
import { insertRow } from '../../../dev/server/records.js';
import { createCompany } from '../../support/fixtures.js';
import { addHoliday, createLeaveType } from '../../support/leaveFixtures.js';
import { listNotificationKinds } from '../../support/notificationFixtures.js';
import { buildSingleDate, getOutcome, setUpLeaveScenario } from './scenario.js';

const NEW_YEAR_PERIOD = { startDate: '2027-12-29', endDate: '2028-01-04' };
const SATURDAY = buildSingleDate('2027-02-13');

const { server, scenario } = setUpLeaveScenario();
const { postRequest, insertRequest, postCancellation, getBalance, setVacationDays } = scenario;

const listStatuses = replies => replies.map(reply => reply.status).sort();

function createSickType() {
    const values = { name: 'Sick', kind: 'sick', countsAgainstAllowance: false };
    return createLeaveType(server.context, scenario.company, values);
}

test('Monday to Friday with a holiday on Wednesday is stored as 4 pending days', async () => {
    await addHoliday(server.context, scenario.company, '2027-02-10');

    const { body } = await postRequest();

    assert.deepEqual([body.days, body.status], [4, 'pending']);
});

test('remaining is total minus approved minus pending', async () => {
    await insertRequest({ status: 'approved' });
    await insertRequest({ ...buildSingleDate('2027-03-01'), endHalf: true });
    await insertRequest({ ...buildSingleDate('2027-03-02'), status: 'rejected' });

    const { totalDays, usedDays, pendingDays, remainingDays } = await getBalance();

    assert.deepEqual([totalDays, usedDays, pendingDays, remainingDays], [22, 5, 0.5, 16.5]);
});

test('3 days are refused when 2 remain', async () => {
    await setVacationDays(2);

    const reply = await postRequest({ endDate: '2027-02-10' });

    assert.deepEqual(getOutcome(reply), [409, 'leave_allowance_exceeded']);
    assert.deepEqual([reply.body.requestedDays, reply.body.remainingDays], [3, 2]);
});

test('leave across New Year is charged to each year', async () => {
    await setVacationDays(22, 2028);

    await postRequest(NEW_YEAR_PERIOD);

    assert.equal((await getBalance(2027)).pendingDays, 3);
    assert.equal((await getBalance(2028)).pendingDays, 2);
});

test('a year without an allowance blocks, and the message names it', async () => {
    const reply = await postRequest(NEW_YEAR_PERIOD);

    assert.deepEqual(getOutcome(reply), [409, 'leave_allowance_missing']);
    assert.match(reply.body.message, /2028/);
});

test('with 3 days left, four concurrent one-day requests give three', async () => {
    await setVacationDays(3);
    const dates = listDates('2027-02-08', '2027-02-11');

    const replies = await Promise.all(dates.map(date => postRequest(buildSingleDate(date))));

    assert.deepEqual(listStatuses(replies), [200, 200, 200, 409]);
    assert.equal((await getBalance()).remainingDays, 0);
});

test('concurrent requests for the same dates give one', async () => {
    const replies = await Promise.all([postRequest(), postRequest(), postRequest()]);

    assert.deepEqual(listStatuses(replies), [200, 409, 409]);
});

test('9-11 February is refused inside 8-12 February', async () => {
    await insertRequest();

    const reply = await postRequest({ startDate: '2027-02-09', endDate: '2027-02-11' });

    assert.deepEqual(getOutcome(reply), [409, 'leave_overlap']);
});

test('the morning and the afternoon of one date may both stand', async () => {
    await postRequest({ ...buildSingleDate('2027-02-08'), endHalf: true });
    await postRequest({ ...buildSingleDate('2027-02-08'), startHalf: true });

    assert.equal((await getBalance()).pendingDays, 1);
});

test('a rejected request does not block its dates', async () => {
    await insertRequest({ status: 'rejected' });

    assert.equal((await postRequest()).status, 200);
});

test('the database refuses a half day inside a full day', async () => {
    await insertRequest();

    await assert.rejects(insertRequest({ ...buildSingleDate('2027-02-12'), startHalf: true }), {
        constraint: 'leave_requests_overlap_exclusion',
    });
});

test('a request of 0 working days is refused', async () => {
    assert.deepEqual(getOutcome(await postRequest(SATURDAY)), [409, 'leave_no_working_days']);
});

test("a request of 0 working days is accepted on a shift's date in the company's zone", async () => {
    await insertRow(server.db, 'shifts', {
        employeeId: scenario.employee.id,
        createdBy: scenario.manager.id,
        startAt: '2027-02-12T23:30:00Z',
        endAt: '2027-02-13T07:00:00Z',
    });

    const { status, body } = await postRequest(SATURDAY);

    assert.deepEqual([status, body.days], [200, 0]);
});

test('sick leave may be backdated and needs no allowance', async () => {
    const sick = await createSickType();

    const reply = await postRequest({ leaveTypeId: sick.id, ...buildSingleDate('2027-01-25') });

    assert.equal(reply.status, 200);
});

test('a request sent again is stored and notified once', async () => {
    const id = randomUUID();

    const replies = await Promise.all([postRequest({ id }), postRequest({ id })]);

    assert.deepEqual(listStatuses(replies), [200, 200]);
    assert.equal((await getBalance()).pendingDays, 5);
    assert.deepEqual(await listNotificationKinds(server.context, scenario.manager), [
        'leave_requested',
    ]);
});

test('an id sent again with other values is refused', async () => {
    const { id } = await insertRequest();

    const reply = await postRequest({ id, endDate: '2027-02-09' });

    assert.deepEqual(getOutcome(reply), [409, 'leave_id_conflict']);
});

test("a colleague's request id does not return their request", async () => {
    const { id } = await insertRequest({}, scenario.colleague);

    assert.deepEqual(getOutcome(await postRequest({ id })), [409, 'leave_id_conflict']);
});

test("another company's leave type does not exist", async () => {
    const { company } = await createCompany(server.context);
    const { id: leaveTypeId } = await createLeaveType(server.context, company);

    assert.deepEqual(getOutcome(await postRequest({ leaveTypeId })), [404, 'not_found']);
});

for (const [description, overrides] of Object.entries({
    'an end before the start': { endDate: '2027-02-05' },
    'one date with both half-day flags': { endDate: '2027-02-08', startHalf: true, endHalf: true },
    'a date that does not exist': { endDate: '2027-02-30' },
    'a range over 2 years': { endDate: '2029-02-12' },
    'a note over 1,000 characters': { note: 'a'.repeat(1001) },
    'a note with NUL': { note: 'a\0b' },
})) {
    test(`${description} is invalid`, async () => {
        assert.deepEqual(getOutcome(await postRequest(overrides)), [400, 'validation_failed']);
    });
}

for (const status of ['pending', 'approved']) {
    test(`cancelling future ${status} leave restores the allowance`, async () => {
        const { body } = await postCancellation(await insertRequest({ status }));

        assert.equal(body.status, 'cancelled');
        assert.equal((await getBalance()).remainingDays, 22);
    });
}

test("approved leave cannot be cancelled once its first date begins in the company's zone", async () => {
    const request = await insertRequest({ status: 'approved' });
    server.clock.set('2027-02-07T23:30:00Z');

    assert.deepEqual(getOutcome(await postCancellation(request)), [409, 'leave_not_cancellable']);
});

test('a cancellation sent again succeeds and notifies the approver once', async () => {
    const request = await insertRequest({ status: 'approved' });
    await postCancellation(request);

    assert.equal((await postCancellation(request)).status, 200);
    assert.deepEqual(await listNotificationKinds(server.context, scenario.manager), [
        'leave_cancelled',
    ]);
});

test("the approver cannot cancel an employee's request", async () => {
    const reply = await postCancellation(await insertRequest(), scenario.manager);

    assert.deepEqual(getOutcome(reply), [403, 'not_allowed']);
});

test('own requests are paged from the latest start date', async () => {
    for (const date of ['2027-02-09', '2027-02-10', '2027-02-08']) {
        await insertRequest(buildSingleDate(date));
    }
    const route = 'GET /leave-requests?limit=2';

    const { body: firstPage } = await server.request(scenario.employee, route);
    const { body: lastPage } = await server.request(
        scenario.employee,
        `${route}&cursor=${firstPage.nextCursor}`,
    );

    const startDates = [...firstPage.items, ...lastPage.items].map(request => request.startDate);
    assert.deepEqual(startDates, ['2027-02-10', '2027-02-09', '2027-02-08']);
    assert.equal(lastPage.nextCursor, null);
});

test('own requests can be filtered by status', async () => {
    const rejected = await insertRequest({ status: 'rejected' });
    await insertRequest();

    const { body } = await server.request(scenario.employee, 'GET /leave-requests?status=rejected');

    assert.deepEqual(
        body.items.map(request => request.id),
        [rejected.id],
    );
});
