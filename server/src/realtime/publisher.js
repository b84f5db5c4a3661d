import DataLoader from 'dataloader';

const NOTIFY_STATEMENT = 'SELECT pg_notify($1, $2)';
const BATCH_STATEMENT = `
    select count(pg_notify(message ->> 0, message ->> 1)) from json_array_elements($1) message
`;

/**
 * Returns the `query` function of the Socket.IO adapter, and `drain`, which waits for its statements.
 * The adapter sends one NOTIFY per event, and would fall behind concurrent writers. So the events that
 * arrive during one round trip are sent, in order, in the next.
 */
export function createPublisher(pool) {
    const pendingQueries = new Set();
    let currentBatch = Promise.resolve();

    async function sendBatch(messages) {
        const result = pool.query(BATCH_STATEMENT, [JSON.stringify(messages)]);
        currentBatch = result.catch(() => {});
        await result;
        return messages;
    }

    const notifier = new DataLoader(sendBatch, {
        cache: false,
        batchScheduleFn: dispatchBatch => currentBatch.then(() => setImmediate(dispatchBatch)),
    });

    function runQuery(text, values) {
        const result = text === NOTIFY_STATEMENT ? notifier.load(values) : pool.query(text, values);
        pendingQueries.add(result);
        return result.finally(() => pendingQueries.delete(result));
    }

    // A large event is two statements, and the adapter sends the second after the first completes.
    async function drainQueries() {
        while (pendingQueries.size > 0) {
            await Promise.allSettled(pendingQueries);
            await new Promise(setImmediate);
        }
    }

    return { query: runQuery, drain: drainQueries };
}
