import { formatDate } from '@noonbell/domain/format.js';
import { LANGUAGES } from '@noonbell/domain/languages.js';
import { dateSchema } from '@noonbell/domain/schemas/common.js';
import { CellError } from './errors.js';
import { quoteText } from './text.js';

export const DATE_ORDERS = ['day-first', 'month-first'];

const MIDNIGHT_SUFFIX = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? am)$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_DATE = /^\d{5}$/;
// The POSIX rule: two-digit years from 69 are in the 1900s.
const CENTURY_PIVOT = 69;

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => {
    const date = `2000-${String(index + 1).padStart(2, '0')}-01`;
    return LANGUAGES.map(language => formatDate(date, 'monthYear', language).toLowerCase());
});

/** Returns 1 to 12 for an English or Spanish month name or abbreviation, and otherwise 0. */
function getMonthNumber(word) {
    const matchesWord = names => word.length >= 3 && names.some(name => name.startsWith(word));
    return MONTH_NAMES.findIndex(matchesWord) + 1;
}

function splitDate(text) {
    return text
        .toLowerCase()
        .replace(MIDNIGHT_SUFFIX, '')
        .replace(ORDINAL_SUFFIX, '')
        .replace(COMPACT_DATE, '$1-$2-$3')
        .split(/ del? |[ ,./-]+/);
}

/** Returns the YYYY-MM-DD date, or null if there is none. month is a number or a name. */
function buildDate(year, month, day) {
    const century = Number(year) >= CENTURY_PIVOT ? '19' : '20';
    const date = [
        year.length === 2 ? century + year : year,
        String(getMonthNumber(month) || month).padStart(2, '0'),
        day.padStart(2, '0'),
    ].join('-');
    return dateSchema.safeParse(date).success ? date : null;
}

/** Returns the date that text has under each order of its parts. An impossible one is null. */
function listReadings(text) {
    const parts = splitDate(text);
    if (parts.length !== 3) {
        return {};
    }
    const [first, second, third] = parts;
    if (/^\d{4}$/.test(first)) {
        return { explicit: buildDate(first, second, third) };
    }
    if (getMonthNumber(first)) {
        return { explicit: buildDate(third, first, second) };
    }
    if (getMonthNumber(second)) {
        return { explicit: buildDate(third, second, first) };
    }
    return {
        'day-first': buildDate(third, second, first),
        'month-first': buildDate(third, first, second),
        'year-first': third.length <= 2 ? buildDate(first, second, third) : null,
    };
}

/** Returns the one order under which all of texts are dates, such as 'day-first' for 31/01/2027. */
export function inferDateOrder(texts) {
    const allReadings = texts
        .map(listReadings)
        .filter(readings => DATE_ORDERS.some(order => readings[order]));
    const orders = [...DATE_ORDERS, 'year-first'].filter(order =>
        allReadings.every(readings => readings[order]),
    );
    return orders.length === 1 ? orders[0] : undefined;
}

/** Returns text as YYYY-MM-DD. Without dateOrder, text must have only one possible reading. */
export function parseDate(text, dateOrder) {
    if (SERIAL_DATE.test(text)) {
        throw new CellError(
            `${quoteText(text)} is a number. Format the column as dates and save again.`,
        );
    }
    const readings = listReadings(text);
    const candidates = dateOrder
        ? [readings.explicit, readings[dateOrder]]
        : Object.values(readings);
    const dates = [...new Set(candidates.filter(Boolean))];
    if (dates.length === 0) {
        const kind = dateOrder in readings ? `${dateOrder} date` : 'date';
        throw new CellError(`${quoteText(text)} is not a ${kind}. Write it as YYYY-MM-DD.`);
    }
    if (dates.length > 1) {
        const alternatives = dates.map(date => formatDate(date, 'full', 'en')).join(' or ');
        throw new CellError(
            `${quoteText(text)} is ambiguous: it can be ${alternatives}. Write it as YYYY-MM-DD, ` +
                'or import with --date-order day-first or --date-order month-first.',
        );
    }
    return dates[0];
}
