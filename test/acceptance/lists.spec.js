import { addMonths } from '@noonbell/domain/dates.js';
import { slowDownCpu } from '../../bench/support/screen.js';
import { getButton, getText } from '../support/browser.js';
import { createPayslip } from '../support/documentFixtures.js';
import { createCompany } from '../support/fixtures.js';
import { expect, test } from './harness.js';

const OPEN_COUNT = 8;

// Runs in the page, and stands in for a keyboard that is closing.
function resizeEveryFrame() {
    const { style } = document.getElementById('root');
    style.height = style.height === '800px' ? '840px' : '800px';
    requestAnimationFrame(resizeEveryFrame);
}

test('a long list opens while the screen is being resized on a slow phone', async ({
    server,
    openApp,
}) => {
    const { employee } = await createCompany(server.context);
    for (let index = 0; index < 24; index += 1) {
        await createPayslip(server.context, employee, addMonths('2025-01', index));
    }
    const page = await openApp(employee);
    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    await slowDownCpu(page);
    await page.evaluate(resizeEveryFrame);

    for (let index = 0; index < OPEN_COUNT; index += 1) {
        await getButton(page, /^Documents/).click({ delay: 80 });

        await expect(getText(page, 'June 2026')).toBeVisible();
        await getButton(page, 'Back').click();
    }
});
