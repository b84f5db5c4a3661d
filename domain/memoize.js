const MAX_ENTRY_COUNT = 5000;

/** Caches the results of computeValue(key). The cache is emptied when it is full. */
export function memoizeByKey(computeValue) {
    const valuesByKey = new Map();
    return key => {
        if (!valuesByKey.has(key)) {
            if (valuesByKey.size === MAX_ENTRY_COUNT) {
                valuesByKey.clear();
            }
            valuesByKey.set(key, computeValue(key));
        }
        return valuesByKey.get(key);
    };
}
