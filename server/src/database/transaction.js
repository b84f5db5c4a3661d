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
    const result = await context.db
        .transaction()
        .execute(db => operation({ ...context, db, afterCommit }));
    callbacks.forEach(callback => callback());
    return result;
}
