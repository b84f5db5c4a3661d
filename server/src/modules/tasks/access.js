import { canViewProject, canViewTask } from '@noonbell/domain/tasks.js';
import { NotFoundError } from '../../errors.js';
import { listActorTeamIds } from '../people/teamAccess.js';
import { findProject } from './projectQueries.js';
import { findTask } from './taskQueries.js';

/** Returns the actor as the viewer of domain/tasks.js. */
export async function getViewer(db, actor) {
    const teamIds = actor.role === 'manager' ? await listActorTeamIds(db, actor) : [actor.teamId];
    return { ...actor, teamIds };
}

export async function getVisibleProject(db, viewer, projectId) {
    const project = await findProject(db, projectId);
    if (!project || !canViewProject(project, viewer)) {
        throw new NotFoundError('Project');
    }
    return project;
}

export async function getVisibleTask(db, viewer, taskId) {
    const task = await findTask(db, taskId);
    if (!task || !canViewTask(task, viewer)) {
        throw new NotFoundError('Task');
    }
    return task;
}
