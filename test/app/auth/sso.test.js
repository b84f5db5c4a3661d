import { act, fireEvent, screen } from '@testing-library/react-native';
import {
    advanceTime,
    flushRendering,
    pressControl,
    renderApp,
} from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

async function startSso(companyName = 'Acme') {
    const services = await renderApp({ user: null });
    await pressControl('Continue with company SSO');
    fireEvent.changeText(screen.getByLabelText('Company name'), companyName);
    await pressControl('Continue in the browser');
    return services;
}

async function receiveUrl(ssoBrowser, url) {
    act(() => ssoBrowser.receiveUrl(url));
    await flushRendering();
}

async function relaunchWithUrl({ api, storage }, url) {
    screen.unmount();
    const services = createFakeServices({ api, storage });
    services.ssoBrowser.getInitialUrl = async () => url;
    await renderApp({ services, user: null });
}

test("the company's provider opens in the browser", async () => {
    const { ssoBrowser } = await startSso();

    expect(ssoBrowser.openedUrls).toEqual(['https://login.example.com/authorize']);
});

test('an unknown company is explained and opens no browser', async () => {
    const { ssoBrowser } = await startSso('Unknown');

    expect(screen.getByText(/No company with this name uses SSO/)).toBeOnTheScreen();
    expect(ssoBrowser.openedUrls).toEqual([]);
});

test('the link back from the provider shows progress and leads to Home', async () => {
    const { api, ssoBrowser } = await startSso();
    api.injectFault('POST /auth/sso/token', { delayMs: 1000 });

    await receiveUrl(ssoBrowser, api.createSsoRedirect(api.users.employee));
    expect(screen.getByText('Signing you in…')).toBeOnTheScreen();
    await advanceTime(1000);
    await flushRendering();

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('the sign-in completes after the app was killed while the browser was open', async () => {
    const services = await startSso();
    const { api } = services;

    await relaunchWithUrl(services, api.createSsoRedirect(api.users.employee));

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('a link that is delivered twice is redeemed once', async () => {
    const { api, ssoBrowser } = await startSso();
    const url = api.createSsoRedirect(api.users.employee);

    ssoBrowser.receiveUrl(url);
    await receiveUrl(ssoBrowser, url);

    expect(api.listRequests('POST /auth/sso/token')).toHaveLength(1);
});

test('a link is ignored when this phone started no sign-in', async () => {
    const { api, ssoBrowser } = await renderApp({ user: null });

    await receiveUrl(ssoBrowser, 'com.noonbell.app:/sso?code=unsolicited');

    expect(api.requests).toEqual([]);
});

test('a handled link is ignored when a later launch delivers it again', async () => {
    const services = await startSso();
    const url = 'com.noonbell.app:/sso?code=expired';
    await receiveUrl(services.ssoBrowser, url);

    await relaunchWithUrl(services, url);

    expect(services.api.listRequests('POST /auth/sso/token')).toHaveLength(1);
});

test.each([
    ['error=sso_denied', /cancelled or not allowed/],
    ['error=sso_email_unverified', /has not confirmed your email/],
    ['code=expired', /has expired/],
])('a link with %s is explained', async (query, message) => {
    const { ssoBrowser } = await startSso();

    await receiveUrl(ssoBrowser, `com.noonbell.app:/sso?${query}`);

    expect(screen.getByText(message)).toBeOnTheScreen();
});

test('someone without an employee record is told so and can sign out', async () => {
    const { api, ssoBrowser } = await startSso();
    await receiveUrl(ssoBrowser, api.createSsoRedirect({ email: 'stranger@example.com' }));
    expect(screen.getByText('Your account is not linked to a company')).toBeOnTheScreen();
    expect(screen.getByText(/invite stranger@example.com/)).toBeOnTheScreen();

    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
