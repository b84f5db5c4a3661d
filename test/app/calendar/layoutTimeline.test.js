import { getDay, getShiftInterval } from '@noonbell/domain/schedule.js';
import { layoutTimeline } from '../../../src/components/calendar/layoutTimeline.js';

const timezone = 'Europe/Madrid';
const DATE = '2027-02-03';

/** Each of shifts is [startTime, endTime, date?]. */
function layoutShifts(...shifts) {
    const entries = shifts.map(([startTime, endTime, date = DATE]) => ({
        isTimed: true,
        item: getShiftInterval({ date, startTime, endTime }, timezone),
    }));
    return layoutTimeline({ ...getDay(DATE, timezone), entries }, timezone);
}

test('overlapping blocks get separate columns, and a free column is reused', () => {
    const { blocks } = layoutShifts(['07:00', '15:00'], ['09:00', '17:00'], ['15:00', '22:00']);

    expect(blocks.map(block => block.columnIndex)).toEqual([0, 1, 0]);
});

test('an overnight shift is drawn up to midnight', () => {
    expect(layoutShifts(['22:00', '06:00'])).toMatchObject({
        lastHour: 24,
        blocks: [{ endMinute: 1440 }],
    });
});

test("the previous night's shift adds only its last hour", () => {
    expect(layoutShifts(['22:00', '06:00', '2027-02-02'])).toMatchObject({
        firstHour: 5,
        blocks: [{ startMinute: 300, endMinute: 360 }],
    });
});

test('a short entry before midnight is one hour tall and stays inside the day', () => {
    expect(layoutShifts(['23:45', '23:55']).blocks).toMatchObject([
        { startMinute: 1380, endMinute: 1440 },
    ]);
});
