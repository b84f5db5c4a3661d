import { getWeekStart, toEpochMs, toIsoString, toZonedDate } from '@noonbell/domain/dates.js';
import { splitEventsByDate } from '@noonbell/domain/workHistory.js';
import { buildWorkDays } from '@noonbell/domain/workTime.js';
import { NotFoundError } from '../../errors.js';
import { listDayCorrections } from '../corrections/reading.js';
import { canReadTimeRecords } from './permissions.js';
import { listEventsAroundDate } from './queries.js';

async function assertReadable(context, actor, employeeId) {
    if (!(await canReadTimeRecords(context.db, actor, employeeId))) {
        throw new NotFoundError('Employee');
    }
}

function listDayEvents(events, day, timeOptions) {
    const firstInMs = toEpochMs(day.firstIn);
    const remainingEvents = events.filter(event => event.at >= firstInMs);
    const { dayEvents } = splitEventsByDate(remainingEvents, day.date, timeOptions);
    return dayEvents.map(({ type, at }) => ({ type, at: toIsoString(at) }));
}

export async function listWorkDays(context, actor, { employeeId = actor.id, startDate, endDate }) {
    await assertReadable(context, actor, employeeId);
    const { timezone } = actor;
    const now = context.clock.now();
    // Overtime depends on the earlier days of the first week.
    const range = { startDate: getWeekStart(startDate), endDate, timezone };
    const record = await context.timeRecordLoader.load({ employeeId, range });

    const { events, contracts } = record;
    const isInRange = date => date >= startDate && date <= endDate;
    const days = buildWorkDays(events, { timezone, now, contracts }).filter(day =>
        isInRange(day.date),
    );
    const firstEventDate = toZonedDate(record.firstEventAt ?? now, timezone);
    return {
        days,
        lastDayEvents: days.length > 0 ? listDayEvents(events, days.at(-1), { timezone, now }) : [],
        correctedDates: record.correctedDates.filter(isInRange),
        pendingCorrectionDates: record.pendingCorrectionDates.filter(isInRange),
        contracts,
        historyStartDate: firstEventDate < record.startDate ? firstEventDate : record.startDate,
    };
}

export async function getWorkDay(context, actor, { employeeId = actor.id, date }) {
    await assertReadable(context, actor, employeeId);
    const { timezone } = actor;
    const now = context.clock.now();
    const [storedEvents, corrections] = await Promise.all([
        listEventsAroundDate(context.db, { employeeId, date, timezone }),
        listDayCorrections(context, actor, { employeeId, date }),
    ]);
    const timeline = storedEvents.filter(event => event.supersededByCorrectionId === null);
    const correctionIds = corrections.map(correction => correction.id);
    return {
        serverTime: toIsoString(now),
        events: splitEventsByDate(timeline, date, { timezone, now }).dayEvents,
        supersededEvents: storedEvents.filter(event =>
            correctionIds.includes(event.supersededByCorrectionId),
        ),
        corrections,
    };
}
