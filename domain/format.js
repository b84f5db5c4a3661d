// Language-specific text for dates and numbers, shared by screens, notifications and mail.
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { memoizeByKey } from './memoize.js';

const LOCALES = { en: enGB, es };

const DATE_PATTERNS = {
    long: { en: 'EEEE d MMMM', es: "EEEE d 'de' MMMM" },
    short: { en: 'EEE d MMM', es: 'EEE d MMM' },
    full: { en: 'd MMMM yyyy', es: "d 'de' MMMM 'de' yyyy" },
    dayMonth: { en: 'd MMMM', es: "d 'de' MMMM" },
    dayMonthShort: { en: 'd MMM', es: 'd MMM' },
    dayMonthYearShort: { en: 'd MMM yyyy', es: 'd MMM yyyy' },
    monthYear: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
    monthShort: { en: 'MMM', es: 'MMM' },
    weekday: { en: 'EEEE', es: 'EEEE' },
    weekdayShort: { en: 'EEE', es: 'EEE' },
    weekdayInitial: { en: 'EEEEE', es: 'EEEEE' },
    day: { en: 'd', es: 'd' },
};

export function capitalizeText(text) {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

// A month grid formats each of its dates on every render.
const formatDateKey = memoizeByKey(key => {
    const [date, style, language] = key.split(' ');
    return format(parseISO(date), DATE_PATTERNS[style][language], { locale: LOCALES[language] });
});

/** style is a key of DATE_PATTERNS. Spanish names are lowercase, as they are inside a sentence. */
export function formatDate(date, style, language) {
    return formatDateKey(`${date} ${style} ${language}`);
}

/** Returns "8 February", "8–12 February", "28 Jan – 3 Feb" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange(startDate, endDate, language) {
    const formatAs = (date, style) => formatDate(date, style, language);
    if (startDate === endDate) {
        return formatAs(startDate, 'dayMonth');
    }
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
        return `${formatAs(startDate, 'day')}–${formatAs(endDate, 'dayMonth')}`;
    }
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    const style = isSameYear ? 'dayMonthShort' : 'dayMonthYearShort';
    return `${formatAs(startDate, style)} – ${formatAs(endDate, style)}`;
}

/** Returns "7h 05", "8h", "45 min" or "0h". */
export function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (minutes === 0) {
        return `${hours}h`;
    }
    return hours === 0 ? `${minutes} min` : `${hours}h ${String(minutes).padStart(2, '0')}`;
}

export function formatNumber(value, language) {
    return value.toLocaleString(language, { maximumFractionDigits: 2 });
}
