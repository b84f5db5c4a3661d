import { isAnyOf } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { sessionEnded, sessionStarted, syncRequested } from '../actions.js';
import { TAG_TYPES, api } from '../api.js';
import { connectivityChanged, foregroundChanged } from '../device.slice.js';
import { languageSelected } from '../preferences.slice.js';
import { selectEmployeeId, selectToken, sessionSlice } from './session.slice.js';
import { syncProfile } from './session.thunks.js';

function hasEmployeeSignedIn(_action, state, previousState) {
    const employeeId = selectEmployeeId(state);
    return employeeId !== null && employeeId !== selectEmployeeId(previousState);
}

function hasDeviceResumed(action, state, previousState) {
    const isDeviceChange = isAnyOf(connectivityChanged, foregroundChanged)(action);
    return isDeviceChange && action.payload && state.device !== previousState.device;
}

/** Ties the socket, the caches and synchronisation to the life of the session. */
function registerEffects({ dispatch, getState, startListening, services }) {
    const { files, lifecycle, realtime } = services;

    function connectAndSync() {
        if (selectEmployeeId(getState()) && !realtime.isConnected()) {
            realtime.connect(selectToken(getState()));
        }
        if (selectToken(getState())) {
            dispatch(syncRequested());
        }
    }

    startListening({
        type: REMEMBER_REHYDRATED,
        effect: async () => {
            lifecycle.subscribeToConnectivity(isOnline => dispatch(connectivityChanged(isOnline)));
            lifecycle.subscribeToForeground(isActive => dispatch(foregroundChanged(isActive)));
            if (!selectToken(getState())) {
                // Completes a sign-out that was interrupted before the files were removed.
                await files.clear();
            }
        },
    });
    startListening({ predicate: hasEmployeeSignedIn, effect: () => dispatch(sessionStarted()) });
    startListening({ actionCreator: sessionStarted, effect: connectAndSync });
    startListening({ predicate: hasDeviceResumed, effect: connectAndSync });
    startListening({
        actionCreator: syncRequested,
        effect: () => dispatch(api.util.invalidateTags(TAG_TYPES)),
    });
    startListening({
        matcher: isAnyOf(syncRequested, languageSelected),
        effect: () => selectToken(getState()) && dispatch(syncProfile()),
    });
    startListening({
        actionCreator: sessionEnded,
        effect: async () => {
            realtime.disconnect();
            dispatch(api.util.resetApiState());
            await files.clear();
        },
    });

    realtime.subscribe('connected', () => dispatch(syncRequested()));
    realtime.subscribe('refused', () => dispatch(syncProfile()));
    realtime.subscribe('data:changed', ({ tags }) => dispatch(api.util.invalidateTags(tags)));
}

export const sessionFeature = { slices: [sessionSlice], registerEffects };
