import { randomUUID } from 'node:crypto';
import { evaluateClockAction } from '@noonbell/domain/clock.js';
import { buildClockEvents, buildClockSnapshot } from '@noonbell/domain/clockRecords.js';
import { RequestError } from '../../errors.js';
import { emitEvent } from '../../realtime/emit.js';
import { getEmployeeRoom, getManagerRoom } from '../../realtime/rooms.js';
import {
    getClockEvent,
    insertConflict,
    insertEvents,
    readTimelines,
    resolvePeriodId,
} from './queries.js';

function createConflictError(action, reason, clock) {
    const details = { id: action.id, reason, clock };
    return new RequestError(409, 'invalid_clock_action', 'Invalid clock action', details);
}

export async function getClockSnapshot(context, employeeId) {
    const now = context.clock.now();
    const [timeline] = await readTimelines(context.db, [{ employeeId }], now);
    return buildClockSnapshot(timeline, now);
}

/**
 * Sends the snapshot, without coordinates, to the employee's devices and managers.
 * employee is {id, managerId, teamManagerId}.
 */
export function emitAttendanceChanged(context, employee, snapshot) {
    const managerIds = [employee.managerId, employee.teamManagerId].filter(Boolean);
    const rooms = [getEmployeeRoom(employee.id), ...managerIds.map(getManagerRoom)];
    emitEvent(context, rooms, 'attendance:changed', {
        employeeId: employee.id,
        state: snapshot.state,
        revision: snapshot.revision,
        events: snapshot.events.map(({ type, at, lat }) => ({
            type,
            at,
            hasLocation: lat !== null,
        })),
    });
}

// A phone that was offline still names a period by the clock-in that a correction has since moved.
async function evaluateAction(db, { employeeId, events, action, now }) {
    const outcome = evaluateClockAction(events, action, now);
    if (outcome.conflictReason !== 'different_period') {
        return outcome;
    }
    const periodId = await resolvePeriodId(db, employeeId, action.periodId);
    return evaluateClockAction(events, { ...action, periodId }, now);
}

/** Returns the reply, throws the conflict, or returns null when another writer came first. */
async function attemptClockAction(context, actor, action) {
    const { db } = context;
    const now = context.clock.now();
    const timeline = await context.timelineLoader.load({
        employeeId: actor.id,
        actionId: action.id,
    });
    if (timeline.isAccepted) {
        const event = await getClockEvent(db, actor.id, action.id);
        return { id: action.id, event, clock: buildClockSnapshot(timeline, now) };
    }
    if (timeline.conflictReason) {
        const clock = buildClockSnapshot(timeline, now);
        throw createConflictError(action, timeline.conflictReason, clock);
    }

    const precondition = { employeeId: actor.id, expectedRevision: timeline.revision };
    const revision = timeline.revision + 1;
    const outcome = await evaluateAction(db, {
        employeeId: actor.id,
        events: timeline.events,
        action,
        now,
    });
    if (outcome.conflictReason) {
        const reason = outcome.conflictReason;
        if (!(await insertConflict(db, { ...precondition, action, reason, now }))) {
            return null;
        }
        const clock = buildClockSnapshot({ revision, events: timeline.events }, now);
        throw createConflictError(action, reason, clock);
    }

    const events = buildClockEvents(action, outcome, { now, generateId: randomUUID });
    if (!(await insertEvents(db, { ...precondition, events }))) {
        return null;
    }
    const clock = buildClockSnapshot({ revision, events: [...timeline.events, ...events] }, now);
    emitAttendanceChanged(context, actor, clock);
    return { id: action.id, event: events.at(-1), clock };
}

/**
 * Records action exactly once. Writes are serialised per employee by optimistic locking: an attempt
 * is repeated only after another write of the same employee has succeeded.
 */
export async function recordClockAction(context, actor, action) {
    let reply = null;
    while (!reply) {
        reply = await attemptClockAction(context, actor, action);
    }
    return reply;
}
