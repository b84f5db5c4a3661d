import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext.js';
import { selectClockEvents } from '../store/clock/clock.selectors.js';
import { useCachedQuery } from './useCachedQuery.js';

const NO_EVENTS = [];

/**
 * Runs a work days query and returns {query, clockEvents}. One's own history is kept current by
 * clockEvents, the phone's clock. That of queryArgs.employeeId is kept current by refetching.
 */
export function useHistoryQuery(endpoint, queryArgs) {
    const { employeeId } = queryArgs;
    const { realtime } = useServices();
    const query = useCachedQuery(endpoint, queryArgs, {
        pollingInterval: employeeId ? MINUTE_MS : 0,
    });
    const clockEvents = useSelector(state => (employeeId ? NO_EVENTS : selectClockEvents(state)));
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

    return { query, clockEvents };
}
