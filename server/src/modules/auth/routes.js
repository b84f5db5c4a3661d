import { loginSchema, tokenSchema } from '@noonbell/domain/schemas/auth.js';
import { successSchema } from '@noonbell/domain/schemas/common.js';
import { signInWithPassword } from './service.js';
import { endSession } from './sessions.js';

export default async function registerAuthRoutes(app, { context }) {
    app.post(
        '/auth/login',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Sign in with email and password',
                body: loginSchema,
                response: { 200: tokenSchema },
            },
        },
        async request => ({ token: await signInWithPassword(context, request.body) }),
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
