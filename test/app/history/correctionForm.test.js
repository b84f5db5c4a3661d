import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TODAY, pickValue, renderWithEvents, setMadridTime } from '../../support/app/historyApp.js';
import { advanceTime, flushRendering, pressControl } from '../../support/app/renderApp.js';
import { parseEvents } from '../../support/eventText.js';

const listSentBodies = api => api.listRequests('POST /corrections').map(request => request.body);

async function openCorrectionForm(eventText) {
    const services = await renderWithEvents(eventText, '20:00');
    await pressControl(/This week/);
    await pressControl('Request a correction');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'I was at the desk');
    await flushRendering();
    return services;
}

test('the form previews the new total', async () => {
    await openCorrectionForm('in 10:00, out 17:00');

    await pickValue(/^Clock-in:/, '09:15');

    expect(screen.getByText('New total: 7h 45')).toBeOnTheScreen();
    expect(screen.getByText('45 min more than recorded')).toBeOnTheScreen();
});

test('an untouched time is sent with its seconds', async () => {
    const { api } = await openCorrectionForm('in 10:00:12, out 17:00:47');
    await pickValue(/^Clock-in:/, '09:15');

    await pressControl('Send request');

    expect(listSentBodies(api)[0].proposedEvents).toEqual(
        parseEvents(TODAY, 'in 09:15, out 17:00:47'),
    );
});

test('a break can be removed', async () => {
    await openCorrectionForm('in 09:00, break_start 12:00, break_end 13:00, out 17:00');

    await pressControl('Remove break');

    expect(screen.getByText('New total: 8h')).toBeOnTheScreen();
});

test('a time in the future is explained and not sent', async () => {
    const { api } = await openCorrectionForm('in 10:00, out 17:00');
    await pickValue(/^Clock-out:/, '21:00');

    await pressControl('Send request');

    expect(screen.getByText('Check the times')).toBeOnTheScreen();
    expect(listSentBodies(api)).toEqual([]);
});

test('a retry after a lost reply has the same id', async () => {
    const { api } = await openCorrectionForm('in 10:00, out 17:00');
    await pickValue(/^Clock-in:/, '09:00');
    api.injectFault('POST /corrections', { isReplyLost: true });
    await pressControl('Send request');

    await pressControl('Send request');

    const [first, second] = listSentBodies(api);
    expect(second.id).toBe(first.id);
});

test('a request edited after a lost reply has a new id', async () => {
    const { api } = await openCorrectionForm('in 10:00, out 17:00');
    await pickValue(/^Clock-in:/, '09:00');
    api.injectFault('POST /corrections', { isReplyLost: true });
    await pressControl('Send request');

    await pickValue(/^Clock-in:/, '08:00');
    await pressControl('Send request');

    const [first, second] = listSentBodies(api);
    expect(second.id).not.toBe(first.id);
});

test('a pending request reopens with its times and reason', async () => {
    await openCorrectionForm('in 10:00, out 17:00');
    await pickValue(/^Clock-in:/, '09:00');
    await pressControl('Send request');

    await pressControl('Request a correction');

    expect(screen.getByRole('button', { name: 'Clock-in: 09:00' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('I was at the desk');
});

test('a day that changes under the form is shown again and keeps the reason', async () => {
    const { api, realtime } = await openCorrectionForm('in 10:00');
    await pickValue(/^Clock-in:/, '09:00');

    api.recordClockAction(api.users.employee, 'out');
    act(() => realtime.emit('data:changed', { tags: ['WorkDays'] }));
    await flushRendering();

    expect(screen.getByText(/^This day has just changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clock-out: 20:00' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('I was at the desk');
});

test('leaving after a refused send asks first', async () => {
    await openCorrectionForm('in 10:00, out 17:00');
    await pressControl('Send request');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a forgotten clock-out needs its time although the period is still running', async () => {
    await renderWithEvents('in 07:00', '20:00');
    await pressControl('Clock out');
    await pressControl('Yes, correct the time');

    await pressControl('Send request');

    expect(screen.getByText('Choose a time')).toBeOnTheScreen();
});

test('sending the correction of a conflict clears it from Home', async () => {
    const { api, lifecycle } = await renderWithEvents('', '08:30');
    api.isOffline = true;
    act(() => lifecycle.setOnline(false));
    await pressControl('Clock in');
    await setMadridTime('09:00');
    api.recordClockAction(api.users.employee, 'in');
    api.isOffline = false;
    await advanceTime(MINUTE_MS);
    await pressControl('Request a correction');

    await pressControl('Send request');

    expect(listSentBodies(api)[0].proposedEvents).toEqual(parseEvents(TODAY, 'in 08:30'));
    expect(screen.getByText('Working')).toBeOnTheScreen();
    expect(screen.queryByText('Invalid clock action')).toBeNull();
});
