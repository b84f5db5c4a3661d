import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCorrectionViolation, listChanges } from '@noonbell/domain/corrections.js';
import { toZonedTime } from '@noonbell/domain/dates.js';
import { parseEvents } from '../support/eventText.js';

const DATE = '2027-02-01';
const TIME_OPTIONS = { timezone: 'Europe/Madrid', now: '2027-02-02T08:00:00+01:00' };

const VIOLATION_CASES = [
    ['a period of exactly 16 hours is allowed', 'in 06:00, out 22:00', null],
    ['a period that is still running may stay open', 'in 22:00', null],
    ['a period over 16 hours is refused', 'in 06:00, out 22:01', 'correction_period_too_long'],
    ['an expired period needs its clock-out', 'in 08:00', 'correction_clock_out_missing'],
    [
        'a period before another needs its clock-out',
        'in 01:00, in 20:00',
        'correction_clock_out_missing',
    ],
    ['a clock-in on another date is refused', 'in 2027-02-02 01:00', 'correction_wrong_date'],
    ['a future event is refused', 'in 22:00, out 2027-02-02 08:01', 'correction_in_future'],
    ['times out of order are refused', 'in 12:00, out 11:00', 'correction_invalid_order'],
    ['a break needs its end', 'in 09:00, break_start 12:00, out 17:00', 'correction_invalid_order'],
    ['a proposal must change something', 'in 09:00, out 17:00', 'correction_unchanged'],
];

for (const [name, proposedText, expectedCode] of VIOLATION_CASES) {
    test(name, () => {
        const correction = {
            date: DATE,
            recordedEvents: parseEvents(DATE, 'in 09:00, out 17:00'),
            proposedEvents: parseEvents(DATE, proposedText),
        };

        assert.equal(findCorrectionViolation(correction, TIME_OPTIONS), expectedCode);
    });
}

function describeChanges(recordedText, proposedText) {
    const formatTime = at => at && toZonedTime(at, TIME_OPTIONS.timezone);
    return listChanges(parseEvents(DATE, recordedText), parseEvents(DATE, proposedText)).map(
        ({ type, from, to }) => [type, formatTime(from), formatTime(to)],
    );
}

test('changes leave out untouched events', () => {
    assert.deepEqual(describeChanges('in 09:00', 'in 09:00, out 17:00'), [['out', null, '17:00']]);
});

test('a move pairs the nearest removed and added events of a type', () => {
    const changes = describeChanges(
        'in 06:00, out 07:00, in 14:30, out 20:00',
        'in 14:00, out 20:00',
    );

    assert.deepEqual(changes, [
        ['in', '06:00', null],
        ['out', '07:00', null],
        ['in', '14:30', '14:00'],
    ]);
});
