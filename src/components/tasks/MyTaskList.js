import { getDueGroup } from '@noonbell/domain/tasks.js';
import { useTranslation } from 'react-i18next';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { tasksApi } from '../../store/tasks/tasks.api.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import TaskList from './TaskList.js';

function getSectionKey({ status, dueDate }, today) {
    return status === 'done'
        ? 'tasks.recentlyDone'
        : `tasks.dueGroups.${getDueGroup(dueDate, today)}`;
}

/** filter is 'open' or 'done'. */
export default function MyTaskList({ filter, header }) {
    const { t } = useTranslation();
    const query = useCachedPages(tasksApi.endpoints.listMyTasks, { isDone: filter === 'done' });
    return (
        <TaskList
            query={query}
            filter={filter}
            getSectionKey={getSectionKey}
            header={header}
            empty={
                <EmptyMessage
                    icon="checkbox-marked-circle-outline"
                    title={t(`tasks.filters.${filter}.emptyTitle`)}
                    message={t(`tasks.filters.${filter}.emptyMessage`)}
                />
            }
        />
    );
}
