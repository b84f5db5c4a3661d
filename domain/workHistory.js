// Selects and combines the work days that the time history shows.
import { assignOvertime, buildWorkDays, buildWorkPeriods } from './workTime.js';

/** Splits events into those of the periods that began before, on and after date. */
export function splitEventsByDate(events, date, { timezone, now }) {
    const periods = buildWorkPeriods(events, { timezone, now });
    const listEvents = isIncluded => periods.filter(isIncluded).flatMap(period => period.events);
    return {
        earlierEvents: listEvents(period => period.date < date),
        dayEvents: listEvents(period => period.date === date),
        laterEvents: listEvents(period => period.date > date),
    };
}

/** dayOrPeriod is a WorkDay or a work period. */
export function isRunning(dayOrPeriod) {
    return dayOrPeriod.state === 'working' || dayOrPeriod.state === 'on_break';
}

/**
 * Combines two views of one date. recentEvents, which is not empty, comes from the phone's clock: it
 * is newer than fetchedEvents and includes unsent actions, but can lack the date's first periods.
 */
export function mergeDayEvents(fetchedEvents, recentEvents, { timezone, now }) {
    const boundary = recentEvents[0].at;
    const earlierEvents = buildWorkPeriods(fetchedEvents, { timezone, now })
        .filter(period => !isRunning(period))
        .filter(({ events }) => events[0].at < boundary && events.at(-1).at <= boundary)
        .flatMap(period => period.events);
    return [...earlierEvents, ...recentEvents];
}

/**
 * Returns the days of a GET /work-days reply for whole weeks, brought up to date with clockEvents,
 * the recent events on the phone. Days before the reply's last one cannot gain events.
 */
export function mergeWorkDays(reply, clockEvents, { startDate, endDate, timezone, now }) {
    const timeOptions = { timezone, now };
    const lastFetchedDate = reply.days.at(-1)?.date ?? startDate;
    const recentDates = buildWorkDays(clockEvents, timeOptions)
        .map(day => day.date)
        .filter(date => date >= lastFetchedDate && date <= endDate);
    const recentDays = recentDates.flatMap(date => {
        const fetchedEvents = date === lastFetchedDate ? reply.lastDayEvents : [];
        const { dayEvents } = splitEventsByDate(clockEvents, date, timeOptions);
        return buildWorkDays(mergeDayEvents(fetchedEvents, dayEvents, timeOptions), timeOptions);
    });
    const fetchedDays = reply.days.filter(day => !recentDates.includes(day.date));
    return assignOvertime([...fetchedDays, ...recentDays], reply.contracts);
}
