import { createApiService } from './api.service.js';
import { createLifecycleService } from './lifecycle.service.js';
import { createRealtimeService } from './realtime.service.js';

/** Completes an entry point's device services with those that are the same on every platform. */
export function createServices(deviceServices) {
    const api = createApiService(deviceServices.settings);
    const realtime = createRealtimeService(deviceServices.settings);
    const lifecycle = createLifecycleService();
    return { api, realtime, lifecycle, clock: { now: () => Date.now() }, ...deviceServices };
}
