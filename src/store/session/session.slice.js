import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from '../actions.js';

const initialState = { token: null, profile: null, endReason: null };

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        signedIn: (_state, { payload }) => ({ ...initialState, ...payload }),
        profileReceived(state, { payload }) {
            state.profile = payload;
        },
    },
    extraReducers: builder => {
        builder.addCase(sessionEnded, (_state, { payload }) => ({
            ...initialState,
            endReason: payload.reason,
        }));
    },
    selectors: {
        selectToken: state => state.token,
        selectProfile: state => state.profile,
        selectEmployeeId: state => state.profile?.employee?.id ?? null,
        selectEndReason: state => state.endReason,
    },
});

export const { signedIn, profileReceived } = sessionSlice.actions;
export const { selectToken, selectProfile, selectEmployeeId, selectEndReason } =
    sessionSlice.selectors;
