import { selectEmployeeId } from '../session/session.slice.js';
import { selectConversationSummary } from './chat.api.js';
import { readQueued, readSettled, selectPendingReads } from './chat.slice.js';
import { sendChatEvent } from './chatRequest.js';
import { applyReadPosition } from './chatUpdates.js';

const sendPendingRead = conversationId => async (dispatch, getState) => {
    const sequence = selectPendingReads(getState())[conversationId];
    if (sequence === undefined) {
        return;
    }
    try {
        await dispatch(sendChatEvent('message:read', { conversationId, sequence }));
        const employeeId = selectEmployeeId(getState());
        dispatch(readSettled({ conversationId, sequence }));
        // A refetch that was answered before the server had this position has replaced the first patch.
        dispatch(applyReadPosition({ conversationId, employeeId, sequence }));
    } catch (error) {
        // After any other failure, the position stays pending until the next sync.
        if (error.code === 'not_found') {
            dispatch(readSettled({ conversationId, sequence }));
        }
    }
};

/** Requests run one at a time, so the positions of a burst of messages collapse into the latest. */
export const sendPendingReads =
    () =>
    (dispatch, getState, { sendReadsSerially }) => {
        for (const conversationId of Object.keys(selectPendingReads(getState()))) {
            sendReadsSerially(() => dispatch(sendPendingRead(conversationId)));
        }
    };

export const markConversationRead = position => (dispatch, getState) => {
    const summary = selectConversationSummary(getState(), position.conversationId);
    if (summary && summary.lastReadSequence >= position.sequence) {
        return;
    }
    dispatch(readQueued(position));
    dispatch(applyReadPosition({ ...position, employeeId: selectEmployeeId(getState()) }));
    dispatch(sendPendingReads());
};
