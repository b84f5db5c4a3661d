import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    applyTimeline,
    evaluateAttendance,
    findCurrentWorkDay,
} from '@noonbell/domain/attendance.js';
import { toEpochMs, toInstant } from '@noonbell/domain/dates.js';

const timezone = 'Asia/Tokyo';
const TODAY = '2027-02-03';
const YESTERDAY = '2027-02-02';

const getInstant = (time, date = TODAY) => toInstant(date, time, timezone);
const buildEvent = (type, time, date) => ({ type, at: getInstant(time, date) });
const buildShift = (startTime, endTime) => ({
    start: getInstant(startTime),
    end: getInstant(endTime),
});
const buildAbsence = halves => ({ startDate: TODAY, endDate: TODAY, ...halves });
const buildTime = time => ({
    nowMs: toEpochMs(getInstant(time)),
    todayStartMs: toEpochMs(getInstant('00:00')),
    timezone,
});

const NIGHT_SHIFT = { start: getInstant('22:00', YESTERDAY), end: getInstant('06:00') };

function evaluateAt(time, overrides) {
    const person = {
        events: [],
        shifts: [buildShift('09:00', '17:00')],
        absences: [],
        ...overrides,
    };
    const { status, isLate, lateMin } = evaluateAttendance(person, buildTime(time));
    return { status, isLate, lateMin };
}

test('nobody is late during the first 10 minutes of a shift', () => {
    assert.equal(evaluateAt('09:09').status, 'off');
});

test('a person without a clock-in is late 10 minutes after the shift starts', () => {
    assert.deepEqual(evaluateAt('09:10'), { status: 'late', isLate: true, lateMin: null });
});

test('a person without a shift is never late', () => {
    assert.equal(evaluateAt('12:00', { shifts: [] }).isLate, false);
});

test('a clock-in at exactly 10 minutes is on time', () => {
    assert.equal(evaluateAt('12:00', { events: [buildEvent('in', '09:10')] }).isLate, false);
});

test('a later clock-in is Working and keeps the late flag with its minutes', () => {
    const attendance = evaluateAt('12:00', { events: [buildEvent('in', '09:25')] });

    assert.deepEqual(attendance, { status: 'working', isLate: true, lateMin: 25 });
});

test('a person who came early is not late', () => {
    assert.equal(evaluateAt('09:30', { events: [buildEvent('in', '06:00')] }).isLate, false);
});

test('a period that closed before the shift is not a clock-in for it', () => {
    const events = [buildEvent('in', '07:00'), buildEvent('out', '08:00')];

    assert.equal(evaluateAt('09:30', { events }).status, 'late');
});

test('clocking out and in again during a shift is not late', () => {
    const events = [
        buildEvent('in', '08:58'),
        buildEvent('out', '12:00'),
        buildEvent('in', '13:00'),
    ];

    assert.equal(evaluateAt('14:00', { events }).isLate, false);
});

test('the second shift of a day is judged by itself', () => {
    const shifts = [buildShift('09:00', '13:00'), buildShift('17:00', '21:00')];
    const events = [buildEvent('in', '09:00'), buildEvent('out', '13:00')];

    assert.equal(evaluateAt('16:00', { shifts, events }).status, 'off');
    assert.equal(evaluateAt('17:10', { shifts, events }).status, 'late');
});

test("yesterday's missing clock-out is not a clock-in for today's shift", () => {
    assert.equal(
        evaluateAt('09:30', { events: [buildEvent('in', '09:00', YESTERDAY)] }).status,
        'late',
    );
});

test('a person on approved leave is absent and not late', () => {
    const attendance = evaluateAt('10:00', { absences: [buildAbsence()] });

    assert.deepEqual(attendance, { status: 'absent', isLate: false, lateMin: null });
});

test('afternoon leave does not excuse a morning shift', () => {
    assert.equal(
        evaluateAt('10:00', { absences: [buildAbsence({ startHalf: true })] }).status,
        'late',
    );
});

test('morning leave still excuses the shift in the afternoon', () => {
    assert.equal(
        evaluateAt('14:00', { absences: [buildAbsence({ endHalf: true })] }).isLate,
        false,
    );
});

test('a missed overnight shift stays late after midnight', () => {
    assert.equal(evaluateAt('01:00', { shifts: [NIGHT_SHIFT] }).status, 'late');
});

test("yesterday's shift is no longer judged once it has ended", () => {
    assert.equal(evaluateAt('06:00', { shifts: [NIGHT_SHIFT] }).status, 'off');
});

test('a clock-out during the shift shows presence when its clock-in is out of range', () => {
    const attendance = evaluateAt('05:00', {
        shifts: [NIGHT_SHIFT],
        events: [buildEvent('out', '04:00')],
    });

    assert.equal(attendance.isLate, false);
});

test('an overnight period that closed today is the current work day', () => {
    const events = [buildEvent('in', '18:30', YESTERDAY), buildEvent('out', '07:10')];

    assert.equal(findCurrentWorkDay(events, buildTime('09:00')).workedMin, 760);
});

test('a day that closed yesterday is not current', () => {
    const events = [buildEvent('in', '09:00', YESTERDAY), buildEvent('out', '17:00', YESTERDAY)];

    assert.equal(findCurrentWorkDay(events, buildTime('00:01')), undefined);
});

test('a timeline that is not newer leaves the person unchanged', () => {
    const person = { revision: 3, events: [buildEvent('in', '09:00')] };

    assert.equal(applyTimeline(person, { revision: 3, events: [] }), person);
});

test('a newer timeline replaces a corrected event', () => {
    const person = { revision: 1, events: [buildEvent('in', '08:00')] };
    const timeline = { revision: 2, events: [buildEvent('in', '09:00')] };

    assert.deepEqual(applyTimeline(person, timeline), timeline);
});

test('a newer timeline keeps the events that precede its range', () => {
    const olderEvents = [
        buildEvent('in', '02:00', YESTERDAY),
        buildEvent('out', '04:00', YESTERDAY),
    ];
    const events = [buildEvent('in', '22:00', YESTERDAY), buildEvent('out', '06:00')];
    const person = { revision: 3, events: [...olderEvents, events[0]] };

    assert.deepEqual(applyTimeline(person, { revision: 4, events }).events, [
        ...olderEvents,
        ...events,
    ]);
});
