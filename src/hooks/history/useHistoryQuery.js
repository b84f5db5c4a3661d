import { MINUTE_MS, SECOND_MS } from '@noonbell/domain/dates.js';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext.js';
import { selectClockEvents } from '../../store/clock/clock.selectors.js';
import { useCachedQuery } from '../useCachedQuery.js';
import { useDeferredSelector } from '../useDeferredSelector.js';
import { useTimeDerivedValue } from '../useNow.js';

const NO_EVENTS = [];
const selectNoEvents = () => NO_EVENTS;
// `now` advances in steps, so that data derived from it can be memoised between renders.
const TIME_STEP_MS = 15 * SECOND_MS;

/**
 * Runs a work days query and returns {query, clockEvents, now}. One's own history is kept current by
 * clockEvents, the phone's clock. That of queryArgs.employeeId is kept current by refetching.
 */
export function useHistoryQuery(endpoint, queryArgs) {
    const { employeeId } = queryArgs;
    const { realtime } = useServices();
    const query = useCachedQuery(endpoint, queryArgs, {
        pollingInterval: employeeId ? MINUTE_MS : 0,
    });
    const clockEvents = useDeferredSelector(employeeId ? selectNoEvents : selectClockEvents);
    const now = useTimeDerivedValue(nowMs => nowMs - (nowMs % TIME_STEP_MS), TIME_STEP_MS);
    const { refetch } = query;

    useEffect(
        () =>
            realtime.subscribe('attendance:changed', payload => {
                if (payload.employeeId === employeeId) {
                    refetch();
                }
            }),
        [realtime, employeeId, refetch],
    );

    return { query, clockEvents, now };
}
