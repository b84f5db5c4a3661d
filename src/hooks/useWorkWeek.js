import { addDays } from '@noonbell/domain/dates.js';
import { mergeWorkDays } from '@noonbell/domain/workHistory.js';
import { getContractMinutes, sumWorkDays } from '@noonbell/domain/workTime.js';
import { workDaysApi } from '../store/history/workDays.api.js';
import { useHistoryQuery } from './useHistoryQuery.js';
import { useNow } from './useNow.js';
import { useProfile } from './useProfile.js';

/**
 * The query of one week of employeeId, or of one's own week without it. Its data is the reply with
 * unsent clock actions and the running period applied, plus `totals` and `contractMin`.
 */
export function useWorkWeek(weekStart, employeeId) {
    const { timezone } = useProfile().company;
    const now = useNow();
    const range = { startDate: weekStart, endDate: addDays(weekStart, 6) };
    const { query, clockEvents } = useHistoryQuery(workDaysApi.endpoints.listWorkDays, {
        ...range,
        employeeId,
    });
    if (!query.data) {
        return query;
    }
    const days = mergeWorkDays(query.data, clockEvents, { ...range, timezone, now });
    const contractMin = getContractMinutes(query.data.contracts, weekStart);
    return { ...query, data: { ...query.data, days, totals: sumWorkDays(days), contractMin } };
}
