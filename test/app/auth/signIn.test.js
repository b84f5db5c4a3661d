import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { flushRendering, pressControl, renderApp } from '../../support/app/renderApp.js';
import { createRefusal } from '../../support/fakeApi/refusal.js';
import { createFakeServices } from '../../support/fakeServices.js';

function refuseRoute(api, route, refusal) {
    api.addRoute(route, () => Promise.reject(refusal), { isPublic: true });
}

/** Signs in with a session that has no company. Selecting one opens the usual profile. */
async function renderWithoutCompany(companyNames) {
    const services = createFakeServices();
    const user = services.api.users.employee;
    const { profile } = user;
    const companies = companyNames.map(name => ({ id: randomUUID(), name }));
    user.profile = { ...profile, employee: null, company: null, teams: [], companies };
    services.api.addRoute('POST /auth/company', () => {
        user.profile = profile;
        return { ok: true };
    });
    await renderApp({ services });
    return { ...services, companies };
}

test.each([
    ['Wrong email or password.', createRefusal(401, 'invalid_credentials')],
    ['Your company has deactivated your account.', createRefusal(403, 'employee_deactivated')],
    [
        'Too many tries. Try again in 12 min.',
        createRefusal(429, 'rate_limited', { retryAfterMinutes: 12 }),
    ],
])('a refused sign-in shows "%s" and keeps the email', async (message, refusal) => {
    const services = createFakeServices();
    refuseRoute(services.api, 'POST /auth/login', refusal);

    await renderApp({ services });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue('eva@example.com');
});

test('an empty form is marked and not sent', async () => {
    const { api } = await renderApp({ user: null });

    await pressControl('Sign in');

    expect(screen.getAllByText('Fill in this field')).toHaveLength(2);
    expect(api.requests).toEqual([]);
});

test('the password is hidden until Show password is pressed', async () => {
    await renderApp({ user: null });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test.each([
    [401, 'session_expired', /Your session has ended/],
    [403, 'employee_deactivated', /deactivated your account, so you were signed out/],
])('%i %s on a sync returns to Sign-in with the reason', async (status, code, message) => {
    const { api, realtime } = await renderApp();
    refuseRoute(api, 'GET /me', createRefusal(status, code));

    act(() => realtime.emit('refused'));
    await flushRendering();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an ordinary 403 does not sign out', async () => {
    const { api, realtime } = await renderApp();
    refuseRoute(api, 'GET /me', createRefusal(403, 'not_allowed'));

    act(() => realtime.emit('refused'));
    await flushRendering();

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('an account without a company is told so and can sign out', async () => {
    const { api } = await renderWithoutCompany([]);
    expect(screen.getByText('Your account is not linked to a company')).toBeOnTheScreen();

    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(api.usersByToken.size).toBe(0);
});

test('someone with two companies picks one and reaches Home', async () => {
    const { api, companies } = await renderWithoutCompany(['Acme', 'Borealis']);

    await pressControl(/Borealis/);

    expect(api.listRequests('POST /auth/company')).toMatchObject([
        { body: { companyId: companies[1].id } },
    ]);
    expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('a company selection that fails offline can be repeated', async () => {
    const { api } = await renderWithoutCompany(['Acme', 'Borealis']);
    api.isOffline = true;
    await pressControl(/Acme/);
    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();

    api.isOffline = false;
    await pressControl(/Acme/);

    expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});
