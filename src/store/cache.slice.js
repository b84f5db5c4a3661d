import { createSlice, weakMapMemoize } from '@reduxjs/toolkit';

// Android reads at most about 2 MB per storage entry, and a UTF-16 unit takes up to 3 bytes there.
export const MAX_CACHE_LENGTH = 500_000;
const MAX_ENTRY_LENGTH = MAX_CACHE_LENGTH / 3;
const ENTRY_OVERHEAD_LENGTH = 32;

// A reply that is too long to store is offered again by every screen that shows it.
const measureJsonLength = weakMapMemoize(data => JSON.stringify({ data }).length);

/**
 * The latest reply of each query, kept across restarts, most recent first. It is separate from the
 * RTK Query cache, which discards an unmounted query when its tag is invalidated.
 */
export const cacheSlice = createSlice({
    name: 'cache',
    initialState: [],
    reducers: {
        cacheCleared: () => [],
        replyCached(entries, { payload: { key, data } }) {
            const length =
                JSON.stringify({ key }).length + measureJsonLength(data) + ENTRY_OVERHEAD_LENGTH;
            const otherEntries = entries.filter(entry => entry.key !== key);
            if (length > MAX_ENTRY_LENGTH) {
                return otherEntries;
            }
            let totalLength = 0;
            return [{ key, data, length }, ...otherEntries].filter(entry => {
                totalLength += entry.length;
                return totalLength <= MAX_CACHE_LENGTH;
            });
        },
    },
    selectors: {
        selectCachedReply: (entries, key) => entries.find(entry => entry.key === key)?.data,
    },
});

export const { cacheCleared, replyCached } = cacheSlice.actions;
export const { selectCachedReply } = cacheSlice.selectors;
