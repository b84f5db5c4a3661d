import { formatCell } from '../tables/cells.js';

const CONTROL_CHARACTERS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;
const COLUMN_GAP = '  ';

/** Keeps text that users typed from moving the cursor or recolouring the terminal. */
function sanitizeText(text) {
    return text.replace(CONTROL_CHARACTERS, ' ');
}

function formatTable(columns, rows) {
    const cellRows = [
        columns.map(column => column.header),
        ...rows.map(row => columns.map(column => String(formatCell(row[column.key])))),
    ];
    const widths = columns.map((_, index) =>
        cellRows.reduce((width, cells) => Math.max(width, cells[index].length), 0),
    );
    const padCell = (cell, index) => cell.padEnd(widths[index]);
    return cellRows.map(cells => cells.map(padCell).join(COLUMN_GAP).trimEnd());
}

export function createOutput({ stdout, stderr }) {
    return {
        /** Writes one line of the result to stdout. */
        printLine(text = '') {
            stdout.write(`${sanitizeText(text)}\n`);
        },

        /** Writes one line of progress or diagnostics to stderr. */
        printStatus(text) {
            stderr.write(`${sanitizeText(text)}\n`);
        },

        /** Writes rows (objects) under columns ({key, header}), or emptyMessage without rows. */
        printTable(columns, rows, emptyMessage = 'Nothing to list.') {
            const lines = rows.length > 0 ? formatTable(columns, rows) : [emptyMessage];
            stdout.write(`${lines.map(sanitizeText).join('\n')}\n`);
        },
    };
}
