import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import { STORAGE_KEY_PREFIX } from '../config/constants.js';
import { sessionEnded } from './actions.js';
import { api } from './api.js';
import { attendanceFeature } from './attendance/attendance.feature.js';
import { authFeature } from './auth/auth.feature.js';
import { cacheSlice } from './cache.slice.js';
import { chatFeature } from './chat/chat.feature.js';
import { clockFeature } from './clock/clock.feature.js';
import { clockSnapshotSlice } from './clock/snapshot.slice.js';
import { deviceSlice } from './device.slice.js';
import { documentsFeature } from './documents/documents.feature.js';
import { notificationsFeature } from './notifications/notifications.feature.js';
import { preferencesSlice } from './preferences.slice.js';
import { sessionFeature } from './session/session.feature.js';
import { sessionSlice } from './session/session.slice.js';
import { tasksFeature } from './tasks/tasks.feature.js';

const PERSISTED_SLICES = [sessionSlice, preferencesSlice, clockSnapshotSlice, cacheSlice];

/**
 * A feature has `slices`, `registerEffects({dispatch, getState, startListening, ...extra})` and
 * optionally `createExtra({dispatch, services})`, whose result joins the third thunk parameter.
 */
const FEATURES = [
    sessionFeature,
    authFeature,
    attendanceFeature,
    clockFeature,
    chatFeature,
    documentsFeature,
    notificationsFeature,
    tasksFeature,
];

const combinedReducer = combineSlices(
    api,
    cacheSlice,
    deviceSlice,
    preferencesSlice,
    ...FEATURES.flatMap(feature => feature.slices),
);

// Every slice is reset by default, so a new one cannot carry data over to the next person.
function reduceRootState(state, action) {
    if (sessionEnded.match(action)) {
        return combinedReducer({ device: state.device, preferences: state.preferences }, action);
    }
    return combinedReducer(state, action);
}

export function createAppStore(services) {
    const dispatch = action => store.dispatch(action);
    const featureExtras = FEATURES.map(feature => feature.createExtra?.({ dispatch, services }));
    const extra = Object.assign({ services }, ...featureExtras);
    const { middleware, startListening } = createListenerMiddleware();
    const persistedKeys = PERSISTED_SLICES.map(slice => slice.name);

    const store = configureStore({
        reducer: rememberReducer(reduceRootState),
        middleware: getDefaults =>
            getDefaults({
                thunk: { extraArgument: extra },
                // Both checks walk the whole state on each action, which is slow with long lists.
                immutableCheck: false,
                serializableCheck: false,
            })
                .prepend(middleware)
                .concat(api.middleware),
        // Prepended, so that the rehydration action passes through the middleware.
        enhancers: getDefaults =>
            getDefaults().prepend(
                rememberEnhancer(services.storage, persistedKeys, { prefix: STORAGE_KEY_PREFIX }),
            ),
    });

    for (const feature of FEATURES) {
        feature.registerEffects({ ...extra, dispatch, getState: store.getState, startListening });
    }
    return store;
}
