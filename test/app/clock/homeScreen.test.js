import { HOUR_MS, MINUTE_MS } from '@noonbell/domain/dates.js';
import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

async function skipTime(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    await advanceTime(1000);
}

async function renderWithConflict() {
    const { api, lifecycle } = await renderApp();
    api.isOffline = true;
    act(() => lifecycle.setOnline(false));
    await pressControl('Clock in');
    api.recordClockAction(api.users.employee, 'in');
    api.isOffline = false;
    await advanceTime(MINUTE_MS);
}

test('Off offers only Clock in', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
    expect(
        screen.queryByRole('button', { name: /^(Start break|End break|Clock out)$/ }),
    ).toBeNull();
});

test('On break offers End break and Clock out', async () => {
    await renderApp();
    await pressControl('Clock in');
    await skipTime(HOUR_MS);

    await pressControl('Start break');

    expect(screen.getByText('On break')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End break' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

test('the timer does not count a break', async () => {
    await renderApp();
    await pressControl('Clock in');
    await skipTime(2 * HOUR_MS);
    await pressControl('Start break');

    await skipTime(30 * MINUTE_MS);

    expect(screen.getByLabelText('Worked today: 2h')).toBeOnTheScreen();
    expect(screen.getByText('30 min break')).toBeOnTheScreen();
});

test('a tap shows before the location and the server answer', async () => {
    const { location } = await renderApp();
    location.readPosition = () => new Promise(() => {});

    await pressControl('Clock in');

    expect(screen.getByText('Working')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('the explanation precedes the first system prompt', async () => {
    const services = createFakeServices();
    services.location.getPermission = async () => 'requestable';
    const requestPermission = jest.spyOn(services.location, 'requestPermission');
    await renderApp({ services });

    await pressControl('Clock in');
    expect(requestPermission).not.toHaveBeenCalled();
    await pressControl('Continue');

    expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a tap that cannot be stored is reported as not saved', async () => {
    const { storage } = await renderApp();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await pressControl('Clock in');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('a conflict stays on screen until it is dismissed', async () => {
    await renderWithConflict();
    expect(screen.getByText('Invalid clock action')).toBeOnTheScreen();

    await pressControl('Dismiss');
    await pressControl('Yes, dismiss');

    expect(screen.queryByText('Invalid clock action')).toBeNull();
});

test('from 12 hours on, Clock out asks whether the person forgot', async () => {
    const { api } = await renderApp();
    await pressControl('Clock in');
    await skipTime(12 * HOUR_MS);

    await pressControl('Clock out');

    expect(screen.getByText('Did you forget to clock out?')).toBeOnTheScreen();
    expect(api.listRequests('POST /clock-events')).toHaveLength(1);
});

test('after 16 hours the person is Off with a missing clock-out', async () => {
    await renderApp();
    await pressControl('Clock in');

    await skipTime(16 * HOUR_MS + MINUTE_MS);

    expect(screen.getByText('Missing clock-out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});
