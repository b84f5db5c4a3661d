import { selectLanguage } from '../preferences.slice.js';
import { sendRequest } from '../session/authorizedCall.js';
import { refreshProfile, startSession } from '../session/session.thunks.js';

export const requestPasswordCode =
    email =>
    (dispatch, getState, { services }) => {
        const body = {
            email,
            language: selectLanguage(getState(), services.settings.deviceLocale),
        };
        return dispatch(sendRequest({ method: 'POST', url: '/auth/password/code', body }));
    };

export const resetPassword = values => startSession('/auth/password/reset', values);

export const changePassword = body =>
    sendRequest({ method: 'POST', url: '/auth/password/change', body });

export const openCompany = companyId => async dispatch => {
    try {
        await dispatch(sendRequest({ method: 'POST', url: '/auth/company', body: { companyId } }));
    } finally {
        // After a refusal or a lost reply, the stored list of companies is out of date too.
        await dispatch(refreshProfile());
    }
};
