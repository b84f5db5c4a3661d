import { getYear } from '@noonbell/domain/leave.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat.js';
import { useToday } from '../useNow.js';

/** Returns the formatters of useFormat, plus those of leave periods. */
export function useLeaveFormat() {
    const { t } = useTranslation();
    const formatters = useFormat();
    const currentYear = getYear(useToday());

    /** "8–12 February", with the year when it is not the current one. */
    function formatDates({ startDate, endDate }) {
        const dates = formatters.formatDateRange(startDate, endDate);
        const year = getYear(startDate);
        const needsYear = year !== currentYear && year === getYear(endDate);
        return needsYear ? t('leave.datesWithYear', { dates, year }) : dates;
    }

    /** "morning" for a single date, "half first day" for a range, or '' for whole days. */
    function formatHalfDays(period) {
        const variant = period.startDate === period.endDate ? 'singleDate' : 'range';
        const flags = ['startHalf', 'endHalf'].filter(flag => period[flag]);
        return flags.map(flag => t(`leave.halfDays.${variant}.${flag}`)).join(', ');
    }

    /** "8 February (morning)" */
    function formatPeriod(period) {
        const halfDays = formatHalfDays(period);
        return halfDays ? `${formatDates(period)} (${halfDays})` : formatDates(period);
    }

    /** "8–12 February · 5 days" */
    function formatRequestSummary(request) {
        return `${formatDates(request)} · ${t('leave.days', { count: request.days })}`;
    }

    return { ...formatters, formatDates, formatHalfDays, formatPeriod, formatRequestSummary };
}
