import { selectUnsentMessages } from '../../../src/store/chat/outbox.slice.js';
import { sendMessage, sendUnsentMessage } from '../../../src/store/chat/outbox.thunks.js';
import { signOut } from '../../../src/store/session/session.thunks.js';
import { flushPendingWork, signInAs, startStore } from '../../support/app/startStore.js';
import { addFakeGroup } from '../../support/fakeChat.js';
import { createFakeServices } from '../../support/fakeServices.js';

let services;
let api;
let group;
let store;

beforeEach(async () => {
    services = createFakeServices();
    api = services.api;
    group = addFakeGroup(services);
    store = await startStore(services, api.users.employee);
});

const listUnsent = () => selectUnsentMessages(store.getState(), group.id);
const listStoredBodies = () => group.messages.map(message => message.body);
const injectSendFault = fault => api.injectFault(`POST /conversations/${group.id}/messages`, fault);

function sendText(body) {
    store.dispatch(sendMessage({ conversationId: group.id, body }));
    return flushPendingWork();
}

async function restartApp() {
    store = await startStore(createFakeServices({ api, storage: services.storage }));
}

function switchUser(user) {
    store.dispatch(signOut());
    return signInAs(store, user);
}

test('a sent message is not in the outbox after a restart', async () => {
    await sendText('Hi');

    await restartApp();

    expect(listStoredBodies()).toEqual(['Hi']);
    expect(listUnsent()).toEqual([]);
});

test('a message goes over HTTP while the socket is down', async () => {
    services.realtime.disconnect();

    await sendText('Hi');

    expect(listStoredBodies()).toEqual(['Hi']);
});

test('messages keep their order when the first request is slow', async () => {
    injectSendFault({ delayMs: 2000 });

    await sendText('First');
    await sendText('Second');
    await jest.advanceTimersByTimeAsync(2000);

    expect(listStoredBodies()).toEqual(['First', 'Second']);
});

test('an unsent message survives a restart', async () => {
    api.isOffline = true;
    await sendText('Hi');

    await restartApp();

    expect(listUnsent()).toMatchObject([{ body: 'Hi', status: 'failed' }]);
});

test('a retry after a lost reply stores the message once', async () => {
    injectSendFault({ isReplyLost: true });
    await sendText('Hi');

    store.dispatch(sendUnsentMessage(listUnsent()[0]));
    await flushPendingWork();

    expect(listStoredBodies()).toEqual(['Hi']);
    expect(listUnsent()).toEqual([]);
});

test('the broadcast of a message confirms it when the reply was lost', async () => {
    injectSendFault({ isReplyLost: true });
    await sendText('Hi');

    services.realtime.emit('message:new', group.messages[0]);
    await flushPendingWork();

    expect(listUnsent()).toEqual([]);
});

test("a Wi-Fi portal's JSON does not confirm a message", async () => {
    injectSendFault({ rawReply: { status: 200, text: '{"login":true}' } });

    await sendText('Hi');

    expect(listUnsent()).toMatchObject([{ status: 'failed' }]);
});

test('a message that can be neither stored nor sent is reported as not saved', async () => {
    const { setItem } = services.storage;
    services.storage.setItem = (key, text) =>
        key.includes('chatOutbox')
            ? Promise.reject(new Error('Storage is full'))
            : setItem(key, text);
    api.isOffline = true;

    await sendText('Hi');

    expect(listUnsent()).toMatchObject([{ body: 'Hi', errorCode: 'message_not_saved' }]);
});

test('the next person neither sees nor sends a waiting message', async () => {
    injectSendFault({ delayMs: 5000 });
    await sendText('First');
    await sendText('Second');

    await switchUser(api.users.colleague);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listUnsent()).toEqual([]);
    expect(listStoredBodies()).toEqual([]);
});

test('an unsent message returns when its owner signs in again', async () => {
    injectSendFault({ rawReply: { status: 502, text: 'Bad gateway' } });
    await sendText('Hi');

    await switchUser(api.users.employee);

    expect(listUnsent()).toMatchObject([{ body: 'Hi', status: 'failed' }]);
});
