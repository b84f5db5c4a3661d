import { sql } from 'kysely';

const eventColumns = sql`id, team_id, title, start_at as start, end_at as end, all_day, created_by`;

/** Returns the events of teamIds that overlap [start, end), by start. */
export async function listEvents(db, teamIds, { start, end }) {
    const { rows } = await sql`
        select ${eventColumns}, (select full_name from employees where id = created_by) as creator_name
        from calendar_events
        where team_id = any(${teamIds}::uuid[]) and end_at > ${start} and start_at < ${end}
        order by start_at, end_at, id
    `.execute(db);
    return rows;
}

/** Returns the event if it belongs to one of teamIds, and locks it until the transaction ends. */
export async function lockEvent(transaction, teamIds, id) {
    const { rows } = await sql`
        select ${eventColumns} from calendar_events
        where id = ${id} and team_id = any(${teamIds}::uuid[])
        for update
    `.execute(transaction);
    return rows[0];
}

/** Returns false when the id is in use. */
export async function insertEvent(db, { id, teamId, title, start, end, allDay, createdBy }) {
    const { numAffectedRows } = await sql`
        insert into calendar_events (id, team_id, title, start_at, end_at, all_day, created_by)
        values (${id}, ${teamId}, ${title}, ${start}, ${end}, ${allDay}, ${createdBy})
        on conflict (id) do nothing
    `.execute(db);
    return numAffectedRows > 0;
}

export function updateEvent(db, { id, title, start, end, allDay }) {
    return db
        .updateTable('calendarEvents')
        .set({ title, startAt: start, endAt: end, allDay })
        .where('id', '=', id)
        .execute();
}

export function deleteEvent(db, id) {
    return db.deleteFrom('calendarEvents').where('id', '=', id).execute();
}
