import { createSerialExecutor } from '../../utils/async.js';
import { sessionStarted, syncRequested } from '../actions.js';
import { createDurableList } from '../durableList.js';
import { chatSlice } from './chat.slice.js';
import { applyReadPosition } from './chatUpdates.js';
import { outboxSlice } from './outbox.slice.js';
import { loadOutbox, receiveMessage } from './outbox.thunks.js';
import { sendPendingReads } from './read.thunks.js';

const OUTBOX_FORMAT_VERSION = 1;

function registerEffects({ dispatch, startListening, services: { realtime } }) {
    startListening({ actionCreator: sessionStarted, effect: () => dispatch(loadOutbox()) });
    startListening({ actionCreator: syncRequested, effect: () => dispatch(sendPendingReads()) });

    realtime.subscribe('message:new', message => dispatch(receiveMessage(message)));
    realtime.subscribe('message:read', position => dispatch(applyReadPosition(position)));
}

export const chatFeature = {
    slices: [chatSlice, outboxSlice],
    createExtra: ({ services: { storage } }) => ({
        updateStoredOutbox: createDurableList({
            storage,
            name: 'chatOutbox',
            version: OUTBOX_FORMAT_VERSION,
        }),
        sendMessagesSerially: createSerialExecutor(),
        sendReadsSerially: createSerialExecutor(),
    }),
    registerEffects,
};
