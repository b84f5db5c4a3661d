import { getClockStatus } from '@noonbell/domain/clock.js';
import { HOUR_MS, SECOND_MS, toEpochMs, toZonedDate } from '@noonbell/domain/dates.js';
import { buildWorkPeriods } from '@noonbell/domain/workTime.js';
import { useSelector } from 'react-redux';
import { selectClockEvents } from '../store/clock/clock.selectors.js';
import { useDeferredSelector } from './useDeferredSelector.js';
import { useServerClock, useTimeDerivedValue } from './useNow.js';
import { useProfile } from './useProfile.js';

// After a night shift, its total stays on Home for this long although it belongs to yesterday.
const RECENT_CLOCK_OUT_MS = 2 * HOUR_MS;

function getShownDate(events, nowMs, timezone) {
    const lastClockIn = events.findLast(event => event.type === 'in');
    const lastEvent = events.at(-1);
    const isOpen = getClockStatus(events, nowMs).state !== 'off';
    const hasJustEnded =
        lastEvent?.type === 'out' && nowMs - toEpochMs(lastEvent.at) < RECENT_CLOCK_OUT_MS;
    return toZonedDate(lastClockIn && (isOpen || hasJustEnded) ? lastClockIn.at : nowMs, timezone);
}

/**
 * Returns the clock as Home shows it, with pending entries applied: `state`, the recent `periods`,
 * and `dayEvents`, the events of today or of the date on which an overnight period began.
 * Time alone causes a render only when the state or the date changes.
 */
function useStatusOfEvents(events) {
    const { timezone } = useProfile().company;
    const getNowMs = useServerClock();
    const state = useTimeDerivedValue(nowMs => getClockStatus(events, nowMs).state, SECOND_MS);
    const date = useTimeDerivedValue(nowMs => getShownDate(events, nowMs, timezone));

    const periods = buildWorkPeriods(events, { timezone, now: getNowMs() });
    const dayEvents = periods
        .filter(period => period.date === date)
        .flatMap(period => period.events);
    return { state, periods, dayEvents };
}

export function useClockStatus() {
    return useStatusOfEvents(useSelector(selectClockEvents));
}

/** For the parts below the clock card, which follow a tap one frame after the card has shown it. */
export function useDeferredClockStatus() {
    return useStatusOfEvents(useDeferredSelector(selectClockEvents));
}
