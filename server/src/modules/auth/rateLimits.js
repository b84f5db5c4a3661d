import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RequestError } from '../../errors.js';

function defineLimit(keyPrefix, points, windowMinutes) {
    return { keyPrefix, points, duration: windowMinutes * 60 };
}

// These are keyed by email address, with or without an account, so a 429 reveals nothing.
export const PASSWORD_ATTEMPT_LIMIT = defineLimit('password', 10, 15);
export const CODE_REQUEST_LIMIT = defineLimit('code-request', 5, 15);
export const CODE_ATTEMPT_LIMIT = defineLimit('code', 5, 15);
export const DAILY_CODE_ATTEMPT_LIMIT = defineLimit('code-daily', 20, 24 * 60);

// Allows 10 requests for each of 500 people behind one office address.
export const IP_ADDRESS_LIMIT = defineLimit('ip', 5000, 10);

// The limiter has no state of its own. A migration creates its table and a job deletes expired rows.
function createLimiter(context, limit) {
    return new RateLimiterPostgres({
        ...limit,
        storeClient: context.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
    });
}

/**
 * Counts one attempt of key, or throws a 429. Call it before the check that it protects and outside
 * a transaction, so that concurrent and failed attempts are counted.
 */
export async function consumeRateLimit(context, limit, key) {
    try {
        await createLimiter(context, limit).consume(key);
    } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
            throw rejection;
        }
        const retryAfterMinutes = Math.max(1, Math.ceil(rejection.msBeforeNext / MINUTE_MS));
        const message = `Too many attempts. Retry after ${retryAfterMinutes} min`;
        throw new RequestError(429, 'rate_limited', message, { retryAfterMinutes });
    }
}

export async function resetRateLimits(context, limits, key) {
    await Promise.all(limits.map(limit => createLimiter(context, limit).delete(key)));
}

/** The options of a route that needs no token and is limited per IP address. */
export function createPublicRouteOptions(context, schema) {
    return {
        config: { access: 'public' },
        schema,
        preHandler: request => consumeRateLimit(context, IP_ADDRESS_LIMIT, request.ip),
    };
}
