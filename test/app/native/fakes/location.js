// react-native-permissions and react-native-geolocation-service on one simulated phone.
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

const IOS_RESULTS_BY_AUTHORIZATION = {
    undetermined: 'denied',
    denied: 'blocked',
    restricted: 'unavailable',
    precise: 'granted',
    approximate: 'granted',
};

const PositionError = {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
    PLAY_SERVICE_NOT_AVAILABLE: 4,
    SETTINGS_NOT_SATISFIED: 5,
    INTERNAL_ERROR: -1,
};

let phone;

/** `authorization` and `promptAnswer` are keys of IOS_RESULTS_BY_AUTHORIZATION. */
export function simulatePhone(overrides) {
    phone = {
        authorization: 'precise',
        promptAnswer: 'precise',
        isLocationEnabled: true,
        isMocked: false,
        errorName: null,
        promptCount: 0,
        positionOptions: null,
        ...overrides,
    };
    return phone;
}

const isAuthorized = () => ['precise', 'approximate'].includes(phone.authorization);

function promptIfUndetermined() {
    if (phone.authorization === 'undetermined') {
        phone.promptCount += 1;
        phone.authorization = phone.promptAnswer;
    }
}

function getResult(permission) {
    if (permission === WHEN_IN_USE) {
        // With Location Services off, iOS reports every app as denied.
        return IOS_RESULTS_BY_AUTHORIZATION[
            phone.isLocationEnabled ? phone.authorization : 'denied'
        ];
    }
    const isGranted = permission === FINE ? phone.authorization === 'precise' : isAuthorized();
    return isGranted ? 'granted' : 'denied';
}

const getResults = names => Object.fromEntries(names.map(name => [name, getResult(name)]));

export const permissionsLibrary = {
    PERMISSIONS: {
        ANDROID: { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE },
        IOS: { LOCATION_WHEN_IN_USE: WHEN_IN_USE },
    },
    RESULTS: { GRANTED: 'granted', DENIED: 'denied' },
    check: async permission => getResult(permission),
    checkMultiple: async permissions => getResults(permissions),
    checkLocationAccuracy: async () => (phone.authorization === 'precise' ? 'full' : 'reduced'),
    async requestMultiple(permissions) {
        if (permissions.includes(COARSE)) {
            promptIfUndetermined();
        }
        return getResults(permissions);
    },
};

async function requestAuthorization() {
    if (phone.platform !== 'ios') {
        throw new Error('requestAuthorization is only for iOS');
    }
    if (!phone.isLocationEnabled) {
        return 'disabled';
    }
    promptIfUndetermined();
    return isAuthorized() ? 'granted' : phone.authorization;
}

function getCurrentPosition(onSuccess, onError, options) {
    phone.positionOptions = options;
    if (!isAuthorized()) {
        onError({ code: PositionError.PERMISSION_DENIED });
    } else if (!phone.isLocationEnabled) {
        onError({ code: PositionError.POSITION_UNAVAILABLE });
    } else if (phone.errorName) {
        onError({ code: PositionError[phone.errorName] });
    } else {
        const coords = { latitude: 41.3851, longitude: 2.1734, accuracy: 12 };
        onSuccess(phone.platform === 'android' ? { coords, mocked: phone.isMocked } : { coords });
    }
}

export const geolocationLibrary = {
    __esModule: true,
    default: { requestAuthorization, getCurrentPosition },
    PositionError,
};
