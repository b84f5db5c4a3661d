import { getMessagePreview, mergeMessages } from '@noonbell/domain/chat.js';
import { findLoadedItem, moveItemToTop, patchOrInvalidate } from '../liveUpdates.js';
import { markConversationItemRead } from '../notifications/inboxUpdates.js';
import { selectEmployeeId } from '../session/session.slice.js';
import { MESSAGE_PAGE_SIZE } from './chat.api.js';

/** Calls updateRow(row, list) with the conversation's row of the chat list, then recounts it. */
function patchListRow(conversationId, updateRow) {
    const query = {
        endpointName: 'listConversations',
        tags: [{ type: 'Conversations', id: 'LIST' }],
    };
    return patchOrInvalidate(query, list => {
        const row = findLoadedItem(list, item => item.id === conversationId);
        if (!row) {
            return false;
        }
        const wasUnread = row.unreadCount > 0;
        updateRow(row, list);
        row.unreadCount = Math.max(0, (row.lastMessage?.sequence ?? 0) - row.lastReadSequence);
        list.pages[0].unreadCount += Number(row.unreadCount > 0) - Number(wasUnread);
        return true;
    });
}

function setLastMessage({ conversationId, sequence, senderId, senderName, body, createdAt }) {
    return patchListRow(conversationId, (row, list) => {
        if (sequence > (row.lastMessage?.sequence ?? 0)) {
            row.lastMessage = { sequence, senderId, senderName, preview: getMessagePreview(body) };
            row.lastActivityAt = createdAt;
            moveItemToTop(list, row);
        }
    });
}

/** A gap in the sequence means that an event was missed, and refetches the page. */
function appendToLatestPage(message) {
    const id = message.conversationId;
    const query = {
        endpointName: 'listLatestMessages',
        args: id,
        tags: [{ type: 'Messages', id }],
    };
    return patchOrInvalidate(query, page => {
        // An own message arrives twice: as the broadcast and as the acknowledgement.
        if (!page.messages.some(loaded => loaded.id === message.id)) {
            page.messages = mergeMessages(page.messages, [message]).slice(-MESSAGE_PAGE_SIZE);
        }
        const { messages } = page;
        const firstSequence = Math.max(1, messages.at(-1).sequence - MESSAGE_PAGE_SIZE + 1);
        return messages.every(({ sequence }, index) => sequence === firstSequence + index);
    });
}

function advanceMemberPosition({ conversationId: id, employeeId, sequence }) {
    const query = {
        endpointName: 'getConversation',
        args: id,
        tags: [{ type: 'Conversations', id }],
    };
    return patchOrInvalidate(query, ({ members }) => {
        const member = members.find(candidate => candidate.id === employeeId);
        if (member) {
            member.lastReadSequence = Math.max(member.lastReadSequence, sequence);
        }
        return member !== undefined;
    });
}

/** position is {conversationId, employeeId, sequence}. */
export const applyReadPosition = position => (dispatch, getState) => {
    dispatch(advanceMemberPosition(position));
    if (position.employeeId === selectEmployeeId(getState())) {
        dispatch(markConversationItemRead(position));
        dispatch(
            patchListRow(position.conversationId, row => {
                row.lastReadSequence = Math.max(row.lastReadSequence, position.sequence);
            }),
        );
    }
};

/** Resolves once the message is in the conversation's latest page, if that page is loaded. */
export const applyMessage = message => dispatch => {
    const { conversationId, senderId, sequence } = message;
    dispatch(applyReadPosition({ conversationId, employeeId: senderId, sequence }));
    dispatch(setLastMessage(message));
    return dispatch(appendToLatestPage(message));
};
