import { getButton, serveBrowserApp } from '../support/browser.js';
import { createCompany } from '../support/fixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { test as baseTest, expect } from './harness.js';

const test = baseTest.extend({
    /** The app, served by a second server process on the same database. */
    async secondAppUrl({ server }, provide) {
        const serverProcess = await startServerProcess(server.environment.variables);
        const browserApp = await serveBrowserApp(serverProcess.url);
        await provide(browserApp.url);
        await browserApp.stop();
        await serverProcess.stop();
    },
});

test('Check 8: Live attendance', async ({ server, secondAppUrl, openApp }) => {
    const { manager, employee } = await createCompany(server.context);
    const managerPage = await openApp(manager);
    await getButton(managerPage, /^Live attendance/).click();
    const employeeRow = getButton(managerPage, /^Eva Lund/);
    await expect(employeeRow).toContainText('Off');
    const employeePage = await openApp(employee, { appUrl: secondAppUrl });

    await getButton(employeePage, 'Clock in').click();

    await expect(employeeRow).toContainText('Working', { timeout: 5000 });
    await expect(getButton(managerPage, /^Carlos Vega/)).toContainText('Off');
});
