import { mergeLatestPage, mergeMessages } from '@noonbell/domain/chat.js';
import { useState } from 'react';
import { chatApi } from '../../store/chat/chat.api.js';
import { useCachedQuery } from '../useCachedQuery.js';

const NO_MESSAGES = [];

/**
 * Accumulates the latest page, which slides forwards as messages arrive, and the older pages that
 * loadOlder fetches. `query` is the state of the latest page and `messages` is oldest first.
 */
export function useMessageHistory(conversationId) {
    const query = useCachedQuery(chatApi.endpoints.listLatestMessages, conversationId);
    const [loadOlderMessages, olderRequest] = chatApi.useLoadOlderMessagesMutation();
    const latestPage = query.data?.messages ?? NO_MESSAGES;
    const [history, setHistory] = useState({ latestPage, messages: latestPage });
    if (history.latestPage !== latestPage) {
        setHistory({ latestPage, messages: mergeLatestPage(history.messages, latestPage) });
    }
    const { messages } = history;
    const hasOlder = messages[0]?.sequence > 1;

    async function loadOlder() {
        if (!hasOlder || olderRequest.isLoading) {
            return;
        }
        const { data } = await loadOlderMessages({ conversationId, cursor: messages[0].sequence });
        if (data) {
            // The latest page may have jumped ahead during the request, which leaves a gap.
            setHistory(current => ({
                ...current,
                messages: mergeLatestPage(
                    mergeMessages(current.messages, data.items),
                    current.latestPage,
                ),
            }));
        }
    }

    return { query, messages, hasOlder, hasOlderFailed: olderRequest.isError, loadOlder };
}
