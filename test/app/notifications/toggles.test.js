import { fireEvent, screen } from '@testing-library/react-native';
import { createPushService } from '../../../src/services/push.service.js';
import { flushRendering, pressControl, renderApp } from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

const getTaskSwitch = () => screen.getByRole('switch', { name: 'Tasks' });

async function openSettings() {
    const services = createFakeServices();
    await renderApp({ services: { ...services, push: createPushService(services) } });
    await pressControl('Me', 'tab');
    await pressControl(/Settings/);
    return services;
}

function turnTasksOff() {
    fireEvent(getTaskSwitch(), 'valueChange', false);
    return flushRendering();
}

test('a toggle is saved on the server', async () => {
    const { api } = await openSettings();

    await turnTasksOff();

    expect(api.listRequests('PUT /notification-settings/task')).toMatchObject([
        { body: { enabled: false } },
    ]);
    expect(getTaskSwitch()).not.toBeChecked();
});

test('a toggle that cannot be saved is undone and reported', async () => {
    const { api } = await openSettings();
    api.isOffline = true;

    await turnTasksOff();

    expect(getTaskSwitch()).toBeChecked();
    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
});
