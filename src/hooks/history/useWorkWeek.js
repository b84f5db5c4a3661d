import { addDays } from '@noonbell/domain/dates.js';
import { mergeWorkDays } from '@noonbell/domain/workHistory.js';
import { getContractMinutes, sumWorkDays } from '@noonbell/domain/workTime.js';
import { useMemo } from 'react';
import { workDaysApi } from '../../store/history/workDays.api.js';
import { useProfile } from '../useProfile.js';
import { useHistoryQuery } from './useHistoryQuery.js';

function buildWeek(reply, clockEvents, options) {
    const days = mergeWorkDays(reply, clockEvents, options);
    const contractMin = getContractMinutes(reply.contracts, options.startDate);
    return { ...reply, days, totals: sumWorkDays(days), contractMin };
}

/**
 * The query of one week of employeeId, or of one's own week without it. Its data is the reply with
 * unsent clock actions and the running period applied, plus `totals` and `contractMin`.
 */
export function useWorkWeek(startDate, employeeId) {
    const { timezone } = useProfile().company;
    const endDate = addDays(startDate, 6);
    const { query, clockEvents, now } = useHistoryQuery(workDaysApi.endpoints.listWorkDays, {
        startDate,
        endDate,
        employeeId,
    });
    const reply = query.data;
    const data = useMemo(
        () => reply && buildWeek(reply, clockEvents, { startDate, endDate, timezone, now }),
        [reply, clockEvents, startDate, endDate, timezone, now],
    );
    return { ...query, data };
}
