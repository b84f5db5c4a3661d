import { sessionEnded, sessionStarted, syncRequested } from '../actions.js';
import { api } from '../api.js';
import { selectEmployeeId } from '../session/session.slice.js';
import { fetchClockSnapshot, syncClock } from './clock.thunks.js';
import { clockQueueSlice, queueLoadFailed } from './queue.slice.js';
import { createQueueStorage, loadQueue } from './queueStorage.js';
import { createClockSender } from './sender.js';
import { clockSnapshotSlice, selectSnapshot } from './snapshot.slice.js';

function registerEffects({ dispatch, getState, startListening, services, clockSender }) {
    startListening({
        actionCreator: sessionStarted,
        // The sender loads the queue too, but it may be waiting for a reply to the previous person.
        effect: () =>
            dispatch(loadQueue(selectEmployeeId(getState()))).catch(() =>
                dispatch(queueLoadFailed()),
            ),
    });
    startListening({
        actionCreator: syncRequested,
        effect: () => selectEmployeeId(getState()) && dispatch(syncClock()),
    });
    startListening({ actionCreator: sessionEnded, effect: clockSender.cancelRetry });

    services.realtime.subscribe('attendance:changed', async ({ employeeId, revision }) => {
        if (employeeId !== selectEmployeeId(getState())) {
            return;
        }
        // When this phone caused the event, the reply in progress carries the same revision.
        await clockSender.flush();
        if (revision > (selectSnapshot(getState())?.revision ?? 0)) {
            dispatch(fetchClockSnapshot());
            dispatch(api.util.invalidateTags(['WorkDays']));
        }
    });
}

export const clockFeature = {
    slices: [clockSnapshotSlice, clockQueueSlice],
    createExtra: ({ dispatch, services }) => ({
        updateStoredQueue: createQueueStorage(services.storage),
        clockSender: createClockSender(dispatch),
    }),
    registerEffects,
};
