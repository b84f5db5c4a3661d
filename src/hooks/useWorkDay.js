import { mergeDayEvents, splitEventsByDate } from '@noonbell/domain/workHistory.js';
import { buildWorkDays, buildWorkPeriods } from '@noonbell/domain/workTime.js';
import { workDaysApi } from '../store/history/workDays.api.js';
import { useHistoryQuery } from './useHistoryQuery.js';
import { useNow } from './useNow.js';
import { useProfile } from './useProfile.js';

function summarizeEvents(events, timeOptions) {
    const [day] = buildWorkDays(events, timeOptions);
    return { events, day, periods: buildWorkPeriods(events, timeOptions) };
}

/** Like useWorkWeek, for one date. Its data adds `periods` and `day`, which needs an event. */
export function useWorkDay(date, employeeId) {
    const { timezone } = useProfile().company;
    const timeOptions = { timezone, now: useNow() };
    const { query, clockEvents } = useHistoryQuery(workDaysApi.endpoints.getWorkDay, {
        date,
        employeeId,
    });
    if (!query.data) {
        return query;
    }
    const { events, serverTime } = query.data;
    const recentEvents = splitEventsByDate(clockEvents, date, timeOptions).dayEvents;
    // A stored reply is evaluated at its own time, or its running period would seem to have expired.
    const summary =
        recentEvents.length > 0
            ? summarizeEvents(mergeDayEvents(events, recentEvents, timeOptions), timeOptions)
            : summarizeEvents(events, { timezone, now: serverTime });
    return { ...query, data: { ...query.data, ...summary } };
}
