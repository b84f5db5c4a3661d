// Every write locks the requester's timeline first, which orders it among their clock actions,
// their other requests and the decisions on them.
import { runInTransaction } from '../../database/transaction.js';
import { ForbiddenError, IdConflictError } from '../../errors.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getEmployeeRoom, getManagerRoom } from '../../realtime/rooms.js';
import { lockTimeline } from '../clock/queries.js';
import { emitAttendanceChanged, getClockSnapshot } from '../clock/service.js';
import { notifyEmployees } from '../notifications/notify.js';
import { createCorrectionError } from './errors.js';
import * as queries from './queries.js';
import { getCorrection } from './reading.js';
import { planCorrection } from './timeline.js';

function emitCorrectionsChanged(context, requester) {
    const managerIds = [requester.managerId, requester.teamManagerId].filter(Boolean);
    const rooms = [getEmployeeRoom(requester.id), ...managerIds.map(getManagerRoom)];
    emitDataChanged(context, rooms, ['Corrections', 'WorkDays']);
}

function notifyAboutCorrection(context, actor, { recipientId, kind, correction }) {
    return notifyEmployees(context, {
        employeeIds: [recipientId],
        kind,
        params: { actorName: actor.fullName, date: correction.date },
        targetId: correction.id,
    });
}

/** Returns the request as it stands once no other writer can change it. */
async function lockCorrection(context, actor, id) {
    const { employeeId } = await getCorrection(context, actor, id);
    await lockTimeline(context.db, employeeId);
    return getCorrection(context, actor, id);
}

/** Creates a request, which replaces the actor's pending request for the same date. */
export function createCorrection(rootContext, actor, input) {
    return runInTransaction(rootContext, async context => {
        const { db } = context;
        const { id, date, proposedEvents, reason } = input;
        const employeeId = actor.id;
        await lockTimeline(db, employeeId);
        if ((await queries.findCorrection(db, id))?.employeeId === employeeId) {
            return getCorrection(context, actor, id);
        }

        const proposal = { ...input, employeeId };
        const { recordedEvents } = await planCorrection(context, proposal, actor.timezone);
        const requester = await queries.getRequester(db, employeeId);
        if (date < requester.startDate && recordedEvents.length === 0) {
            throw createCorrectionError('correction_before_start');
        }
        await queries.updatePendingCorrection(db, proposal, { status: 'cancelled' });
        const createdAt = context.clock.now();
        const row = { id, employeeId, date, recordedEvents, proposedEvents, reason, createdAt };
        if (!(await queries.insertCorrection(db, row))) {
            throw new IdConflictError('correction request');
        }

        const correction = await getCorrection(context, actor, id);
        if (correction.approverId) {
            await notifyAboutCorrection(context, actor, {
                recipientId: correction.approverId,
                kind: 'correction_requested',
                correction,
            });
        }
        emitCorrectionsChanged(context, requester);
        return correction;
    });
}

async function applyCorrection(context, correction, timezone) {
    const { removedEvents, addedEvents } = await planCorrection(context, correction, timezone);
    const now = context.clock.now();
    await queries.supersedeEvents(context.db, correction, removedEvents);
    await queries.insertCorrectedEvents(context.db, correction, { events: addedEvents, now });
}

/** Decides a request once. The same decision by the same manager again is a retry, not an error. */
export function decideCorrection(rootContext, actor, { id, status, reason }) {
    return runInTransaction(rootContext, async context => {
        const correction = await lockCorrection(context, actor, id);
        if (correction.status === status && correction.decidedBy === actor.id) {
            return correction;
        }
        if (correction.approverId !== actor.id) {
            throw new ForbiddenError("Only the employee's approver may decide this request");
        }
        if (correction.status !== 'pending') {
            throw createCorrectionError('correction_not_pending');
        }

        const requester = await queries.getRequester(context.db, correction.employeeId);
        if (status === 'approved') {
            await applyCorrection(context, correction, actor.timezone);
            const snapshot = await getClockSnapshot(context, requester.id);
            emitAttendanceChanged(context, requester, snapshot);
        }
        await queries.updatePendingCorrection(context.db, correction, {
            status,
            decidedBy: actor.id,
            decidedAt: context.clock.now(),
            decisionReason: reason || null,
        });
        await notifyAboutCorrection(context, actor, {
            recipientId: requester.id,
            kind: `correction_${status}`,
            correction,
        });
        emitCorrectionsChanged(context, requester);
        return getCorrection(context, actor, id);
    });
}

export function cancelCorrection(rootContext, actor, id) {
    return runInTransaction(rootContext, async context => {
        const correction = await lockCorrection(context, actor, id);
        if (correction.employeeId !== actor.id) {
            throw new ForbiddenError('Only the requester may cancel this request');
        }
        if (correction.status === 'cancelled') {
            return correction;
        }
        if (correction.status !== 'pending') {
            throw createCorrectionError('correction_not_pending');
        }
        await queries.updatePendingCorrection(context.db, correction, { status: 'cancelled' });
        emitCorrectionsChanged(context, actor);
        return getCorrection(context, actor, id);
    });
}
