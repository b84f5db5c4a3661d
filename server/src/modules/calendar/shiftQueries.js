import { sql } from 'kysely';

const shiftColumns = sql`id, employee_id, start_at as start, end_at as end, label, created_by`;

// The lower bound on start_at follows from the maximum duration and limits the index scan.
function buildOverlapCondition(start, end) {
    return sql`
        shifts.start_at > ${start}::timestamptz - interval '25 hours'
        and shifts.start_at < ${end} and shifts.end_at > ${start}
    `;
}

function buildShiftTable(shifts) {
    const listValues = field => shifts.map(shift => shift[field]);
    return sql`
        unnest(
            ${listValues('employeeId')}::uuid[], ${listValues('start')}::timestamptz[],
            ${listValues('end')}::timestamptz[], ${listValues('label')}::text[], ${listValues('id')}::uuid[]
        ) with ordinality proposed (employee_id, start_at, end_at, label, id)
    `;
}

/** Returns the shifts of employeeIds that overlap [start, end), by start. */
export async function listShifts(db, employeeIds, { start, end, limit = null }) {
    const { rows } = await sql`
        select ${shiftColumns} from shifts
        where employee_id = any(${employeeIds}::uuid[]) and ${buildOverlapCondition(start, end)}
        order by start_at, end_at, label
        limit ${limit}
    `.execute(db);
    return rows;
}

export async function findShift(db, id) {
    const { rows } = await sql`select ${shiftColumns} from shifts where id = ${id}`.execute(db);
    return rows[0];
}

export async function listGroupShifts(db, employeeIds, { start, end, label }) {
    const { rows } = await sql`
        select ${shiftColumns} from shifts
        where employee_id = any(${employeeIds}::uuid[])
            and start_at = ${start} and end_at = ${end} and label = ${label}
    `.execute(db);
    return rows;
}

/** Returns {start, end, label, count, memberIndexes}; the last is a sample of indexes of employeeIds. */
export async function listShiftGroups(db, employeeIds, { start, end, sampleSize, offset, limit }) {
    const { rows } = await sql`
        select start_at as start, end_at as end, label, count(*),
            (array_agg(member.ordinality::int - 1 order by member.ordinality))[1:${sampleSize}] as member_indexes
        from unnest(${employeeIds}::uuid[]) with ordinality member (id)
        join shifts on shifts.employee_id = member.id and ${buildOverlapCondition(start, end)}
        group by start_at, end_at, label
        order by start_at, end_at, label
        offset ${offset} limit ${limit}
    `.execute(db);
    return rows;
}

/** Returns {dayIndex, shiftCount, firstShiftStart} for each of the consecutive days with a shift. */
export async function countShiftsByDay(db, employeeIds, days) {
    const dayStarts = days.map(day => day.start);
    const { rows } = await sql`
        select width_bucket(start_at, ${dayStarts}::timestamptz[]) - 1 as day_index,
            count(*) as shift_count, min(start_at) as first_shift_start
        from shifts
        where employee_id = any(${employeeIds}::uuid[])
            and start_at >= ${days[0].start} and start_at < ${days.at(-1).end}
        group by day_index
    `.execute(db);
    return rows;
}

/**
 * Returns {shiftIndex, isDuplicate} for each of shifts that overlaps a stored shift of its employee
 * other than itself. isDuplicate means that times and label are equal too.
 */
export async function listOverlaps(db, shifts) {
    const { rows } = await sql`
        select proposed.ordinality - 1 as shift_index, stored.is_duplicate
        from ${buildShiftTable(shifts)}
        cross join lateral (
            select bool_or(
                (shifts.start_at, shifts.end_at, shifts.label) = (proposed.start_at, proposed.end_at, proposed.label)
            ) as is_duplicate
            from shifts
            where shifts.employee_id = proposed.employee_id and shifts.id is distinct from proposed.id
                and ${buildOverlapCondition(sql`proposed.start_at`, sql`proposed.end_at`)}
        ) stored
        where stored.is_duplicate is not null
    `.execute(db);
    return rows;
}

/** Returns {id, employeeId, start} of the new rows. */
export async function insertShifts(db, shifts, createdBy) {
    const { rows } = await sql`
        insert into shifts (employee_id, start_at, end_at, label, created_by)
        select employee_id, start_at, end_at, label, ${createdBy} from ${buildShiftTable(shifts)}
        returning id, employee_id, start_at as start
    `.execute(db);
    return rows;
}

export async function updateShifts(db, ids, { start, end, label }) {
    await sql`
        update shifts set start_at = ${start}, end_at = ${end}, label = ${label}
        where id = any(${ids}::uuid[])
    `.execute(db);
}

export async function deleteShifts(db, ids) {
    await sql`delete from shifts where id = any(${ids}::uuid[])`.execute(db);
}

/** Serialises a company's shift writes until the transaction ends, so no clash goes undetected. */
export async function lockShifts(transaction, companyId) {
    const lockName = `shifts:${companyId}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
