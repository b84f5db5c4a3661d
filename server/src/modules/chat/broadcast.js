import { applyToRooms } from '../../realtime/emit.js';
import { getConversationRoom, getEmployeeRoom } from '../../realtime/rooms.js';

/**
 * Emits to the room of conversation `id`, except to skippedIds. A socket that was connecting while
 * its employee left can still be in the room, so formerMemberIds are always excluded too.
 */
export function emitToMembers(
    context,
    { id, formerMemberIds, skippedIds = [] },
    eventName,
    payload,
) {
    const excludedRooms = [...formerMemberIds, ...skippedIds].map(getEmployeeRoom);
    applyToRooms(context, [getConversationRoom(id)], sockets =>
        sockets.except(excludedRooms).emit(eventName, payload),
    );
}
