import { HOUR_MS, MINUTE_MS } from '@noonbell/domain/dates.js';
import { getButton, getText } from '../support/browser.js';
import { createCompany, insertClockEvents, listStoredEvents } from '../support/fixtures.js';
import { expect, test } from './harness.js';

test('Check 1: Clock in with location', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const page = await openApp(employee);
    await expect(getText(page, 'Off')).toBeVisible();

    await getButton(page, 'Clock in').click();

    await expect(getText(page, 'Working')).toBeVisible();
    await expect
        .poll(() => listStoredEvents(server.context, employee))
        .toMatchObject([
            { type: 'in', lat: 41.3851, lng: 2.1734, accuracyM: 12, createdOffline: false },
        ]);
});

test('Check 2: Clock in without location', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const page = await openApp(employee, { permissions: [] });

    await getButton(page, 'Clock in').click();

    await expect(getText(page, /^In at .* no location$/)).toBeVisible();
    await expect
        .poll(() => listStoredEvents(server.context, employee))
        .toMatchObject([{ type: 'in', lat: null, lng: null, locationStatus: 'denied' }]);
});

test('Check 3: Offline clocking', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    await insertClockEvents(server.context, employee, [['in', Date.now() - HOUR_MS]]);
    const page = await openApp(employee);
    await expect(getText(page, 'Working')).toBeVisible();
    await page.context().setOffline(true);

    await page.clock.setFixedTime(Date.now() - 20 * MINUTE_MS);
    await getButton(page, 'Start break').click();
    await expect(getButton(page, 'End break')).toBeEnabled();
    await page.clock.setFixedTime(Date.now());
    await getButton(page, 'End break').click();

    await expect(getText(page, 'Pending')).toHaveCount(2);
    await expect(getText(page, '2 actions saved on this phone, pending')).toBeVisible();
    expect(await listStoredEvents(server.context, employee)).toHaveLength(1);

    await page.context().setOffline(false);

    await expect(getText(page, 'Pending')).toHaveCount(0);
    await expect(getText(page, '20 min break')).toBeVisible();
    expect(await listStoredEvents(server.context, employee)).toMatchObject([
        { type: 'in' },
        { type: 'break_start', createdOffline: true },
        { type: 'break_end', createdOffline: true },
    ]);
});

test('a double tap on Clock in stores one event', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const page = await openApp(employee);

    await getButton(page, 'Clock in').dblclick({ position: { x: 280, y: 20 }, delay: 40 });

    await expect(getButton(page, 'Clock out')).toBeEnabled();
    await expect(getText(page, 'Pending')).toHaveCount(0);
    expect(await listStoredEvents(server.context, employee)).toMatchObject([{ type: 'in' }]);
});

test('a tap behind a Wi-Fi portal is sent after a restart', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const page = await openApp(employee);
    await page.route('**/api/**', route =>
        route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
    );
    await getButton(page, 'Clock in').click();
    await expect(getText(page, '1 action saved on this phone, pending')).toBeVisible();

    await page.reload();
    await expect(getText(page, 'Working')).toBeVisible();
    await page.unroute('**/api/**');

    await expect
        .poll(() => listStoredEvents(server.context, employee), { timeout: 40_000 })
        .toMatchObject([{ type: 'in', createdOffline: true }]);
});

test("a clock-in shows on the person's other phone", async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const firstPhone = await openApp(employee);
    const secondPhone = await openApp(employee);

    await getButton(firstPhone, 'Clock in').click();

    await expect(getText(secondPhone, 'Working')).toBeVisible();
});

test("a phone in another zone names the company's zone", async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);

    const page = await openApp(employee, { timezoneId: 'Pacific/Auckland' });

    await expect(getText(page, 'Times are in your company’s zone (Madrid).')).toBeVisible();
});
