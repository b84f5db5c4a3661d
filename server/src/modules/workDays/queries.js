import { MAX_PERIOD_MS } from '@noonbell/domain/clock.js';
import { getInstantRange, toEpochMs, toIsoString } from '@noonbell/domain/dates.js';
import { groupItems } from '@noonbell/domain/lists.js';
import { sql } from 'kysely';
import { selectEpochMs } from '../../database/epochMs.js';
import { hideFromPlanner } from '../../database/planHints.js';
import { clockEventColumns } from '../clock/queries.js';

/** Returns the instants [start, end) that hold every event of the periods begun on the dates. */
function getPeriodWindow({ startDate, endDate, timezone }) {
    const { start, end } = getInstantRange(startDate, endDate, timezone);
    return { start, end: toIsoString(toEpochMs(end) + MAX_PERIOD_MS) };
}

/**
 * Reads, in one statement, all that the work days of range ({startDate, endDate, timezone}) need,
 * for each of employeeIds. Events travel as two JSON arrays, which cost several times less to parse
 * than a row each.
 */
export async function listTimeRecords(db, employeeIds, range) {
    const { start, end } = getPeriodWindow(range);
    const { rows } = await sql`
        select employees.id as employee_id, employees.start_date, timeline.*, corrections.*,
            (select min(at) from clock_events where employee_id = employees.id) as first_event_at,
            (
                select json_agg(
                    json_build_object('effectiveDate', effective_date, 'hoursPerWeek', hours_per_week)
                    order by effective_date
                )
                from contracts where employee_id = employees.id
            ) as contracts
        from employees,
        lateral (
            select coalesce(json_agg(type), '[]') as event_types, json_agg(at) as event_times
            from (
                select type, ${selectEpochMs('at')} as at
                from clock_events
                where employee_id = employees.id and superseded_by_correction_id is null
                    and at >= ${start} and at < ${end}
                order by clock_events.at, sequence
            ) event
        ) timeline,
        lateral (
            select coalesce(json_agg(date) filter (where status = 'approved'), '[]') as corrected_dates,
                coalesce(json_agg(date) filter (where status = 'pending'), '[]') as pending_correction_dates
            from correction_requests
            where employee_id = employees.id and date between ${range.startDate} and ${range.endDate}
        ) corrections
        where employees.id = any(${hideFromPlanner(employeeIds, 'uuid[]')}::uuid[])
    `.execute(db);
    return rows.map(({ eventTypes, eventTimes, ...record }) => ({
        ...record,
        events: eventTypes.map((type, index) => ({
            employeeId: record.employeeId,
            type,
            at: eventTimes[index],
        })),
    }));
}

/** Returns the record of each of lookups ({employeeId, range}), with one statement per distinct range. */
export async function readTimeRecords(db, lookups) {
    const recordsByLookup = new Map();

    async function readRange(rangeLookups) {
        const employeeIds = rangeLookups.map(lookup => lookup.employeeId);
        const records = await listTimeRecords(db, employeeIds, rangeLookups[0].range);
        const recordsById = new Map(records.map(record => [record.employeeId, record]));
        for (const lookup of rangeLookups) {
            recordsByLookup.set(lookup, recordsById.get(lookup.employeeId));
        }
    }

    const lookupsByRange = groupItems(lookups, lookup => JSON.stringify(lookup.range));
    await Promise.all([...lookupsByRange.values()].map(readRange));
    return lookups.map(lookup => recordsByLookup.get(lookup));
}

/**
 * Returns the events, superseded ones included, of the periods that began on date and of the
 * periods that could overlap them, in timeline order.
 */
export async function listEventsAroundDate(db, { employeeId, date, timezone }) {
    const { start, end } = getPeriodWindow({ startDate: date, endDate: date, timezone });
    const { rows } = await sql`
        select ${clockEventColumns}, sequence, superseded_by_correction_id
        from clock_events
        where employee_id = ${employeeId}
            and at >= ${toIsoString(toEpochMs(start) - MAX_PERIOD_MS)} and at < ${end}
        order by at, sequence
    `.execute(db);
    return rows;
}
