import { getButton, getText, pickDateTime } from '../support/browser.js';
import { createCompany } from '../support/fixtures.js';
import { createProjectFixture } from '../support/taskFixtures.js';
import { expect, test } from './harness.js';

const openTasksTab = page => page.getByRole('tab', { name: 'Tasks' }).click();
const clickRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openProjectDetail(page) {
    await openTasksTab(page);
    await clickRadio(page, 'Projects');
    await getButton(page, /Lobby refresh/).click();
    return page;
}

test('Check 10: Task progress', async ({ server, openApp }) => {
    const { employee, addTask } = await createProjectFixture(server.context);
    await Promise.all(['Paint', 'Lights', 'Plants', 'Signs'].map(title => addTask({ title })));
    const page = await openProjectDetail(await openApp(employee));
    await expect(getText(page, '0%')).toBeVisible();

    await page.getByRole('checkbox', { name: 'Done: Paint' }).click();

    await expect(getText(page, '25%')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /Lobby refresh/)).toContainText('25%');
});

test("progress per assignee follows a change on the assignee's phone", async ({
    server,
    openApp,
}) => {
    const { manager, employee, addTask } = await createProjectFixture(server.context);
    await Promise.all([addTask(), addTask({ assigneeId: null })]);
    const managerPage = await openProjectDetail(await openApp(manager));
    await getButton(managerPage, 'By person').click();
    const employeePage = await openApp(employee);

    await openTasksTab(employeePage);
    await employeePage.getByRole('checkbox').click();

    await expect(managerPage.getByRole('dialog')).toContainText('Eva Lund1 of 1 done100%');
});

test("a task in a new project reaches its assignee's list", async ({ server, openApp }) => {
    const { manager, employee } = await createCompany(server.context);
    const employeePage = await openApp(employee, { timezoneId: 'America/Toronto' });
    await openTasksTab(employeePage);
    const page = await openApp(manager);
    await openTasksTab(page);
    await clickRadio(page, 'Projects');

    await getButton(page, 'Create a project').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Terrace');
    await getButton(page, 'Create project').click();
    await getButton(page, /Terrace/).click();
    await getButton(page, 'New task').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Order parasols');
    await getButton(page, /^Assignee:/).click();
    await page.getByRole('checkbox', { name: /Eva Lund/ }).click();
    await pickDateTime(page, 'Due date', '2099-02-08');
    await getButton(page, 'Create task').click();

    await expect(getButton(employeePage, /^Order parasols Terrace/)).toContainText('8 Feb 2099');
});

test('two people who edit different fields of a task both keep their change', async ({
    server,
    openApp,
}) => {
    const { manager, creator, addTask } = await createProjectFixture(server.context);
    await addTask();
    const pages = [await openApp(manager), await openApp(creator)];
    for (const page of pages) {
        await getButton(await openProjectDetail(page), /Order key cards/).click();
        await getButton(page, 'Edit task').click();
    }

    await clickRadio(pages[0], 'High');
    await pages[1].getByRole('textbox', { name: 'Title' }).fill('Order 200 key cards');
    for (const page of pages) {
        await getButton(page, 'Save changes').click();
    }

    for (const page of pages) {
        await expect(getText(page, 'High priority')).toBeVisible();
        await expect(getText(page, 'Order 200 key cards')).toBeVisible();
    }
});

test('scrolling a project loads the tasks beyond its first page', async ({ server, openApp }) => {
    const { manager, addTask } = await createProjectFixture(server.context);
    await Promise.all(Array.from({ length: 120 }, () => addTask()));
    await addTask({ title: 'The last task', status: 'done' });
    const page = await openProjectDetail(await openApp(manager));
    await page.getByRole('checkbox').first().hover();

    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(getText(page, 'The last task')).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [100] });
});
