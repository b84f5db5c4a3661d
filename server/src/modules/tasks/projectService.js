import { canViewProject, getProgressPercent, pickChangedFields } from '@noonbell/domain/tasks.js';
import { buildPage } from '../../database/paging.js';
import { NotFoundError } from '../../errors.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getEmployeeRoom, getTeamRoom } from '../../realtime/rooms.js';
import { getVisibleProject } from './access.js';
import * as queries from './projectQueries.js';

function addProgress(project) {
    return { ...project, progressPercent: getProgressPercent(project.taskCounts) };
}

export async function listProjects({ db }, viewer, query) {
    const rows = await queries.listProjects(db, viewer.teamIds, {
        ...query,
        limit: query.limit + 1,
    });
    return buildPage(rows.map(addProgress), query.limit);
}

export async function getProject({ db }, viewer, projectId) {
    const project = await getVisibleProject(db, viewer, projectId);
    return addProgress({ ...project, taskCounts: await queries.getTaskCounts(db, { projectId }) });
}

export async function listAssigneeProgress({ db }, viewer, projectId, { cursor, limit }) {
    await getVisibleProject(db, viewer, projectId);
    const [rows, unassignedTaskCounts] = await Promise.all([
        queries.listAssignees(
            db,
            { projectId, companyId: viewer.companyId },
            { cursor, limit: limit + 1 },
        ),
        queries.getTaskCounts(db, { projectId, assigneeId: null }),
    ]);
    return { ...buildPage(rows, limit), unassignedTaskCounts };
}

/** viewer must be a manager. */
export async function updateProject(context, viewer, projectId, values) {
    const project = await getVisibleProject(context.db, viewer, projectId);
    const changes = pickChangedFields(project, values);
    if (Object.keys(changes).length > 0) {
        await queries.updateProject(context.db, projectId, changes);
    }
    const assigneeIds = await queries.listExternalAssigneeIds(context.db, project);
    const rooms = [getTeamRoom(project.teamId), ...assigneeIds.map(getEmployeeRoom)];
    emitDataChanged(context, rooms, ['Projects', 'Tasks']);
    return getProject(context, viewer, projectId);
}

/** viewer must be a manager. A repeated id updates the text, which may have been edited meanwhile. */
export async function createProject(context, viewer, project) {
    if (!canViewProject(project, viewer)) {
        throw new NotFoundError('Team');
    }
    await queries.insertProject(context.db, project);
    const { id, name, description } = project;
    return updateProject(context, viewer, id, { name, description });
}
