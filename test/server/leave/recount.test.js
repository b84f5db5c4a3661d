import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listApprovedLeaveDays } from '../../../server/src/modules/leave/absences.js';
import { recountLeaveRequests } from '../../../server/src/modules/leave/recount.js';
import { removeHoliday } from '../../../server/src/modules/leave/setupService.js';
import { createCompany } from '../../support/fixtures.js';
import { addHoliday } from '../../support/leaveFixtures.js';
import { WEEK, setUpLeaveScenario } from './scenario.js';

const WEDNESDAY = '2027-02-10';
const AFTER_THE_WEEK = '2027-02-15T09:00:00Z';

const { server, scenario } = setUpLeaveScenario();
const { insertRequest } = scenario;

const addCompanyHoliday = date => addHoliday(server.context, scenario.company, date);
const getDays = async request => (await scenario.getRequest(request)).body.days;

function listLeaveDays(range) {
    const filter = { employeeIds: [scenario.employee.id], ...range };
    return listApprovedLeaveDays(server.db, scenario.company, filter);
}

for (const status of ['pending', 'approved']) {
    test(`a new holiday makes future ${status} leave 4 days and gives a day back`, async () => {
        const request = await insertRequest({ status });

        await addCompanyHoliday(WEDNESDAY);

        assert.equal(await getDays(request), 4);
        assert.equal((await scenario.getBalance()).remainingDays, 18);
    });
}

test('a removed holiday is charged again', async () => {
    await addCompanyHoliday(WEDNESDAY);
    const request = await insertRequest();

    await removeHoliday(server.context, scenario.company.id, WEDNESDAY);

    assert.equal(await getDays(request), 5);
});

test('past approved leave keeps the days that it was charged', async () => {
    const request = await insertRequest({ status: 'approved' });
    server.clock.set(AFTER_THE_WEEK);

    await addCompanyHoliday(WEDNESDAY);

    assert.equal(await getDays(request), 5);
    assert.equal((await listLeaveDays(WEEK)).length, 5);
});

test('past pending leave is recounted', async () => {
    const request = await insertRequest();
    server.clock.set(AFTER_THE_WEEK);

    await addCompanyHoliday(WEDNESDAY);

    assert.equal(await getDays(request), 4);
});

test('leave in progress is recounted from today on', async () => {
    await insertRequest({ status: 'approved' });
    server.clock.set(`${WEDNESDAY}T09:00:00Z`);

    await addCompanyHoliday('2027-02-08');
    await addCompanyHoliday('2027-02-12');

    const dates = (await listLeaveDays(WEEK)).map(leaveDay => leaveDay.date);
    assert.deepEqual(dates, ['2027-02-08', '2027-02-09', '2027-02-10', '2027-02-11']);
});

test('a new work week recounts future leave', async () => {
    const request = await insertRequest({ status: 'approved' });
    const { id: companyId } = scenario.company;
    await server.db
        .updateTable('companies')
        .set({ workWeek: [1, 2, 3] })
        .where('id', '=', companyId)
        .execute();

    await recountLeaveRequests(server.context, companyId);

    assert.equal(await getDays(request), 3);
});

test('a request sent while a holiday is added excludes the holiday', async () => {
    const [reply] = await Promise.all([scenario.postRequest(), addCompanyHoliday(WEDNESDAY)]);

    assert.equal(await getDays(reply.body), 4);
});

test("another company's holiday changes nothing", async () => {
    const request = await insertRequest();
    const { company } = await createCompany(server.context);

    await addHoliday(server.context, company, WEDNESDAY);

    assert.equal(await getDays(request), 5);
});

test('approved leave days are cut to the range and keep their halves', async () => {
    await insertRequest({ status: 'approved', endHalf: true });

    const leaveDays = await listLeaveDays({ startDate: '2027-02-11', endDate: '2027-02-28' });

    const shared = { employeeId: scenario.employee.id, leaveTypeName: 'Vacation' };
    assert.deepEqual(leaveDays, [
        { ...shared, date: '2027-02-11', days: 1 },
        { ...shared, date: '2027-02-12', days: 0.5 },
    ]);
});
