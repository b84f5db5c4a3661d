import { RateLimiterMemory } from 'rate-limiter-flexible';
import { RequestError } from '../../errors.js';

export const MAX_ACTIONS_PER_MINUTE = 600;

// Counted per process: a shared counter would add a database write to every post.
const limiter = new RateLimiterMemory({ points: MAX_ACTIONS_PER_MINUTE, duration: 60 });

/** Counts one call of the actor. HTTP and the socket share the count of each `action`. */
export async function consumeRateLimit(actor, action) {
    try {
        await limiter.consume(`${action}:${actor.id}`);
    } catch {
        const message = `At most ${MAX_ACTIONS_PER_MINUTE} ${action} calls per minute are allowed`;
        throw new RequestError(429, 'chat_rate_limited', message);
    }
}
