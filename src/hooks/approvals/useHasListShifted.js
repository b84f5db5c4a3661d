import { useState } from 'react';
import { useDebouncedValue } from '../useDebouncedValue.js';

const SHIFT_DURATION_MS = 600;

/** True for a moment after any of items has changed its index. Appended items move none. */
export function useHasListShifted(items = []) {
    const listKey = items.map(item => item.id).join();
    const [{ previousKey, shiftCount }, setHistory] = useState({
        previousKey: listKey,
        shiftCount: 0,
    });
    if (listKey !== previousKey) {
        const isAppend = listKey.startsWith(previousKey);
        setHistory({ previousKey: listKey, shiftCount: isAppend ? shiftCount : shiftCount + 1 });
    }
    return shiftCount !== useDebouncedValue(shiftCount, SHIFT_DURATION_MS);
}
