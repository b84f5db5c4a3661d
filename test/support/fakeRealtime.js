import { createNetworkError } from '../../src/services/api.service.js';
import { createEmitter } from '../../src/utils/emitter.js';

/**
 * An in-process emitter with the server's event names. `emit` delivers a server event, and
 * `requestHandlers[eventName]` answers a request from the app.
 */
export function createFakeRealtime() {
    const { subscribe, emit } = createEmitter();
    const requestHandlers = {};
    let isConnected = false;
    return {
        subscribe,
        emit,
        requestHandlers,
        isConnected: () => isConnected,
        connect() {
            isConnected = true;
        },
        disconnect() {
            isConnected = false;
        },
        async request(eventName, payload) {
            if (!isConnected) {
                throw createNetworkError('The socket is not connected');
            }
            return requestHandlers[eventName](payload);
        },
    };
}
