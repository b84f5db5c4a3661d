import Papa from 'papaparse';
import { formatCell } from './cells.js';
import { TableError } from './errors.js';
import { HEADER_SEARCH_ROW_COUNT, findHeader } from './header.js';

const DELIMITERS = [',', ';', '\t', '|'];
// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// An apostrophe is written before text that a spreadsheet would run as a formula. Text that already
// looks escaped gets one too, so that the reader can always remove exactly one.
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;
const FORMULA_ESCAPE = /^'(?='*[=+\-@\t\r])/;

function decodeText(bytes, encoding) {
    try {
        const decoder = new TextDecoder(encoding, { fatal: true });
        // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which lacks ’ and Š.
        return decoder.decode(bytes, { stream: true }) + decoder.decode();
    } catch (error) {
        const cause =
            error instanceof RangeError
                ? `"${encoding}" is not a known encoding.`
                : `The file is not valid ${encoding} text.`;
        throw new TableError(
            `${cause} Save the file as "CSV UTF-8", or name its encoding, as in ` +
                '--encoding windows-1252 or --encoding utf-16le.',
        );
    }
}

// Papa Parse guesses from field counts, which a title row or decimal commas mislead.
function chooseDelimiter(text, columns) {
    const matchCounts = DELIMITERS.map(delimiter => {
        const { data } = Papa.parse(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
        return findHeader(data, columns).matchCount;
    });
    return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];
}

/** Returns the rows of a CSV file as arrays of strings, blank rows included. */
export function parseCsv(bytes, columns, encoding) {
    const text = decodeText(bytes, encoding).replace(/\r\n?/g, '\n');
    const { data, errors } = Papa.parse(text, {
        delimiter: chooseDelimiter(text, columns),
        transform: cell => cell.replace(FORMULA_ESCAPE, ''),
    });
    if (errors.length > 0) {
        throw new TableError(
            `Row ${errors[0].row + 1} has an unbalanced quote. Inside a quoted value, write " as "".`,
        );
    }
    return data;
}

export function buildCsv({ columns, rows }) {
    const cellRows = [
        columns.map(column => column.header),
        ...rows.map(row => columns.map(column => formatCell(row[column.key]))),
    ];
    return `${BYTE_ORDER_MARK}${Papa.unparse(cellRows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}
