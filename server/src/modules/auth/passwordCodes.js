import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { DEFAULT_LANGUAGE } from '@noonbell/domain/languages.js';
import {
    PASSWORD_CODE_LENGTH,
    PASSWORD_CODE_LIFETIME_MINUTES,
} from '@noonbell/domain/schemas/auth.js';
import { RequestError } from '../../errors.js';
import { enqueueJob } from '../../jobs/enqueue.js';
import { sendMailNow } from '../mail/transport.js';
import { deriveKey } from './keys.js';
import { buildMail } from './mailTemplates.js';
import * as queries from './queries.js';
import {
    CODE_ATTEMPT_LIMIT,
    CODE_REQUEST_LIMIT,
    DAILY_CODE_ATTEMPT_LIMIT,
    consumeRateLimit,
} from './rateLimits.js';
import { computeExpiry } from './sessions.js';

export class InvalidCodeError extends RequestError {
    constructor() {
        super(400, 'invalid_code', 'The code is wrong, used or expired');
    }
}

// Including email voids the code when the account's address changes.
function hashCode(config, { email, code }) {
    return createHmac('sha256', deriveKey(config, 'password-code'))
        .update(`${email}:${code}`)
        .digest();
}

/** Does the same work for every email, so neither the reply nor its timing reveals an account. */
export async function requestPasswordCode(context, { email, language }) {
    await consumeRateLimit(context, CODE_REQUEST_LIMIT, email);
    const jobKey = `password-code:${email}`;
    await enqueueJob(context, 'sendPasswordCode', { email, language }, { jobKey });
}

/**
 * Generates a code on each delivery attempt. The job payload therefore holds no code, and a mail that
 * an SMTP outage delayed still has its whole lifetime.
 */
export async function sendPasswordCode(context, { email, language: requestedLanguage }) {
    const account = await queries.findAccountByEmail(context.db, email);
    if (!account) {
        return;
    }
    const code = String(randomInt(10 ** PASSWORD_CODE_LENGTH)).padStart(PASSWORD_CODE_LENGTH, '0');
    await queries.upsertPasswordCode(context.db, account.id, {
        codeHash: hashCode(context.config, { email, code }),
        expiresAt: computeExpiry(context, PASSWORD_CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    const language =
        requestedLanguage ??
        (await queries.findAccountLanguage(context.db, account.id)) ??
        DEFAULT_LANGUAGE;
    await sendMailNow(context, buildMail('passwordCode', { email, language, code }));
}

/** Counts the attempt and returns the id of the account that code was sent to. */
export async function verifyPasswordCode(context, { email, code }) {
    await consumeRateLimit(context, CODE_ATTEMPT_LIMIT, email);
    await consumeRateLimit(context, DAILY_CODE_ATTEMPT_LIMIT, email);
    const codeHash = hashCode(context.config, { email, code });
    const storedCode = await queries.recordCodeAttempt(context.db, email, context.clock.now());
    // The code has its own count, because its lifetime can span two windows of the rate limit.
    const isUsable = storedCode && storedCode.attemptCount <= CODE_ATTEMPT_LIMIT.points;
    if (!isUsable || !timingSafeEqual(storedCode.codeHash, codeHash)) {
        throw new InvalidCodeError();
    }
    return storedCode.accountId;
}
