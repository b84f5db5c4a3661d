import { toZonedDate, toZonedTime } from '@noonbell/domain/dates.js';
import { isRunning } from '@noonbell/domain/workHistory.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat.js';
import { useProfile } from '../useProfile.js';

/** Returns the formatters of useFormat plus those that the history screens share. */
export function useHistoryFormat() {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const formatters = useFormat();

    /** The time of instant, marked when it is past the midnight that ends workDate. */
    function formatWorkTime(instant, workDate) {
        const time = toZonedTime(instant, timezone);
        const isNextDay = toZonedDate(instant, timezone) > workDate;
        return isNextDay ? t('history.timeNextDay', { time }) : time;
    }

    /** "09:00 – 17:30", "09:00 – now" or "In at 09:00". */
    function formatDaySpan(day) {
        const start = toZonedTime(day.firstIn, timezone);
        if (isRunning(day)) {
            return `${start} – ${t('history.now')}`;
        }
        return day.lastOut
            ? `${start} – ${formatWorkTime(day.lastOut, day.date)}`
            : t('clock.inAt', { time: start });
    }

    function formatDateTime(instant) {
        const date = formatters.formatDate(toZonedDate(instant, timezone), 'dayMonthYearShort');
        return t('history.dateTime', { date, time: toZonedTime(instant, timezone) });
    }

    /** Who decided a correction request and when, or whom it is waiting for. */
    function formatCorrectionStatus({ status, approverName, decidedByName, decidedAt }) {
        if (status === 'pending' && !approverName) {
            return t('history.status.noApprover');
        }
        return t(`history.status.${status}`, {
            name: decidedByName ?? approverName,
            dateTime: decidedAt && formatDateTime(decidedAt),
        });
    }

    return { ...formatters, formatWorkTime, formatDaySpan, formatDateTime, formatCorrectionStatus };
}
