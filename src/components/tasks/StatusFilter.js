import { TASK_STATUSES, countTasks } from '@noonbell/domain/tasks.js';
import { useTranslation } from 'react-i18next';
import FilterChips from '../ui/FilterChips.js';

/** value is a status or 'all'. */
export default function StatusFilter({ taskCounts, value, onChange }) {
    const { t } = useTranslation();
    if (value === 'all' && countTasks(taskCounts) === 0) {
        return null;
    }
    const statusOptions = TASK_STATUSES.map(status => ({
        value: status,
        label: t(`tasks.statusGroups.${status}`),
        count: taskCounts[status],
    }));
    const options = [{ value: 'all', label: t('tasks.allTasks') }, ...statusOptions];
    return (
        <FilterChips
            label={t('tasks.status')}
            options={options}
            value={value}
            onChange={onChange}
        />
    );
}
