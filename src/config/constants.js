export const STORAGE_KEY_PREFIX = 'noonbell.';

/** Options of a position request. Both default to infinity in the geolocation libraries. */
export const LOCATION_TIMEOUT_MS = 8000;
export const LOCATION_MAXIMUM_AGE_MS = 10_000;
