import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeWorkDays, splitEventsByDate } from '@noonbell/domain/workHistory.js';
import { buildWorkDays } from '@noonbell/domain/workTime.js';
import { parseEvents } from '../support/eventText.js';

const MONDAY = '2027-02-01';
const TUESDAY = '2027-02-02';
const OPTIONS = {
    startDate: MONDAY,
    endDate: '2027-02-07',
    timezone: 'Europe/Madrid',
    now: `${TUESDAY}T07:00:00+01:00`,
};

/** Merges a reply built from fetchedText with the phone's clockText, under a 10-hour contract. */
function mergeTexts(fetchedText, clockText) {
    const events = parseEvents(MONDAY, fetchedText);
    const days = buildWorkDays(events, OPTIONS);
    const reply = {
        days,
        lastDayEvents: splitEventsByDate(events, days.at(-1)?.date, OPTIONS).dayEvents,
        contracts: [{ effectiveDate: MONDAY, hoursPerWeek: 10 }],
    };
    return mergeWorkDays(reply, parseEvents(MONDAY, clockText), OPTIONS);
}

const MERGE_CASES = [
    ['a period in both sources counts once', 'in 09:00, out 17:00', 'in 09:00, out 17:00', [480]],
    ['an unsent clock-out closes the fetched period', 'in 09:00', 'in 09:00, out 17:00', [480]],
    ['an unsent day is added', 'in 09:00, out 17:00', `in ${TUESDAY} 06:00`, [480, 60]],
    [
        "a period older than the phone's events is kept",
        'in 01:00, out 05:00, in 22:00',
        'in 22:00',
        [780],
    ],
    [
        'a day that the phone knows only in part stays as fetched',
        `in 01:00, out 05:00, in 18:00, out 20:00, in ${TUESDAY} 06:00`,
        `in 18:00, out 20:00, in ${TUESDAY} 06:00`,
        [360, 60],
    ],
    ['a period of the week before is left out', '', 'in 2027-01-31 22:00, out 06:00', []],
];

for (const [name, fetchedText, clockText, expectedMinutes] of MERGE_CASES) {
    test(name, () => {
        const days = mergeTexts(fetchedText, clockText);

        assert.deepEqual(
            days.map(day => day.workedMin),
            expectedMinutes,
        );
    });
}

test('unsent time counts towards overtime', () => {
    const days = mergeTexts('in 09:00, out 17:00', `in ${TUESDAY} 04:00`);

    assert.deepEqual(
        days.map(day => day.overtimeMin),
        [0, 60],
    );
});
