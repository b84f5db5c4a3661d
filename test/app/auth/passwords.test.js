import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@noonbell/domain/dates.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../support/app/renderApp.js';

describe('a first or forgotten password', () => {
    async function openCodeForm(buttonName = 'Send code') {
        const { api } = await renderApp({ user: null });
        fireEvent.changeText(screen.getByLabelText('Work email'), ' Eva@Example.com ');
        await pressControl('First time here, or forgot your password?');
        await pressControl(buttonName);
        return { api, user: api.users.employee };
    }

    async function submitCodeForm(code, password = randomUUID()) {
        fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
        fireEvent.changeText(screen.getByLabelText('New password'), password);
        await pressControl('Save password and sign in');
    }

    test("the code is requested for the typed address, in the app's language", async () => {
        const { api } = await openCodeForm();

        expect(api.listRequests('POST /auth/password/code')).toMatchObject([
            { body: { email: 'eva@example.com', language: 'en' } },
        ]);
    });

    test('the mailed code and a new password lead to Home', async () => {
        const { user } = await openCodeForm();
        const password = randomUUID();

        await submitCodeForm(user.mailedCode, password);

        expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
        expect(user.password).toBe(password);
    });

    test('a wrong code is explained and the password is kept', async () => {
        await openCodeForm();
        const password = randomUUID();

        await submitCodeForm('000000', password);

        expect(screen.getByText(/This code is wrong or has expired/)).toBeOnTheScreen();
        expect(screen.getByLabelText('New password')).toHaveDisplayValue(password);
    });

    test('a short code and a short password are marked without spending a try', async () => {
        const { api } = await openCodeForm();

        await submitCodeForm('123', randomUUID().slice(0, 7));

        expect(screen.getByText('Enter the 6 digits from the email')).toBeOnTheScreen();
        expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
        expect(api.listRequests('POST /auth/password/reset')).toEqual([]);
    });

    test('another code can be requested after 30 seconds', async () => {
        const { api } = await openCodeForm();
        expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

        await advanceTime(31 * SECOND_MS);
        await pressControl('Send a new code');

        expect(api.listRequests('POST /auth/password/code')).toHaveLength(2);
    });

    test('an existing code can be entered without replacing it', async () => {
        const { api } = await openCodeForm('I already have a code');

        expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
        expect(api.requests).toEqual([]);
    });

    test('the fields are marked for password managers and code autofill', async () => {
        await openCodeForm();

        expect(screen.getByLabelText('Work email')).toHaveProp('autoComplete', 'username');
        expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
        expect(screen.getByLabelText('New password')).toHaveProp('autoComplete', 'new-password');
    });
});

describe('a change of password', () => {
    async function openChangeForm() {
        const { api } = await renderApp();
        await pressControl('Me', 'tab');
        await pressControl(/Settings/);
        await pressControl(/Change password/);
        return api.users.employee;
    }

    async function submitChangeForm(currentPassword, newPassword) {
        fireEvent.changeText(screen.getByLabelText('Current password'), currentPassword);
        fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
        await pressControl('Save password');
    }

    test('is saved and closes the form', async () => {
        const user = await openChangeForm();
        const newPassword = randomUUID();

        await submitChangeForm(user.password, newPassword);

        expect(user.password).toBe(newPassword);
        expect(screen.getByText('Password changed')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Current password')).toBeNull();
    });

    test('with a wrong current password stays on the form', async () => {
        await openChangeForm();

        await submitChangeForm(randomUUID(), randomUUID());

        expect(screen.getByText('This is not your current password')).toBeOnTheScreen();
    });
});
