import { createNetworkError, parseApiReply } from '../../../src/services/api.service.js';
import { addAuthRoutes } from './auth.js';
import { addClockRoutes } from './clock.js';
import { addDocumentRoutes } from './documents.js';
import { addHistoryRoutes } from './history.js';
import { addLeaveRoutes } from './leave.js';
import { addNotificationRoutes } from './notifications.js';
import { createRefusal } from './refusal.js';
import { addTaskRoutes } from './tasks.js';

const FEATURE_ROUTES = [
    addAuthRoutes,
    addClockRoutes,
    addHistoryRoutes,
    addDocumentRoutes,
    addLeaveRoutes,
    addNotificationRoutes,
    addTaskRoutes,
];

/** An in-memory implementation of the `api` service. A route is "METHOD /path/:parameter". */
export function createFakeApi() {
    const routes = [];
    const faults = [];

    function runRoute(route, { body, params = {}, token }) {
        const match = routes.findLast(({ pattern }) => pattern.test(route));
        if (!match) {
            throw createRefusal(404, 'not_found');
        }
        const user = api.usersByToken.get(token);
        if (!user && !match.isPublic) {
            throw createRefusal(401, 'session_expired');
        }
        const pathParams = route.match(match.pattern).groups;
        return match.handler({ user, body, query: params, params: pathParams, token });
    }

    const api = {
        isOffline: false,
        requests: [],
        usersByToken: new Map(),

        /** Adds or replaces a route. handler({user, body, query, params}) returns the reply. */
        addRoute(route, handler, { isPublic = false } = {}) {
            const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
            routes.push({ pattern, handler, isPublic });
        },

        /** Affects the next request to route. fault is {delayMs?, rawReply?: {status, text}, isReplyLost?}. */
        injectFault(route, fault) {
            faults.push({ route, ...fault });
        },

        listRequests: route => api.requests.filter(request => request.route === route),

        async request(request) {
            const route = `${request.method ?? 'GET'} ${request.url}`;
            if (api.isOffline) {
                throw createNetworkError('Offline');
            }
            api.requests.push({ ...request, route });
            const faultIndex = faults.findIndex(candidate => candidate.route === route);
            const [fault = {}] = faultIndex < 0 ? [] : faults.splice(faultIndex, 1);
            if (fault.delayMs) {
                await new Promise(resolve => setTimeout(resolve, fault.delayMs));
            }
            if (fault.rawReply) {
                return parseApiReply(fault.rawReply);
            }
            const reply = await runRoute(route, request);
            if (fault.isReplyLost) {
                throw createNetworkError('Timeout');
            }
            return JSON.parse(JSON.stringify(reply));
        },
    };

    FEATURE_ROUTES.forEach(addRoutes => addRoutes(api));
    return api;
}
