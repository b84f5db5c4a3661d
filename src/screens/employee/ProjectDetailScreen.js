import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import ProjectActionsSheet from '../../components/tasks/ProjectActionsSheet.js';
import ProjectSummary from '../../components/tasks/ProjectSummary.js';
import StatusFilter from '../../components/tasks/StatusFilter.js';
import TaskList from '../../components/tasks/TaskList.js';
import Banner from '../../components/ui/Banner.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useCachedPages, useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useProfile } from '../../hooks/useProfile.js';
import { tasksApi } from '../../store/tasks/tasks.api.js';
import { combineQueries } from '../../utils/combineQueries.js';

const { getProject, listProjectTasks } = tasksApi.endpoints;
const getSectionKey = task => `tasks.statusGroups.${task.status}`;

export default function ProjectDetailScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { isManager } = useProfile();
    const [filter, setFilter] = useState('all');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const projectId = route.params.id;
    const status = filter === 'all' ? undefined : filter;
    const projectQuery = useCachedQuery(getProject, projectId);
    const tasksQuery = useCachedPages(listProjectTasks, { projectId, status });
    const project = projectQuery.data;
    const canAddTask = project?.archived === false;

    const actions = [
        project &&
            isManager && {
                icon: 'dots-horizontal',
                label: t('tasks.projectOptions'),
                onPress: () => setIsSheetOpen(true),
            },
        canAddTask && {
            icon: 'plus',
            label: t('tasks.newTask.label'),
            onPress: () => navigation.navigate('TaskForm', { project }),
        },
    ].filter(Boolean);

    return (
        <ScreenLayout title={t('tasks.project')} actions={actions} isScrollable={false}>
            <TaskList
                isInProject
                query={combineQueries(projectQuery, tasksQuery)}
                filter={filter}
                getSectionKey={getSectionKey}
                header={
                    project && (
                        <>
                            {project.archived && (
                                <Banner icon="archive-outline" message={t('tasks.archivedNote')} />
                            )}
                            <ProjectSummary project={project} />
                            <StatusFilter
                                taskCounts={project.taskCounts}
                                value={filter}
                                onChange={setFilter}
                            />
                        </>
                    )
                }
                empty={
                    <EmptyMessage
                        icon="checkbox-marked-circle-outline"
                        title={t(status ? 'tasks.noTasksWithStatus' : 'tasks.noTasks')}
                        message={!status && canAddTask ? t('tasks.addFirstTask') : undefined}
                    />
                }
            />
            {project && isSheetOpen && (
                <ProjectActionsSheet project={project} onClose={() => setIsSheetOpen(false)} />
            )}
        </ScreenLayout>
    );
}
