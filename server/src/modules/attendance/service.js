import { addDays, toEpochMs, toIsoString, toZonedDate } from '@noonbell/domain/dates.js';
import { groupItems } from '@noonbell/domain/lists.js';
import { getDay } from '@noonbell/domain/schedule.js';
import { listRecentEvents, readRoster } from './queries.js';

// Holds each employee's events with every input of listRecentEvents. Any write to a timeline
// increments its revision, so an entry never needs to be invalidated.
const eventsCache = new Map();

/** Returns the events of each of people by id, and queries only those that have changed. */
async function loadEvents(db, people, days) {
    const dayStart = days.today.start;
    const eventsById = new Map();
    const changedPeople = [];
    for (const person of people) {
        const entry = eventsCache.get(person.id);
        const isCurrent =
            entry?.revision === person.revision &&
            entry.nightShiftStart === person.nightShiftStart &&
            entry.dayStart === dayStart;
        if (isCurrent) {
            eventsById.set(person.id, entry.events);
        } else {
            changedPeople.push(person);
        }
    }

    const eventLists =
        changedPeople.length > 0 ? await listRecentEvents(db, changedPeople, days) : [];
    for (const [index, { id, revision, nightShiftStart }] of changedPeople.entries()) {
        eventsCache.set(id, { revision, nightShiftStart, dayStart, events: eventLists[index] });
        eventsById.set(id, eventLists[index]);
    }
    return eventsById;
}

function groupShiftsByEmployee(sharedShifts) {
    const shifts = sharedShifts.flatMap(({ start, end, employeeIds }) =>
        employeeIds.map(employeeId => ({ employeeId, start, end })),
    );
    return groupItems(shifts, shift => shift.employeeId);
}

export async function getAttendance({ db, clock }, actor) {
    const now = clock.now();
    const date = toZonedDate(now, actor.timezone);
    const days = {
        yesterday: getDay(addDays(date, -1), actor.timezone),
        today: getDay(date, actor.timezone),
    };
    const todayStartMs = toEpochMs(days.today.start);

    const roster = await readRoster(db, actor.id, days);
    const shiftsById = groupShiftsByEmployee(roster.shifts);
    const absencesById = groupItems(roster.absences, absence => absence.employeeId);
    const people = roster.people.map(({ id, fullName, revision }) => {
        const shifts = shiftsById.get(id) ?? [];
        const nightShift = shifts.find(shift => shift.start < todayStartMs);
        const nightShiftStart = nightShift ? toIsoString(nightShift.start) : null;
        return {
            id,
            fullName,
            revision,
            shifts,
            nightShiftStart,
            absences: absencesById.get(id) ?? [],
            events: [],
        };
    });

    const eventsById = await loadEvents(db, people, days);
    for (const person of people) {
        person.events = eventsById.get(person.id);
    }
    return { serverTime: toIsoString(now), people };
}
