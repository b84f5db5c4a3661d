import { emitDataChanged } from '../../realtime/emit.js';
import { getEmployeeRoom, getManagerRoom, getTeamRoom } from '../../realtime/rooms.js';
import { notifyEmployees } from '../notifications/notify.js';
import { getAudience } from './requestQueries.js';

const NOTIFICATION_KINDS_BY_STATUS = {
    pending: 'leave_requested',
    approved: 'leave_approved',
    rejected: 'leave_rejected',
    cancelled: 'leave_cancelled',
};

/** Notifies the other party of request's new status, and tells those who can see it to refetch. */
export async function publishLeaveChange(context, actor, request) {
    const { employeeId, approverId, startDate, endDate } = request;
    const recipientId = actor.id === employeeId ? approverId : employeeId;
    if (recipientId) {
        await notifyEmployees(context, {
            employeeIds: [recipientId],
            kind: NOTIFICATION_KINDS_BY_STATUS[request.status],
            params: { actorName: actor.fullName, startDate, endDate },
            targetId: request.id,
        });
    }

    const { managerIds, teamIds } = await getAudience(context.db, employeeId);
    const personalRooms = [getEmployeeRoom(employeeId), ...managerIds.map(getManagerRoom)];
    emitDataChanged(context, personalRooms, ['Leave', 'Calendar', 'Attendance']);
    // Home provides 'Leave', so that tag would make every phone of a large team refetch.
    emitDataChanged(context, teamIds.map(getTeamRoom), ['Calendar']);
}
