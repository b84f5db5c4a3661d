import { findLoadedItem, moveItemToTop, patchOrInvalidate } from '../liveUpdates.js';
import { markLoadedItemsRead } from './notifications.api.js';

const INBOX_QUERY = { endpointName: 'listNotifications', tags: ['Notifications'] };

function findConversationItem(inbox, conversationId) {
    return findLoadedItem(
        inbox,
        item => item.targetType === 'conversation' && item.targetId === conversationId,
    );
}

/** A message replaces its conversation's item. Any other notification refetches the inbox. */
export const addInboxItem = notification =>
    patchOrInvalidate(INBOX_QUERY, inbox => {
        const item = findConversationItem(inbox, notification.targetId);
        if (item && item.params.sequence < notification.params.sequence) {
            inbox.pages[0].unreadCount += item.read ? 1 : 0;
            moveItemToTop(inbox, Object.assign(item, notification));
        }
        return item !== undefined;
    });

export const markConversationItemRead = ({ conversationId, sequence }) =>
    patchOrInvalidate(INBOX_QUERY, inbox => {
        const item = findConversationItem(inbox, conversationId);
        if (!item) {
            // The item needs a refetch only if it can be among unread items that are not loaded.
            const unreadItems = inbox.pages.flatMap(page => page.items).filter(({ read }) => !read);
            return unreadItems.length === inbox.pages[0].unreadCount;
        }
        if (item.params.sequence <= sequence) {
            markLoadedItemsRead(inbox, ({ id }) => id === item.id);
        }
        return true;
    });
