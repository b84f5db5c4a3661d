import { countDaysBetween, toZonedDate, toZonedTime } from '@noonbell/domain/dates.js';
import {
    capitalizeText,
    formatDate,
    formatDateRange,
    formatDuration,
    formatNumber,
} from '@noonbell/domain/format.js';
import { createContext, useContext } from 'react';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

export const FormatContext = createContext(null);

export function createFormatters({ t, language, timezone, today }) {
    const formatTime = instant => toZonedTime(instant, timezone);
    const formatDateLabel = (date, style) => capitalizeText(formatDate(date, style, language));

    /** "Today", "Tomorrow", "Yesterday", the date in style, or the date with its year. */
    function formatRelativeDate(date, style = 'short') {
        const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
        const isThisYear = date.slice(0, 4) === today.slice(0, 4);
        return key ? t(key) : formatDateLabel(date, isThisYear ? style : 'dayMonthYearShort');
    }

    /** The time of an instant from today, else its date. */
    function formatTimestamp(instant) {
        const date = toZonedDate(instant, timezone);
        return date === today ? formatTime(instant) : formatRelativeDate(date, 'dayMonthShort');
    }

    return {
        /** For use inside a sentence. formatDateLabel is the capitalised form. */
        formatDate: (date, style) => formatDate(date, style, language),
        formatDateLabel,
        formatDateRange: (startDate, endDate) => formatDateRange(startDate, endDate, language),
        formatDuration,
        formatNumber: value => formatNumber(value, language),
        formatRelativeDate,
        formatTime,
        formatTimestamp,
    };
}

/** Returns formatters bound to the app's language and the company's time zone. */
export function useFormat() {
    return useContext(FormatContext);
}
