import { toZonedTime } from '@noonbell/domain/dates.js';

const DAY_MINUTES = 24 * 60;
// A shorter entry is drawn this long, so that it can be read and tapped.
const MIN_BLOCK_MINUTES = 60;
const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_LAST_HOUR = 18;

export function getMinuteOfDay(instant, timezone) {
    const [hours, minutes] = toZonedTime(instant, timezone).split(':').map(Number);
    return hours * 60 + minutes;
}

function buildSpan(entry, day, timezone) {
    const { start, end } = entry.item;
    const actualStartMinute = start <= day.start ? 0 : getMinuteOfDay(start, timezone);
    const actualEndMinute = end >= day.end ? DAY_MINUTES : getMinuteOfDay(end, timezone);
    const startMinute = Math.min(actualStartMinute, DAY_MINUTES - MIN_BLOCK_MINUTES);
    const endMinute = Math.max(actualEndMinute, startMinute + MIN_BLOCK_MINUTES);
    return { entry, startMinute, endMinute, isContinuation: start < day.start };
}

// Only the end of a continuation from the previous day is needed, which saves the empty night hours.
function getFirstVisibleHour({ startMinute, endMinute, isContinuation }) {
    return Math.floor((isContinuation ? endMinute - MIN_BLOCK_MINUTES : startMinute) / 60);
}

/**
 * Positions the timed entries of day by wall-clock minute. Returns {blocks, columnCount, firstHour,
 * lastHour}; each block takes the first column in which it overlaps no other.
 */
export function layoutTimeline(day, timezone) {
    const spans = day.entries
        .filter(entry => entry.isTimed)
        .map(entry => buildSpan(entry, day, timezone))
        .sort((a, b) => a.startMinute - b.startMinute);
    const firstHour = Math.min(DEFAULT_FIRST_HOUR, ...spans.map(getFirstVisibleHour));
    const lastHour = Math.max(
        DEFAULT_LAST_HOUR,
        ...spans.map(span => Math.ceil(span.endMinute / 60)),
    );

    const columnEndMinutes = [];
    const blocks = spans.map(({ entry, startMinute, endMinute }) => {
        const freeIndex = columnEndMinutes.findIndex(minute => minute <= startMinute);
        const columnIndex = freeIndex < 0 ? columnEndMinutes.length : freeIndex;
        columnEndMinutes[columnIndex] = endMinute;
        return {
            entry,
            startMinute: Math.max(startMinute, firstHour * 60),
            endMinute,
            columnIndex,
        };
    });
    return { blocks, columnCount: Math.max(1, columnEndMinutes.length), firstHour, lastHour };
}
