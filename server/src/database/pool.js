import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 40;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows have the same value types as API replies: dates and instants are ISO strings.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, text => text);
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

const statementNames = new Map();

function getStatementName(text) {
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
        statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
}

/** Names parameterised statements, so PostgreSQL parses and plans each once per connection. */
class PreparingClient extends pg.Client {
    query(text, values, callback) {
        const isPreparable =
            typeof text === 'string' &&
            Array.isArray(values) &&
            values.length > 0 &&
            values.length <= MAX_PREPARED_PARAMETERS;
        const statement = isPreparable ? { text, name: getStatementName(text) } : text;
        return super.query(statement, values, callback);
    }
}

export function createPool({ databaseUrl, size, logger }) {
    const pool = new pg.Pool({
        Client: PreparingClient,
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        idleTimeoutMillis: 5 * 60_000,
        keepAlive: true,
        max: size,
        // Compiling a statement would take longer than running any of these.
        options: '-c jit=off',
        types,
    });
    // Without both listeners, a database restart raises an uncaught exception.
    const logError = error => logger.warn({ err: error }, 'Database connection lost');
    pool.on('error', logError);
    pool.on('connect', client => client.on('error', logError));
    return pool;
}
