import { POLL_INTERVAL_MS, createPushService } from '../../../src/services/push.service.js';
import { signOut } from '../../../src/store/session/session.thunks.js';
import { flushPendingWork, signInAs, startStore } from '../../support/app/startStore.js';
import { createFakeServices } from '../../support/fakeServices.js';

const TASK = { kind: 'task_assigned', params: { actorName: 'Marta Ruiz', title: 'Count towels' } };

let services;
let api;
let alerts;

beforeEach(() => {
    services = createFakeServices();
    services.push = createPushService(services);
    api = services.api;
    alerts = [];
    services.push.onNotification(notification => alerts.push(notification));
});

const signIn = () => startStore(services, api.users.employee);
const addNotification = () => api.addNotification(api.users.employee, TASK);
const waitForPoll = () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

function emitEvent(eventName, payload) {
    services.realtime.emit(eventName, payload);
    return flushPendingWork();
}

test('a socket event raises an alert', async () => {
    await signIn();
    const notification = addNotification();

    await emitEvent('notification:new', notification);

    expect(alerts).toEqual([notification]);
});

test('polling raises the alert while the socket is down', async () => {
    await signIn();
    services.realtime.disconnect();
    const notification = addNotification();

    await waitForPoll();

    expect(alerts).toEqual([notification]);
});

test('a reconnect raises the alerts that were missed', async () => {
    await signIn();
    const notification = addNotification();

    await emitEvent('connected');

    expect(alerts).toEqual([notification]);
});

test('an item that arrives by socket and by polling alerts once', async () => {
    await signIn();
    const notification = addNotification();

    services.realtime.emit('connected');
    await emitEvent('notification:new', notification);
    await emitEvent('connected');

    expect(alerts).toHaveLength(1);
});

test('items from before the start raise no alert', async () => {
    addNotification();
    await signIn();

    await emitEvent('connected');

    expect(alerts).toEqual([]);
});

test('polling continues after a failure', async () => {
    await signIn();
    services.realtime.disconnect();
    addNotification();
    api.isOffline = true;
    await waitForPoll();

    api.isOffline = false;
    await waitForPoll();

    expect(alerts).toHaveLength(1);
});

test('a category that was turned off raises no alert', async () => {
    await signIn();
    await emitEvent('notification:new', addNotification());

    await services.push.setCategoryEnabled('task', false);
    await emitEvent('notification:new', addNotification());

    expect(alerts).toHaveLength(1);
});

test('a category that another device turned off raises no alert', async () => {
    await signIn();
    await emitEvent('notification:new', addNotification());

    api.addRoute('GET /notification-settings', () => ({ task: false }));
    await emitEvent('data:changed', { tags: ['NotificationSettings'] });
    await emitEvent('notification:new', addNotification());

    expect(alerts).toHaveLength(1);
});

test('a late poll reply does not alert the next person who signs in', async () => {
    api.addRoute('POST /auth/logout', () => ({ ok: true }));
    const store = await signIn();
    addNotification();
    api.injectFault('GET /notification-settings', { delayMs: 5000 });
    await emitEvent('connected');

    store.dispatch(signOut());
    await signInAs(store, api.users.colleague);
    await waitForPoll();

    expect(alerts).toEqual([]);
});

test('each sign-in registers the same device token, which is not the session token', async () => {
    const store = await signIn();
    store.dispatch(signOut());
    await signInAs(store, api.users.colleague);

    const [first, second] = api.listRequests('POST /devices');
    expect(second.body).toEqual({ token: first.body.token, platform: services.settings.platform });
    expect(first.body.token).not.toBe(first.token);
});
