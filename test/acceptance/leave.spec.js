import { addDays, addMonths, getWeekStart, toZonedDate } from '@noonbell/domain/dates.js';
import { formatDate } from '@noonbell/domain/format.js';
import { getYear } from '@noonbell/domain/leave.js';
import { getButton, getText, pickDateTime } from '../support/browser.js';
import { createCompany } from '../support/fixtures.js';
import {
    addHoliday,
    createLeaveType,
    insertLeaveRequest,
    setAllowance,
} from '../support/leaveFixtures.js';
import { SAMPLE_PNG } from '../support/sampleFiles.js';
import { expect, test } from './harness.js';

// The week lies inside next month, so it is in the future and on one page of the month grid.
const NEXT_MONTH = addMonths(toZonedDate(Date.now(), 'Europe/Madrid').slice(0, 7), 1);
const MONDAY = getWeekStart(`${NEXT_MONTH}-14`);
const WEDNESDAY = addDays(MONDAY, 2);
const FRIDAY = addDays(MONDAY, 4);

async function createCompanyWithLeave({ context }, totalDays = 22) {
    const people = await createCompany(context);
    const { id: leaveTypeId } = await createLeaveType(context, people.company);
    for (const year of [getYear(MONDAY) - 1, getYear(MONDAY)]) {
        await setAllowance(context, people.employee, { leaveTypeId, year, totalDays });
    }
    const requestWeek = person =>
        insertLeaveRequest(context, person, { leaveTypeId, startDate: MONDAY, endDate: FRIDAY });
    return { ...people, requestWeek };
}

function listStoredRequests({ context }, employee) {
    return context.db
        .selectFrom('leaveRequests')
        .selectAll()
        .where('employeeId', '=', employee.id)
        .execute();
}

function getDateCell(page, date) {
    return getButton(page, new RegExp(`^${formatDate(date, 'long', 'en')}`));
}

async function openRequestForm(page) {
    await getButton(page, /^Leave/).click();
    await getButton(page, 'New request').click();
}

async function selectDates(page, startDate, endDate) {
    await getButton(page, 'Next month').click();
    await getDateCell(page, startDate).click();
    await getDateCell(page, endDate).click();
}

test('Check 4: Leave day count', async ({ server, openApp }) => {
    const { company, employee } = await createCompanyWithLeave(server);
    await addHoliday(server.context, company, WEDNESDAY);
    const page = await openApp(employee);
    await openRequestForm(page);

    await selectDates(page, MONDAY, FRIDAY);

    await expect(getText(page, '4 working days')).toBeVisible();
    await getButton(page, 'Send request').click();
    await expect(getButton(page, /Vacation .* 4 days Pending$/)).toBeVisible();
});

test('Check 5: Allowance limit', async ({ server, openApp }) => {
    const { employee } = await createCompanyWithLeave(server, 2);
    const page = await openApp(employee);
    await openRequestForm(page);

    await selectDates(page, MONDAY, WEDNESDAY);

    await expect(getText(page, /allowance: 3 requested, 2 remaining/)).toBeVisible();
    await expect(getButton(page, 'Send request')).toBeDisabled();
});

test('Check 6: Approval', async ({ server, openApp }) => {
    const { manager, employee, requestWeek } = await createCompanyWithLeave(server);
    await requestWeek(employee);
    const employeePage = await openApp(employee);
    const managerPage = await openApp(manager);

    await getButton(managerPage, /^Approvals/).click();
    await getButton(managerPage, 'Approve').click();

    await expect(getText(managerPage, 'Nothing to decide')).toBeVisible();
    expect(await listStoredRequests(server, employee)).toMatchObject([{ status: 'approved' }]);

    await employeePage
        .getByRole('alert')
        .getByText(/approved/i)
        .first()
        .click();
    await expect(getText(employeePage, 'Approved by Marta Ruiz')).toBeVisible();

    await getButton(managerPage, 'Back').click();
    await getButton(managerPage, /^Team absences/).click();
    await getButton(managerPage, 'Next month').click();
    await expect(getDateCell(managerPage, MONDAY)).toHaveAccessibleName(/1 approved$/);
    await expect(getText(managerPage, 'Eva Lund').first()).toBeVisible();
});

test('Check 7: Own request', async ({ server, openApp }) => {
    const { manager, employee, requestWeek } = await createCompanyWithLeave(server);
    await requestWeek(manager);
    await requestWeek(employee);
    const page = await openApp(manager);

    await getButton(page, /^Approvals/).click();

    await expect(getButton(page, /^Eva Lund/)).toBeVisible();
    await expect(getButton(page, /^Marta Ruiz/)).toHaveCount(0);
    await expect(getButton(page, 'Approve')).toHaveCount(1);
});

test('asking for leave takes five taps from Home', async ({ server, openApp }) => {
    const { employee } = await createCompanyWithLeave(server);
    const page = await openApp(employee);
    const [startDate, endDate] = [-3, -1].map(offset => addDays(`${NEXT_MONTH}-01`, offset));

    await getButton(page, /^Leave/).click();
    await getButton(page, 'New request').click();
    await getDateCell(page, startDate).click();
    await getDateCell(page, endDate).click();
    await getButton(page, 'Send request').click();

    await expect
        .poll(() => listStoredRequests(server, employee))
        .toMatchObject([{ startDate, endDate }]);
});

for (const timezoneId of ['America/Toronto', 'Pacific/Auckland']) {
    test(`a date stays the same on a phone in ${timezoneId}`, async ({ server, openApp }) => {
        const { employee } = await createCompanyWithLeave(server);
        const page = await openApp(employee, { timezoneId });
        await openRequestForm(page);

        await pickDateTime(page, 'Start date', MONDAY);
        await getDateCell(page, FRIDAY).click();
        await getButton(page, 'Send request').click();

        const expectedDays = `${Number(MONDAY.slice(8))}–${Number(FRIDAY.slice(8))}`;
        await expect(getText(page, new RegExp(`^${expectedDays} .* 5 days$`))).toBeVisible();
        expect(await listStoredRequests(server, employee)).toMatchObject([
            { startDate: MONDAY, endDate: FRIDAY },
        ]);
    });
}

test('a request reaches open Approvals with its overlap and attachment', async ({
    server,
    openApp,
}) => {
    const { manager, employee, colleague, requestWeek } = await createCompanyWithLeave(server);
    await requestWeek(colleague);
    const managerPage = await openApp(manager);
    await getButton(managerPage, /^Approvals/).click();
    const page = await openApp(employee);
    await openRequestForm(page);
    await selectDates(page, WEDNESDAY, FRIDAY);

    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, /^Attachment/).click();
    await (
        await fileChooser
    ).setFiles({ name: 'ticket.png', mimeType: 'image/png', buffer: SAMPLE_PNG });
    await getButton(page, 'Send request').click();

    await expect(getText(managerPage, /^Carlos Vega also asked for/)).toBeVisible();
    await getButton(managerPage, /^ticket\.png/).click();
    await expect(managerPage.getByRole('img', { name: 'ticket.png' }).first()).toBeVisible();
});
