import { v4 as generateId } from 'uuid';
import { STORAGE_KEY_PREFIX } from '../config/constants.js';
import { createSerialExecutor } from '../utils/async.js';
import { createEmitter } from '../utils/emitter.js';

const DEVICE_TOKEN_KEY = `${STORAGE_KEY_PREFIX}deviceToken`;
const POLL_PAGE_SIZE = 20;
export const POLL_INTERVAL_MS = 30_000;

/** Without a push vendor, the device token is a random id of this installation. */
async function loadDeviceToken(storage) {
    const deviceToken = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? generateId();
    await storage.setItem(DEVICE_TOKEN_KEY, deviceToken);
    return deviceToken;
}

/** Calls onAlert once for each new notification of the session that token belongs to. */
function startAlertSession({ api, realtime, storage, settings }, token, onAlert) {
    const runSerially = createSerialExecutor();
    const handledIds = new Set();
    let isStopped = false;
    let isDeviceRegistered = false;
    let enabledByCategory = null;
    // The createdAt of the newest item at the first poll. Polling alerts only for later items.
    let baselineCreatedAt = null;

    const sendRequest = request => api.request({ ...request, token });

    // A failure needs no handling: the item stays in the inbox, and the next poll repeats the work.
    const enqueueOperation = operation =>
        runSerially(() => (isStopped ? undefined : operation())).catch(() => {});

    async function deliverAlert(notification) {
        if (handledIds.has(notification.id)) {
            return;
        }
        enabledByCategory ??= await sendRequest({ url: '/notification-settings' });
        handledIds.add(notification.id);
        if (!isStopped && enabledByCategory[notification.category]) {
            onAlert(notification);
        }
    }

    async function registerDevice() {
        const body = { token: await loadDeviceToken(storage), platform: settings.platform };
        await sendRequest({ method: 'POST', url: '/devices', body });
        isDeviceRegistered = true;
    }

    function invalidateSettings() {
        enabledByCategory = null;
    }

    async function pollInbox() {
        const params = { limit: POLL_PAGE_SIZE };
        const { items } = await sendRequest({ url: '/notifications', params });
        baselineCreatedAt ??= items[0]?.createdAt ?? '';
        // Another device may have changed the settings while the socket was down.
        invalidateSettings();
        const newItems = items.filter(item => !item.read && item.createdAt > baselineCreatedAt);
        for (const item of newItems.reverse()) {
            await deliverAlert(item);
        }
        if (!isDeviceRegistered && !isStopped) {
            await registerDevice();
        }
    }

    const subscriptions = [
        realtime.subscribe('connected', () => enqueueOperation(pollInbox)),
        realtime.subscribe('notification:new', item => enqueueOperation(() => deliverAlert(item))),
        realtime.subscribe('data:changed', ({ tags }) => {
            if (tags.includes('NotificationSettings')) {
                enqueueOperation(invalidateSettings);
            }
        }),
    ];
    const pollTimer = setInterval(() => {
        if (!realtime.isConnected()) {
            enqueueOperation(pollInbox);
        }
    }, POLL_INTERVAL_MS);
    enqueueOperation(pollInbox);

    return {
        async setCategoryEnabled(category, enabled) {
            const url = `/notification-settings/${category}`;
            await sendRequest({ method: 'PUT', url, body: { enabled } });
            enqueueOperation(invalidateSettings);
        },
        stop() {
            isStopped = true;
            clearInterval(pollTimer);
            subscriptions.forEach(unsubscribe => unsubscribe());
        },
    };
}

/** The PushService: alerts come from the socket and, while it is down, from polling the inbox. */
export function createPushService(services) {
    const { subscribe, emit } = createEmitter();
    const emitAlert = notification => emit('notification', notification);
    let session = null;
    return {
        /** token is the session token, or null to stop all alerts. */
        register(token) {
            session?.stop();
            session = token === null ? null : startAlertSession(services, token, emitAlert);
        },
        onNotification: handler => subscribe('notification', handler),
        setCategoryEnabled: (category, isEnabled) =>
            session.setCategoryEnabled(category, isEnabled),
    };
}
