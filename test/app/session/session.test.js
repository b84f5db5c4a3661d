import { syncRequested } from '../../../src/store/actions.js';
import {
    MAX_CACHE_LENGTH,
    replyCached,
    selectCachedReply,
} from '../../../src/store/cache.slice.js';
import { selectEndReason, selectToken } from '../../../src/store/session/session.slice.js';
import { signOut } from '../../../src/store/session/session.thunks.js';
import { flushPendingWork, startStore } from '../../support/app/startStore.js';
import { createFakeServices } from '../../support/fakeServices.js';

let services;
let store;

beforeEach(async () => {
    services = createFakeServices();
    store = await startStore(services, services.api.users.employee);
});

async function syncWithRefusal(status, code) {
    const text = JSON.stringify({ code, message: code });
    services.api.injectFault('GET /me', { rawReply: { status, text } });
    store.dispatch(syncRequested());
    await flushPendingWork();
}

test('the session survives a restart without a network', async () => {
    const { api, storage } = services;
    api.isOffline = true;

    const restartedStore = await startStore(createFakeServices({ api, storage }));

    expect(selectToken(restartedStore.getState())).toBe(selectToken(store.getState()));
});

test.each([
    [401, 'session_expired', 'expired'],
    [403, 'employee_deactivated', 'deactivated'],
])('%i %s ends the session and says why', async (status, code, expectedReason) => {
    await syncWithRefusal(status, code);

    expect(selectToken(store.getState())).toBeNull();
    expect(selectEndReason(store.getState())).toBe(expectedReason);
});

test.each([
    [403, 'not_allowed'],
    [500, 'server_error'],
])('%i %s keeps the session', async (status, code) => {
    await syncWithRefusal(status, code);

    expect(selectToken(store.getState())).not.toBeNull();
});

test('signing out offline leaves no token, name or cached reply in storage', async () => {
    const token = selectToken(store.getState());
    store.dispatch(replyCached({ key: 'listDocuments', data: { title: 'January payslip' } }));
    await flushPendingWork();
    services.api.isOffline = true;

    store.dispatch(signOut());
    await flushPendingWork();

    const storedText = [...services.storage.items.values()].join();
    expect(storedText).not.toMatch(new RegExp(`${token}|Eva Lund|January payslip`));
});

test('signing out closes the socket', async () => {
    store.dispatch(signOut());
    await flushPendingWork();

    expect(services.realtime.isConnected()).toBe(false);
});

test('the stored cache stays under its cap by dropping the oldest replies', async () => {
    for (let index = 0; index < 20; index += 1) {
        store.dispatch(replyCached({ key: `reply-${index}`, data: 'x'.repeat(100_000) }));
    }
    await flushPendingWork();

    expect(services.storage.items.get('noonbell.cache').length).toBeLessThan(MAX_CACHE_LENGTH);
    expect(selectCachedReply(store.getState(), 'reply-19')).toHaveLength(100_000);
});
