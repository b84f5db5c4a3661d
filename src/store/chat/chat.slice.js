import { createSlice } from '@reduxjs/toolkit';

/** drafts and pendingReads (sequences that the server has not confirmed) are keyed by conversation id. */
export const chatSlice = createSlice({
    name: 'chat',
    initialState: { openConversationId: null, drafts: {}, pendingReads: {} },
    reducers: {
        conversationOpened(state, { payload: conversationId }) {
            state.openConversationId = conversationId;
        },
        conversationClosed(state, { payload: conversationId }) {
            if (state.openConversationId === conversationId) {
                state.openConversationId = null;
            }
        },
        draftSaved(state, { payload: { conversationId, text } }) {
            state.drafts[conversationId] = text;
        },
        readQueued(state, { payload: { conversationId, sequence } }) {
            state.pendingReads[conversationId] = sequence;
        },
        readSettled(state, { payload: { conversationId, sequence } }) {
            if (state.pendingReads[conversationId] === sequence) {
                delete state.pendingReads[conversationId];
            }
        },
    },
    selectors: {
        selectOpenConversationId: state => state.openConversationId,
        selectDraft: (state, conversationId) => state.drafts[conversationId] ?? '',
        selectPendingReads: state => state.pendingReads,
    },
});

export const { conversationOpened, conversationClosed, draftSaved, readQueued, readSettled } =
    chatSlice.actions;
export const { selectOpenConversationId, selectDraft, selectPendingReads } = chatSlice.selectors;
