import { STORAGE_KEY_PREFIX } from '../../config/constants.js';
import { sendRequest } from '../session/authorizedCall.js';
import { selectToken } from '../session/session.slice.js';
import { startSession } from '../session/session.thunks.js';
import { computeCodeChallenge, generateCodeVerifier } from './pkce.js';
import {
    selectIsRedeemingSso,
    ssoEmployeeNotFound,
    ssoFailed,
    ssoOutcomeCleared,
    ssoRedemptionStarted,
} from './sso.slice.js';

const VERIFIER_STORAGE_KEY = `${STORAGE_KEY_PREFIX}ssoVerifier`;
const REDIRECT_PATTERN = /\/sso\?(?:code=([\w-]+)|error=(\w+))/;

/** Opens the provider of companyName in the system browser. */
export const startSso =
    ({ companyName }) =>
    async (dispatch, _getState, { services }) => {
        dispatch(ssoOutcomeCleared());
        const codeVerifier = generateCodeVerifier();
        const body = { companyName, codeChallenge: computeCodeChallenge(codeVerifier) };
        const reply = await dispatch(sendRequest({ method: 'POST', url: '/auth/sso/start', body }));
        // The system may kill the app while the browser is in the foreground.
        await services.storage.setItem(VERIFIER_STORAGE_KEY, codeVerifier);
        await services.ssoBrowser.open(reply.authorizationUrl);
    };

const redeemSsoCode =
    body =>
    async (dispatch, _getState, { services }) => {
        dispatch(ssoRedemptionStarted());
        try {
            // Removed first, because Android delivers the launch link again on a later start.
            await services.storage.removeItem(VERIFIER_STORAGE_KEY);
            await dispatch(startSession('/auth/sso/token', body));
        } catch (error) {
            dispatch(
                error.code === 'sso_not_linked'
                    ? ssoEmployeeNotFound(error.body.email)
                    : ssoFailed({ code: error.code, body: error.body }),
            );
        }
    };

/** Handles a deep link. It is ignored unless this phone has an SSO sign-in in progress. */
export const handleSsoRedirect =
    url =>
    async (dispatch, getState, { services }) => {
        const match = url?.match(REDIRECT_PATTERN);
        if (!match) {
            return;
        }
        const codeVerifier = await services.storage.getItem(VERIFIER_STORAGE_KEY);
        if (!codeVerifier || selectToken(getState()) || selectIsRedeemingSso(getState())) {
            return;
        }
        const [, code, errorCode] = match;
        await dispatch(
            code ? redeemSsoCode({ code, codeVerifier }) : ssoFailed({ code: errorCode }),
        );
    };
