import { randomUUID } from 'node:crypto';

/**
 * Serves one group, "Front desk", of all the fake API's users, over HTTP and the fake socket.
 * Returns {id, messages, getReadSequence(user), storeMessage(user, body)}.
 */
export function addFakeGroup({ api, realtime }) {
    const id = randomUUID();
    const messages = [];
    const readSequences = {};
    const getReadSequence = user => readSequences[user.id] ?? 0;

    function storeMessage(user, body, messageId = randomUUID()) {
        if (!messages.some(message => message.id === messageId)) {
            readSequences[user.id] = messages.push({
                id: messageId,
                conversationId: id,
                sequence: messages.length + 1,
                senderId: user.id,
                senderName: user.fullName,
                body,
                createdAt: new Date().toISOString(),
            });
        }
        return messages.find(message => message.id === messageId);
    }

    function getConversation({ user }) {
        const members = Object.values(api.users).map(member => ({
            ...member.profile.employee,
            joinedSequence: 0,
            lastReadSequence: getReadSequence(member),
        }));
        const lastMessage = messages.at(-1);
        return {
            id,
            kind: 'group',
            name: 'Front desk',
            title: 'Front desk',
            members,
            lastReadSequence: getReadSequence(user),
            unreadCount: messages.length - getReadSequence(user),
            lastActivityAt: new Date().toISOString(),
            lastMessage: lastMessage ? { ...lastMessage, preview: lastMessage.body } : null,
        };
    }

    api.addRoute('GET /conversations', request => {
        const item = getConversation(request);
        return { items: [item], nextCursor: null, unreadCount: Math.min(1, item.unreadCount) };
    });
    api.addRoute('GET /conversations/:id', getConversation);
    api.addRoute('GET /conversations/:id/messages', ({ query: { cursor = Infinity, limit } }) => ({
        items: messages.filter(message => message.sequence < cursor).slice(-limit),
    }));
    api.addRoute('POST /conversations/:id/messages', ({ user, body }) =>
        storeMessage(user, body.body, body.id),
    );
    api.addRoute('POST /conversations/:id/read', ({ user, body: { sequence } }) => {
        readSequences[user.id] = sequence;
        return { sequence };
    });

    // Socket requests go through api.request, so they fail and wait like any other request.
    const forwardTo = path => (body, token) =>
        api.request({ method: 'POST', url: `/conversations/${id}/${path}`, body, token });
    realtime.requestHandlers['message:send'] = forwardTo('messages');
    realtime.requestHandlers['message:read'] = forwardTo('read');

    return { id, messages, getReadSequence, storeMessage };
}
