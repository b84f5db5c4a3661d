import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addDays,
    getInstantRange,
    getMonthRange,
    getWeekStart,
    toInstant,
    toZonedDate,
    toZonedTime,
} from '@noonbell/domain/dates.js';
import { formatDate, formatDateRange, formatDuration } from '@noonbell/domain/format.js';

for (const hostTimezone of ['America/Toronto', 'Pacific/Auckland', 'Europe/Madrid', 'UTC']) {
    test(`8 February stays 8 February on a host in ${hostTimezone}`, () => {
        process.env.TZ = hostTimezone;

        assert.equal(formatDate(addDays('2027-02-07', 1), 'long', 'en'), 'Monday 8 February');
    });

    test(`a repeated wall-clock time is its first occurrence on a host in ${hostTimezone}`, () => {
        process.env.TZ = hostTimezone;

        assert.equal(toInstant('2026-10-25', '02:30', 'Europe/Madrid'), '2026-10-25T00:30:00.000Z');
        assert.equal(
            toInstant('2026-11-01', '01:30', 'America/Toronto'),
            '2026-11-01T05:30:00.000Z',
        );
    });

    test(`a skipped wall-clock time moves forward on a host in ${hostTimezone}`, () => {
        process.env.TZ = hostTimezone;

        assert.equal(toInstant('2027-03-28', '02:30', 'Europe/Madrid'), '2027-03-28T01:30:00.000Z');
        assert.equal(
            toInstant('2027-03-14', '02:30', 'America/Toronto'),
            '2027-03-14T07:30:00.000Z',
        );
    });
}

test("a company time inside the host's daylight saving gap is shown unchanged", () => {
    process.env.TZ = 'America/Toronto';

    assert.equal(toZonedTime('2027-03-14T01:30:00Z', 'Europe/Madrid'), '02:30');
});

test('midnight is 00:00 of the new date', () => {
    assert.equal(toZonedDate('2027-02-03T23:00:00Z', 'Europe/Madrid'), '2027-02-04');
    assert.equal(toZonedTime('2027-02-03T23:00:00Z', 'Europe/Madrid'), '00:00');
});

test('a day whose midnight is skipped starts on its own date', () => {
    const { start } = getInstantRange('2026-09-06', '2026-09-06', 'America/Santiago');

    assert.equal(toZonedDate(start, 'America/Santiago'), '2026-09-06');
});

test('1 January 2027 lies in the week that starts on 28 December 2026', () => {
    assert.equal(getWeekStart('2027-01-01'), '2026-12-28');
});

test('February of a leap year ends on the 29th', () => {
    assert.equal(getMonthRange('2028-02').endDate, '2028-02-29');
});

for (const [startDate, endDate, language, expectedText] of [
    ['2027-02-08', '2027-02-12', 'en', '8–12 February'],
    ['2027-02-08', '2027-02-12', 'es', '8–12 de febrero'],
    ['2026-12-28', '2027-01-03', 'en', '28 Dec 2026 – 3 Jan 2027'],
]) {
    test(`a date range reads "${expectedText}"`, () => {
        assert.equal(formatDateRange(startDate, endDate, language), expectedText);
    });
}

test('a duration pads its minutes', () => {
    assert.equal(formatDuration(425), '7h 05');
});
