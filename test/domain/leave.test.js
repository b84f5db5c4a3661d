import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    doAbsencesOverlap,
    getAbsenceInterval,
    getAbsencePart,
} from '@noonbell/domain/absences.js';
import { addDays } from '@noonbell/domain/dates.js';
import {
    canCancelLeave,
    listCountedDates,
    listYearCharges,
    sumLeaveDays,
} from '@noonbell/domain/leave.js';
import fc from 'fast-check';

const CALENDAR = { workWeek: [1, 2, 3, 4, 5], holidays: [] };
const WEEK = { startDate: '2027-02-08', endDate: '2027-02-12' };
const MONDAY = { startDate: '2027-02-08', endDate: '2027-02-08' };
const PROPERTY_OPTIONS = { seed: 20270208, numRuns: 300 };

const periodAroundNewYear = fc
    .record({
        offset: fc.nat(8),
        length: fc.nat(6),
        startHalf: fc.boolean(),
        endHalf: fc.boolean(),
    })
    .filter(({ length, startHalf, endHalf }) => length > 0 || !(startHalf && endHalf))
    .map(({ offset, length, ...flags }) => {
        const startDate = addDays('2026-12-26', offset);
        return { startDate, endDate: addDays(startDate, length), ...flags };
    });

const countLeaveDays = request => sumLeaveDays(request, listCountedDates(request));

for (const [description, overrides, expectedDays] of [
    ['Monday to Friday', {}, 5],
    ['a week with a holiday on Wednesday', { holidays: ['2027-02-10'] }, 4],
    [
        'a week and its weekend, with a holiday on Saturday',
        { endDate: '2027-02-14', holidays: ['2027-02-13'] },
        5,
    ],
    ['a week with both half-day flags', { startHalf: true, endHalf: true }, 4],
    [
        'Sunday (half) to Wednesday',
        { startDate: '2027-02-07', endDate: '2027-02-10', startHalf: true },
        3,
    ],
    ['a week whose half last day is a holiday', { endHalf: true, holidays: ['2027-02-12'] }, 4],
    ['one afternoon', { ...MONDAY, startHalf: true }, 0.5],
    ['one morning', { ...MONDAY, endHalf: true }, 0.5],
    ['a weekend', { startDate: '2027-02-13', endDate: '2027-02-14' }, 0],
    [
        'Friday to Sunday in a Sunday to Thursday work week',
        { startDate: '2027-02-12', endDate: '2027-02-14', workWeek: [7, 1, 2, 3, 4] },
        1,
    ],
    ['a range with a leap day', { startDate: '2028-02-28', endDate: '2028-03-01' }, 3],
]) {
    test(`${description} counts ${expectedDays}`, () => {
        assert.equal(countLeaveDays({ ...WEEK, ...CALENDAR, ...overrides }), expectedDays);
    });
}

test('the charges of the years add up to the days of the request', () => {
    const property = fc.property(periodAroundNewYear, period => {
        const request = { ...period, ...CALENDAR };
        const charges = listYearCharges(period, listCountedDates(request));

        assert.equal(
            charges.reduce((sum, charge) => sum + charge.days, 0),
            countLeaveDays(request),
        );
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('two absences overlap exactly when their intervals do', () => {
    const property = fc.property(periodAroundNewYear, periodAroundNewYear, (...absences) => {
        const [first, second] = absences.map(absence => getAbsenceInterval(absence, 'UTC'));

        assert.equal(
            doAbsencesOverlap(...absences),
            first.start < second.end && second.start < first.end,
        );
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test('a half day overlaps the full day around it', () => {
    assert.equal(doAbsencesOverlap({ ...MONDAY, startHalf: true }, MONDAY), true);
});

test("a half day divides at 13:00 in the company's zone", () => {
    assert.deepEqual(getAbsenceInterval({ ...WEEK, startHalf: true }, 'Europe/Madrid'), {
        start: '2027-02-08T12:00:00.000Z',
        end: '2027-02-12T23:00:00.000Z',
    });
});

test('half-day flags cover the first afternoon and the last morning', () => {
    const absence = { ...WEEK, startHalf: true, endHalf: true };
    const dates = ['2027-02-07', '2027-02-08', '2027-02-09', '2027-02-12', '2027-02-13'];

    assert.deepEqual(
        dates.map(date => getAbsencePart(absence, date)),
        [null, 'afternoon', 'full', 'morning', null],
    );
});

for (const [status, today, isCancellable] of [
    ['pending', '2027-03-01', true],
    ['approved', '2027-02-07', true],
    ['approved', '2027-02-08', false],
    ['rejected', '2027-02-01', false],
]) {
    test(`${status} leave from 8 February ${isCancellable ? 'can' : 'cannot'} be cancelled on ${today}`, () => {
        assert.equal(canCancelLeave({ ...WEEK, status }, today), isCancellable);
    });
}
