import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow.js';
import CardList from '../common/CardList.js';
import TaskListRow from './TaskListRow.js';

const REORDER_DELAY_MS = 1000;

/**
 * Returns [visibleTasks, freezeOrder]. After freezeOrder(), updates of the same filter wait for
 * REORDER_DELAY_MS, so the tick is seen and a second tap cannot land on a row that has moved.
 */
function useFreezableTasks(tasks, filter) {
    const [freeze, setFreeze] = useState(null);
    const [visibleTasks, setVisibleTasks] = useState(tasks);
    if (visibleTasks !== tasks && freeze?.filter !== filter) {
        setVisibleTasks(tasks);
    }
    useEffect(() => {
        const timer = freeze && setTimeout(() => setFreeze(null), REORDER_DELAY_MS);
        return () => clearTimeout(timer);
    }, [freeze]);
    return [visibleTasks, useCallback(() => setFreeze({ filter }), [filter])];
}

/**
 * The paged tasks of query. filter names the current selection. getSectionKey(task, today) returns
 * the translation key of the task's heading; tasks that share a heading must be adjacent.
 */
export default function TaskList({
    query,
    filter,
    getSectionKey,
    isInProject = false,
    ...listProps
}) {
    const { t } = useTranslation();
    const today = useToday();
    const [tasks, freezeOrder] = useFreezableTasks(query.data, filter);

    const items = useMemo(() => {
        const keys = tasks?.map(task => getSectionKey(task, today));
        return keys?.flatMap((key, index) =>
            key === keys[index - 1]
                ? [tasks[index]]
                : [{ id: key, sectionTitle: t(key) }, tasks[index]],
        );
    }, [tasks, getSectionKey, today, t]);

    const renderTask = task => (
        <TaskListRow
            task={task}
            today={today}
            isInProject={isInProject}
            onStatusChange={freezeOrder}
        />
    );
    return <CardList query={query} items={items} renderItem={renderTask} {...listProps} />;
}
