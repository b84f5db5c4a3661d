/* eslint-env jest */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../src/App.js';
import i18n from '../../../src/i18n/i18n.js';
import { createFakeServices } from '../fakeServices.js';

export function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a request finish, the screen render, and the requests of that render finish. */
export async function flushRendering() {
    await advanceTime(100);
    await advanceTime(100);
}

export async function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushRendering();
}

/** Renders the whole app, and signs user in through the sign-in screen unless user is null. */
export async function renderApp({
    services = createFakeServices(),
    user = services.api.users.employee,
} = {}) {
    render(<App services={services} />);
    await flushRendering();
    if (user) {
        fireEvent.changeText(screen.getByLabelText(i18n.t('auth.email')), user.email);
        fireEvent.changeText(screen.getByLabelText(i18n.t('auth.password')), user.password);
        await pressControl(i18n.t('auth.signIn'));
    }
    return services;
}
