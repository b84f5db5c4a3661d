import { countTasks, getProgressPercent } from '@noonbell/domain/tasks.js';

/** Returns {percentText, countText}, such as "25%" and "1 of 4 done". percentText is null without tasks. */
export function describeProgress(taskCounts, t) {
    const percent = getProgressPercent(taskCounts);
    if (percent === null) {
        return { percentText: null, countText: t('tasks.noTasks') };
    }
    return {
        percentText: t('tasks.percent', { percent }),
        countText: t('tasks.doneCount', {
            doneCount: taskCounts.done,
            totalCount: countTasks(taskCounts),
        }),
    };
}
