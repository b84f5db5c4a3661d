import { createLocationService } from '../../../src/services/native/location.service.js';
import { simulatePhone } from './fakes/location.js';

jest.mock('react-native-permissions', () => require('./fakes/location.js').permissionsLibrary);
jest.mock(
    'react-native-geolocation-service',
    () => require('./fakes/location.js').geolocationLibrary,
);

function createService(platform, overrides) {
    const phone = simulatePhone({ platform, ...overrides });
    return { phone, location: createLocationService(platform) };
}

const readPosition = (platform, overrides) =>
    createService(platform, overrides).location.readPosition();

describe.each(['android', 'ios'])('on %s', platform => {
    test('checking an undetermined permission shows no prompt', async () => {
        const { phone, location } = createService(platform, { authorization: 'undetermined' });

        expect(await location.getPermission()).toBe('requestable');
        expect(phone.promptCount).toBe(0);
    });

    test.each([
        ['precise', 'granted'],
        ['approximate', 'granted'],
        ['denied', 'denied'],
    ])('the prompt answer "%s" gives the permission "%s"', async (promptAnswer, expected) => {
        const { location } = createService(platform, {
            authorization: 'undetermined',
            promptAnswer,
        });

        expect(await location.requestPermission()).toBe(expected);
    });

    test('an approximate permission is not requested again', async () => {
        const { location } = createService(platform, { authorization: 'approximate' });

        expect(await location.getPermission()).toBe('granted');
    });

    test('a fix has coordinates and accuracy', async () => {
        expect(await readPosition(platform)).toEqual({
            lat: 41.3851,
            lng: 2.1734,
            accuracyM: 12,
            locationStatus: 'precise',
        });
    });

    test('a fix under an approximate permission is labelled', async () => {
        const position = await readPosition(platform, { authorization: 'approximate' });

        expect(position).toMatchObject({ lat: 41.3851, locationStatus: 'approximate' });
    });

    test.each([
        ['denied', { authorization: 'denied' }],
        ['disabled', { isLocationEnabled: false }],
        ['timeout', { errorName: 'TIMEOUT' }],
    ])('a failed reading gives the reason "%s"', async (locationStatus, overrides) => {
        expect(await readPosition(platform, overrides)).toEqual({ locationStatus });
    });

    test('a reading has a timeout of 8 s and a maximum age of 10 s', async () => {
        const { phone, location } = createService(platform);

        await location.readPosition();

        expect(phone.positionOptions).toMatchObject({ timeout: 8000, maximumAge: 10_000 });
    });
});

test('on Android, a fix from a mock provider is labelled even when it is approximate', async () => {
    const position = await readPosition('android', {
        authorization: 'approximate',
        isMocked: true,
    });

    expect(position).toMatchObject({ lat: 41.3851, locationStatus: 'mocked' });
});

test('on Android, an error in Play services gives the reason "unavailable"', async () => {
    const position = await readPosition('android', { errorName: 'PLAY_SERVICE_NOT_AVAILABLE' });

    expect(position).toEqual({ locationStatus: 'unavailable' });
});

test('on iOS, a lack of signal is not reported as disabled location', async () => {
    const position = await readPosition('ios', { errorName: 'POSITION_UNAVAILABLE' });

    expect(position).toEqual({ locationStatus: 'unavailable' });
});

test.each([
    [{ isLocationEnabled: false }, 'disabled'],
    [{ authorization: 'denied' }, 'denied'],
    [{ authorization: 'restricted' }, 'denied'],
])('on iOS, %j gives the permission "%s"', async (overrides, expected) => {
    const { location } = createService('ios', overrides);

    expect(await location.getPermission()).toBe(expected);
});
