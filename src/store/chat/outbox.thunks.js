import { toIsoString } from '@noonbell/domain/dates.js';
import { v4 as generateId } from 'uuid';
import { createNetworkError } from '../../services/api.service.js';
import { selectServerOffsetMs } from '../clock/snapshot.slice.js';
import { selectEmployeeId } from '../session/session.slice.js';
import { sendChatEvent } from './chatRequest.js';
import { applyMessage } from './chatUpdates.js';
import {
    entryRemoved,
    outboxLoaded,
    selectUnsentMessage,
    sendFailed,
    sendStarted,
} from './outbox.slice.js';

export const loadOutbox =
    () =>
    async (dispatch, getState, { updateStoredOutbox }) => {
        const ownerId = selectEmployeeId(getState());
        // A list that cannot be read stays in storage, and is read again at the next start.
        const entries = await updateStoredOutbox(ownerId, stored => stored).catch(() => []);
        if (selectEmployeeId(getState()) === ownerId) {
            dispatch(outboxLoaded(entries));
        }
    };

export const removeUnsentMessage =
    ({ id, senderId }) =>
    async (dispatch, _getState, { updateStoredOutbox }) => {
        dispatch(entryRemoved(id));
        try {
            await updateStoredOutbox(senderId, entries => entries.filter(entry => entry.id !== id));
        } catch {
            // The entry returns after a restart. Its id keeps a retry from storing it twice.
        }
    };

/** Shows a stored message. It replaces the unsent copy, even when the acknowledgement was lost. */
export const receiveMessage = message => async (dispatch, getState) => {
    await dispatch(applyMessage(message));
    if (selectUnsentMessage(getState(), message.id)) {
        await dispatch(removeUnsentMessage(message));
    }
};

const transmitEntry =
    ({ id, conversationId, senderId, body }) =>
    async (dispatch, getState) => {
        if (selectEmployeeId(getState()) !== senderId) {
            return;
        }
        const message = await dispatch(sendChatEvent('message:send', { id, conversationId, body }));
        if (message.id !== id) {
            throw createNetworkError(`Reply does not name message ${id}`);
        }
        dispatch(receiveMessage(message));
    };

/** Shows the message, stores it, then sends it after those before it. It never rejects. */
export const sendUnsentMessage =
    ({ id, conversationId, senderId, body, createdAt }) =>
    async (dispatch, _getState, { updateStoredOutbox, sendMessagesSerially }) => {
        const entry = { id, conversationId, senderId, body, createdAt };
        const addEntry = entries =>
            entries.some(stored => stored.id === id) ? entries : [...entries, entry];
        dispatch(sendStarted(entry));
        const isStored = await updateStoredOutbox(senderId, addEntry).then(
            () => true,
            () => false,
        );
        try {
            await sendMessagesSerially(() => dispatch(transmitEntry(entry)));
        } catch (error) {
            dispatch(sendFailed({ id, errorCode: isStored ? error.code : 'message_not_saved' }));
        }
    };

export const sendMessage =
    ({ conversationId, body }) =>
    (dispatch, getState, { services }) => {
        const senderId = selectEmployeeId(getState());
        const createdAt = toIsoString(services.clock.now() + selectServerOffsetMs(getState()));
        return dispatch(
            sendUnsentMessage({ id: generateId(), conversationId, senderId, body, createdAt }),
        );
    };
