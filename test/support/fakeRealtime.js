import { createNetworkError } from '../../src/services/api.service.js';
import { createEmitter } from '../../src/utils/emitter.js';

/**
 * An in-process emitter with the server's event names. `emit` delivers a server event, and
 * `requestHandlers[eventName](payload, token)` answers a request from the app.
 */
export function createFakeRealtime() {
    const { subscribe, emit } = createEmitter();
    const requestHandlers = {};
    let connectedToken = null;
    return {
        subscribe,
        emit,
        requestHandlers,
        isConnected: () => connectedToken !== null,
        connect(token) {
            connectedToken = token;
        },
        disconnect() {
            connectedToken = null;
        },
        async request(eventName, payload) {
            if (connectedToken === null) {
                throw createNetworkError('The socket is not connected');
            }
            return requestHandlers[eventName](payload, connectedToken);
        },
    };
}
