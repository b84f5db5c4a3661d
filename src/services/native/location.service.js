import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { LOCATION_MAXIMUM_AGE_MS, LOCATION_TIMEOUT_MS } from '../../config/constants.js';
import { androidLocationAccess, iosLocationAccess } from './locationAccess.js';

const ACCESS_BY_PLATFORM = { android: androidLocationAccess, ios: iosLocationAccess };

const POSITION_OPTIONS = {
    timeout: LOCATION_TIMEOUT_MS,
    maximumAge: LOCATION_MAXIMUM_AGE_MS,
    // iOS withholds a fix while it tries to reach the requested accuracy, so 'best' times out indoors.
    accuracy: { android: 'high', ios: 'hundredMeters' },
    // Android: use the enabled providers, without a dialog that asks to enable more at every tap.
    showLocationDialog: false,
    forceRequestLocation: true,
};

function getCurrentPosition() {
    return new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS);
    });
}

export function createLocationService(platform) {
    const { getPermission, requestPermission, isPrecise, getUnavailableStatus } =
        ACCESS_BY_PLATFORM[platform];

    async function getFixStatus(position) {
        if (position.mocked) {
            return 'mocked';
        }
        return (await isPrecise()) ? 'precise' : 'approximate';
    }

    async function getFailureStatus(error) {
        switch (error.code) {
            case PositionError.PERMISSION_DENIED:
                return 'denied';
            case PositionError.TIMEOUT:
                return 'timeout';
            case PositionError.POSITION_UNAVAILABLE:
                return getUnavailableStatus();
            default:
                return 'unavailable';
        }
    }

    async function readPosition() {
        try {
            const position = await getCurrentPosition();
            return {
                lat: position.coords.latitude,
                lng: position.coords.longitude,
                accuracyM: position.coords.accuracy,
                locationStatus: await getFixStatus(position),
            };
        } catch (error) {
            return { locationStatus: await getFailureStatus(error) };
        }
    }

    return { getPermission, requestPermission, readPosition };
}
