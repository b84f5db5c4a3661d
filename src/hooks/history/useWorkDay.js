import { mergeDayEvents, splitEventsByDate } from '@noonbell/domain/workHistory.js';
import { buildWorkDays, buildWorkPeriods } from '@noonbell/domain/workTime.js';
import { useMemo } from 'react';
import { workDaysApi } from '../../store/history/workDays.api.js';
import { useProfile } from '../useProfile.js';
import { useHistoryQuery } from './useHistoryQuery.js';

function summarizeEvents(events, timeOptions) {
    const [day] = buildWorkDays(events, timeOptions);
    return { events, day, periods: buildWorkPeriods(events, timeOptions) };
}

function summarizeDay({ events, serverTime }, clockEvents, { date, ...timeOptions }) {
    const recentEvents = splitEventsByDate(clockEvents, date, timeOptions).dayEvents;
    if (recentEvents.length > 0) {
        return summarizeEvents(mergeDayEvents(events, recentEvents, timeOptions), timeOptions);
    }
    // A stored reply is evaluated at its own time, or its running period would seem to have expired.
    return summarizeEvents(events, { ...timeOptions, now: serverTime });
}

/** Like useWorkWeek, for one date. Its data adds `periods` and `day`, which needs an event. */
export function useWorkDay(date, employeeId) {
    const { timezone } = useProfile().company;
    const { query, clockEvents, now } = useHistoryQuery(workDaysApi.endpoints.getWorkDay, {
        date,
        employeeId,
    });
    const reply = query.data;
    const data = useMemo(
        () => reply && { ...reply, ...summarizeDay(reply, clockEvents, { date, timezone, now }) },
        [reply, clockEvents, date, timezone, now],
    );
    return { ...query, data };
}
