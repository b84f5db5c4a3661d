import { MAX_JSON_BODY_BYTES } from '@noonbell/domain/limits.js';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { NotFoundError, ValidationError } from './errors.js';
import { importFeatureFiles } from './moduleLoader.js';
import authentication from './plugins/authentication.js';
import { handleError } from './plugins/errorHandler.js';
import openApi from './plugins/openapi.js';
import { attachSocketServer } from './realtime/socketServer.js';

const REQUEST_TIMEOUT_MS = 5 * 60_000;

function compileValidator({ schema }) {
    return input => {
        const { data, error } = schema.safeParse(input);
        return error ? { error: new ValidationError(error.issues) } : { value: data };
    };
}

const setSecurityHeaders = helmet();

function setDefaultHeaders(request, reply, done) {
    // Keeps private replies out of proxies and of the phone's HTTP cache, which outlives sign-out.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, done);
}

/** Builds the HTTP and socket application without listening. */
export async function buildApp(context) {
    const { trustedProxies } = context.config;
    const app = Fastify({
        loggerInstance: context.logger,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: MAX_JSON_BODY_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: trustedProxies.length > 0 && trustedProxies,
        frameworkErrors: handleError,
        // Requests that arrive during shutdown are served, because the default 503 has another shape.
        return503OnClosing: false,
    });
    app.setValidatorCompiler(compileValidator);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(async () => {
        throw new NotFoundError('Route');
    });
    app.addHook('onRequest', setDefaultHeaders);

    await app.register(authentication, { context });
    await app.register(openApi);
    for (const routes of await importFeatureFiles('routes.js')) {
        await app.register(routes.default, { context });
    }

    const closeSockets = await attachSocketServer(context, app.server);
    app.addHook('preClose', async () => closeSockets());
    return app;
}
