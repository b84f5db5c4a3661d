/** COMMIT failed, for example on a lost connection, so the transaction may or may not have committed. */
export class UncertainCommitError extends Error {
    constructor(cause) {
        super(`The outcome of COMMIT is unknown: ${cause.message}`, { cause });
    }
}

/**
 * Calls operation with a context whose `db` is a transaction and whose `afterCommit` callbacks run
 * only after a successful commit. Inside a transaction, it joins that transaction.
 */
export async function runInTransaction(context, operation) {
    if (context.db.isTransaction) {
        return operation(context);
    }
    const callbacks = [];
    const afterCommit = callback => callbacks.push(callback);
    let isCommitting = false;
    const result = await context.db
        .transaction()
        .execute(async db => {
            const operationResult = await operation({ ...context, db, afterCommit });
            isCommitting = true;
            return operationResult;
        })
        .catch(error => {
            throw isCommitting ? new UncertainCommitError(error) : error;
        });
    callbacks.forEach(callback => callback());
    return result;
}
