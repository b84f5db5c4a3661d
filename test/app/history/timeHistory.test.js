import { act, screen } from '@testing-library/react-native';
import { pickValue, renderWithEvents, setMadridTime } from '../../support/app/historyApp.js';
import { pressControl, renderApp } from '../../support/app/renderApp.js';

test("Home's week total includes the running period", async () => {
    await renderWithEvents('in 2027-02-01 09:00, out 2027-02-01 17:00, in 09:00', '11:30');

    expect(screen.getByRole('button', { name: /This week/ })).toHaveTextContent(/^10h 30/);
});

test('offline, history shows the stored week with the unsent actions', async () => {
    const { api, lifecycle } = await renderWithEvents('in 09:00', '12:00');
    api.isOffline = true;
    act(() => lifecycle.setOnline(false));
    await pressControl('Start break');
    await setMadridTime('12:30');
    await pressControl('Clock out');

    await pressControl(/This week/);

    expect(screen.getByText('09:00 – 12:30 · 30 min break')).toBeOnTheScreen();
});

test('a week without events says how to begin', async () => {
    await renderApp();

    await pressControl(/This week/);

    expect(screen.getByText('No hours this week')).toBeOnTheScreen();
});

test('there is no week after this one', async () => {
    await renderApp();

    await pressControl(/This week/);

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('there is no week before the start date', async () => {
    await renderApp();
    await pressControl(/This week/);

    await pickValue('Go to a date', '2020-01-08');

    expect(screen.getByText('6 Jan – 12 Jan 2020')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('a day without a clock-out is shown as not counted', async () => {
    await renderWithEvents('in 2027-02-01 09:00', '12:00');

    await pressControl(/This week/);

    expect(screen.getByRole('button', { name: /Missing clock-out/ })).toHaveTextContent(
        /Not counted/,
    );
});
