// Writes shifts. A `selector` is {id} for one shift, or the key of a group of shifts.
import { addDays, getInstantRange } from '@noonbell/domain/dates.js';
import { getShiftInterval, getWeekRange, moveToNextWeek } from '@noonbell/domain/schedule.js';
import { runInTransaction } from '../../database/transaction.js';
import { NotFoundError, RequestError } from '../../errors.js';
import {
    announceAddedShifts,
    announceChangedShifts,
    announceRemovedShifts,
} from './announcements.js';
import { listGroupShifts } from './calendarService.js';
import { applyClashPolicy, detectClashes } from './clashes.js';
import { listSchedulablePeople } from './memberQueries.js';
import { resolveScope } from './scope.js';
import * as queries from './shiftQueries.js';

function runWithShiftLock(rootContext, actor, operation) {
    return runInTransaction(rootContext, async context => {
        await queries.lockShifts(context.db, actor.companyId);
        return operation(context);
    });
}

// A shift that already exists is left out, so repeating a request adds and announces nothing.
async function addShifts(context, actor, { proposals, onClash }) {
    const { timezone } = actor;
    const checkedProposals = await detectClashes(context.db, proposals, timezone);
    const newProposals = checkedProposals.filter(proposal => !proposal.isDuplicate);
    const accepted = applyClashPolicy(newProposals, { onClash, timezone });
    const shifts = await queries.insertShifts(context.db, accepted, actor.id);
    await announceAddedShifts(context, actor, shifts);
    return {
        savedCount: accepted.length,
        skippedCount: newProposals.length - accepted.length,
        unchangedCount: proposals.length - newProposals.length,
    };
}

export function createShifts(rootContext, actor, { employeeIds, dates, label, onClash, ...times }) {
    return runWithShiftLock(rootContext, actor, async context => {
        const people = await listSchedulablePeople(context.db, actor, employeeIds);
        if (people.length < employeeIds.length) {
            throw new NotFoundError('Employee');
        }
        const proposals = dates.toSorted().flatMap(date => {
            const interval = getShiftInterval({ date, ...times }, actor.timezone);
            return people.map(({ id, fullName }) => ({
                employeeId: id,
                fullName,
                label,
                ...interval,
            }));
        });
        return addShifts(context, actor, { proposals, onClash });
    });
}

export function copyPreviousWeek(rootContext, actor, { teamId, date, onClash }) {
    return runWithShiftLock(rootContext, actor, async context => {
        const { members } = await resolveScope(context.db, actor, { teamId });
        const namesById = new Map(
            members.filter(member => member.canSchedule).map(({ id, fullName }) => [id, fullName]),
        );
        const { startDate, endDate } = getWeekRange(addDays(date, -7));
        const sourceRange = getInstantRange(startDate, endDate, actor.timezone);
        const shifts = await queries.listShifts(context.db, [...namesById.keys()], sourceRange);

        // Time zone conversion is slow, and most shifts of a large team share their times.
        const movedIntervals = {};
        const proposals = shifts
            .filter(shift => shift.start >= sourceRange.start)
            .map(({ employeeId, start, end, label }) => {
                const key = `${start}/${end}`;
                movedIntervals[key] ??= moveToNextWeek({ start, end }, actor.timezone);
                return {
                    employeeId,
                    fullName: namesById.get(employeeId),
                    label,
                    ...movedIntervals[key],
                };
            });
        return addShifts(context, actor, { proposals, onClash });
    });
}

async function listEditableShifts(db, actor, selector) {
    if (!selector.id) {
        const shifts = await listGroupShifts(db, actor, selector);
        return shifts.filter(shift => shift.member.canSchedule);
    }
    const shift = await queries.findShift(db, selector.id);
    const members = shift ? await listSchedulablePeople(db, actor, [shift.employeeId]) : [];
    return members.map(member => ({ ...shift, member }));
}

async function requireEditableShifts(db, actor, selector) {
    const shifts = await listEditableShifts(db, actor, selector);
    if (shifts.length === 0) {
        throw new NotFoundError('Shift');
    }
    return shifts;
}

export function updateShifts(rootContext, actor, { selector, label, onClash, ...wallClock }) {
    const { timezone } = actor;
    const changes = { ...getShiftInterval(wallClock, timezone), label };
    return runWithShiftLock(rootContext, actor, async context => {
        const shifts = await requireEditableShifts(context.db, actor, selector);
        const changedShifts = shifts
            .filter(shift => Object.keys(changes).some(field => shift[field] !== changes[field]))
            .map(shift => ({ ...shift, ...changes, fullName: shift.member.fullName }));
        const proposals = await detectClashes(context.db, changedShifts, timezone);
        const duplicate = proposals.find(proposal => proposal.isDuplicate);
        if (duplicate) {
            throw new RequestError(409, 'shift_exists', 'The employee has an identical shift', {
                fullName: duplicate.fullName,
            });
        }
        const accepted = applyClashPolicy(proposals, { onClash, timezone });
        const ids = accepted.map(shift => shift.id);
        await queries.updateShifts(context.db, ids, changes);
        await announceChangedShifts(context, actor, {
            shifts: accepted,
            previousStart: shifts[0].start,
        });
        return {
            savedCount: accepted.length,
            skippedCount: proposals.length - accepted.length,
            unchangedCount: shifts.length - proposals.length,
        };
    });
}

export function deleteShifts(rootContext, actor, selector) {
    return runWithShiftLock(rootContext, actor, async context => {
        const shifts = await requireEditableShifts(context.db, actor, selector);
        const ids = shifts.map(shift => shift.id);
        await queries.deleteShifts(context.db, ids);
        await announceRemovedShifts(context, actor, shifts);
        return { ok: true };
    });
}
