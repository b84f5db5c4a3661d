const BATCH_SIZE = 16;

/**
 * Maps items through an asynchronous file operation, BATCH_SIZE at a time. It rejects only after the
 * running batch has settled, so the caller can clean up everything that was written.
 */
export async function mapInBatches(items, operation) {
    const results = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
        const promises = items
            .slice(startIndex, startIndex + BATCH_SIZE)
            .map(item => operation(item));
        await Promise.allSettled(promises);
        results.push(...(await Promise.all(promises)));
    }
    return results;
}
