import pino from 'pino';

// Only these properties are logged: `detail` of a PostgreSQL error holds row values such as coordinates.
function serializeError(error) {
    return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
    return pino({ level, serializers: { err: serializeError } }, destination);
}
