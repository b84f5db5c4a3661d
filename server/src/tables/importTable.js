import { runInTransaction } from '../database/transaction.js';
import { readTable } from './readTable.js';

const BATCH_SIZE = 2000;

/** Rolls back the transaction of a dry run, and carries its summary out. */
class DryRunRollback extends Error {
    constructor(summary) {
        super('Dry run');
        this.summary = summary;
    }
}

function checkDuplicates(rows, uniqueKeys, errors) {
    const rowNumbersByIdentity = new Map();
    for (const row of rows) {
        const identity = JSON.stringify(uniqueKeys.map(key => row[key])).toLowerCase();
        const firstRowNumber = rowNumbersByIdentity.get(identity);
        if (firstRowNumber) {
            errors.add(row, uniqueKeys[0], `It repeats row ${firstRowNumber}. Keep one of them.`);
        } else {
            rowNumbersByIdentity.set(identity, row.rowNumber);
        }
    }
}

function createBatchRunner(onProgress) {
    return async function forEachBatch(items, processBatch) {
        for (let start = 0; start < items.length; start += BATCH_SIZE) {
            const batch = items.slice(start, start + BATCH_SIZE);
            await processBatch(batch);
            if (items.length > BATCH_SIZE) {
                onProgress(start + batch.length, items.length);
            }
        }
    };
}

/**
 * Reads filePath with readTable and applies all of its rows or none. A dry run does the same work
 * and rolls it back, along with its queued jobs and socket events.
 *
 * `uniqueKeys` are the column keys that identify a row; a repeated row is an error.
 * `applyRows(context, rows, {errors, forEachBatch})` runs in the transaction and returns the counts
 * {created, updated, unchanged}, and optionally `notes` (lines to print). It reports a bad row with
 * `errors.add(row, key, message)` and calls `errors.throwIfAny()` before it writes.
 * `forEachBatch(items, async batch => …)` splits the writes and reports their progress.
 */
export async function importTable(context, filePath, options) {
    const { uniqueKeys, applyRows, dryRun, onProgress } = options;
    const { rows, ignoredHeaders, errors } = await readTable(filePath, options);
    checkDuplicates(rows, uniqueKeys, errors);
    errors.throwIfAny();

    const forEachBatch = createBatchRunner(onProgress);
    try {
        return await runInTransaction(context, async transaction => {
            const counts = await applyRows(transaction, rows, { errors, forEachBatch });
            errors.throwIfAny();
            const summary = { ...counts, ignoredHeaders };
            if (dryRun) {
                throw new DryRunRollback(summary);
            }
            return summary;
        });
    } catch (error) {
        if (error instanceof DryRunRollback) {
            return error.summary;
        }
        throw error;
    }
}
