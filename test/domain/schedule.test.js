import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toEpochMs } from '@noonbell/domain/dates.js';
import {
    getAvailability,
    getCoveredDates,
    getDay,
    getEventInterval,
    getShiftInterval,
    hasOverlap,
    moveToNextWeek,
} from '@noonbell/domain/schedule.js';
import fc from 'fast-check';

const timezone = 'Europe/Madrid';
const DATE = '2027-02-03';

const buildShift = (date, startTime, endTime) =>
    getShiftInterval({ date, startTime, endTime }, timezone);
const buildAbsence = overrides => ({
    startDate: DATE,
    endDate: DATE,
    status: 'approved',
    ...overrides,
});
const countHours = ({ start, end }) => (toEpochMs(end) - toEpochMs(start)) / HOUR_MS;

test('an end time before the start time is on the next day', () => {
    assert.deepEqual(buildShift(DATE, '22:00', '06:00'), {
        start: '2027-02-03T21:00:00.000Z',
        end: '2027-02-04T05:00:00.000Z',
    });
});

test('a night shift lasts an hour longer when daylight saving ends', () => {
    assert.equal(countHours(buildShift('2026-10-24', '22:00', '06:00')), 9);
});

test('a shift that starts inside the daylight saving gap keeps its duration', () => {
    assert.equal(countHours(buildShift('2027-03-28', '02:30', '03:00')), 0.5);
});

test('every shift around a daylight saving change lasts more than 0 and at most 25 hours', () => {
    const dates = fc.constantFrom('2026-10-24', '2026-10-25', '2027-03-27', '2027-03-28');
    const times = fc
        .integer({ min: 0, max: 95 })
        .map(quarter => new Date((quarter * HOUR_MS) / 4).toISOString().slice(11, 16));
    const property = fc.property(dates, times, times, (date, startTime, endTime) => {
        fc.pre(startTime !== endTime);
        const hours = countHours(buildShift(date, startTime, endTime));
        return hours > 0 && hours <= 25;
    });

    fc.assert(property, { seed: 5, numRuns: 1000 });
});

test('moving a shift across a daylight saving change keeps its wall-clock times', () => {
    const movedShift = moveToNextWeek(buildShift('2027-03-20', '22:00', '06:00'), timezone);

    assert.deepEqual(movedShift, {
        start: '2027-03-27T21:00:00.000Z',
        end: '2027-03-28T04:00:00.000Z',
    });
});

test('consecutive shifts do not overlap', () => {
    assert.equal(
        hasOverlap(buildShift(DATE, '06:00', '14:00'), buildShift(DATE, '14:00', '22:00')),
        false,
    );
});

test('an all-day event covers exactly its dates', () => {
    const dates = { startDate: '2027-03-27', endDate: '2027-03-28' };

    assert.deepEqual(
        getCoveredDates(getEventInterval({ allDay: true, ...dates }, timezone), timezone),
        dates,
    );
});

const DAY_SHIFT = buildShift(DATE, '14:00', '22:00');
const MORNING_LEAVE = buildAbsence({ endHalf: true });
const AVAILABILITY_CASES = [
    ['no shift and no leave', 'available', {}],
    ['a shift', 'on_shift', { shifts: [DAY_SHIFT] }],
    [
        'the end of an overnight shift',
        'on_shift',
        { shifts: [buildShift('2027-02-02', '22:00', '06:00')] },
    ],
    [
        'a shift that ended at midnight',
        'available',
        { shifts: [buildShift('2027-02-02', '16:00', '00:00')] },
    ],
    ['approved leave and a shift', 'absent', { shifts: [DAY_SHIFT], absences: [buildAbsence()] }],
    ['pending leave', 'available', { absences: [buildAbsence({ status: 'pending' })] }],
    [
        'half a day of leave and a shift',
        'on_shift',
        { shifts: [DAY_SHIFT], absences: [MORNING_LEAVE] },
    ],
    [
        'two half days of leave and a shift',
        'absent',
        { shifts: [DAY_SHIFT], absences: [MORNING_LEAVE, buildAbsence({ startHalf: true })] },
    ],
];

for (const [description, expected, member] of AVAILABILITY_CASES) {
    test(`a member with ${description} is ${expected}`, () => {
        assert.equal(
            getAvailability({ shifts: [], absences: [], ...member }, getDay(DATE, timezone)),
            expected,
        );
    });
}
