import fastifyPlugin from 'fastify-plugin';
import { ForbiddenError } from '../errors.js';
import { authenticateToken, requireActor } from '../modules/auth/sessions.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/**
 * Enforces `config.access` of each route:
 * 'public' needs no token; 'account' needs a session, with or without a company;
 * 'employee' (the default) needs an active employee; 'manager' needs the manager role.
 */
async function registerAuthentication(app, { context }) {
    app.decorateRequest('session', null);
    app.decorateRequest('actor', null);

    app.addHook('onRequest', async request => {
        const { access = 'employee' } = request.routeOptions.config;
        if (access === 'public' || request.is404) {
            return;
        }
        const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
        request.session = await authenticateToken(context, token);
        if (access === 'account') {
            return;
        }
        request.actor = requireActor(request.session);
        if (access === 'manager' && request.actor.role !== 'manager') {
            throw new ForbiddenError('The manager role is required');
        }
    });
}

export default fastifyPlugin(registerAuthentication);
