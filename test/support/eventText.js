import { toInstant } from '@noonbell/domain/dates.js';

/**
 * Parses "in 22:00, out 2027-02-02 06:00:30" into [{type, at}]. Times are wall-clock times in
 * timezone, on `date` unless they name their own.
 */
export function parseEvents(date, text, timezone = 'Europe/Madrid') {
    const eventPattern = /(\w+) (?:([\d-]{10}) )?(\d\d:\d\d)(?::(\d\d))?/g;
    return [...text.matchAll(eventPattern)].map(
        ([, type, eventDate = date, time, seconds = '00']) => ({
            type,
            at: toInstant(eventDate, time, timezone).replace('00.000Z', `${seconds}.000Z`),
        }),
    );
}
