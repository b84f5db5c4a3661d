import { useEffect, useState } from 'react';

/**
 * True until the first frame after mounting, or after a change of contentKey, is painted. The render
 * that follows is not interruptible.
 */
export function useIsFirstFrame(contentKey = '') {
    const [paintedKey, setPaintedKey] = useState(null);
    useEffect(() => {
        let timer;
        const frame = requestAnimationFrame(() => {
            timer = setTimeout(() => setPaintedKey(contentKey));
        });
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, [contentKey]);
    return paintedKey !== contentKey;
}
