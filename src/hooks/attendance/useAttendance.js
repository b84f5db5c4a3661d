import { applyTimeline, evaluateAttendance } from '@noonbell/domain/attendance.js';
import { SECOND_MS, toEpochMs, toZonedDate } from '@noonbell/domain/dates.js';
import { getDay } from '@noonbell/domain/schedule.js';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext.js';
import { attendanceApi } from '../../store/attendance/attendance.api.js';
import { selectLiveTimelines } from '../../store/attendance/liveTimelines.slice.js';
import { selectIsOnline } from '../../store/device.slice.js';
import { useCachedQuery } from '../useCachedQuery.js';
import { useTimeDerivedValue } from '../useNow.js';
import { useProfile } from '../useProfile.js';

// Shifts start on whole minutes, so every late deadline coincides with a tick.
const TICK_MS = 30 * SECOND_MS;
// Events keep Home's reply current, so the screen reuses one that is under 60 seconds old.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: 60 };

function getLastUpdateMs(reply, timelines) {
    const eventTimes = Object.values(timelines).map(({ events }) => events.at(-1)?.at ?? 0);
    return Math.max(...[reply.serverTime, ...eventTimes].map(toEpochMs));
}

// Memoised per person and timeline, so a clock event replaces one row object and keeps the others.
function createRowBuilder(nowMs, timezone) {
    const todayStartMs = toEpochMs(getDay(toZonedDate(nowMs, timezone), timezone).start);
    const time = { nowMs, todayStartMs, timezone };
    return weakMapMemoize((fetchedPerson, timeline) => {
        const person = applyTimeline(fetchedPerson, timeline);
        return { ...person, ...evaluateAttendance(person, time), time };
    });
}

// Shared by Home and the screen, which evaluate the same people at the same tick.
const getRowBuilder = lruMemoize(createRowBuilder);

/**
 * Returns {query, rows, frozenAtMs}. A row is a person with the result of evaluateAttendance. While
 * the server is unreachable, rows are evaluated at frozenAtMs, the time of the last update, so that
 * a clock-in that this phone has not received makes nobody late.
 */
export function useAttendance() {
    const { timezone } = useProfile().company;
    const { realtime } = useServices();
    const query = useCachedQuery(attendanceApi.endpoints.getAttendance, undefined, QUERY_OPTIONS);
    const timelines = useSelector(selectLiveTimelines);
    const isOnline = useSelector(selectIsOnline);
    const tickMs = useTimeDerivedValue(nowMs => nowMs - (nowMs % TICK_MS), SECOND_MS);
    const { data, error, refetch } = query;

    // A reply holds the shifts of one date. Without a socket each tick polls, and a failure freezes the rows.
    const today = toZonedDate(tickMs, timezone);
    const isOutdated = data !== undefined && toZonedDate(data.serverTime, timezone) < today;
    useEffect(() => {
        if (isOutdated || !isOnline || !realtime.isConnected()) {
            refetch();
        }
    }, [isOutdated, isOnline, tickMs, realtime, refetch]);

    const frozenAtMs = data && error ? getLastUpdateMs(data, timelines) : null;
    const buildRow = getRowBuilder(frozenAtMs ?? tickMs, timezone);
    const rows = useMemo(
        () => data?.people.map(person => buildRow(person, timelines[person.id])) ?? [],
        [data, timelines, buildRow],
    );
    return { query, rows, frozenAtMs };
}
