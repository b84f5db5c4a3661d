import { buildPage } from '../../database/paging.js';
import { IdConflictError, NotFoundError } from '../../errors.js';
import { emitEvent } from '../../realtime/emit.js';
import { getEmployeeRoom } from '../../realtime/rooms.js';
import { publishChatEvent } from './broadcast.js';
import * as queries from './messageQueries.js';

async function assertMember({ db }, actor, conversationId) {
    if (!(await queries.isMember(db, actor.id, conversationId))) {
        throw new NotFoundError('Conversation');
    }
}

export async function listMessages(context, actor, { conversationId, cursor, limit }) {
    const rows = await queries.listMessages(context.db, conversationId, {
        cursor,
        limit: limit + 1,
    });
    // Checked last, so that rows cannot hold a message sent after the actor left.
    await assertMember(context, actor, conversationId);
    const { items, nextCursor } = buildPage(rows, limit, row => String(row.sequence));
    return { items: items.reverse(), nextCursor };
}

async function getRepeatedMessage(context, actor, fields) {
    await assertMember(context, actor, fields.conversationId);
    const message = await queries.findOwnMessage(context.db, fields);
    if (!message) {
        throw new IdConflictError('message');
    }
    return message;
}

/** Returns the stored message. A repeated id returns the first message and emits nothing. */
export async function sendMessage(context, actor, { id, conversationId, body }) {
    const fields = { id, conversationId, senderId: actor.id, body };
    const appended = await queries.appendMessage(context.db, {
        ...fields,
        now: context.clock.now(),
    });
    if (!appended) {
        return getRepeatedMessage(context, actor, fields);
    }
    const { sequence, createdAt, groupName, formerMemberIds } = appended;
    const message = { ...fields, sequence, senderName: actor.fullName, createdAt };
    publishChatEvent(context, 'chat:messageStored', { message, groupName, formerMemberIds });
    return message;
}

/** Tells the reader's devices and the senders only, because telling a whole group is quadratic. */
export async function markConversationRead(context, actor, { conversationId, sequence }) {
    const reader = { conversationId, employeeId: actor.id };
    const position = await queries.advanceReadPosition(context.db, { ...reader, sequence });
    if (!position) {
        throw new NotFoundError('Conversation');
    }
    const rooms = [actor.id, ...position.senderIds].map(getEmployeeRoom);
    emitEvent(context, rooms, 'message:read', { ...reader, sequence: position.sequence });
    return { sequence: position.sequence };
}
