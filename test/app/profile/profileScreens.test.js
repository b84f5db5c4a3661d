import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { pressControl, renderApp } from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

async function openProfile({ employee, account } = {}) {
    const services = createFakeServices();
    const { profile } = services.api.users.employee;
    Object.assign(profile.employee, employee);
    Object.assign(profile.account, account);
    await renderApp({ services });
    await pressControl('Me', 'tab');
    return services;
}

async function openSettings(overrides) {
    const services = await openProfile(overrides);
    await pressControl(/^Settings/);
    return services;
}

const listStatusBarStyles = () =>
    screen.UNSAFE_getAllByType(StatusBar).map(bar => bar.props.barStyle);

test.each([
    ['job title', 'Receptionist'],
    ['department', 'Guest services'],
    ['manager', 'Marta Ruiz'],
    ['contract hours', '40h a week'],
    ['start date', '6 January 2020'],
])('Profile shows the %s', async (_field, expectedText) => {
    await openProfile();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a field without a value says so', async () => {
    await openProfile({ employee: { department: '', managerName: null } });

    expect(screen.getAllByText('Not set')).toHaveLength(2);
});

test('the status bar is light only while Profile has focus', async () => {
    await openProfile();
    expect(listStatusBarStyles()).toContain('light-content');

    await pressControl(/^Settings/);

    expect(listStatusBarStyles()).toEqual(['dark-content']);
});

test('Change password opens its form', async () => {
    await openSettings();

    await pressControl('Change password');

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
});

test('an SSO session is not offered a change of password', async () => {
    await openSettings({ account: { signInMethod: 'sso' } });

    expect(screen.getByText('Signed in with company SSO')).toBeOnTheScreen();
    expect(screen.queryByText('Change password')).toBeNull();
});

test("Settings shows the app's version", async () => {
    const { settings } = await openSettings();

    expect(screen.getByText(`Noonbell, version ${settings.appVersion}`)).toBeOnTheScreen();
});

test('the language changes while offline', async () => {
    const { api } = await openSettings();
    api.isOffline = true;

    await pressControl('Español', 'radio');

    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
    expect(screen.getByText('Idioma')).toBeOnTheScreen();
});
