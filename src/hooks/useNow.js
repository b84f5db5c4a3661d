import { MINUTE_MS } from '@noonbell/domain/dates.js';
import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useReducer,
    useSyncExternalStore,
} from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext.js';
import { selectServerOffsetMs } from '../store/clock/snapshot.slice.js';

/** Returns a function that reads the server's time, as estimated from the phone's clock. */
export function useServerClock() {
    const { clock } = useServices();
    const serverOffsetMs = useSelector(selectServerOffsetMs);
    return useCallback(() => clock.now() + serverOffsetMs, [clock, serverOffsetMs]);
}

// Timers pause in the background, so a return to the foreground is a tick too.
function useTickSubscription(intervalMs) {
    const { lifecycle } = useServices();
    return useCallback(
        onTick => {
            const timer = setInterval(onTick, intervalMs);
            const unsubscribe = lifecycle.subscribeToForeground(onTick);
            return () => {
                clearInterval(timer);
                unsubscribe();
            };
        },
        [intervalMs, lifecycle],
    );
}

/** Returns the server's time in epoch milliseconds, and renders again every intervalMs. */
export function useNow(intervalMs = MINUTE_MS) {
    const [, forceRender] = useReducer(count => count + 1, 0);
    const subscribe = useTickSubscription(intervalMs);
    useEffect(() => subscribe(forceRender), [subscribe]);
    return useServerClock()();
}

/** Returns the primitive deriveValue(nowMs), and renders again only when it changes. */
export function useTimeDerivedValue(deriveValue, intervalMs = MINUTE_MS) {
    const getNowMs = useServerClock();
    return useSyncExternalStore(useTickSubscription(intervalMs), () => deriveValue(getNowMs()));
}

export const TodayContext = createContext(null);

/** Returns today's date in the company's time zone. */
export function useToday() {
    return useContext(TodayContext);
}
