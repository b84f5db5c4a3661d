import {
    companySelectionSchema,
    loginSchema,
    passwordChangeSchema,
    passwordCodeRequestSchema,
    passwordResetSchema,
    tokenSchema,
} from '@noonbell/domain/schemas/auth.js';
import { successSchema } from '@noonbell/domain/schemas/common.js';
import { requestPasswordCode } from './passwordCodes.js';
import { createPublicRouteOptions } from './rateLimits.js';
import { changePassword, resetPassword, selectCompany, signInWithPassword } from './service.js';
import { endSession } from './sessions.js';

export default async function registerAuthRoutes(app, { context }) {
    app.post(
        '/auth/login',
        createPublicRouteOptions(context, {
            summary: 'Sign in with email and password',
            body: loginSchema,
            response: { 200: tokenSchema },
        }),
        async request => ({ token: await signInWithPassword(context, request.body) }),
    );

    app.post(
        '/auth/password/code',
        createPublicRouteOptions(context, {
            summary: 'Mail a code for setting the password, if the address has an account',
            body: passwordCodeRequestSchema,
            response: { 200: successSchema },
        }),
        async request => {
            await requestPasswordCode(context, request.body);
            return { ok: true };
        },
    );

    app.post(
        '/auth/password/reset',
        createPublicRouteOptions(context, {
            summary: 'Set the password with a mailed code, and sign in',
            body: passwordResetSchema,
            response: { 200: tokenSchema },
        }),
        async request => ({ token: await resetPassword(context, request.body) }),
    );

    app.post(
        '/auth/password/change',
        {
            schema: {
                summary: "Change the caller's password and end their other sessions",
                body: passwordChangeSchema,
                response: { 200: successSchema },
            },
        },
        async request => {
            await changePassword(context, request.session, request.body);
            return { ok: true };
        },
    );

    app.post(
        '/auth/company',
        {
            config: { access: 'account' },
            schema: {
                summary: 'Select the company of a session that has none',
                body: companySelectionSchema,
                response: { 200: successSchema },
            },
        },
        async request => {
            await selectCompany(context, request.session, request.body);
            return { ok: true };
        },
    );

    app.post(
        '/auth/logout',
        {
            config: { access: 'account' },
            schema: { summary: 'End the session', response: { 200: successSchema } },
        },
        async request => {
            await endSession(context, request.session.id);
            return { ok: true };
        },
    );
}
