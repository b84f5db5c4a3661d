import { getButton, getText } from '../support/browser.js';
import { createGroup, postMessage } from '../support/chatFixtures.js';
import { createCompany, createEmployee } from '../support/fixtures.js';
import { expect, test } from './harness.js';

const openChatTab = page => page.getByRole('tab', { name: /^Chat/ }).click();
const pickPerson = (page, person) => page.getByRole('checkbox', { name: person.fullName }).click();

async function sendText(page, text) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await getButton(page, 'Send').click();
}

async function openGroup(page) {
    await openChatTab(page);
    await getButton(page, /^Front desk,/).click();
}

async function scrollBackTo(page, locator) {
    await page.mouse.move(200, 400);
    await expect(async () => {
        await page.mouse.wheel(0, -400);
        await expect(locator).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
}

/** Returns a company's people with `postNotes(first, last)`, which posts "Note <n>" to its group. */
async function createCompanyWithGroup({ context }) {
    const people = await createCompany(context);
    const group = await createGroup(context, [people.manager, people.employee, people.colleague]);
    async function postNotes(firstNumber, lastNumber = firstNumber) {
        for (let number = firstNumber; number <= lastNumber; number += 1) {
            await postMessage(context, people.manager, group, `Note ${number}`);
        }
    }
    return { ...people, postNotes };
}

test('Check 9: Group chat', async ({ server, openApp }) => {
    const { manager, employee, colleague } = await createCompany(server.context);
    const senderPage = await openApp(employee);
    const memberPages = [await openApp(manager), await openApp(colleague)];
    await openChatTab(senderPage);
    await expect(getText(senderPage, 'No conversations yet')).toBeVisible();

    await getButton(senderPage, 'New conversation').click();
    await pickPerson(senderPage, manager);
    await pickPerson(senderPage, colleague);
    await getButton(senderPage, 'New group of 3').click();
    await senderPage.getByLabel('Group name').fill('Lobby');
    await getButton(senderPage, 'Create group').click();
    await sendText(senderPage, 'Hi');

    await Promise.all(
        memberPages.map(page => page.getByRole('alert').getByText('Eva Lund: Hi').click()),
    );
    for (const page of [senderPage, ...memberPages]) {
        await expect(getText(page, 'Hi')).toBeVisible();
    }
    await expect(getText(senderPage, /Read by 2$/)).toBeVisible();
});

test('a direct conversation has one inbox item, which opens it', async ({ server, openApp }) => {
    const { employee, colleague } = await createCompany(server.context);
    const senderPage = await openApp(employee);
    const recipientPage = await openApp(colleague);
    await openChatTab(senderPage);
    await getButton(senderPage, 'New conversation').click();
    await senderPage.getByLabel('Search people').fill('carl');
    await pickPerson(senderPage, colleague);
    await getButton(senderPage, 'Message Carlos').click();

    await sendText(senderPage, 'Are you in?');
    await sendText(senderPage, 'I need the keys');

    await getButton(recipientPage, 'Notifications, 1 unread').click();
    await getButton(recipientPage, /^Unread, Eva Lund, I need the keys/).click();
    await expect(getText(recipientPage, 'Are you in?')).toBeVisible();
    await expect(getText(senderPage, /· Read$/)).toHaveCount(2);
});

test('an unsent message survives a restart and is sent by Retry', async ({ server, openApp }) => {
    const { employee, postNotes } = await createCompanyWithGroup(server);
    await postNotes(1);
    const page = await openApp(employee);
    await openGroup(page);
    await expect(getText(page, 'Note 1')).toBeVisible();
    await page.context().setOffline(true);
    await sendText(page, 'Running late');
    await expect(getText(page, 'Not sent')).toBeVisible();

    await page.context().setOffline(false);
    await page.reload();
    await openGroup(page);
    await getButton(page, 'Retry').click();

    await expect(getText(page, /· Sent$/)).toBeVisible();
    await expect(getText(page, 'Running late')).toHaveCount(1);
});

test('a conversation opens from the cache when the server is unreachable', async ({
    server,
    openApp,
}) => {
    const { employee, postNotes } = await createCompanyWithGroup(server);
    await postNotes(1, 2);
    const page = await openApp(employee);
    await openGroup(page);
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Note 1'));

    await page.route('**/api/**', route => route.abort());
    await page.reload();
    await openGroup(page);

    await expect(getText(page, 'Note 1')).toBeVisible();
    await expect(getText(page, /^No connection/)).toBeVisible();
});

test('a reconnect fills a gap of more than one page', async ({ server, openApp }) => {
    const { employee, postNotes } = await createCompanyWithGroup(server);
    await postNotes(1, 20);
    const page = await openApp(employee);
    await openGroup(page);
    await expect(getText(page, 'Note 20')).toBeInViewport();

    await page.context().setOffline(true);
    await postNotes(21, 90);
    await page.context().setOffline(false);

    await expect(getText(page, 'Note 90')).toBeInViewport();
    await scrollBackTo(page, getText(page, 'Note 21'));
});

test('older and newer messages arrive without moving the one being read', async ({
    server,
    openApp,
}) => {
    const { employee, postNotes } = await createCompanyWithGroup(server);
    await postNotes(1, 100);
    const page = await openApp(employee);
    const olderPageRoute = new Promise(resolve =>
        page.route(/messages\?cursor=/, resolve, { times: 1 }),
    );
    await openGroup(page);
    await expect(getText(page, 'Note 100')).toBeInViewport();
    await scrollBackTo(page, page.getByRole('progressbar'));
    const { y: positionBefore } = await getText(page, 'Note 63').boundingBox();

    await postNotes(101);
    await (await olderPageRoute).continue();

    await expect(getText(page, 'Note 60')).toBeVisible();
    await expect
        .poll(async () => (await getText(page, 'Note 63').boundingBox()).y)
        .toBeCloseTo(positionBefore, -1);
});

test('a group can be renamed, added to and left', async ({ server, openApp }) => {
    const { team, employee } = await createCompanyWithGroup(server);
    const newMember = await createEmployee(server.context, team);
    const page = await openApp(employee);
    const newMemberPage = await openApp(newMember);
    await openChatTab(newMemberPage);
    await openGroup(page);
    await getButton(page, 'Group details').click();

    await getButton(page, 'Add people').click();
    await pickPerson(page, newMember);
    await getButton(page, 'Add 1 person').click();
    await getButton(page, 'Rename group').click();
    await page.getByLabel('Group name').fill('Night desk');
    await getButton(page, 'Save').click();
    await getButton(page, 'Leave group').click();
    await getButton(page, 'Leave').click();

    await expect(getButton(newMemberPage, /^Night desk/)).toBeVisible();
    await expect(getText(page, 'No conversations yet')).toBeVisible();
});
