import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

/**
 * Connects a Socket.IO client that records what it receives. It adds `listEvents(eventName)`, the
 * payloads so far, and `waitForEvent(eventName)`, the first payload.
 */
export async function connectSocket(serverUrl, token) {
    const socket = io(serverUrl, {
        auth: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
    });
    const received = [];
    socket.onAny((name, payload) => received.push({ name, payload }));
    await new Promise((resolve, reject) =>
        socket.on('connect', resolve).on('connect_error', reject),
    );

    const listEvents = eventName =>
        received.filter(event => event.name === eventName).map(event => event.payload);
    const waitForEvent = eventName => waitUntil(() => listEvents(eventName)[0]);
    return Object.assign(socket, { received, listEvents, waitForEvent });
}
