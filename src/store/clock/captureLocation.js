import { locationFixSchema } from '@noonbell/domain/schemas/clock.js';
import { LOCATION_TIMEOUT_MS } from '../../config/constants.js';
import { resolveWithTimeout } from '../../utils/async.js';
import { locationExplained, selectHasSeenLocationExplanation } from '../preferences.slice.js';

const PERMISSION_TIMEOUT_MS = 60_000;
// Covers a position request that never calls back.
const WATCHDOG_TIMEOUT_MS = LOCATION_TIMEOUT_MS + 2000;

/**
 * Returns the result of operation, or null after timeoutMs. Elapsed time is checked too, because
 * timers pause while the app is in the background and a late result belongs to another place.
 */
async function runWithDeadline(operation, timeoutMs, clock) {
    const startedAtMs = clock.now();
    const result = await resolveWithTimeout(operation(), timeoutMs, null);
    return clock.now() - startedAtMs > timeoutMs ? null : result;
}

const obtainPermission =
    explainLocation =>
    async (dispatch, getState, { services }) => {
        const permission = await services.location.getPermission();
        if (permission !== 'requestable') {
            return permission;
        }
        if (!selectHasSeenLocationExplanation(getState())) {
            await explainLocation();
            dispatch(locationExplained());
        }
        const promptResult = await services.location.requestPermission();
        return promptResult === 'requestable' ? 'denied' : promptResult;
    };

/** Returns a fix, or {locationStatus} with the reason for having none. It never rejects. */
export const captureLocation =
    explainLocation =>
    async (dispatch, _getState, { services: { clock, location } }) => {
        try {
            const requestPermission = () => dispatch(obtainPermission(explainLocation));
            const permission = await runWithDeadline(
                requestPermission,
                PERMISSION_TIMEOUT_MS,
                clock,
            );
            if (permission !== 'granted') {
                return { locationStatus: permission ?? 'timeout' };
            }
            const position = await runWithDeadline(
                location.readPosition,
                WATCHDOG_TIMEOUT_MS,
                clock,
            );
            if (position === null) {
                return { locationStatus: 'timeout' };
            }
            // The server would refuse an invalid fix forever, which would block the queue.
            return 'lat' in position ? locationFixSchema.parse(position) : position;
        } catch {
            return { locationStatus: 'unavailable' };
        }
    };
