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

function buildBlock(entry, day, timezone) {
    const { start, end } = entry.item;
    const actualStartMinute = start <= day.start ? 0 : getMinuteOfDay(start, timezone);
    const actualEndMinute = end >= day.end ? DAY_MINUTES : getMinuteOfDay(end, timezone);
    const startMinute = Math.min(actualStartMinute, DAY_MINUTES - MIN_BLOCK_MINUTES);
    const endMinute = Math.max(actualEndMinute, startMinute + MIN_BLOCK_MINUTES);
    return { entry, startMinute, endMinute };
}

/**
 * Positions the timed entries of day by wall-clock minute. Returns {blocks, columnCount, firstHour,
 * lastHour}; each block takes the first column in which it overlaps no other.
 */
export function layoutTimeline(day, timezone) {
    const columnEndMinutes = [];
    const blocks = day.entries
        .filter(entry => entry.isTimed)
        .map(entry => buildBlock(entry, day, timezone))
        .sort((a, b) => a.startMinute - b.startMinute)
        .map(block => {
            const freeIndex = columnEndMinutes.findIndex(minute => minute <= block.startMinute);
            const columnIndex = freeIndex < 0 ? columnEndMinutes.length : freeIndex;
            columnEndMinutes[columnIndex] = block.endMinute;
            return { ...block, columnIndex };
        });
    return {
        blocks,
        columnCount: Math.max(1, columnEndMinutes.length),
        firstHour: Math.min(
            DEFAULT_FIRST_HOUR,
            ...blocks.map(block => Math.floor(block.startMinute / 60)),
        ),
        lastHour: Math.max(
            DEFAULT_LAST_HOUR,
            ...blocks.map(block => Math.ceil(block.endMinute / 60)),
        ),
    };
}
