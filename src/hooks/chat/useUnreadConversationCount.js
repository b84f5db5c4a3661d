import { chatApi } from '../../store/chat/chat.api.js';
import { useCachedPages } from '../useCachedQuery.js';

export function useUnreadConversationCount() {
    return useCachedPages(chatApi.endpoints.listConversations).firstPage?.unreadCount ?? 0;
}
