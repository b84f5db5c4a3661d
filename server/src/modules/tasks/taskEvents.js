import { emitDataChanged } from '../../realtime/emit.js';
import { getEmployeeRoom, getTeamRoom } from '../../realtime/rooms.js';
import { notifyEmployees } from '../notifications/notify.js';

/** Only the assignee refetches their own list. The team refetches the task and its project. */
export function emitTaskChanged(context, { id, projectId, teamId, assigneeId }) {
    const tags = [
        { type: 'Tasks', id },
        { type: 'Projects', id: projectId },
    ];
    emitDataChanged(context, [getTeamRoom(teamId)], tags);
    emitDataChanged(context, listAssigneeRooms(assigneeId), ['Tasks']);
}

export function emitCommentAdded(context, { id, teamId, assigneeId }) {
    const rooms = [getTeamRoom(teamId), ...listAssigneeRooms(assigneeId)];
    emitDataChanged(context, rooms, [{ type: 'Tasks', id }]);
}

function listAssigneeRooms(assigneeId) {
    return assigneeId ? [getEmployeeRoom(assigneeId)] : [];
}

/** Notifies employeeIds, which may contain null, except the actor. */
export async function notifyAboutTask(context, actor, { task, kind, employeeIds }) {
    const recipientIds = employeeIds.filter(id => id !== null && id !== actor.id);
    if (recipientIds.length > 0) {
        const params = { actorName: actor.fullName, title: task.title };
        await notifyEmployees(context, {
            employeeIds: recipientIds,
            kind,
            params,
            targetId: task.id,
        });
    }
}
