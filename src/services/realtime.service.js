import { io } from 'socket.io-client';
import { getBackoffDelayMs } from '../utils/async.js';
import { createEmitter } from '../utils/emitter.js';
import { ApiError, createNetworkError } from './api.service.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 15_000;
const URL_PATTERN = /^(https?:\/\/[^/]+)(.*)$/;

export function createRealtimeService({ apiUrl }) {
    const [, origin, basePath] = apiUrl.match(URL_PATTERN);
    const emitter = createEmitter();
    let socket = null;
    let reconnectTimer;
    let refusalCount = 0;

    // Socket.IO reconnects by itself after a transport failure, but not after the server closes or
    // refuses the connection.
    function handleClosed() {
        if (socket.active) {
            return;
        }
        reconnectTimer = setTimeout(() => socket.connect(), getBackoffDelayMs(refusalCount));
        refusalCount += 1;
        emitter.emit('refused');
    }

    function disconnect() {
        clearTimeout(reconnectTimer);
        socket?.off().offAny().disconnect();
        socket = null;
    }

    function connect(token) {
        disconnect();
        socket = io(origin, {
            path: `${basePath}/socket.io`,
            auth: { token },
            transports: ['websocket'],
            forceNew: true,
            reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        });
        socket.onAny(emitter.emit);
        socket.on('connect', () => {
            refusalCount = 0;
            emitter.emit('connected');
        });
        socket.on('connect_error', handleClosed);
        socket.on('disconnect', handleClosed);
    }

    async function request(eventName, payload) {
        if (!socket?.connected) {
            throw createNetworkError('The socket is not connected');
        }
        const reply = await socket
            .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
            .emitWithAck(eventName, payload)
            .catch(error => {
                throw createNetworkError(error.message);
            });
        if (reply.error) {
            throw new ApiError(reply.status, reply.error);
        }
        return reply.data;
    }

    return {
        connect,
        disconnect,
        request,
        subscribe: emitter.subscribe,
        isConnected: () => Boolean(socket?.connected),
    };
}
