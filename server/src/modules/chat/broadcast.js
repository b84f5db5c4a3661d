import { getMessagePreview } from '@noonbell/domain/chat.js';
import { getConversationRoom, getEmployeeRoom } from '../../realtime/rooms.js';
import { buildNotificationEvent } from '../notifications/notify.js';

// A socket that was connecting while its employee left can still be in the conversation's room.
function selectMemberSockets(sockets, conversationId, formerMemberIds) {
    return sockets
        .to(getConversationRoom(conversationId))
        .except(formerMemberIds.map(getEmployeeRoom));
}

function emitToLocalMembers(io, { message, groupName, formerMemberIds }) {
    const { id, conversationId, sequence, senderId, senderName, body, createdAt } = message;
    const notification = buildNotificationEvent({
        id,
        kind: 'message_received',
        params: { actorName: senderName, groupName, preview: getMessagePreview(body), sequence },
        targetId: conversationId,
        createdAt,
    });
    const members = selectMemberSockets(io.local, conversationId, formerMemberIds);
    members.emit('message:new', message);
    members.except(getEmployeeRoom(senderId)).emit('notification:new', notification);
}

function joinLocalSockets(io, { conversationId, employeeIds }) {
    for (const employeeId of employeeIds) {
        io.local.to(getEmployeeRoom(employeeId)).socketsJoin(getConversationRoom(conversationId));
    }
}

function removeLocalSockets(io, { conversationId, employeeId }) {
    io.local.to(getEmployeeRoom(employeeId)).socketsLeave(getConversationRoom(conversationId));
}

const LOCAL_HANDLERS = {
    'chat:messageStored': emitToLocalMembers,
    'chat:membersJoined': joinLocalSockets,
    'chat:memberLeft': removeLocalSockets,
};

/**
 * Runs LOCAL_HANDLERS[eventName] on every server process after the commit. A message and its alert
 * then cost one publish instead of two, and room changes stay in order with messages.
 */
export function publishChatEvent({ afterCommit, realtime: { io } }, eventName, payload) {
    afterCommit(() => {
        io.serverSideEmit(eventName, payload);
        LOCAL_HANDLERS[eventName](io, payload);
    });
}

/** Applies the events that other processes publish to the sockets of this one. */
export function subscribeToChatEvents({ realtime: { io } }) {
    for (const [eventName, handleEvent] of Object.entries(LOCAL_HANDLERS)) {
        io.on(eventName, payload => handleEvent(io, payload));
    }
}

/** Tells the members of group ({id, formerMemberIds}) to refetch the queries that provide tags. */
export function emitGroupChanged({ afterCommit, realtime: { io } }, group, tags) {
    afterCommit(() =>
        selectMemberSockets(io, group.id, group.formerMemberIds).emit('data:changed', { tags }),
    );
}
