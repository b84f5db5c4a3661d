import { runAdminCommand } from '../support/admin.js';
import { getButton, getText } from '../support/browser.js';
import { createCompany } from '../support/fixtures.js';
import { expect, test } from './harness.js';

async function openProfile(openApp, person) {
    const page = await openApp(person);
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    return page;
}

async function selectSpanish(page) {
    await getButton(page, /^Settings/).click();
    const savedLanguage = page.waitForResponse(response => response.request().method() === 'PATCH');
    await page.getByRole('radio', { name: 'Español' }).click();
    await savedLanguage;
}

test("an admin's edit reaches an open Profile", async ({ server, openApp }) => {
    const { company, employee } = await createCompany(server.context);
    const page = await openProfile(openApp, employee);
    await expect(getText(page, '40h a week')).toBeVisible();

    await runAdminCommand(server, [
        'people',
        'edit',
        employee.email,
        '--hours',
        '37,5',
        '--company',
        company.id,
    ]);

    await expect(getText(page, '37.5h a week')).toBeVisible();
});

test('a new language changes open screens and their dates', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const page = await openProfile(openApp, employee);

    await selectSpanish(page);

    await getButton(page, 'Atrás').click();
    await expect(getText(page, 'Fecha de alta')).toBeVisible();
    await expect(getText(page, '6 de enero de 2020')).toBeVisible();
});

test('the language is kept when the app is opened again', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const page = await openProfile(openApp, employee);
    await selectSpanish(page);
    // Storage writes are throttled, so a script can reload before this one happens.
    await page.waitForFunction(() =>
        localStorage.getItem('noonbell.preferences')?.includes('"es"'),
    );

    await page.reload();

    await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
});

test('mail follows the language chosen in Settings', async ({ server, openApp }) => {
    const { company, employee } = await createCompany(server.context);
    await selectSpanish(await openProfile(openApp, employee));

    await runAdminCommand(server, ['people', 'invite', employee.email, '--company', company.id]);

    await expect
        .poll(() => server.environment.mails.find(mail => mail.to === employee.email)?.text)
        .toMatch(/^Hola/);
});
