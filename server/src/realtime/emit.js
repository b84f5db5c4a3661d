// Every function reaches all server processes and, inside a transaction, waits for the commit.

/** Calls operation with the Socket.IO broadcast operator of rooms. */
function applyToRooms(context, rooms, operation) {
    // Socket.IO treats an empty room list as "every socket".
    if (rooms.length > 0) {
        context.afterCommit(() => operation(context.realtime.io.to(rooms)));
    }
}

export function emitEvent(context, rooms, eventName, payload) {
    applyToRooms(context, rooms, sockets => sockets.emit(eventName, payload));
}

/** Tells clients to refetch the queries that provide tags (see src/store/api.js). */
export function emitDataChanged(context, rooms, tags) {
    emitEvent(context, rooms, 'data:changed', { tags });
}

/**
 * Closes the sockets in rooms. Each client then synchronises: it is signed out if its session has
 * ended, and otherwise reconnects and is assigned its current rooms.
 */
export function disconnectRooms(context, rooms) {
    applyToRooms(context, rooms, sockets => sockets.disconnectSockets(true));
}
