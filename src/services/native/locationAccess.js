// What differs between the platforms: the permission, its precision, and the cause of a
// POSITION_UNAVAILABLE error.
import Geolocation from 'react-native-geolocation-service';
import {
    PERMISSIONS,
    RESULTS,
    check,
    checkLocationAccuracy,
    checkMultiple,
    requestMultiple,
} from 'react-native-permissions';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
// Android 12 and later ignore a request for fine location that omits coarse location.
const ANDROID_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

const isAnyGranted = results => Object.values(results).includes(RESULTS.GRANTED);

export const androidLocationAccess = {
    // Android reveals a permanent denial only in the result of a request, which then shows no prompt.
    getPermission: async () =>
        isAnyGranted(await checkMultiple(ANDROID_PERMISSIONS)) ? 'granted' : 'requestable',
    requestPermission: async () =>
        isAnyGranted(await requestMultiple(ANDROID_PERMISSIONS)) ? 'granted' : 'denied',
    isPrecise: async () => (await check(ACCESS_FINE_LOCATION)) === RESULTS.GRANTED,
    // The library reports POSITION_UNAVAILABLE only when the location providers are disabled.
    getUnavailableStatus: async () => 'disabled',
};

async function requestIosPermission() {
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'restricted' ? 'denied' : authorization;
}

async function getIosPermission() {
    // RESULTS.DENIED means undetermined. In any other state a request shows no prompt, and unlike
    // check() it distinguishes a denial from disabled Location Services.
    const isUndetermined = (await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === RESULTS.DENIED;
    return isUndetermined ? 'requestable' : requestIosPermission();
}

export const iosLocationAccess = {
    getPermission: getIosPermission,
    requestPermission: requestIosPermission,
    isPrecise: async () => (await checkLocationAccuracy()) === 'full',
    getUnavailableStatus: async () =>
        (await getIosPermission()) === 'disabled' ? 'disabled' : 'unavailable',
};
