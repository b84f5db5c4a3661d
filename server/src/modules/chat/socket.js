import { newMessageSchema, readPositionSchema } from '@noonbell/domain/schemas/chat.js';
import { idSchema } from '@noonbell/domain/schemas/common.js';
import { RequestError, parseInput } from '../../errors.js';
import { getConversationRoom } from '../../realtime/rooms.js';
import { listConversationIds } from './conversationQueries.js';
import { markConversationRead, sendMessage } from './messages.js';
import { consumeRateLimit } from './rateLimit.js';

const SOCKET_EVENTS = [
    {
        name: 'message:send',
        schema: newMessageSchema.extend({ conversationId: idSchema }),
        handleEvent: sendMessage,
    },
    {
        name: 'message:read',
        schema: readPositionSchema.extend({ conversationId: idSchema }),
        handleEvent: markConversationRead,
    },
];

/** Returns the acknowledgement: {data}, or {status, error: {code, message}}. It never rejects. */
async function processEvent(context, actor, { name, schema, handleEvent }, payload) {
    try {
        await consumeRateLimit(actor, name);
        return { data: await handleEvent(context, actor, parseInput(schema, payload)) };
    } catch (error) {
        if (error instanceof RequestError) {
            return { status: error.statusCode, error: error.toJSON() };
        }
        context.logger.error({ err: error, event: name }, 'Socket event failed');
        return { status: 500, error: { code: 'server_error', message: 'Internal server error' } };
    }
}

export async function listSocketRooms(context, actor) {
    return (await listConversationIds(context.db, actor.id)).map(getConversationRoom);
}

// A socket misses the room change of a conversation that it is added to during its handshake.
async function joinMissedRooms(context, socket) {
    try {
        const rooms = await listSocketRooms(context, socket.data.session.actor);
        if (socket.connected) {
            socket.join(rooms);
        }
    } catch (error) {
        context.logger.warn({ err: error }, 'Listing conversation rooms failed');
        socket.conn.close();
    }
}

export function registerSocketHandlers(context, socket) {
    const { actor } = socket.data.session;
    for (const event of SOCKET_EVENTS) {
        socket.on(event.name, async (...args) => {
            const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
            const acknowledgement = await processEvent(context, actor, event, args[0]);
            acknowledge?.(acknowledgement);
        });
    }
    joinMissedRooms(context, socket);
}
