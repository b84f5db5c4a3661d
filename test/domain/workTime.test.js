import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDates, toInstant } from '@noonbell/domain/dates.js';
import { buildWorkDays, sumWorkDays } from '@noonbell/domain/workTime.js';

// The host's zone must not matter, so it differs from every company zone below.
process.env.TZ = 'America/Toronto';

const MADRID = 'Europe/Madrid';
const FAR_FUTURE = '2030-01-01T00:00:00Z';

/** Each line is "type date time", on the clocks of timezone. */
function buildDays(lines, { timezone = MADRID, now = FAR_FUTURE, contracts } = {}) {
    const events = lines.map(line => {
        const [type, date, time] = line.split(' ');
        return { employeeId: 'eva', type, at: toInstant(date, time, timezone) };
    });
    return buildWorkDays(events, { timezone, now, contracts });
}

function listNineHourDays(startDate, endDate) {
    return listDates(startDate, endDate).flatMap(date => [`in ${date} 08:00`, `out ${date} 17:00`]);
}

test('a closed day has its first in, last out and totals', () => {
    const days = buildDays([
        'in 2027-02-03 09:00',
        'break_start 2027-02-03 12:00',
        'break_end 2027-02-03 12:30',
        'out 2027-02-03 12:30',
    ]);

    assert.deepEqual(days, [
        {
            employeeId: 'eva',
            date: '2027-02-03',
            firstIn: '2027-02-03T08:00:00.000Z',
            lastOut: '2027-02-03T11:30:00.000Z',
            workedMin: 180,
            breakMin: 30,
            overtimeMin: 0,
            state: 'closed',
            missingClockOut: false,
        },
    ]);
});

test('a day adds up its periods and not the gap between them', () => {
    const [day] = buildDays([
        'in 2027-02-03 09:00',
        'out 2027-02-03 13:00',
        'in 2027-02-03 17:00',
        'out 2027-02-03 21:00',
    ]);

    assert.equal(day.workedMin, 480);
});

test('an overnight period belongs to the date of its clock-in', () => {
    const days = buildDays(['in 2027-02-03 18:30', 'out 2027-02-04 07:10']);

    assert.deepEqual(
        days.map(day => [day.date, day.workedMin]),
        [['2027-02-03', 760]],
    );
});

test("the date of a period is in the company's time zone", () => {
    const [day] = buildDays(['in 2027-04-01 05:00', 'out 2027-04-01 09:00'], {
        timezone: 'Asia/Tokyo',
    });

    assert.equal(day.date, '2027-04-01');
});

test('a night across the end of daylight saving time has the extra hour', () => {
    const [day] = buildDays(['in 2026-10-24 22:00', 'out 2026-10-25 06:00']);

    assert.equal(day.workedMin, 540);
});

test('a day is rounded once, not once per period', () => {
    const events = ['08', '09', '10'].flatMap(hour => [
        { type: 'in', at: `2027-02-03T${hour}:00:00Z` },
        { type: 'out', at: `2027-02-03T${hour}:10:20Z` },
    ]);

    assert.equal(buildWorkDays(events, { timezone: MADRID, now: FAR_FUTURE })[0].workedMin, 31);
});

test('an open break counts as break up to now', () => {
    const now = toInstant('2027-02-03', '12:20', MADRID);

    const [{ state, workedMin, breakMin }] = buildDays(
        ['in 2027-02-03 09:00', 'break_start 2027-02-03 12:00'],
        { now },
    );

    assert.deepEqual(
        { state, workedMin, breakMin },
        { state: 'on_break', workedMin: 180, breakMin: 20 },
    );
});

test('a period open for more than 16 hours counts nothing', () => {
    const now = toInstant('2027-02-04', '01:01', MADRID);

    const [{ state, workedMin, lastOut, missingClockOut }] = buildDays(['in 2027-02-03 09:00'], {
        now,
    });

    assert.deepEqual(
        { state, workedMin, lastOut, missingClockOut },
        { state: 'off', workedMin: 0, lastOut: null, missingClockOut: true },
    );
});

test('a missing clock-out leaves the closed period of the same day counted', () => {
    const [day] = buildDays(['in 2027-02-03 09:00', 'out 2027-02-03 13:00', 'in 2027-02-03 17:00']);

    assert.equal(day.workedMin, 240);
});

test('overtime is counted per ISO week, across New Year', () => {
    const contracts = [{ effectiveDate: '2020-01-06', hoursPerWeek: 37.5 }];

    const days = buildDays(listNineHourDays('2026-12-28', '2027-01-01'), { contracts });

    assert.deepEqual(sumWorkDays(days), { workedMin: 2700, breakMin: 0, overtimeMin: 450 });
});

test('a new contract does not change the overtime of earlier weeks', () => {
    const contracts = [
        { effectiveDate: '2020-01-06', hoursPerWeek: 40 },
        { effectiveDate: '2027-02-08', hoursPerWeek: 20 },
    ];
    const lines = [
        ...listNineHourDays('2027-02-01', '2027-02-05'),
        ...listNineHourDays('2027-02-08', '2027-02-12'),
    ];

    const days = buildDays(lines, { contracts });

    assert.equal(sumWorkDays(days.slice(0, 5)).overtimeMin, 5 * 60);
    assert.equal(sumWorkDays(days.slice(5)).overtimeMin, 25 * 60);
});
