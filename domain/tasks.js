export const TASK_STATUSES = ['todo', 'in_progress', 'done'];
export const TASK_PRIORITIES = ['low', 'medium', 'high', 'urgent'];

/** taskCounts has a count for each of TASK_STATUSES. */
export function countTasks(taskCounts) {
    return TASK_STATUSES.reduce((sum, status) => sum + taskCounts[status], 0);
}

/** Returns the whole percentage of done tasks, or null without tasks. Only all is 100, only none 0. */
export function getProgressPercent(taskCounts) {
    const totalCount = countTasks(taskCounts);
    if (totalCount === 0) {
        return null;
    }
    const percent = Math.round((taskCounts.done / totalCount) * 100);
    const isPartial = taskCounts.done > 0 && taskCounts.done < totalCount;
    return isPartial ? Math.min(99, Math.max(1, percent)) : percent;
}

export function isTaskOverdue({ status, dueDate }, today) {
    return status !== 'done' && getDueGroup(dueDate, today) === 'overdue';
}

/** Returns 'overdue', 'today', 'upcoming' or 'undated'. */
export function getDueGroup(dueDate, today) {
    if (dueDate === null) {
        return 'undated';
    }
    if (dueDate === today) {
        return 'today';
    }
    return dueDate < today ? 'overdue' : 'upcoming';
}

// A viewer is {id, role, teamIds}: their own team and the teams that they manage.

export function canViewProject(project, viewer) {
    return viewer.teamIds.includes(project.teamId);
}

/** An assignee who has moved to another team keeps the tasks that they were given. */
export function canViewTask(task, viewer) {
    return canViewProject(task, viewer) || task.assigneeId === viewer.id;
}

/** Covers reassigning, deleting and changing any field. */
export function canEditTask(task, viewer) {
    return (
        canViewProject(task, viewer) && (viewer.role === 'manager' || task.creatorId === viewer.id)
    );
}

export function canChangeTaskStatus(task, viewer) {
    return task.assigneeId === viewer.id || canEditTask(task, viewer);
}

/** Returns the entries of values that differ from those of original. */
export function pickChangedFields(original, values) {
    return Object.fromEntries(
        Object.entries(values).filter(([field, value]) => value !== original[field]),
    );
}
