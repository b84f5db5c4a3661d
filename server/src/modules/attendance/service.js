import { addDays, toZonedDate } from '@noonbell/domain/dates.js';
import { getDay } from '@noonbell/domain/schedule.js';
import { listManagedPeople, listRecentEvents } from './queries.js';

// Holds {version, eventsJson} per employee. The version covers every input of listRecentEvents, and
// any write to a timeline increments its revision, so an entry never needs to be invalidated.
const eventsCache = new Map();

/** Returns the eventsJson of each of people by id, and queries only those that have changed. */
async function loadEventsJson(db, people, days) {
    const getVersion = person => `${days.today.start}/${person.revision}/${person.nightShiftStart}`;
    const eventsJsonById = new Map();
    const changedPeople = [];
    for (const person of people) {
        const entry = eventsCache.get(person.id);
        if (entry?.version === getVersion(person)) {
            eventsJsonById.set(person.id, entry.eventsJson);
        } else {
            changedPeople.push(person);
        }
    }
    const rows = changedPeople.length > 0 ? await listRecentEvents(db, changedPeople, days) : [];
    for (const [index, person] of changedPeople.entries()) {
        const { eventsJson } = rows[index];
        eventsCache.set(person.id, { version: getVersion(person), eventsJson });
        eventsJsonById.set(person.id, eventsJson);
    }
    return eventsJsonById;
}

/** Returns the reply of attendanceSchema as JSON text. */
export async function getAttendanceJson({ db, clock }, actor) {
    const now = clock.now();
    const date = toZonedDate(now, actor.timezone);
    const days = {
        yesterday: getDay(addDays(date, -1), actor.timezone),
        today: getDay(date, actor.timezone),
    };
    const people = await listManagedPeople(db, actor.id, days);
    const eventsJsonById = await loadEventsJson(db, people, days);
    const items = people.map(
        ({ id, fieldsJson }) => `{${fieldsJson},"events":[${eventsJsonById.get(id)}]}`,
    );
    return `{"serverTime":${JSON.stringify(now)},"people":[${items.join(',')}]}`;
}
