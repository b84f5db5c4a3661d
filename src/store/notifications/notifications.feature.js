import { sessionEnded, sessionStarted } from '../actions.js';
import { TAG_TYPES, api } from '../api.js';
import { selectToken } from '../session/session.slice.js';
import { addInboxItem } from './inboxUpdates.js';

function registerEffects({ dispatch, getState, startListening, services: { push, realtime } }) {
    startListening({
        actionCreator: sessionStarted,
        effect: () => push.register(selectToken(getState())),
    });
    startListening({ actionCreator: sessionEnded, effect: () => push.register(null) });

    realtime.subscribe('notification:new', notification => dispatch(addInboxItem(notification)));
    push.onNotification(() => {
        // A polled alert means that the socket events of its cause were missed too.
        if (!realtime.isConnected()) {
            dispatch(api.util.invalidateTags(TAG_TYPES));
        }
    });
}

export const notificationsFeature = { slices: [], registerEffects };
