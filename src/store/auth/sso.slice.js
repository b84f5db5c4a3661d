import { createSlice } from '@reduxjs/toolkit';
import { signedIn } from '../session/session.slice.js';

const initialState = { isRedeeming: false, error: null, unlinkedEmail: null };

/** The outcome of the return from the provider, which can arrive before any screen is open. */
export const ssoSlice = createSlice({
    name: 'sso',
    initialState,
    reducers: {
        ssoRedemptionStarted: () => ({ ...initialState, isRedeeming: true }),
        ssoFailed: (_state, { payload }) => ({ ...initialState, error: payload }),
        ssoEmployeeNotFound: (_state, { payload }) => ({ ...initialState, unlinkedEmail: payload }),
        ssoOutcomeCleared: () => initialState,
    },
    extraReducers: builder => {
        builder.addCase(signedIn, () => initialState);
    },
    selectors: {
        selectIsRedeemingSso: state => state.isRedeeming,
        selectSsoError: state => state.error,
        selectUnlinkedEmail: state => state.unlinkedEmail,
    },
});

export const { ssoRedemptionStarted, ssoFailed, ssoEmployeeNotFound, ssoOutcomeCleared } =
    ssoSlice.actions;
export const { selectIsRedeemingSso, selectSsoError, selectUnlinkedEmail } = ssoSlice.selectors;
