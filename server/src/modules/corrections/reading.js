import { hasDayChanged } from '@noonbell/domain/corrections.js';
import { splitEventsByDate } from '@noonbell/domain/workHistory.js';
import { buildPage } from '../../database/paging.js';
import { NotFoundError } from '../../errors.js';
import { canReadTimeRecords } from '../workDays/permissions.js';
import * as queries from './queries.js';

function buildCorrection(context, actor, { nearbyEvents, ...row }) {
    const timeOptions = { timezone: actor.timezone, now: context.clock.now() };
    const { dayEvents } = splitEventsByDate(nearbyEvents ?? [], row.date, timeOptions);
    const recordedEventIds = row.recordedEvents.map(event => event.id);
    const isOutdated = row.status === 'pending' && hasDayChanged(dayEvents, recordedEventIds);
    return { ...row, recordedEventIds, isOutdated };
}

export async function getCorrection(context, actor, id) {
    const row = await queries.findCorrection(context.db, id);
    if (!row || !(await canReadTimeRecords(context.db, actor, row.employeeId))) {
        throw new NotFoundError('Correction request');
    }
    return buildCorrection(context, actor, row);
}

export async function listCorrections(context, actor, query) {
    const limit = query.limit + 1;
    const rows = await queries.listCorrections(context.db, actor.id, { ...query, limit });
    const corrections = rows.map(row => buildCorrection(context, actor, row));
    return buildPage(corrections, query.limit);
}

/** The caller must have checked that actor may read the time records of employeeId. */
export async function listDayCorrections(context, actor, { employeeId, date }) {
    const filter = { employeeIds: [employeeId], startDate: date, endDate: date };
    const rows = await queries.listCorrectionsByDate(context.db, filter);
    return rows.map(row => buildCorrection(context, actor, row));
}

export function getCorrectionCounts(context, actor) {
    return queries.countPendingCorrections(context.db, actor.id);
}
