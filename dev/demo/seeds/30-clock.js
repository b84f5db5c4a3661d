import { randomInt, randomUUID } from 'node:crypto';
import {
    SECOND_MS,
    addDays,
    getIsoWeekday,
    listDates,
    toEpochMs,
    toInstant,
    toIsoString,
} from '@noonbell/domain/dates.js';
import { lockTimeline } from '../../../server/src/modules/clock/queries.js';
import {
    createCorrection,
    decideCorrection,
} from '../../../server/src/modules/corrections/service.js';
import { listAbsences, listHolidays } from '../../../server/src/modules/leave/absences.js';

const HISTORY_DAY_COUNT = 42;
const OFFLINE_PERCENTAGE = 4;
const HOTEL = { lat: 41.3712, lng: 2.1716 };
const NO_LOCATION = { lat: null, lng: null, accuracyM: null, locationStatus: 'denied' };

const pickDurationMs = (minMinutes, maxMinutes) =>
    randomInt(minMinutes * 60, maxMinutes * 60) * SECOND_MS;
const addNoise = degrees => degrees + randomInt(-15, 16) / 100_000;

function buildEvent(person, type, instant) {
    const at = toIsoString(instant);
    return {
        id: randomUUID(),
        employeeId: person.id,
        type,
        at,
        deviceAt: at,
        receivedAt: at,
        createdOffline: randomInt(100) < OFFLINE_PERCENTAGE,
        lat: addNoise(HOTEL.lat),
        lng: addNoise(HOTEL.lng),
        accuracyM: randomInt(6, 30),
        locationStatus: 'precise',
    };
}

function buildPeriod(person, date, timezone) {
    const { startTime, endTime } = person.shift;
    const startMs = toEpochMs(toInstant(date, startTime, timezone));
    const endMs = toEpochMs(
        toInstant(addDays(date, endTime < startTime ? 1 : 0), endTime, timezone),
    );
    const breakStartMs = (startMs + endMs) / 2 + pickDurationMs(-50, 20);
    const events = [
        buildEvent(person, 'in', startMs + pickDurationMs(-9, 4)),
        buildEvent(person, 'break_start', breakStartMs),
        buildEvent(person, 'break_end', breakStartMs + pickDurationMs(27, 42)),
        buildEvent(person, 'out', endMs + pickDurationMs(-6, 22)),
    ];
    return { person, date, events };
}

/** Returns a complete period for each rostered day up to today, oldest first for each person. */
async function buildRosterPeriods(db, { company, people, today }) {
    const range = { startDate: addDays(today, -HISTORY_DAY_COUNT), endDate: today };
    const employeeIds = Object.values(people).map(person => person.id);
    const holidays = await listHolidays(db, company.id, range);
    const absences = await listAbsences(db, { employeeIds, ...range });

    function isAtWork(person, date) {
        const isOnLeave = absences.some(
            ({ employeeId, status, startDate, endDate }) =>
                employeeId === person.id &&
                status === 'approved' &&
                startDate <= date &&
                date <= endDate,
        );
        const isHoliday = holidays.some(holiday => holiday.date === date);
        // Whoever signs in to the demo starts the day Off.
        const isReserved = person.hasLogin && date === today;
        return (
            person.weekdays.includes(getIsoWeekday(date)) && !isOnLeave && !isHoliday && !isReserved
        );
    }

    return Object.values(people).flatMap(person =>
        listDates(range.startDate, today)
            .filter(date => isAtWork(person, date))
            .map(date => buildPeriod(person, date, company.timezone)),
    );
}

/** Of Nora's people on shift now, gives one no location and, if there are more, makes one late. */
function varyRunningPeriods(periods, now) {
    const [unlocatedPeriod, latePeriod] = periods.filter(
        ({ person, events }) =>
            person.managerKey === 'nora' && events[0].at <= now && now < events.at(-1).at,
    );
    unlocatedPeriod?.events.forEach(event => Object.assign(event, NO_LOCATION));
    if (latePeriod) {
        latePeriod.events = [];
    }
}

/** Requests, on the next morning, that the period's event of `type` be at `time`. */
async function requestCorrection(context, period, { timezone, type, time, reason, approver }) {
    const { person, date, events } = period;
    const createContextAt = clockTime => ({
        ...context,
        clock: { now: () => new Date(toInstant(addDays(date, 1), clockTime, timezone)) },
    });
    const proposedEvents = [
        ...events.filter(event => event.type !== type),
        { type, at: toInstant(date, time, timezone) },
    ]
        .map(event => ({ type: event.type, at: event.at }))
        .sort((a, b) => a.at.localeCompare(b.at));
    const id = randomUUID();
    const input = {
        id,
        date,
        reason,
        proposedEvents,
        recordedEventIds: events.map(event => event.id),
    };
    await createCorrection(createContextAt('08:12'), { ...person, timezone }, input);
    if (approver) {
        await decideCorrection(
            createContextAt('10:05'),
            { ...approver, timezone },
            { id, status: 'approved' },
        );
    }
}

export default async function seedClock(context, demo) {
    const { company, people, today } = demo;
    const { timezone } = company;
    const now = toIsoString(context.clock.now());
    const periods = await buildRosterPeriods(context.db, demo);
    const findPastPeriod = (person, workDaysAgo) =>
        periods.filter(period => period.person === person && period.date < today).at(-workDaysAgo);

    varyRunningPeriods(periods, now);
    const unfinishedPeriod = findPastPeriod(people.mei, 2);
    unfinishedPeriod.events.pop();
    findPastPeriod(people.amara, 2).events.pop();
    const lateStartPeriods = [findPastPeriod(people.amara, 3), findPastPeriod(people.nora, 3)];
    for (const { person, date, events } of lateStartPeriods) {
        events[0] = buildEvent(person, 'in', toInstant(date, '10:24', timezone));
    }

    for (const person of Object.values(people)) {
        const events = periods
            .flatMap(period => (period.person === person ? period.events : []))
            .filter(event => event.at <= now);
        await lockTimeline(context.db, person.id);
        await context.db.insertInto('clockEvents').values(events).execute();
    }
    for (const period of lateStartPeriods) {
        await requestCorrection(context, period, {
            timezone,
            type: 'in',
            time: period.person.shift.startTime,
            reason: 'A tour group arrived as I came in, so I clocked in late.',
            approver: people[period.person.managerKey],
        });
    }
    await requestCorrection(context, unfinishedPeriod, {
        timezone,
        type: 'out',
        time: people.mei.shift.endTime,
        reason: 'My phone ran out of battery.',
    });
}
