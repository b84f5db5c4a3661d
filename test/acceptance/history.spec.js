import {
    HOUR_MS,
    MINUTE_MS,
    addDays,
    getWeekStart,
    toEpochMs,
    toZonedDate,
    toZonedTime,
} from '@noonbell/domain/dates.js';
import { getButton, getText, pickDateTime } from '../support/browser.js';
import { parseEvents } from '../support/eventText.js';
import { createCompany, insertClockEvents, listStoredEvents } from '../support/fixtures.js';
import { expect, test } from './harness.js';

const LAST_MONDAY = addDays(getWeekStart(toZonedDate(Date.now(), 'Europe/Madrid')), -7);

/** On a phone in Toronto, sends 07:10 as the missing clock-out of a night in Madrid. */
async function requestMissingClockOut({ server, openApp }) {
    const people = await createCompany(server.context);
    const [clockIn] = parseEvents(LAST_MONDAY, 'in 18:30');
    await insertClockEvents(server.context, people.employee, [['in', clockIn.at]]);
    const page = await openApp(people.employee, { timezoneId: 'America/Toronto' });
    await getButton(page, 'Request a correction').click();
    await pickDateTime(page, 'Clock-out', '07:10');
    await getButton(page, 'Send request').click();
    await getButton(page, /This week/).click();
    return { ...people, page };
}

test("an approved correction reaches the history in the company's time zone", async ({
    server,
    openApp,
}) => {
    const { employee, manager, page } = await requestMissingClockOut({ server, openApp });
    await getButton(page, 'Previous week').click();
    await expect(getText(page, 'Correction pending')).toBeVisible();
    const managerPage = await openApp(manager, { timezoneId: 'Pacific/Auckland' });
    await getButton(managerPage, /Approvals/).click();
    await expect(getText(managerPage, '18:30 – missing')).toBeVisible();

    await getButton(managerPage, 'Approve').click();

    await expect(getButton(page, /12h 40.*18:30 – 07:10.*Corrected/)).toBeVisible();
    expect(await listStoredEvents(server.context, employee)).toMatchObject(
        parseEvents(LAST_MONDAY, `in 18:30, out ${addDays(LAST_MONDAY, 1)} 07:10`),
    );
});

test('the requester sees the reason for a rejection', async ({ server, openApp }) => {
    const { manager, page } = await requestMissingClockOut({ server, openApp });
    await getButton(page, 'My corrections').click();
    await getButton(page, /I forgot to clock out/).click();
    const managerPage = await openApp(manager);
    await getButton(managerPage, /Approvals/).click();

    await managerPage.getByRole('textbox').fill('You left at 06:00');
    await getButton(managerPage, 'Reject').click();

    await expect(getText(page, /“You left at 06:00”/)).toBeVisible();
});

test('a withdrawn request shows as cancelled in the list', async ({ server, openApp }) => {
    const { page } = await requestMissingClockOut({ server, openApp });
    await getButton(page, 'My corrections').click();
    await getButton(page, /I forgot to clock out/).click();

    await getButton(page, 'Withdraw').click();
    await getButton(page, 'Yes, withdraw').click();
    await getButton(page, 'Back').click();

    await expect(getButton(page, /I forgot to clock out.*Cancelled/)).toBeVisible();
});

test('live attendance and the history that it opens show the same minutes', async ({
    server,
    openApp,
}) => {
    const { employee, manager } = await createCompany(server.context);
    // On a break, the worked time stands still.
    const [clockIn] = await insertClockEvents(server.context, employee, [
        ['in', Date.now() - 200.7 * MINUTE_MS],
        ['break_start', Date.now() - 10 * MINUTE_MS],
    ]);
    const isPeriodFromLastWeek =
        getWeekStart(toZonedDate(clockIn.at, 'Europe/Madrid')) === LAST_MONDAY;
    const page = await openApp(manager, { timezoneId: 'Asia/Tokyo' });
    await getButton(page, /Live attendance/).click();

    await getButton(page, /Eva Lund.*3h 11/).click();
    if (isPeriodFromLastWeek) {
        await getButton(page, 'Previous week').click();
    }

    await expect(getButton(page, /3h 11.*– now.*On break/)).toBeVisible();
    await expect(getButton(page, 'Request a correction')).toHaveCount(0);
});

test('a forgotten clock-out can still be corrected after the next period has started', async ({
    server,
    openApp,
}) => {
    const { employee } = await createCompany(server.context);
    const [clockIn] = await insertClockEvents(server.context, employee, [
        ['in', Date.now() - 14 * HOUR_MS],
    ]);
    const finishTime = toZonedTime(toEpochMs(clockIn.at) + 4 * HOUR_MS, 'Europe/Madrid');
    const page = await openApp(employee);
    await getButton(page, 'Clock out').click();
    await getButton(page, 'Yes, correct the time').click();
    await pickDateTime(page, 'Clock-out', finishTime);
    await getButton(page, 'Send request').click();
    await expect(getText(page, /You stay clocked in until/)).toBeVisible();
    await getButton(page, 'Clock out').click();
    await getButton(page, 'No, clock out now').click();
    await getButton(page, 'Clock in').click();
    await expect(getText(page, 'Pending')).toHaveCount(0);

    await getButton(page, 'Review and send').click();
    await expect(getButton(page, `Clock-out: ${finishTime}`)).toBeVisible();
    await getButton(page, 'Send request').click();

    await expect(getText(page, 'Working')).toBeVisible();
    await expect(getText(page, 'Send your correction again')).toHaveCount(0);
});
