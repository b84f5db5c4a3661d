import { api, cursorPaging } from '../api.js';
import { findLoadedItem } from '../liveUpdates.js';

const CONVERSATION_PAGE_SIZE = 30;
export const MESSAGE_PAGE_SIZE = 40;

function buildMessagesRequest(conversationId, cursor) {
    const params = { cursor, limit: MESSAGE_PAGE_SIZE };
    return { url: `/conversations/${conversationId}/messages`, params };
}

export const chatApi = api.injectEndpoints({
    endpoints: build => ({
        listConversations: build.infiniteQuery({
            infiniteQueryOptions: cursorPaging,
            query: ({ pageParam }) => ({
                url: '/conversations',
                params: { cursor: pageParam, limit: CONVERSATION_PAGE_SIZE },
            }),
            providesTags: [{ type: 'Conversations', id: 'LIST' }],
        }),
        getConversation: build.query({
            query: id => ({ url: `/conversations/${id}` }),
            providesTags: (_result, _error, id) => [{ type: 'Conversations', id }],
        }),
        // Only this page is refetched and kept for offline use. Older messages never change.
        listLatestMessages: build.query({
            query: conversationId => buildMessagesRequest(conversationId),
            transformResponse: page => ({ messages: page.items }),
            providesTags: (_result, _error, id) => [{ type: 'Messages', id }],
        }),
        // A mutation, because its reply belongs to the open screen and must not enter the cache.
        loadOlderMessages: build.mutation({
            query: ({ conversationId, cursor }) => buildMessagesRequest(conversationId, cursor),
        }),
        createConversation: build.mutation({
            query: body => ({ method: 'POST', url: '/conversations', body }),
            invalidatesTags: ['Conversations'],
        }),
        renameGroup: build.mutation({
            query: ({ id, ...body }) => ({ method: 'PATCH', url: `/conversations/${id}`, body }),
            invalidatesTags: ['Conversations'],
        }),
        addGroupMembers: build.mutation({
            query: ({ id, ...body }) => ({
                method: 'POST',
                url: `/conversations/${id}/members`,
                body,
            }),
            invalidatesTags: ['Conversations'],
        }),
        leaveGroup: build.mutation({
            query: id => ({ method: 'POST', url: `/conversations/${id}/leave` }),
            invalidatesTags: ['Conversations', 'Messages', 'Notifications'],
        }),
    }),
});

const selectChatList = chatApi.endpoints.listConversations.select();

/** Returns the conversation's row of the chat list, if it is loaded. */
export function selectConversationSummary(state, conversationId) {
    const list = selectChatList(state).data;
    return list && findLoadedItem(list, item => item.id === conversationId);
}
