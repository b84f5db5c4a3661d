import { test as baseTest, expect } from '@playwright/test';
import { startLocalServer } from '../../dev/server/localServer.js';
import { openAppPage, serveBrowserApp } from '../support/browser.js';
import { createTestEnvironment } from '../support/environment.js';

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
async function provideServer({}, provide) {
    const environment = await createTestEnvironment();
    const server = await startLocalServer(environment.variables, serveBrowserApp);
    await provide({ ...server, environment });
    await server.stop();
    await environment.destroy();
}

async function provideOpenApp({ browser, server }, provide) {
    const pages = [];
    await provide(async (person, options) => {
        const page = await openAppPage(browser, { appUrl: server.appUrl, person, ...options });
        pages.push(page);
        return page;
    });
    const openPages = pages.filter(page => !page.isClosed());
    const pageErrors = await Promise.all(openPages.map(page => page.pageErrors()));
    await Promise.all(pages.map(page => page.context().close()));
    expect(pageErrors.flat()).toEqual([]);
}

/**
 * `server` is the real server on a database of its own, shared by the tests of a worker.
 * `emptyServer` is one for a single test, whose database has no company.
 * `openApp(person, contextOptions)` opens a phone-sized page. An uncaught page error fails the test.
 */
export const test = baseTest.extend({
    server: [provideServer, { scope: 'worker' }],
    emptyServer: provideServer,
    openApp: provideOpenApp,
});

export { expect };
