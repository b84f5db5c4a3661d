import { RequestError } from '../errors.js';

const CODES_BY_STATUS = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

/** Sends every error in the shape {code, message}. */
export function handleError(error, request, reply) {
    if (error instanceof RequestError) {
        return reply.code(error.statusCode).send(error.toJSON());
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        const code = CODES_BY_STATUS[error.statusCode] ?? 'bad_request';
        return reply.code(error.statusCode).send({ code, message: error.message });
    }
    // The route pattern is logged instead of the URL, whose query string can hold an SSO code.
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route }, 'Request failed');
    return reply.code(500).send({ code: 'server_error', message: 'Internal server error' });
}
