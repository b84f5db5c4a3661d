import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;

/**
 * Lets requests that arrive together share one statement. loadBatch(keys) returns one result per key,
 * in order. Nothing is cached.
 */
export function createBatchLoader(loadBatch) {
    return new DataLoader(loadBatch, {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
    });
}
