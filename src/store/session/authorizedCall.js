import { ApiError } from '../../services/api.service.js';
import { sessionEnded } from '../actions.js';
import { selectToken } from './session.slice.js';

const END_REASONS_BY_CODE = { session_expired: 'expired', employee_deactivated: 'deactivated' };

/**
 * Calls operation(token) and returns its result. It ends the session when the server says so, and
 * rejects with the code 'session_changed' when the outcome belongs to an earlier session.
 */
export const callWithToken = operation => async (dispatch, getState) => {
    const token = selectToken(getState());
    const assertSameSession = () => {
        if (selectToken(getState()) !== token) {
            throw new ApiError(0, { code: 'session_changed', message: 'The session has changed' });
        }
    };
    try {
        return await operation(token).finally(assertSameSession);
    } catch (error) {
        const reason = END_REASONS_BY_CODE[error.code];
        if (token && reason) {
            dispatch(sessionEnded({ reason }));
        }
        throw error;
    }
};

/** request is {method, url, params, body}. */
export const sendRequest =
    request =>
    (dispatch, _getState, { services }) =>
        dispatch(callWithToken(token => services.api.request({ ...request, token })));
