// Notifies the people that a schedule change affects, and invalidates the views that show it.
import { toZonedDate } from '@noonbell/domain/dates.js';
import { groupItems } from '@noonbell/domain/lists.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getManagerRoom, getTeamRoom } from '../../realtime/rooms.js';
import { notifyEmployees } from '../notifications/notify.js';
import { findShiftAudience, listTeamMembers } from './memberQueries.js';

async function notifyOthers(context, actor, { employeeIds, params, ...notification }) {
    const recipientIds = employeeIds.filter(employeeId => employeeId !== actor.id);
    if (recipientIds.length > 0) {
        await notifyEmployees(context, {
            ...notification,
            employeeIds: recipientIds,
            params: { actorName: actor.fullName, ...params },
        });
    }
}

async function invalidateShiftViews(context, employeeIds) {
    const { teamIds, managerIds } = await findShiftAudience(context.db, employeeIds);
    const rooms = [...teamIds.map(getTeamRoom), ...managerIds.map(getManagerRoom)];
    emitDataChanged(context, rooms, ['Calendar', 'Attendance']);
}

/** Gives each person one notification with the first and the last date of their own new shifts. */
export async function announceAddedShifts(context, actor, shifts) {
    const shiftsByEmployeeId = groupItems(shifts, shift => shift.employeeId);
    const recipients = [...shiftsByEmployeeId].map(([employeeId, ownShifts]) => {
        const dates = ownShifts.map(shift => toZonedDate(shift.start, actor.timezone)).sort();
        return { employeeId, params: { startDate: dates[0], endDate: dates.at(-1) } };
    });
    for (const group of groupItems(recipients, ({ params }) => JSON.stringify(params)).values()) {
        await notifyOthers(context, actor, {
            employeeIds: group.map(recipient => recipient.employeeId),
            params: group[0].params,
            kind: 'shifts_added',
            targetId: shifts[0].id,
        });
    }
    await invalidateShiftViews(context, [...shiftsByEmployeeId.keys()]);
}

async function announceShifts(context, actor, { kind, shifts, params }) {
    const employeeIds = shifts.map(shift => shift.employeeId);
    const date = toZonedDate(shifts[0].start, actor.timezone);
    const notification = { employeeIds, kind, params: { date, ...params }, targetId: shifts[0].id };
    await notifyOthers(context, actor, notification);
    await invalidateShiftViews(context, employeeIds);
}

/** All of shifts have the same start, and had previousStart before the change. */
export async function announceChangedShifts(context, actor, { shifts, previousStart }) {
    if (shifts.length === 0) {
        return;
    }
    const previousDate = toZonedDate(previousStart, actor.timezone);
    const hasMoved = previousDate !== toZonedDate(shifts[0].start, actor.timezone);
    const change = hasMoved
        ? { kind: 'shift_moved', params: { previousDate } }
        : { kind: 'shift_changed' };
    await announceShifts(context, actor, { ...change, shifts });
}

/** All of shifts have the same start. */
export async function announceRemovedShifts(context, actor, shifts) {
    if (shifts.length > 0) {
        await announceShifts(context, actor, { kind: 'shift_removed', shifts });
    }
}

export async function announceEventChange(context, actor, { kind, event }) {
    const members = await listTeamMembers(context.db, actor, { teamId: event.teamId });
    await notifyOthers(context, actor, {
        employeeIds: members.map(member => member.id),
        kind,
        params: { date: toZonedDate(event.start, actor.timezone), title: event.title },
        targetId: event.id,
    });
    emitDataChanged(context, [getTeamRoom(event.teamId)], ['Calendar']);
}
