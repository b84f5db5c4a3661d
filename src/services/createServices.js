import { createApiService } from './api.service.js';
import { createLifecycleService } from './lifecycle.service.js';
import { createPushService } from './push.service.js';
import { createRealtimeService } from './realtime.service.js';

/** Completes an entry point's device services with those that are the same on every platform. */
export function createServices(deviceServices) {
    const { settings, storage } = deviceServices;
    const api = createApiService(settings);
    const realtime = createRealtimeService(settings);
    const push = createPushService({ api, realtime, storage, settings });
    const lifecycle = createLifecycleService();
    return { api, realtime, push, lifecycle, clock: { now: () => Date.now() }, ...deviceServices };
}
