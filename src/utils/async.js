const BASE_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** Exponential backoff with jitter, so that phones do not retry in step after an outage. */
export function getBackoffDelayMs(failureCount) {
    const maximumDelayMs = Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** failureCount);
    return maximumDelayMs * (0.5 + Math.random() / 2);
}

/** Resolves like promise, or with fallbackValue when promise takes longer than timeoutMs. */
export function resolveWithTimeout(promise, timeoutMs, fallbackValue) {
    let timer;
    const timeout = new Promise(resolve => {
        timer = setTimeout(() => resolve(fallbackValue), timeoutMs);
    });
    return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Returns a function that runs asynchronous operations one at a time, in call order. */
export function createSerialExecutor() {
    let lastOperation = Promise.resolve();
    return operation => {
        const result = lastOperation.then(operation);
        lastOperation = result.catch(() => {});
        return result;
    };
}
