import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
    advanceTime,
    flushRendering,
    pressControl,
    renderApp,
} from '../../support/app/renderApp.js';
import { addFakeGroup } from '../../support/fakeChat.js';
import { createFakeServices } from '../../support/fakeServices.js';

let services;
let api;
let group;

beforeEach(() => {
    services = createFakeServices();
    api = services.api;
    group = addFakeGroup(services);
});

const storeManagerMessage = body => group.storeMessage(api.users.manager, body);
const typeText = text => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function openChatList() {
    await renderApp({ services });
    await pressControl(/^Chat/, 'tab');
}

async function openConversation() {
    await openChatList();
    await pressControl(/^Front desk/);
}

function emitEvent(eventName, payload) {
    act(() => services.realtime.emit(eventName, payload));
    return flushRendering();
}

function pushMessageAlert() {
    const params = { actorName: 'Marta Ruiz', groupName: 'Front desk', preview: 'Hi', sequence: 1 };
    const fields = { kind: 'message_received', params, targetId: group.id };
    act(() => services.push.emitNotification(api.addNotification(api.users.employee, fields)));
    return flushRendering();
}

test('a message shows before the server answers', async () => {
    await openConversation();
    api.injectFault(`POST /conversations/${group.id}/messages`, { delayMs: 5000 });

    typeText('Hi');
    await pressControl('Send');

    expect(screen.getByText('Hi')).toBeOnTheScreen();
    expect(screen.getByText('10:00 · Sending…')).toBeOnTheScreen();
});

test('a message of 4,001 characters is kept in the field with the reason', async () => {
    await openConversation();

    typeText('🔔'.repeat(4001));

    expect(screen.getByText('Use at most 4,000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a draft is kept after leaving the conversation', async () => {
    await openConversation();
    typeText('Unfinished');

    await pressControl('Back');
    await pressControl(/^Front desk, Draft, Unfinished/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unfinished');
});

test('an unsent message can be deleted', async () => {
    await openConversation();
    api.isOffline = true;
    typeText('Hi');
    await pressControl('Send');

    await pressControl('Delete');
    await pressControl('Delete message');

    expect(screen.queryByText('Hi')).toBeNull();
});

test('a new message updates the list and the tab without a request', async () => {
    await openChatList();
    const requestCount = api.requests.length;

    await emitEvent('message:new', storeManagerMessage('First'));
    await emitEvent('message:new', storeManagerMessage('Second'));

    expect(
        screen.getByRole('button', { name: /^Front desk, 2 unread, Marta, Second/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
    expect(api.requests).toHaveLength(requestCount);
});

test('reading on another device clears the unread count', async () => {
    storeManagerMessage('Hi');
    await openChatList();

    await emitEvent('message:read', {
        conversationId: group.id,
        employeeId: api.users.employee.id,
        sequence: 1,
    });

    expect(screen.queryByLabelText(/unread/)).toBeNull();
});

test('a gap in the sequence fetches the missed message', async () => {
    storeManagerMessage('First');
    await openConversation();
    storeManagerMessage('Missed');

    await emitEvent('message:new', storeManagerMessage('Third'));

    expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('a missed first message is fetched', async () => {
    await openConversation();
    storeManagerMessage('Missed');

    await emitEvent('message:new', storeManagerMessage('Second'));

    expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('a message that arrives during the first load is not lost', async () => {
    await openChatList();
    const staleReply = { status: 200, text: '{"items":[]}' };
    api.injectFault(`GET /conversations/${group.id}/messages`, {
        delayMs: 2000,
        rawReply: staleReply,
    });
    await pressControl(/^Front desk/);

    await emitEvent('message:new', storeManagerMessage('Early'));
    await advanceTime(2000);

    expect(screen.getByText('Early')).toBeOnTheScreen();
});

test('a message is not marked as read while the app is in the background', async () => {
    await openConversation();
    act(() => services.lifecycle.setForeground(false));
    await emitEvent('message:new', storeManagerMessage('Hi'));
    expect(group.getReadSequence(api.users.employee)).toBe(0);

    act(() => services.lifecycle.setForeground(true));
    await flushRendering();

    expect(group.getReadSequence(api.users.employee)).toBe(1);
});

test('a read position that could not be sent is sent after a reconnect', async () => {
    await openConversation();
    api.isOffline = true;
    await emitEvent('message:new', storeManagerMessage('Hi'));

    api.isOffline = false;
    await emitEvent('connected');

    expect(group.getReadSequence(api.users.employee)).toBe(1);
});

test('the open conversation raises no alert', async () => {
    await openConversation();

    await pushMessageAlert();

    expect(screen.queryByText('Marta Ruiz: Hi')).toBeNull();
});

test('a conversation raises alerts again once it is closed', async () => {
    await openConversation();
    await pressControl('Back');

    await pushMessageAlert();

    expect(screen.getByText('Marta Ruiz: Hi')).toBeOnTheScreen();
});

test('only web addresses are links', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    storeManagerMessage(
        'example.com/rota, file:///notes.txt, mailto:eva@example.com, ftp://example.com',
    );
    await openConversation();

    screen.getAllByRole('link').forEach(link => fireEvent.press(link));

    expect(openUrl.mock.calls).toEqual([['https://example.com/rota']]);
});
