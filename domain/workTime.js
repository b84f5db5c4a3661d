// Derives periods, days and weeks from one employee's clock events.
import { isPeriodExpired } from './clock.js';
import { MINUTE_MS, addDays, getWeekStart, toEpochMs, toIsoString, toZonedDate } from './dates.js';
import { groupItems } from './lists.js';

function sumBy(items, getValue) {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

// Events before the first `in` belong to a period outside the requested range and are ignored.
function groupEventsByPeriod(events) {
    const sortedEvents = [...events].sort((a, b) => toEpochMs(a.at) - toEpochMs(b.at));
    const groups = [];
    for (const event of sortedEvents) {
        if (event.type === 'in') {
            groups.push([]);
        }
        groups.at(-1)?.push(event);
    }
    return groups;
}

function getPeriodState(events, { now, isLastPeriod }) {
    const lastType = events.at(-1).type;
    if (lastType === 'out') {
        return 'closed';
    }
    if (!isLastPeriod || isPeriodExpired(events[0].at, now)) {
        return 'off';
    }
    return lastType === 'break_start' ? 'on_break' : 'working';
}

function buildSegments(events, now) {
    return events
        .filter(event => event.type !== 'out')
        .map((event, index) => ({
            kind: event.type === 'break_start' ? 'break' : 'work',
            durationMs: Math.max(0, toEpochMs(events[index + 1]?.at ?? now) - toEpochMs(event.at)),
        }));
}

/**
 * Returns the work periods in events, oldest first. An open period counts up to `now`. A period
 * with missingClockOut has state 'off' and no segments, so it counts nothing.
 */
export function buildWorkPeriods(events, { timezone, now }) {
    const groups = groupEventsByPeriod(events);
    return groups.map((periodEvents, index) => {
        const isLastPeriod = index === groups.length - 1;
        const state = getPeriodState(periodEvents, { now, isLastPeriod });
        const missingClockOut = state === 'off';
        const segments = missingClockOut ? [] : buildSegments(periodEvents, now);
        const sumSegments = kind =>
            sumBy(segments, segment => (segment.kind === kind ? segment.durationMs : 0));
        return {
            date: toZonedDate(periodEvents[0].at, timezone),
            state,
            missingClockOut,
            events: periodEvents,
            segments,
            workedMs: sumSegments('work'),
            breakMs: sumSegments('break'),
        };
    });
}

function summarizeDay(periods) {
    const firstEvent = periods[0].events[0];
    const lastClosedPeriod = periods.findLast(period => period.state === 'closed');
    return {
        employeeId: firstEvent.employeeId,
        date: periods[0].date,
        firstIn: toIsoString(firstEvent.at),
        lastOut: lastClosedPeriod ? toIsoString(lastClosedPeriod.events.at(-1).at) : null,
        workedMin: Math.round(sumBy(periods, period => period.workedMs) / MINUTE_MS),
        breakMin: Math.round(sumBy(periods, period => period.breakMs) / MINUTE_MS),
        overtimeMin: 0,
        state: periods.at(-1).state,
        missingClockOut: periods.some(period => period.missingClockOut),
    };
}

/**
 * Returns the contract in force on date, or the first contract for earlier dates. contracts is a
 * non-empty list of {effectiveDate, hoursPerWeek}, oldest first.
 */
export function findContractInForce(contracts, date) {
    return contracts.findLast(({ effectiveDate }) => effectiveDate <= date) ?? contracts[0];
}

/** Returns the contract minutes of a week, from the contract in force on its Monday. */
export function getContractMinutes(contracts, weekStart) {
    return Math.round(findContractInForce(contracts, weekStart).hoursPerWeek * 60);
}

// A day's overtime is the part of its minutes that exceeds the week's contract, so days sum to weeks.
// workDays must be oldest first.
export function assignOvertime(workDays, contracts) {
    let week = null;
    return workDays.map(day => {
        if (week === null || day.date > week.endDate) {
            const startDate = getWeekStart(day.date);
            week = {
                endDate: addDays(startDate, 6),
                remainingMin: getContractMinutes(contracts, startDate),
            };
        }
        const regularMin = Math.min(day.workedMin, week.remainingMin);
        week.remainingMin -= regularMin;
        return { ...day, overtimeMin: day.workedMin - regularMin };
    });
}

/**
 * Returns one WorkDay for each date with a period, oldest first. overtimeMin needs `contracts` and
 * events from the Monday of the first week; without contracts it is 0.
 */
export function buildWorkDays(events, { timezone, now, contracts }) {
    const periods = buildWorkPeriods(events, { timezone, now });
    const periodsByDate = groupItems(periods, period => period.date);
    const workDays = [...periodsByDate.values()].map(summarizeDay);
    return contracts ? assignOvertime(workDays, contracts) : workDays;
}

/** Sums days as shown: rounded minutes are added and never rounded again. */
export function sumWorkDays(workDays) {
    return {
        workedMin: sumBy(workDays, day => day.workedMin),
        breakMin: sumBy(workDays, day => day.breakMin),
        overtimeMin: sumBy(workDays, day => day.overtimeMin),
    };
}
