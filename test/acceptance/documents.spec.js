import { runAdminCommand } from '../support/admin.js';
import { getButton, getText } from '../support/browser.js';
import { createPayslip, createPolicy } from '../support/documentFixtures.js';
import { createCompany } from '../support/fixtures.js';
import { SAMPLE_HTML, SAMPLE_PDF, createPdf } from '../support/sampleFiles.js';
import { expect, test } from './harness.js';

const FILE_URL_PATTERN = /\/documents\/.+\/file$/;

/** Publishes a March payslip for the employee, and opens Documents as that person. */
async function openDocuments({ server, openApp }, publishMore) {
    const fixture = await createCompany(server.context);
    const payslip = await createPayslip(server.context, fixture.employee, '2026-03');
    await publishMore?.(fixture);
    const page = await openApp(fixture.employee);
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    await getButton(page, /^Documents/).click();
    return { ...fixture, payslip, page };
}

async function viewPayslip(page) {
    await getButton(page, /March 2026/).click();
    await expect(getText(page, 'Page 1 of 1')).toBeVisible();
    await getButton(page, 'Back').click();
}

async function signOutFromDocuments(page) {
    await getButton(page, 'Back').click();
    await getButton(page, /^Settings/)
        .first()
        .click();
    await getButton(page, 'Sign out').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
}

function countCachedFiles(page) {
    return page.evaluate(async () => {
        const listKeys = async cacheName => (await caches.open(cacheName)).keys();
        return (await Promise.all((await caches.keys()).map(listKeys))).flat().length;
    });
}

const readStorageText = page => page.evaluate(() => JSON.stringify(localStorage));

test('Check 11: Payslip privacy', async ({ server, openApp }) => {
    const { page } = await openDocuments({ server, openApp }, ({ colleague }) =>
        createPayslip(server.context, colleague, '2026-04'),
    );

    await expect(getButton(page, /Payslip ·/)).toHaveText([/March 2026/]);
    await page.getByRole('radio', { name: 'Company' }).click();
    await expect(getText(page, 'No documents yet')).toBeVisible();
});

test('Check 12: Sign out', async ({ server, openApp }) => {
    const { page, payslip } = await openDocuments({ server, openApp });
    await viewPayslip(page);
    expect(await countCachedFiles(page)).toBe(1);
    await expect.poll(() => readStorageText(page)).toContain(payslip.id);

    await signOutFromDocuments(page);
    await page.reload();

    await expect(getButton(page, 'Sign in')).toBeVisible();
    expect(await countCachedFiles(page)).toBe(0);
    expect(await readStorageText(page)).not.toContain(payslip.id);
});

test('the viewer draws every page of a PDF', async ({ server, openApp }) => {
    const content = await createPdf('First page', 'Second page');
    const { page } = await openDocuments({ server, openApp }, ({ company }) =>
        createPolicy(server.context, company, { content }),
    );

    await page.getByRole('radio', { name: 'Company' }).click();
    await getButton(page, /Staff handbook/).click();

    await expect(getText(page, 'Page 1 of 2')).toBeVisible();
    const hasDrawnText = await page
        .locator('canvas')
        .evaluateAll(canvases =>
            canvases
                .map(canvas => canvas.getContext('2d').getImageData(0, 0, 200, 200).data)
                .map(pixels => pixels.some(value => value < 128) && pixels.includes(255)),
        );
    expect(hasDrawnText).toEqual([true, true]);
});

test('a downloaded payslip is marked and opens offline', async ({ server, openApp }) => {
    const { page } = await openDocuments({ server, openApp });
    await viewPayslip(page);
    await expect(getButton(page, /March 2026/)).toContainText('Saved');

    await page.context().setOffline(true);

    await viewPayslip(page);
});

test("a Wi-Fi portal's page is never cached as a document", async ({ server, openApp }) => {
    const { page } = await openDocuments({ server, openApp });
    await page.route(FILE_URL_PATTERN, route =>
        route.fulfill({ contentType: 'text/html', body: SAMPLE_HTML }),
    );

    await getButton(page, /March 2026/).click();

    await expect(getText(page, 'Could not download, try again')).toBeVisible();
    expect(await countCachedFiles(page)).toBe(0);
});

test('a download that finishes after sign-out leaves no file', async ({ server, openApp }) => {
    const { page } = await openDocuments({ server, openApp });
    const pendingRoutes = [];
    await page.route(FILE_URL_PATTERN, route => pendingRoutes.push(route));
    await getButton(page, /March 2026/).click();
    await expect.poll(() => pendingRoutes.length).toBe(1);
    await getButton(page, 'Back').click();
    await signOutFromDocuments(page);

    const [route] = pendingRoutes;
    await route.fulfill({ headers: { 'content-disposition': 'attachment' }, body: SAMPLE_PDF });
    await (await route.request().response()).finished();
    // A dropped download has no effect to wait for, so the page gets time to handle the reply.
    await page.waitForTimeout(500);

    expect(await countCachedFiles(page)).toBe(0);
});

test('a withdrawn payslip leaves the phone while another screen is open', async ({
    server,
    openApp,
}) => {
    const { page, company, payslip } = await openDocuments({ server, openApp });
    await viewPayslip(page);
    await getButton(page, 'Back').click();

    await runAdminCommand(server, ['documents', 'withdraw', payslip.id, '--company', company.id]);

    await expect.poll(() => countCachedFiles(page)).toBe(0);
});
