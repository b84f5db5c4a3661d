import { listDates } from '@noonbell/domain/dates.js';
import { MAX_PAGE_SIZE } from '@noonbell/domain/limits.js';
import { getDay, getWeekRange, hasOverlap } from '@noonbell/domain/schedule.js';
import { useEffect, useMemo } from 'react';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import { useCachedPages } from '../useCachedQuery.js';
import { useProfile } from '../useProfile.js';

const EMPTY_AGENDA = { holidays: [], absenceGroups: [], events: [] };

/** An entry is {id, kind, date, isTimed, item}. Entries for the whole day come first. */
function buildEntries({ holidays, absenceGroups, events }, shiftGroups, day) {
    const { date } = day;
    const isOnDate = item => item.date === date;
    const overlapsDay = item => hasOverlap(item, day);
    const coversDay = ({ start, end }) => start <= day.start && end >= day.end;
    const toEntries = (kind, items, isTimed) => items.map(item => ({ kind, date, isTimed, item }));
    const dayEvents = events.filter(overlapsDay);
    const timedEntries = [
        ...toEntries('shift', shiftGroups.filter(overlapsDay), true),
        ...toEntries(
            'event',
            dayEvents.filter(event => !coversDay(event)),
            true,
        ),
    ].sort((a, b) => Date.parse(a.item.start) - Date.parse(b.item.start));
    return [
        ...toEntries('holiday', holidays.filter(isOnDate), false),
        ...toEntries('absence', absenceGroups.filter(isOnDate), false),
        ...toEntries('event', dayEvents.filter(coversDay), false),
        ...timedEntries,
    ].map((entry, index) => ({ ...entry, id: `${date}:${index}` }));
}

/**
 * Loads the week that contains date. Returns the query and the seven `days`, each with its `entries`
 * and `isComplete`, which is false while further pages may hold shifts of that day.
 */
export function useAgenda({ teamId, date }) {
    const { timezone } = useProfile().company;
    const { startDate, endDate } = getWeekRange(date);
    const queryArgs = { teamId, startDate, endDate, limit: MAX_PAGE_SIZE };
    const query = useCachedPages(calendarApi.endpoints.getAgenda, queryArgs);
    const { data: shiftGroups, firstPage, error, hasMore, loadMore } = query;

    const weekDays = useMemo(
        () => listDates(startDate, endDate).map(weekDate => getDay(weekDate, timezone)),
        [startDate, endDate, timezone],
    );
    const days = useMemo(
        () =>
            weekDays.map(day => ({
                ...day,
                entries: buildEntries(firstPage ?? EMPTY_AGENDA, shiftGroups ?? [], day),
                isComplete:
                    shiftGroups !== undefined && (!hasMore || shiftGroups.at(-1).start >= day.end),
            })),
        [weekDays, firstPage, shiftGroups, hasMore],
    );

    const isDateComplete = days.find(day => day.date === date).isComplete;
    useEffect(() => {
        if (!isDateComplete && !error) {
            loadMore();
        }
    }, [isDateComplete, error, loadMore]);

    return { query, days };
}
