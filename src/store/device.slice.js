import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

export const deviceSlice = createSlice({
    name: 'device',
    initialState: { isRestored: false, isOnline: true, isForeground: true },
    reducers: {
        connectivityChanged(state, { payload }) {
            state.isOnline = payload;
        },
        foregroundChanged(state, { payload }) {
            state.isForeground = payload;
        },
    },
    extraReducers: builder => {
        builder.addCase(REMEMBER_REHYDRATED, state => {
            state.isRestored = true;
        });
    },
    selectors: {
        selectIsRestored: state => state.isRestored,
        selectIsOnline: state => state.isOnline,
        selectIsForeground: state => state.isForeground,
    },
});

export const { connectivityChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsRestored, selectIsOnline, selectIsForeground } = deviceSlice.selectors;
