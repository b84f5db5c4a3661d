import { addDays, getWeekStart, toZonedDate } from '@noonbell/domain/dates.js';
import { formatDate } from '@noonbell/domain/format.js';
import { getShiftInterval } from '@noonbell/domain/schedule.js';
import { getButton, getText, pickDateTime } from '../support/browser.js';
import { insertAbsence, insertShift, listStoredShifts } from '../support/calendarFixtures.js';
import { createCompany } from '../support/fixtures.js';
import { expect, test } from './harness.js';

const TIMEZONE = 'Europe/Madrid';

const getNextMonday = () => addDays(getWeekStart(toZonedDate(Date.now(), TIMEZONE)), 7);

async function showNextMonday(page) {
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await getButton(page, 'Next week').click();
    await page.getByRole('radio', { name: /^Monday/ }).click();
    return page;
}

async function chooseAddAction(page, name) {
    await getButton(page, 'Add to calendar').click();
    await getButton(page, name).click();
}

function insertOpeningShift(server, employee, date) {
    const interval = getShiftInterval({ date, startTime: '07:30', endTime: '15:30' }, TIMEZONE);
    return insertShift(server.context, employee, { ...interval, label: 'Opening' });
}

test("a new shift appears on the employee's open calendar, without the day that clashes", async ({
    server,
    openApp,
}) => {
    const { manager, employee } = await createCompany(server.context);
    const thursday = addDays(getNextMonday(), 3);
    await insertAbsence(server.context, employee, { startDate: thursday });
    const employeePage = await showNextMonday(await openApp(employee));
    const page = await showNextMonday(await openApp(manager));

    await chooseAddAction(page, /^Add shift/);
    await getButton(page, /^People:/).click();
    await page.getByRole('checkbox', { name: /^Eva Lund/ }).click();
    await getButton(page, 'Done (1)').click();
    await pickDateTime(page, 'Start time', '22:00');
    await pickDateTime(page, 'End time', '06:00');
    if (thursday.slice(0, 7) !== getNextMonday().slice(0, 7)) {
        await getButton(page, 'Next month').click();
    }
    await page.getByRole('checkbox', { name: formatDate(thursday, 'long', 'en') }).click();
    await getButton(page, 'Save 2 shifts').click();
    await expect(getText(page, /^Eva Lund is on leave on Thu/)).toBeVisible();
    await getButton(page, 'Save only the other shift').click();

    await expect(getText(page, '22:00–06:00 next day · Eva')).toHaveCount(1);
    await expect(getText(employeePage, '22:00–06:00 next day · You')).toHaveCount(1);
});

test('cancelling a clash warning keeps the form and its discard question', async ({
    server,
    openApp,
}) => {
    const { manager, employee } = await createCompany(server.context);
    await insertOpeningShift(server, employee, getNextMonday());
    const page = await showNextMonday(await openApp(manager));
    await getButton(page, 'Eva Lund, On shift').click();
    await getButton(page, 'Add shift').click();
    await page.getByLabel('Name (optional)').fill('Training');
    await getButton(page, 'Save shift').click();

    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();

    await expect(getText(page, 'Discard your changes?')).toBeVisible();
    expect(await listStoredShifts(server.context, employee)).toHaveLength(1);
});

test('a manager changes a shift for everyone who has it', async ({ server, openApp }) => {
    const { manager, employee, colleague } = await createCompany(server.context);
    await insertOpeningShift(server, employee, getNextMonday());
    await insertOpeningShift(server, colleague, getNextMonday());
    const page = await showNextMonday(await openApp(manager));

    await getButton(page, /^Opening/).click();
    await getButton(page, 'Edit for 2 people').click();
    await pickDateTime(page, 'Start time', '08:00');
    await getButton(page, 'Save').click();

    await expect(getText(page, '08:00–15:30 · Carlos, Eva')).toBeVisible();
});

test("deleting one person's edited shift asks no discard question", async ({ server, openApp }) => {
    const { manager, employee, colleague } = await createCompany(server.context);
    await insertOpeningShift(server, employee, getNextMonday());
    await insertOpeningShift(server, colleague, getNextMonday());
    const page = await showNextMonday(await openApp(manager));
    await getButton(page, /^Opening/).click();
    await getButton(page, 'Carlos Vega').click();
    await page.getByLabel('Name (optional)').fill('Early');

    await getButton(page, 'Delete').click();
    await getButton(page, 'Yes, delete').click();

    await expect(getText(page, '07:30–15:30 · Eva')).toBeVisible();
});

test('Copy last week repeats its shifts in the week shown', async ({ server, openApp }) => {
    const { manager, employee } = await createCompany(server.context);
    await insertOpeningShift(server, employee, addDays(getNextMonday(), -7));
    const page = await showNextMonday(await openApp(manager));
    await expect(getText(page, 'Nothing planned this week')).toBeVisible();

    await chooseAddAction(page, /^Copy last week/);
    await getButton(page, 'Copy shifts').click();

    await expect(getText(page, '07:30–15:30 · Eva')).toBeVisible();
});

test('an all-day event keeps its dates on a phone in another time zone', async ({
    server,
    openApp,
}) => {
    const { manager } = await createCompany(server.context);
    const page = await showNextMonday(await openApp(manager, { timezoneId: 'America/Toronto' }));
    await chooseAddAction(page, /^Add event/);
    await page.getByLabel('Title').fill('Stocktake');
    await page.getByRole('checkbox', { name: 'All day' }).click();
    await pickDateTime(page, 'End date', addDays(getNextMonday(), 1));

    await getButton(page, 'Save event').click();

    await expect(getButton(page, 'Stocktake All day')).toHaveCount(2);
    await getButton(page, 'Stocktake All day').first().click();
    await getButton(page, 'Edit event').click();
    const formatDay = offset => formatDate(addDays(getNextMonday(), offset), 'dayMonthShort', 'en');
    await expect(getButton(page, /^Start date/)).toContainText(formatDay(0));
    await expect(getButton(page, /^End date/)).toContainText(formatDay(1));
});

test("a colleague's leave shows as Absent with its status", async ({ server, openApp }) => {
    const { employee, colleague } = await createCompany(server.context);
    await insertAbsence(server.context, colleague, { startDate: getNextMonday() });
    const page = await showNextMonday(await openApp(employee));
    await expect(getButton(page, 'Carlos Vega, Absent')).toBeVisible();

    await getButton(page, 'Carlos Vega Absent all day').click();

    await expect(page.getByRole('dialog')).toContainText(/Carlos Vega.*Approved/);
});
