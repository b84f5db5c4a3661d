import {
    ssoAuthorizationSchema,
    ssoRedemptionSchema,
    ssoStartSchema,
    tokenSchema,
} from '@noonbell/domain/schemas/auth.js';
import { z } from 'zod';
import { createPublicRouteOptions } from '../auth/rateLimits.js';
import { SSO_CALLBACK_PATH } from './connections.js';
import { completeSso, redeemSsoCode, startSso } from './service.js';

// Other parameters are kept, because openid-client validates the whole response.
const callbackQuerySchema = z.looseObject({ state: z.string().default('') });

export default async function registerSsoRoutes(app, { context }) {
    app.post(
        '/auth/sso/start',
        createPublicRouteOptions(context, {
            summary: "Get the URL of a company's SSO provider",
            body: ssoStartSchema,
            response: { 200: ssoAuthorizationSchema },
        }),
        async request => ({ authorizationUrl: await startSso(context, request.body) }),
    );

    app.get(
        SSO_CALLBACK_PATH,
        {
            config: { access: 'public' },
            // A HEAD request would consume the state.
            exposeHeadRoute: false,
            schema: {
                summary: "Receive the provider's response and redirect to the app",
                querystring: callbackQuerySchema,
            },
        },
        async (request, reply) => reply.redirect(await completeSso(context, request.query)),
    );

    app.post(
        '/auth/sso/token',
        createPublicRouteOptions(context, {
            summary: 'Sign in with the code of an SSO redirect',
            body: ssoRedemptionSchema,
            response: { 200: tokenSchema },
        }),
        async request => ({ token: await redeemSsoCode(context, request.body) }),
    );
}
