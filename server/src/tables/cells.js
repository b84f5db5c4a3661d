/**
 * A column definition serves the reader, the writer and printed tables:
 *
 *   key       the property of a row
 *   header    the English header, which exports write
 *   aliases   other accepted headers, English and Spanish; case, accents and punctuation are ignored
 *   type      'text' (default), 'email', 'number', 'date' (YYYY-MM-DD), 'boolean' or 'choice'
 *   choices   for 'choice': {value: [other spellings]}
 *   required  the column must be present, and none of its cells blank
 *   schema    a zod schema that the typed value must also pass, such as z.number().min(0)
 *   format    for the xlsx writer: an Excel number format, such as '0.00'
 */
import { emailSchema } from '@noonbell/domain/schemas/common.js';
import { parseDate } from './dates.js';
import { CellError } from './errors.js';
import { normalizeText, quoteText, toMatchKey } from './text.js';

const BOOLEAN_CHOICES = {
    yes: ['y', 'true', '1', 'x', 'sí', 's', 'verdadero'],
    no: ['n', 'false', '0', 'falso'],
};
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i;
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const SPREADSHEET_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
// Excel's own precision. It drops the binary noise of a computed cell, as in 7.1 * 3.
const SIGNIFICANT_DIGITS = 15;

function parseText(text) {
    if (/\p{Cc}/u.test(text)) {
        throw new CellError('The text contains a control character. Remove it.');
    }
    return text;
}

function parseEmail(text) {
    const { data: email } = emailSchema.safeParse(text);
    if (!email) {
        throw new CellError(`${quoteText(text)} is not an email address.`);
    }
    return email;
}

function parseNumber(text) {
    if (AMBIGUOUS_NUMBER.test(text)) {
        throw new CellError(
            `${quoteText(text)} is ambiguous. Write it with no thousands separator and at most two decimals.`,
        );
    }
    if (!DECIMAL_NUMBER.test(text)) {
        throw new CellError(`${quoteText(text)} is not a number. Write it like 40, 37.5 or 37,5.`);
    }
    return Number(text.replace(',', '.'));
}

function parseChoice(text, choices) {
    if (Object.hasOwn(choices, text)) {
        return text;
    }
    const key = toMatchKey(text);
    const values = Object.keys(choices);
    const match = values.find(value => [value, ...choices[value]].map(toMatchKey).includes(key));
    if (match === undefined) {
        throw new CellError(`${quoteText(text)} must be one of: ${values.join(', ')}.`);
    }
    return match;
}

const PARSERS = {
    text: parseText,
    email: parseEmail,
    number: parseNumber,
    date: (text, { dateOrder }) => parseDate(text, dateOrder),
    boolean: text => parseChoice(text, BOOLEAN_CHOICES) === 'yes',
    choice: (text, { choices }) => parseChoice(text, choices),
};

/** Returns a CSV or xlsx cell as normalised text, so that both formats share the parsers. */
export function getCellText(cell) {
    if (cell instanceof Date) {
        return cell.toISOString().slice(0, 10);
    }
    if (typeof cell === 'number') {
        return String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)));
    }
    return normalizeText(String(cell ?? ''));
}

/** Returns the typed value of cell, or null if it is blank. Throws a CellError. */
export function parseCell({ type = 'text', choices, required, schema }, cell, dateOrder) {
    const text = getCellText(cell);
    if (text === '') {
        if (required) {
            throw new CellError('A value is required.');
        }
        return null;
    }
    if (SPREADSHEET_ERROR.test(text)) {
        throw new CellError(`${quoteText(text)} is the result of a failed formula.`);
    }
    const value = PARSERS[type](text, { choices, dateOrder });
    const issue = schema?.safeParse(value).error?.issues[0];
    if (issue) {
        throw new CellError(`${quoteText(text)} is not valid. ${issue.message}.`);
    }
    return value;
}

/** Returns value as it is exported or printed: booleans as yes and no, and null as ''. */
export function formatCell(value) {
    if (typeof value === 'boolean') {
        return value ? 'yes' : 'no';
    }
    return value ?? '';
}

export function describeColumnValues({ type = 'text', choices }) {
    const acceptedChoices = type === 'boolean' ? BOOLEAN_CHOICES : choices;
    return acceptedChoices ? Object.keys(acceptedChoices).join(' or ') : type;
}
