// Visits every screen, checks it with axe, and leaves its screenshot in test-results/.
import { AxeBuilder } from '@axe-core/playwright';
import { DEMO_LOGINS, seedDemoCompany } from '../../dev/demo/seed.js';
import i18n from '../../src/i18n/i18n.js';
import { createCompany } from '../support/fixtures.js';
import { expect, test } from './harness.js';
import { EMPTY_COMPANY_TOURS, MANAGER_TOURS, SIGNED_OUT_TOUR } from './screenTours.js';

const VARIANTS = [
    { locale: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
    { locale: 'es', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
];
const EMPTY_COMPANY_VARIANTS = {
    employee: { locale: 'es', colorScheme: 'light', viewport: { width: 320, height: 640 } },
    manager: { locale: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
};
// Longer than the fade of a sheet or dialog, during which axe would measure a lower contrast.
const ANIMATION_MS = 500;

async function listSeriousViolations(page) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function runTour(page, steps, locale) {
    for (const { role, text, screen } of steps) {
        const name = i18n.t(text, { lng: locale });
        // The name of the Me tab also occurs inside "Home".
        await page
            .getByRole(role, { name: role === 'tab' ? new RegExp(`^${name}`) : name })
            .first()
            .click();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await page.waitForTimeout(ANIMATION_MS);
        if (screen) {
            await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
            expect.soft(await listSeriousViolations(page), screen).toEqual([]);
        }
    }
    const messages = await page.consoleMessages();
    const problems = messages.filter(message => ['warning', 'error'].includes(message.type()));
    expect(problems.map(message => message.text())).toEqual([]);
}

test.beforeAll(({ server }) => seedDemoCompany(server.context));

for (const variant of VARIANTS) {
    const { locale, colorScheme, viewport } = variant;

    test.describe(`${locale}, ${colorScheme}, ${viewport.width} wide`, () => {
        test('sign-in screens are accessible and log no problem', async ({ openApp }) => {
            await runTour(await openApp(null, variant), SIGNED_OUT_TOUR, locale);
        });

        for (const [name, steps] of Object.entries(MANAGER_TOURS)) {
            test(`${name} screens are accessible and log no problem`, async ({ openApp }) => {
                await runTour(await openApp(DEMO_LOGINS[0], variant), steps, locale);
            });
        }
    });
}

for (const [role, variant] of Object.entries(EMPTY_COMPANY_VARIANTS)) {
    test(`a new ${role}'s empty screens are accessible and log no problem`, async ({
        server,
        openApp,
    }) => {
        const people = await createCompany(server.context);

        await runTour(
            await openApp(people[role], variant),
            EMPTY_COMPANY_TOURS[role],
            variant.locale,
        );
    });
}
