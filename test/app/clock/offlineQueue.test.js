import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs } from '@noonbell/domain/dates.js';
import {
    selectClockEvents,
    selectConflictEntries,
    selectPendingEntries,
} from '../../../src/store/clock/clock.selectors.js';
import { recordClockAction, sendAndCountUnsent } from '../../../src/store/clock/clock.thunks.js';
import { selectToken } from '../../../src/store/session/session.slice.js';
import { signOut } from '../../../src/store/session/session.thunks.js';
import {
    flushPendingWork,
    restartStore,
    signInAs,
    startStore,
} from '../../support/app/startStore.js';
import { createFakeServices } from '../../support/fakeServices.js';

const CLOCK_ROUTE = 'POST /clock-events';

let services;
let api;
let employee;
let store;

beforeEach(async () => {
    services = createFakeServices();
    api = services.api;
    employee = api.users.employee;
    store = await startStore(services, employee);
});

const listStoredTypes = () => api.listClockEvents(employee).map(event => event.type);
const listPendingTypes = () => selectPendingEntries(store.getState()).map(entry => entry.type);
const listConflictReasons = () =>
    selectConflictEntries(store.getState()).map(entry => entry.conflictReason);

async function tapButton(type, targetStore = store) {
    targetStore.dispatch(recordClockAction(type));
    await jest.advanceTimersByTimeAsync(1000);
}

function disconnectNetwork() {
    api.isOffline = true;
    services.lifecycle.setOnline(false);
}

async function reconnectNetwork() {
    api.isOffline = false;
    services.lifecycle.setOnline(true);
    await flushPendingWork();
}

function skewPhoneClock(skewMs) {
    services.clock.now = () => Date.now() + skewMs;
}

test('taps made offline are sent in order with their own times', async () => {
    disconnectNetwork();
    const clockInAtMs = Date.now();
    await tapButton('in');
    jest.setSystemTime(clockInAtMs + 8 * HOUR_MS);
    await tapButton('out');
    jest.setSystemTime(clockInAtMs + 3 * DAY_MS);

    await reconnectNetwork();

    const times = api.listClockEvents(employee).map(event => toEpochMs(event.at) - clockInAtMs);
    expect(times).toEqual([0, 8 * HOUR_MS]);
});

test('the queue survives a restart', async () => {
    disconnectNetwork();
    await tapButton('in');
    api.isOffline = false;

    await restartStore(services);

    expect(api.listClockEvents(employee)).toMatchObject([{ type: 'in', createdOffline: true }]);
});

test('an event whose reply is lost is sent again and stored once', async () => {
    api.injectFault(CLOCK_ROUTE, { isReplyLost: true });

    await tapButton('in');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(api.listRequests(CLOCK_ROUTE)).toHaveLength(2);
    expect(listStoredTypes()).toEqual(['in']);
    expect(listPendingTypes()).toEqual([]);
});

test('the second tap of a double tap does not land on the replacing button', async () => {
    store.dispatch(recordClockAction('in'));
    await jest.advanceTimersByTimeAsync(300);

    await tapButton('out');

    expect(listStoredTypes()).toEqual(['in']);
});

test('of two phones, the loser gets a conflict and the current state', async () => {
    const otherPhone = await startStore(createFakeServices({ api }), employee);
    await tapButton('in', otherPhone);

    await tapButton('in');

    expect(listConflictReasons()).toEqual(['invalid_transition']);
    expect(selectClockEvents(store.getState())).toEqual(selectClockEvents(otherPhone.getState()));
});

test("an online tap takes the server's time, whatever the phone's clock says", async () => {
    skewPhoneClock(-HOUR_MS);
    const serverTime = new Date().toISOString();

    await tapButton('in');

    expect(api.listClockEvents(employee)).toMatchObject([
        { at: serverTime, createdOffline: false, clockSkewSeconds: -3600 },
    ]);
});

test('a reply that is handled after a suspension does not shift later taps', async () => {
    const sendRequest = api.request;
    jest.spyOn(api, 'request').mockImplementationOnce(async request => {
        const reply = await sendRequest(request);
        jest.setSystemTime(Date.now() + 8 * HOUR_MS);
        return reply;
    });
    await tapButton('in');
    disconnectNetwork();
    const tappedAt = new Date().toISOString();

    await tapButton('out');

    expect(selectClockEvents(store.getState()).at(-1)).toMatchObject({ type: 'out', at: tappedAt });
});

test('a queued tap from a phone that is slightly slow is moved up, not refused', async () => {
    skewPhoneClock(-MINUTE_MS);
    await tapButton('in');
    disconnectNetwork();
    await tapButton('break_start');

    await reconnectNetwork();

    const [clockIn, breakStart] = api.listClockEvents(employee);
    expect(breakStart.at).toBe(clockIn.at);
});

test('a queued tap from a phone that is far ahead is a conflict', async () => {
    skewPhoneClock(HOUR_MS);
    disconnectNetwork();
    await tapButton('in');

    await reconnectNetwork();

    expect(listConflictReasons()).toEqual(['future_time']);
});

