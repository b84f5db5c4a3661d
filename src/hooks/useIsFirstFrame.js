import { useEffect, useState } from 'react';

/** True until the component's first frame is painted. The render that follows is not interruptible. */
export function useIsFirstFrame() {
    const [isFirstFrame, setIsFirstFrame] = useState(true);
    useEffect(() => {
        let timer;
        const frame = requestAnimationFrame(() => {
            timer = setTimeout(() => setIsFirstFrame(false));
        });
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, []);
    return isFirstFrame;
}
