import { canChangeTaskStatus, canEditTask, canViewProject } from '@noonbell/domain/tasks.js';
import { useProfile } from '../useProfile.js';

/** Returns what the signed-in person may do with task, which is undefined while it loads. */
export function useTaskPermissions(task) {
    const { employee, teams } = useProfile();
    const viewer = { id: employee.id, role: employee.role, teamIds: teams.map(team => team.id) };
    const isWritable = task !== undefined && !task.projectArchived;
    return {
        canComment: isWritable,
        canEdit: isWritable && canEditTask(task, viewer),
        canChangeStatus: isWritable && canChangeTaskStatus(task, viewer),
        canOpenProject: task !== undefined && canViewProject(task, viewer),
    };
}
