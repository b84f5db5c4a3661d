import { HOUR_MS, MINUTE_MS } from '@noonbell/domain/dates.js';
import { recordClockAction } from '../../../src/store/clock/clock.thunks.js';
import { flushPendingWork, restartStore, startStore } from '../../support/app/startStore.js';
import { LOCATION_FIX, createFakeLocation } from '../../support/deviceFakes.js';
import { createFakeServices } from '../../support/fakeServices.js';

const waitForever = () => new Promise(() => {});
const resolveAfter = (delayMs, value) =>
    new Promise(resolve => setTimeout(resolve, delayMs, value));

async function startClockIn(locationOverrides) {
    const services = createFakeServices({
        location: { ...createFakeLocation(), ...locationOverrides },
    });
    const store = await startStore(services, services.api.users.employee);
    const tappedAt = new Date().toISOString();
    store.dispatch(recordClockAction('in', async () => {}));
    await flushPendingWork();
    return { ...services, store, tappedAt };
}

async function waitForStoredEvent({ api }) {
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    return api.listClockEvents(api.users.employee)[0];
}

test.each(['approximate', 'mocked'])(
    'a fix that is %s is stored and labelled',
    async locationStatus => {
        const fix = { ...LOCATION_FIX, locationStatus };

        const phone = await startClockIn({ readPosition: async () => fix });

        expect(await waitForStoredEvent(phone)).toMatchObject(fix);
    },
);

test.each([
    ['permission is denied', { getPermission: async () => 'denied' }, 'denied'],
    [
        'the prompt is refused',
        { getPermission: async () => 'requestable', requestPermission: async () => 'requestable' },
        'denied',
    ],
    [
        'the prompt is never answered',
        { getPermission: async () => 'requestable', requestPermission: waitForever },
        'timeout',
    ],
    [
        'location is switched off',
        { readPosition: async () => ({ locationStatus: 'disabled' }) },
        'disabled',
    ],
    ['the library never calls back', { readPosition: waitForever }, 'timeout'],
    [
        'the fix arrives after the watchdog',
        { readPosition: () => resolveAfter(11_000, LOCATION_FIX) },
        'timeout',
    ],
    [
        'the library throws',
        { readPosition: () => Promise.reject(new Error('Crash')) },
        'unavailable',
    ],
    [
        'the fix is invalid',
        { readPosition: async () => ({ ...LOCATION_FIX, accuracyM: -1 }) },
        'unavailable',
    ],
])(
    'when %s, the event is saved without a location',
    async (_description, overrides, locationStatus) => {
        const phone = await startClockIn(overrides);

        expect(await waitForStoredEvent(phone)).toMatchObject({ lat: null, locationStatus });
    },
);

test('a fix that arrives after the app was suspended is not attached', async () => {
    async function readPosition() {
        jest.setSystemTime(Date.now() + HOUR_MS);
        return LOCATION_FIX;
    }

    const phone = await startClockIn({ readPosition });

    expect(await waitForStoredEvent(phone)).toMatchObject({ lat: null, at: phone.tappedAt });
});

test('when the app is killed before the fix, the event is sent without a later one', async () => {
    const phone = await startClockIn({ readPosition: waitForever });

    await restartStore(phone);

    expect(await waitForStoredEvent(phone)).toMatchObject({
        lat: null,
        locationStatus: 'interrupted',
    });
});

test('time spent at the permission prompt does not delay the event', async () => {
    const phone = await startClockIn({
        getPermission: async () => 'requestable',
        requestPermission: () => resolveAfter(40_000, 'granted'),
    });

    expect(await waitForStoredEvent(phone)).toMatchObject({ at: phone.tappedAt, ...LOCATION_FIX });
});

test('location is read once per clock action, even when sending is retried', async () => {
    const readPosition = jest.fn(() => resolveAfter(1000, LOCATION_FIX));
    const phone = await startClockIn({ readPosition });
    phone.api.injectFault('POST /clock-events', { isReplyLost: true });

    await waitForStoredEvent(phone);

    expect(readPosition).toHaveBeenCalledTimes(1);
});
