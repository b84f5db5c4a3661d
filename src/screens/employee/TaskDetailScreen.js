import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import CommentComposer from '../../components/tasks/CommentComposer.js';
import CommentRow from '../../components/tasks/CommentRow.js';
import DeleteTaskDialog from '../../components/tasks/DeleteTaskDialog.js';
import TaskSummary from '../../components/tasks/TaskSummary.js';
import AppText from '../../components/ui/AppText.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useTaskPermissions } from '../../hooks/tasks/useTaskPermissions.js';
import { useCachedPages, useCachedQuery } from '../../hooks/useCachedQuery.js';
import { tasksApi } from '../../store/tasks/tasks.api.js';
import { combineQueries } from '../../utils/combineQueries.js';

const renderComment = comment => <CommentRow comment={comment} />;

export default function TaskDetailScreen({ navigation, route }) {
    const { t } = useTranslation();
    const [isDeleting, setIsDeleting] = useState(false);
    const taskId = route.params.id;
    const taskQuery = useCachedQuery(tasksApi.endpoints.getTask, taskId);
    const commentsQuery = useCachedPages(tasksApi.endpoints.listTaskComments, taskId);
    const task = taskQuery.data;
    const { canComment, canEdit } = useTaskPermissions(task);

    const editActions = [
        {
            icon: 'trash-can-outline',
            label: t('tasks.deleteTask.label'),
            onPress: () => setIsDeleting(true),
        },
        {
            icon: 'pencil-outline',
            label: t('tasks.editTask.label'),
            onPress: () => navigation.navigate('TaskForm', { task }),
        },
    ];

    return (
        <ScreenLayout
            title={t('tasks.task')}
            actions={canEdit ? editActions : []}
            isScrollable={false}
            footer={canComment && <CommentComposer taskId={taskId} />}
        >
            <CardList
                query={combineQueries(taskQuery, commentsQuery)}
                renderItem={renderComment}
                header={
                    task && (
                        <>
                            <TaskSummary task={task} />
                            <SectionHeader title={t('tasks.comments.title')} />
                        </>
                    )
                }
                empty={
                    <AppText color="textSecondary">
                        {t(canComment ? 'tasks.comments.firstUse' : 'tasks.comments.none')}
                    </AppText>
                }
            />
            {isDeleting && (
                <DeleteTaskDialog
                    taskId={taskId}

                    onClose={() => setIsDeleting(false)}
                />
            )}
        </ScreenLayout>
    );
}
