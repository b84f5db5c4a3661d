// Drives the browser entry in Chromium, for acceptance tests and benchmarks.
import { build, preview } from 'vite';
import which from 'which';
import { createViteConfig } from '../../dev/browser/viteConfig.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_CONTEXT_OPTIONS = {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    permissions: ['geolocation'],
    geolocation: { latitude: 41.3851, longitude: 2.1734, accuracy: 12 },
};

export function getLaunchOptions() {
    const executablePath =
        process.env.CHROMIUM_PATH ||
        CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    return { executablePath };
}

export async function buildBrowserApp() {
    await build(createViteConfig({ mode: 'production' }));
}

/** Serves the built app on a free port, with /api forwarded to apiUrl. Returns {url, stop}. */
export async function serveBrowserApp(apiUrl) {
    const config = createViteConfig({ mode: 'production', apiUrl, port: 0 });
    const server = await preview({ ...config, logLevel: 'silent' });
    return { url: server.resolvedUrls.local[0], stop: () => server.close() };
}

/** Screens under the top one stay mounted, so text is matched only where it is visible. */
export function getText(page, text) {
    return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function getButton(page, name) {
    return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export async function submitSignIn(page, { email, password }) {
    await page.locator('input[autocomplete="username"]').fill(email);
    await page.locator('input[autocomplete="current-password"]').fill(password);
    await page.keyboard.press('Enter');
}

/** Opens the app in a new browser context, signed in as person unless person is null. */
export async function openAppPage(browser, { appUrl, person, ...contextOptions }) {
    const browserContext = await browser.newContext({
        ...PHONE_CONTEXT_OPTIONS,
        ...contextOptions,
    });
    const page = await browserContext.newPage();
    await page.goto(appUrl);
    if (person) {
        await submitSignIn(page, person);
        await page.getByRole('timer').waitFor();
    }
    return page;
}

/** Sets a DateTimeField through the browser entry's picker. value is YYYY-MM-DD or HH:mm. */
export async function pickDateTime(page, label, value) {
    await getButton(page, new RegExp(`^${label}:`)).click();
    await page.locator('input[type="date"], input[type="time"]').fill(value);
    await getButton(page, 'Done').last().click();
}
