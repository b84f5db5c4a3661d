// A "proposal" is a shift that is about to be saved: {id?, employeeId, fullName, start, end, label}.
import { getAbsenceInterval } from '@noonbell/domain/absences.js';
import { toZonedDate } from '@noonbell/domain/dates.js';
import { groupItems } from '@noonbell/domain/lists.js';
import { getCoveredDates, hasOverlap } from '@noonbell/domain/schedule.js';
import { RequestError } from '../../errors.js';
import { listAbsences } from '../leave/absences.js';
import { listOverlaps } from './shiftQueries.js';

const MAX_LISTED_CLASHES = 5;

/** Returns each employee's absences around proposals, each with its interval. */
async function loadAbsenceIntervals(db, proposals, timezone) {
    const extent = proposals.reduce((range, { start, end }) => ({
        start: start < range.start ? start : range.start,
        end: end > range.end ? end : range.end,
    }));
    const absences = await listAbsences(db, {
        employeeIds: [...new Set(proposals.map(proposal => proposal.employeeId))],
        ...getCoveredDates(extent, timezone),
    });
    const intervals = absences.map(absence => ({
        ...absence,
        ...getAbsenceInterval(absence, timezone),
    }));
    return groupItems(intervals, interval => interval.employeeId);
}

function buildLeaveClash(proposal, absence) {
    const since = absence.start > proposal.start ? absence.start : proposal.start;
    return { reason: `${absence.status}_leave`, since };
}

/** Adds isDuplicate and clash, which is {reason, since} or null, to each proposal. */
export async function detectClashes(db, proposals, timezone) {
    if (proposals.length === 0) {
        return [];
    }
    const overlaps = await listOverlaps(db, proposals);
    const overlapsByIndex = new Map(overlaps.map(overlap => [overlap.shiftIndex, overlap]));
    const absencesByEmployeeId = await loadAbsenceIntervals(db, proposals, timezone);
    return proposals.map((proposal, index) => {
        const overlap = overlapsByIndex.get(index);
        const absence = absencesByEmployeeId
            .get(proposal.employeeId)
            ?.find(interval => hasOverlap(interval, proposal));
        const shiftClash = overlap ? { reason: 'shift', since: proposal.start } : null;
        return {
            ...proposal,
            isDuplicate: Boolean(overlap?.isDuplicate),
            clash: absence ? buildLeaveClash(proposal, absence) : shiftClash,
        };
    });
}

/** Returns the results of detectClashes that onClash lets through, or throws shift_clash. */
export function applyClashPolicy(proposals, { onClash, timezone }) {
    const clashing = proposals.filter(proposal => proposal.clash);
    if (onClash === 'refuse' && clashing.length > 0) {
        throw new RequestError(409, 'shift_clash', 'A shift overlaps leave or another shift', {
            clashCount: clashing.length,
            clashFreeCount: proposals.length - clashing.length,
            clashes: clashing.slice(0, MAX_LISTED_CLASHES).map(proposal => ({
                employeeId: proposal.employeeId,
                fullName: proposal.fullName,
                date: toZonedDate(proposal.clash.since, timezone),
                reason: proposal.clash.reason,
            })),
        });
    }
    return onClash === 'skip' ? proposals.filter(proposal => !proposal.clash) : proposals;
}