test("entries after a conflict never attach to the other phone's period", async () => {
    disconnectNetwork();
    api.recordClockAction(employee, 'in');
    await tapButton('in');
    await tapButton('out');

    await reconnectNetwork();

    expect(listConflictReasons()).toEqual(['invalid_transition', 'different_period']);
    expect(listStoredTypes()).toEqual(['in']);
});

test('a valid entry after a conflict is still stored', async () => {
    await tapButton('in');
    disconnectNetwork();
    api.recordClockAction(employee, 'out');
    await tapButton('out');
    await tapButton('in');

    await reconnectNetwork();

    expect(listStoredTypes()).toEqual(['in', 'out', 'in']);
});

test.each([
    [200, '<html>Guest Wi-Fi</html>'],
    [401, '<html>Guest Wi-Fi</html>'],
    [403, '<html>Guest Wi-Fi</html>'],
    [200, '{"status":"login required"}'],
    [401, '{"code":"portal","message":"Log in first"}'],
])('a portal reply of %i %s keeps the entry and the session', async (status, text) => {
    api.injectFault(CLOCK_ROUTE, { rawReply: { status, text } });

    await store.dispatch(recordClockAction('in'));

    expect(listPendingTypes()).toEqual(['in']);
    expect(selectToken(store.getState())).not.toBeNull();
});

test('a tap is sent even when NetInfo wrongly reports offline', async () => {
    services.lifecycle.setOnline(false);

    await tapButton('in');

    expect(listStoredTypes()).toEqual(['in']);
});

test.each([500, 429])('after status %i the sender backs off and then succeeds', async status => {
    const text = JSON.stringify({ code: 'server_error', message: 'Try again' });
    for (let index = 0; index < 8; index += 1) {
        api.injectFault(CLOCK_ROUTE, { rawReply: { status, text } });
    }
    await tapButton('in');

    await jest.advanceTimersByTimeAsync(10_000);
    expect(api.listRequests(CLOCK_ROUTE).length).toBeLessThanOrEqual(5);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(listStoredTypes()).toEqual(['in']);
});

test('a second entry waits for the reply to the first', async () => {
    api.injectFault(CLOCK_ROUTE, { delayMs: 10_000 });

    await tapButton('in');
    await tapButton('break_start');

    expect(api.listRequests(CLOCK_ROUTE)).toHaveLength(1);
});

test('after a 401 the queue stays and resumes for the same person', async () => {
    api.usersByToken.clear();
    await tapButton('in');
    expect(selectToken(store.getState())).toBeNull();

    await signInAs(store, employee);

    expect(listStoredTypes()).toEqual(['in']);
});

test('sign-out tries to send the queue first', async () => {
    disconnectNetwork();
    await tapButton('in');
    api.isOffline = false;

    expect(await store.dispatch(sendAndCountUnsent())).toBe(0);
    expect(listStoredTypes()).toEqual(['in']);
});

test("another person neither sees nor sends the previous person's entries", async () => {
    disconnectNetwork();
    await tapButton('in');
    store.dispatch(signOut());
    await reconnectNetwork();

    await signInAs(store, api.users.colleague);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(selectClockEvents(store.getState())).toEqual([]);
    expect(api.listRequests(CLOCK_ROUTE)).toEqual([]);
});

test('a late reply to the previous person is dropped', async () => {
    api.addRoute('POST /auth/logout', () => ({ ok: true }));
    api.injectFault(CLOCK_ROUTE, { delayMs: 5000 });
    await tapButton('in');
    store.dispatch(signOut());
    await signInAs(store, api.users.colleague);

    await jest.advanceTimersByTimeAsync(5000);

    expect(listStoredTypes()).toEqual(['in']);
    expect(selectClockEvents(store.getState())).toEqual([]);
});

test('a tap that cannot be stored is not sent', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    expect(await store.dispatch(recordClockAction('in'))).toBe('not_saved');
    expect(api.listRequests(CLOCK_ROUTE)).toEqual([]);
});

test('a failed storage read does not overwrite the stored queue', async () => {
    disconnectNetwork();
    await tapButton('in');
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database locked'));
    await store.dispatch(recordClockAction('break_start'));

    await reconnectNetwork();

    expect(listStoredTypes()).toEqual(['in']);
});

test('a queue stored in format version 1 is sent', async () => {
    const entry = {
        id: '6b1f0d0e-6a4e-4d5b-9a53-0c1d2e3f4a5b',
        ownerId: employee.id,
        type: 'in',
        at: '2027-02-03T08:00:00.000Z',
        periodId: null,
        periodStartedAt: null,
        location: { lat: 41.38, lng: 2.17, accuracyM: 9, locationStatus: 'precise' },
        conflictReason: null,
    };
    await services.storage.setItem(
        `noonbell.clockQueue.${employee.id}`,
        JSON.stringify({ version: 1, entries: [entry] }),
    );

    await restartStore(services);

    expect(api.listClockEvents(employee)).toMatchObject([
        { id: entry.id, at: entry.at, lat: 41.38 },
    ]);
});
