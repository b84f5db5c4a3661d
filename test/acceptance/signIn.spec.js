import { randomUUID } from 'node:crypto';
import { startOidcProvider } from '../../dev/server/oidcProvider.js';
import { spawnAdminCommand, writeTemporaryFile } from '../support/admin.js';
import { getButton, getText, submitSignIn } from '../support/browser.js';
import { createCompany, createEmployee } from '../support/fixtures.js';
import { extractCode } from '../support/signIn.js';
import { waitUntil } from '../support/waitUntil.js';
import { expect, test } from './harness.js';

const COMPANY_NAME = 'Panadería Sol';
const EMAIL = 'ana@example.com';

// Each admin command starts a process.
test.slow();

let provider;
test.beforeAll(async () => {
    provider = await startOidcProvider();
});
test.afterAll(() => provider.stop());

/** Runs an admin command as a process. options maps option names to their values. */
async function runAdmin(server, args, options = {}) {
    const optionArgs = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    const result = await spawnAdminCommand(server.environment.variables, [...args, ...optionArgs]);
    expect(result.exitCode, result.stderr).toBe(0);
}

async function setUpCompany(server) {
    await runAdmin(server, ['company', 'create', COMPANY_NAME], {
        timezone: 'Europe/Madrid',
        country: 'ES',
    });
    await runAdmin(server, ['teams', 'add', 'Bakery']);
    await runAdmin(server, ['people', 'add', EMAIL], {
        name: 'Ana Sol',
        team: 'Bakery',
        hours: 40,
    });
}

function waitForMail(server, subject) {
    return waitUntil(() =>
        server.environment.mails.find(mail => mail.to === EMAIL && mail.subject === subject),
    );
}

async function receiveInvitation(server) {
    await runAdmin(server, ['people', 'invite', EMAIL]);
    return waitForMail(server, `${COMPANY_NAME} has invited you to Noonbell`);
}

function pressQuotedButton(page, mail) {
    return getButton(page, mail.text.match(/"(.+)"/)[1]).click();
}

async function assertCanClockIn(server, page) {
    await getButton(page, 'Clock in').click();
    await expect(getText(page, 'Working')).toBeVisible();
    await expect
        .poll(() => server.context.db.selectFrom('clockEvents').select('type').execute())
        .toEqual([{ type: 'in' }]);
}

test('from an empty database to a clock-in, with a mailed code', async ({
    emptyServer,
    openApp,
}) => {
    await setUpCompany(emptyServer);
    const invitation = await receiveInvitation(emptyServer);
    const page = await openApp(null, { appUrl: emptyServer.appUrl });

    await pressQuotedButton(page, invitation);
    await page.getByRole('textbox', { name: 'Work email' }).fill(EMAIL);
    await getButton(page, 'Send code').click();
    const code = extractCode(await waitForMail(emptyServer, 'Your Noonbell code'));
    await page.getByLabel('6-digit code').fill(code);
    await expect(page.getByLabel('New password')).toBeFocused();
    await page.getByLabel('New password').fill(randomUUID());
    await getButton(page, 'Save password and sign in').click();

    await assertCanClockIn(emptyServer, page);
});

test('from an empty database to a clock-in, through SSO', async ({ emptyServer, openApp }) => {
    const { issuer, clientId, clientSecret } = provider.connection;
    await setUpCompany(emptyServer);
    await runAdmin(emptyServer, ['sso', 'set'], {
        issuer,
        'client-id': clientId,
        'client-secret-file': await writeTemporaryFile('secret.txt', `${clientSecret}\n`),
    });
    const invitation = await receiveInvitation(emptyServer);
    const page = await openApp(null, { appUrl: emptyServer.appUrl });

    await pressQuotedButton(page, invitation);
    await page.getByLabel('Company name').fill(COMPANY_NAME);
    await getButton(page, 'Continue in the browser').click();
    await page.getByLabel('Email', { exact: true }).fill(EMAIL);
    await getButton(page, 'Sign in').click();

    await assertCanClockIn(emptyServer, page);
});

test('the selected company stays open after a restart', async ({ server, openApp }) => {
    const { employee } = await createCompany(server.context);
    const { company, team } = await createCompany(server.context);
    await createEmployee(server.context, team, { email: employee.email, fullName: 'Evita Lund' });
    const page = await openApp(null);
    await submitSignIn(page, employee);
    await getButton(page, company.name).click();
    await expect(getText(page, /, Evita$/)).toBeVisible();
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Evita'));

    await page.reload();

    await expect(getText(page, /, Evita$/)).toBeVisible();
});

test('deactivation signs an open app out and says why', async ({ server, openApp }) => {
    const { company, employee } = await createCompany(server.context);
    const page = await openApp(employee);

    await runAdmin(server, ['people', 'deactivate', employee.email], { company: company.id });

    await expect(getText(page, /deactivated your account, so you were signed out/)).toBeVisible();
    await expect(getButton(page, 'Sign in')).toBeVisible();
});
