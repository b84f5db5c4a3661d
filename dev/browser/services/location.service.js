import { LOCATION_MAXIMUM_AGE_MS, LOCATION_TIMEOUT_MS } from '../../../src/config/constants.js';

const PERMISSIONS_BY_STATE = { granted: 'granted', prompt: 'requestable', denied: 'denied' };
const STATUSES_BY_ERROR_CODE = { 1: 'denied', 2: 'unavailable', 3: 'timeout' };

function readPosition() {
    return new Promise(resolve => {
        navigator.geolocation.getCurrentPosition(
            ({ coords }) =>
                resolve({
                    lat: coords.latitude,
                    lng: coords.longitude,
                    accuracyM: coords.accuracy,
                    locationStatus: 'precise',
                }),
            error => resolve({ locationStatus: STATUSES_BY_ERROR_CODE[error.code] }),
            { timeout: LOCATION_TIMEOUT_MS, maximumAge: LOCATION_MAXIMUM_AGE_MS },
        );
    });
}

async function getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSIONS_BY_STATE[state];
}

// A browser prompts only when a position is requested.
async function requestPermission() {
    const { locationStatus } = await readPosition();
    return locationStatus === 'denied' ? 'denied' : 'granted';
}

export const locationService = { getPermission, requestPermission, readPosition };
