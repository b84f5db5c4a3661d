import { countTasks } from '@noonbell/domain/tasks.js';
import { useTranslation } from 'react-i18next';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { tasksApi } from '../../store/tasks/tasks.api.js';
import CardList from '../common/CardList.js';
import BottomSheet from '../ui/BottomSheet.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import AssigneeAvatar from './AssigneeAvatar.js';
import ProgressRow from './ProgressRow.js';

function listRows({ data: assignees, firstPage, hasMore }) {
    const taskCounts = firstPage?.unassignedTaskCounts;
    const hasUnassignedRow = taskCounts && countTasks(taskCounts) > 0 && !hasMore;
    return hasUnassignedRow ? [...assignees, { id: 'unassigned', taskCounts }] : assignees;
}

export default function AssigneeProgressSheet({ projectId, onClose }) {
    const { t } = useTranslation();
    const query = useCachedPages(tasksApi.endpoints.listProjectAssignees, projectId);

    function renderAssignee({ fullName, taskCounts }) {
        const taskCount = taskCounts.in_progress;
        return (
            <ProgressRow
                title={fullName ?? t('tasks.unassigned')}
                leading={<AssigneeAvatar name={fullName} />}
                note={taskCount > 0 ? t('tasks.inProgressCount', { taskCount }) : undefined}
                taskCounts={taskCounts}
            />
        );
    }

    return (
        <BottomSheet isFullHeight title={t('tasks.progressByPerson')} onClose={onClose}>
            <CardList
                query={query}
                items={listRows(query)}
                renderItem={renderAssignee}
                empty={<EmptyMessage icon="account-multiple-outline" title={t('tasks.noTasks')} />}
            />
        </BottomSheet>
    );
}
