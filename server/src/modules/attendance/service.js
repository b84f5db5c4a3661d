import { addDays, toZonedDate } from '@noonbell/domain/dates.js';
import { getDay } from '@noonbell/domain/schedule.js';
import { readAttendanceJson } from './queries.js';

/** Returns the reply of attendanceSchema as JSON text. */
export async function getAttendanceJson(context, actor) {
    const now = context.clock.now();
    const date = toZonedDate(now, actor.timezone);
    const people = await readAttendanceJson(context.db, {
        managerId: actor.id,
        yesterday: getDay(addDays(date, -1), actor.timezone),
        today: getDay(date, actor.timezone),
    });
    return `{"serverTime":${JSON.stringify(now)},"people":${people}}`;
}
