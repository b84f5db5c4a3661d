import { getDueGroup } from '@noonbell/domain/tasks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { tasksApi } from '../../store/tasks/tasks.api.js';
import ChipGroup from '../ui/ChipGroup.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import TaskList from './TaskList.js';

const FILTERS = ['open', 'done'];

function getSectionKey({ status, dueDate }, today) {
    return status === 'done'
        ? 'tasks.recentlyDone'
        : `tasks.dueGroups.${getDueGroup(dueDate, today)}`;
}

export default function MyTaskList({ header }) {
    const { t } = useTranslation();
    const [filter, setFilter] = useState('open');
    const query = useCachedPages(tasksApi.endpoints.listMyTasks, { isDone: filter === 'done' });
    const options = FILTERS.map(value => ({ value, label: t(`tasks.filters.${value}.label`) }));
    return (
        <TaskList
            query={query}
            filter={filter}
            getSectionKey={getSectionKey}
            header={
                <>
                    {header}
                    <ChipGroup
                        label={t('tasks.status')}
                        options={options}
                        value={filter}
                        onChange={setFilter}
                    />
                </>
            }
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
