import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCell } from '../../../server/src/tables/cells.js';

const ACCEPTED_CELLS = [
    ['date', '2024/3/5', '2024-03-05'],
    ['date', '20240305', '2024-03-05'],
    ['date', '2024-03-05 00:00:00', '2024-03-05'],
    ['date', '31.01.2024', '2024-01-31'],
    ['date', '05/05/2024', '2024-05-05'],
    ['date', '5-Mar-24', '2024-03-05'],
    ['date', 'March 5th, 2024', '2024-03-05'],
    ['date', '5 de enero de 2024', '2024-01-05'],
    ['number', '37,5', 37.5],
    ['number', 7.1 * 3, 21.3],
    ['boolean', 'SÍ', true],
    ['boolean', false, false],
    ['email', ' Ana@Example.com ', 'ana@example.com'],
    ['text', 'Front\ndesk ', 'Front desk'],
    ['text', 12, '12'],
];

for (const [type, cell, expectedValue] of ACCEPTED_CELLS) {
    test(`the ${type} cell ${JSON.stringify(cell)} is ${expectedValue}`, () => {
        assert.equal(parseCell({ type }, cell), expectedValue);
    });
}

const REFUSED_CELLS = [
    ['date', '2023-02-29', /is not a date/],
    ['date', '45366', /Format the column as dates/],
    ['date', '15/03/24', /15 March 2024 or 24 March 2015/],
    ['date', '2024-03-04T23:00:00Z', /is not a date/],
    ['number', '1.234', /is ambiguous/],
    ['number', '37:30', /is not a number/],
    ['number', 'Infinity', /is not a number/],
    ['boolean', 'maybe', /must be one of: yes, no/],
    ['email', 'Ana Ruiz', /is not an email address/],
    ['text', '\u001B[31mAna', /control character/],
    ['text', '#REF!', /failed formula/],
];

for (const [type, cell, expectedMessage] of REFUSED_CELLS) {
    test(`the ${type} cell ${JSON.stringify(cell)} is refused`, () => {
        assert.throws(() => parseCell({ type }, cell), expectedMessage);
    });
}
