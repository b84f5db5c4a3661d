import { toEpochMs } from '@noonbell/domain/dates.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import { useCachedQuery } from '../useCachedQuery.js';
import { useNow } from '../useNow.js';

/** Returns the person's running shift and the first that has not started, each possibly undefined. */
export function useNextShift() {
    const { data } = useCachedQuery(calendarApi.endpoints.listUpcomingShifts);
    const nowMs = useNow();
    const shifts = data?.items.filter(shift => toEpochMs(shift.end) > nowMs) ?? [];
    return {
        isLoaded: data !== undefined,
        currentShift: shifts.find(shift => toEpochMs(shift.start) <= nowMs),
        nextShift: shifts.find(shift => toEpochMs(shift.start) > nowMs),
    };
}
