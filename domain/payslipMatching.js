// Decides whose payslip a file is from its name. A wrong match discloses a salary, so every word of
// the name must be accounted for: a whole name or email address, and around it only known labels.
import { formatDate } from './format.js';
import { LANGUAGES } from './languages.js';

const PAYSLIP_WORDS = 'pay ?slips?|pay ?stub|payroll|salary|nominas?|recibo|salario';
const YEAR = '(?:19|20)\\d\\d';
const MONTH_NUMBER = '0[1-9]|1[0-2]';
const NUMERIC_PERIOD_PATTERNS = [
    new RegExp(`(?<!\\d)(?<year>${YEAR})[-_. ](?<month>${MONTH_NUMBER})(?!\\d)`, 'g'),
    new RegExp(`(?<!\\d)(?<month>${MONTH_NUMBER})[-_. ](?<year>${YEAR})(?!\\d)`, 'g'),
];
const WORD_PATTERN = /[\p{L}\p{M}]+|\p{N}+/gu;
const EMAIL_SEGMENT_PATTERN = /[^\s_()[\],-]+/g;

function foldText(text) {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
}

const splitWords = text => foldText(text).match(WORD_PATTERN) ?? [];

/** "Ana Gil Mora" may be saved as "Gil Mora, Ana" or "AnaGilMora", but not as "Ana Mora Gil". */
function listNameKeys(fullName) {
    const words = splitWords(fullName);
    return words.map((_, index) => [...words.slice(index), ...words.slice(0, index)].join(''));
}

function indexEmployees(employees) {
    const employeesByKey = new Map();
    for (const employee of employees) {
        for (const key of [foldText(employee.email), ...listNameKeys(employee.fullName)]) {
            employeesByKey.set(key, [...(employeesByKey.get(key) ?? []), employee]);
        }
    }
    return employeesByKey;
}

// May, Julio and Abril are also names, so a month is a label only beside its year or a payslip word.
function buildLabelPattern(period) {
    const year = period.slice(0, 4);
    const monthNames = LANGUAGES.flatMap(language =>
        ['monthYear', 'monthShort'].map(
            style => splitWords(formatDate(`${period}-01`, style, language))[0],
        ),
    );
    const month = `(?:${monthNames.join('|')})`;
    const labels = [
        `(?:${PAYSLIP_WORDS})(?: de| for)?(?: ${month})?`,
        `${month}(?: de)? ${year}`,
        `${year} ${month}`,
        '\\d+',
    ];
    return new RegExp(`^(?: (?:${labels.join('|')}))*$`);
}

/** Returns the substrings of text that are whole segments and have only labels on either side. */
function listCandidates(text, segmentPattern, labelPattern) {
    const isLabel = part => labelPattern.test(['', ...splitWords(part)].join(' '));
    const segments = [...text.matchAll(segmentPattern)];
    const startIndexes = segments
        .map(segment => segment.index)
        .filter(index => isLabel(text.slice(0, index)));
    const endIndexes = segments
        .map(segment => segment.index + segment[0].length)
        .filter(index => isLabel(text.slice(index)));
    return startIndexes.flatMap(start =>
        endIndexes.filter(end => end > start).map(end => text.slice(start, end)),
    );
}

/**
 * Returns a function that lists the employees ({fullName, email}) whom a file name, without its
 * extension, can refer to. period is the YYYY-MM that is being published.
 */
export function createPayslipMatcher(employees, period) {
    const employeesByKey = indexEmployees(employees);
    const labelPattern = buildLabelPattern(period);
    return function listMatches(baseName) {
        const text = foldText(baseName);
        const keys = text.includes('@')
            ? listCandidates(text, EMAIL_SEGMENT_PATTERN, labelPattern)
            : listCandidates(text, WORD_PATTERN, labelPattern).map(name =>
                  splitWords(name).join(''),
              );
        return [...new Set(keys.flatMap(key => employeesByKey.get(key) ?? []))];
    };
}

/** Returns the YYYY-MM that baseName states in digits, if it states one and not period. */
export function findConflictingPeriod(baseName, period) {
    const statedPeriods = NUMERIC_PERIOD_PATTERNS.flatMap(pattern =>
        [...baseName.matchAll(pattern)].map(({ groups }) => `${groups.year}-${groups.month}`),
    );
    return statedPeriods.includes(period) ? undefined : statedPeriods[0];
}
