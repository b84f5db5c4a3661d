/* eslint-env jest */
import { createAppStore } from '../../../src/store/createAppStore.js';
import { signInWithPassword } from '../../../src/store/session/session.thunks.js';
import { createFakeServices } from '../fakeServices.js';

const STORAGE_THROTTLE_MS = 250;

/** Lets pending promises finish and throttled storage writes happen. */
export function flushPendingWork() {
    return jest.advanceTimersByTimeAsync(STORAGE_THROTTLE_MS);
}

export async function signInAs(store, { email, password }) {
    await store.dispatch(signInWithPassword({ email, password }));
    await flushPendingWork();
}

/** Starts the app's store without screens, and signs user in when given. */
export async function startStore(services, user) {
    const store = createAppStore(services);
    await flushPendingWork();
    if (user) {
        await signInAs(store, user);
    }
    return store;
}

/** Stops the timers of the running store, and starts a new one on the same storage and API. */
export function restartStore({ api, storage }) {
    const nowMs = Date.now();
    // Clearing the timers also resets the fake system time.
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    return startStore(createFakeServices({ api, storage }));
}
