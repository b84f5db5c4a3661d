import { randomUUID } from 'node:crypto';
import { createConversation } from '../../server/src/modules/chat/conversations.js';
import { sendMessage } from '../../server/src/modules/chat/messages.js';

export function createGroup(context, [creator, ...others], name = 'Front desk') {
    const memberIds = others.map(person => person.id);
    return createConversation(context, creator, {
        id: randomUUID(),
        kind: 'group',
        name,
        memberIds,
    });
}

export function postMessage(context, sender, conversation, body = 'Hi') {
    return sendMessage(context, sender, {
        id: randomUUID(),
        conversationId: conversation.id,
        body,
    });
}
