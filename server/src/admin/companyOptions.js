// Commander parsers for the settings of a company.
import { InvalidArgumentError } from 'commander';

const WEEKDAY_NAMES = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
];
// Region codes that Intl names but that are not countries in ISO 3166.
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

function findCanonicalTimezone(name) {
    try {
        return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    } catch {
        return undefined;
    }
}

/**
 * Returns the canonical name, because iOS refuses aliases such as US/Eastern. Abbreviations and
 * fixed offsets are refused: EST has no daylight saving time, and IST means three different zones.
 */
export function parseTimezone(name) {
    const timezone = findCanonicalTimezone(name);
    const isRegional = name.includes('/') && Intl.supportedValuesOf('timeZone').includes(timezone);
    if (!isRegional && timezone !== 'UTC') {
        throw new InvalidArgumentError('Name a zone such as Europe/Madrid or America/New_York.');
    }
    return timezone;
}

/** Returns the current ISO 3166 code, so UK becomes GB. */
export function parseCountry(text) {
    const code = text.toUpperCase();
    const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
    if (!/^[A-Z]{2}$/.test(code) || !regionNames.of(code) || NON_COUNTRY_CODES.includes(code)) {
        throw new InvalidArgumentError('Give a two-letter ISO 3166 code such as ES, GB or US.');
    }
    return new Intl.Locale(`und-${code}`).region;
}

function parseWeekday(text) {
    const word = text.trim().toLowerCase();
    const index = WEEKDAY_NAMES.findIndex(
        (name, nameIndex) =>
            word === String(nameIndex + 1) ||
            (word.length >= 2 && name.toLowerCase().startsWith(word)),
    );
    if (index === -1) {
        throw new InvalidArgumentError(
            'List days or ranges, such as mon-fri, sun-thu or mon,wed-sat.',
        );
    }
    return index + 1;
}

function parseWeekdayRange(text) {
    const [firstText, ...remainingTexts] = text.split('-');
    const firstDay = parseWeekday(firstText);
    const lastDay = remainingTexts.length > 0 ? parseWeekday(remainingTexts.join('-')) : firstDay;
    const length = ((lastDay - firstDay + 7) % 7) + 1;
    return Array.from({ length }, (_, offset) => ((firstDay - 1 + offset) % 7) + 1);
}

/** Returns the sorted ISO weekdays of text such as "mon-fri", "sun-thu" or "1,3,5". */
export function parseWorkWeek(text) {
    return [...new Set(text.split(',').flatMap(parseWeekdayRange))].sort();
}

export function formatWorkWeek(workWeek) {
    return workWeek.map(weekday => WEEKDAY_NAMES[weekday - 1].slice(0, 3)).join(',');
}
