import { selectIsOnline } from '../device.slice.js';
import { callWithToken, sendRequest } from '../session/authorizedCall.js';

const HTTP_PATHS_BY_EVENT = { 'message:send': 'messages', 'message:read': 'read' };

/** Sends a chat event over the socket or, while that is down, to its HTTP equivalent. */
export const sendChatEvent =
    (eventName, payload) =>
    (dispatch, getState, { services: { realtime } }) => {
        // After a loss of connectivity, the socket counts as connected until its heartbeat times out.
        if (realtime.isConnected() && selectIsOnline(getState())) {
            return dispatch(callWithToken(() => realtime.request(eventName, payload)));
        }
        const { conversationId, ...body } = payload;
        const url = `/conversations/${conversationId}/${HTTP_PATHS_BY_EVENT[eventName]}`;
        return dispatch(sendRequest({ method: 'POST', url, body }));
    };
