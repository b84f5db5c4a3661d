import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

const adapter = createEntityAdapter();
const { selectAll, selectById } = adapter.getSelectors();

/**
 * Messages that the server has not confirmed: {id, conversationId, senderId, body, createdAt} with
 * `status` ('sending' or 'failed') and the errorCode of the last attempt.
 */
export const outboxSlice = createSlice({
    name: 'chatOutbox',
    initialState: adapter.getInitialState(),
    reducers: {
        outboxLoaded(state, { payload: entries }) {
            adapter.addMany(
                state,
                entries.map(entry => ({ ...entry, status: 'failed' })),
            );
        },
        sendStarted(state, { payload: entry }) {
            adapter.setOne(state, { ...entry, status: 'sending' });
        },
        sendFailed(state, { payload: { id, errorCode } }) {
            adapter.updateOne(state, { id, changes: { status: 'failed', errorCode } });
        },
        entryRemoved: adapter.removeOne,
    },
    selectors: {
        selectUnsentMessage: selectById,
        selectUnsentMessages: createSelector(
            [selectAll, (_state, conversationId) => conversationId],
            (entries, conversationId) =>
                entries.filter(entry => entry.conversationId === conversationId),
        ),
    },
});

export const { outboxLoaded, sendStarted, sendFailed, entryRemoved } = outboxSlice.actions;
export const { selectUnsentMessage, selectUnsentMessages } = outboxSlice.selectors;
