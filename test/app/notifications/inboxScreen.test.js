import { act, screen } from '@testing-library/react-native';
import { flushRendering, pressControl, renderApp } from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

const CORRECTION = {
    kind: 'correction_approved',
    params: { actorName: 'Marta Ruiz', date: '2027-02-01' },
};
const SHIFT = { kind: 'shift_changed', params: { actorName: 'Marta Ruiz', date: '2027-03-10' } };

function renderWithInbox(notifications) {
    const services = createFakeServices();
    notifications.forEach(fields =>
        services.api.addNotification(services.api.users.employee, fields),
    );
    return renderApp({ services });
}

async function showAlert({ api, push }) {
    act(() => push.emitNotification(api.addNotification(api.users.employee, CORRECTION)));
    await flushRendering();
}

test('an empty inbox says what will appear in it', async () => {
    await renderWithInbox([]);

    await pressControl('Notifications');

    expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
});

test('the bell counts a notification that arrives', async () => {
    const { api, realtime } = await renderWithInbox([SHIFT]);

    act(() =>
        realtime.emit('notification:new', api.addNotification(api.users.employee, CORRECTION)),
    );
    await flushRendering();

    expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

test('opening an item marks only that item as read', async () => {
    await renderWithInbox([SHIFT, CORRECTION]);
    await pressControl(/^Notifications/);

    await pressControl(/Correction approved/);
    await pressControl('Back');

    expect(screen.getByText('1 unread')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Unread, Shift changed/ })).toBeOnTheScreen();
});

test('an item whose target is gone says so', async () => {
    await renderWithInbox([CORRECTION]);
    await pressControl(/^Notifications/);

    await pressControl(/Correction approved/);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('a schedule item opens the calendar tab', async () => {
    await renderWithInbox([SHIFT]);
    await pressControl(/^Notifications/);

    await pressControl(/Shift changed/);

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
    expect(screen.getAllByText(/March/)).not.toHaveLength(0);
});

test('"Mark all as read" clears every unread mark', async () => {
    await renderWithInbox([SHIFT, CORRECTION]);
    await pressControl(/^Notifications/);

    await pressControl('Mark all as read');

    expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
});

test('a failed "Mark all as read" is undone and reported', async () => {
    const { api } = await renderWithInbox([SHIFT]);
    await pressControl(/^Notifications/);
    api.isOffline = true;

    await pressControl('Mark all as read');

    expect(screen.getByText('1 unread')).toBeOnTheScreen();
    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
});

test('a pushed notification shows as an alert', async () => {
    await showAlert(await renderApp());

    expect(
        screen.getByText('Marta Ruiz approved your correction for Monday 1 February'),
    ).toBeOnTheScreen();
});

test('an alert disappears when the session ends', async () => {
    const services = await renderApp();
    await showAlert(services);

    services.api.usersByToken.clear();
    act(() => services.realtime.emit('refused'));
    await flushRendering();

    expect(screen.queryByText('Correction approved')).toBeNull();
});
