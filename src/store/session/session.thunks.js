import { profileSchema } from '@noonbell/domain/schemas/people.js';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { sessionEnded } from '../actions.js';
import { selectLanguage } from '../preferences.slice.js';
import { sendRequest } from './authorizedCall.js';
import { profileReceived, selectProfile, selectToken, signedIn } from './session.slice.js';

/** Posts credentials to url, an endpoint that replies with {token}, and starts that session. */
export const startSession =
    (url, credentials) =>
    async (dispatch, _getState, { services }) => {
        const { token } = await dispatch(sendRequest({ method: 'POST', url, body: credentials }));
        const profile = profileSchema.parse(await services.api.request({ url: '/me', token }));
        dispatch(signedIn({ token, profile }));
    };

export const signInWithPassword = credentials => startSession('/auth/login', credentials);

export const refreshProfile = () => async (dispatch, getState) => {
    const profile = profileSchema.parse(await dispatch(sendRequest({ url: '/me' })));
    // Keeping the identity of an unchanged profile avoids rendering every screen again.
    dispatch(profileReceived(copyWithStructuralSharing(selectProfile(getState()), profile)));
};

/** Refreshes the profile and gives the server the app's language, which it uses for mail. */
export const syncProfile =
    () =>
    async (dispatch, getState, { services }) => {
        try {
            await dispatch(refreshProfile());
            const { employee } = selectProfile(getState());
            const language = selectLanguage(getState(), services.settings.deviceLocale);
            if (employee && employee.language !== language) {
                await dispatch(sendRequest({ method: 'PATCH', url: '/me', body: { language } }));
            }
        } catch {
            // The stored profile stays in use, and the next sync repeats both requests.
        }
    };

/** Ends the session on the phone at once. Offline, the server's copy is left to expire. */
export const signOut =
    () =>
    (dispatch, getState, { services }) => {
        const token = selectToken(getState());
        dispatch(sessionEnded({ reason: null }));
        if (token) {
            services.api.request({ method: 'POST', url: '/auth/logout', token }).catch(() => {});
        }
    };
