import { createApiService, createNetworkError } from '../../src/services/api.service.js';
import { sessionEnded } from '../../src/store/actions.js';
import { selectClockQueue } from '../../src/store/clock/queue.slice.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { selectIsRestored } from '../../src/store/device.slice.js';
import { signInWithPassword } from '../../src/store/session/session.thunks.js';
import { createFakeStorage } from './deviceFakes.js';
import { createFakeServices } from './fakeServices.js';
import { waitUntil } from './waitUntil.js';

const waitForever = () => new Promise(() => {});

/**
 * Runs the app's real store against the server at serverUrl. Set `network` to 'up', 'down' or
 * 'lose_replies'. Its storage outlives `restart`, which stops the running store at any point.
 */
export async function startSimulatedPhone({ serverUrl, credentials, getNowMs }) {
    const storage = createFakeStorage();
    const httpApi = createApiService({ apiUrl: serverUrl });
    let currentProcess;

    async function sendRequest(request) {
        const { network } = phone;
        if (network === 'up') {
            return httpApi.request(request);
        }
        if (network === 'lose_replies') {
            await Promise.allSettled([httpApi.request(request)]);
        }
        throw createNetworkError(`Simulated network: ${network}`);
    }

    async function launchApp() {
        const appProcess = { isAlive: true };
        const guard =
            operation =>
            (...args) =>
                appProcess.isAlive ? operation(...args) : waitForever();
        currentProcess = appProcess;
        phone.store = createAppStore(
            createFakeServices({
                clock: { now: getNowMs },
                api: { request: guard(sendRequest) },
                storage: {
                    getItem: guard(storage.getItem),
                    setItem: guard(storage.setItem),
                    removeItem: guard(storage.removeItem),
                },
            }),
        );
        await waitUntil(() => selectIsRestored(phone.store.getState()));
    }

    const waitForQueue = () => waitUntil(() => !selectClockQueue(phone.store.getState()).isLoading);

    const phone = {
        network: 'up',
        getNowMs,
        store: null,
        kill() {
            currentProcess.isAlive = false;
            // Only stops the timers of the old store, which can no longer reach storage or server.
            phone.store.dispatch(sessionEnded({ reason: null }));
        },
        async restart() {
            phone.kill();
            await launchApp();
            await waitForQueue();
        },
    };

    await launchApp();
    await phone.store.dispatch(signInWithPassword(credentials));
    await waitUntil(() => storage.items.get('noonbell.session')?.includes(credentials.email));
    await waitForQueue();
    return phone;
}
