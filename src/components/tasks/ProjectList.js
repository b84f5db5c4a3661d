import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProjectTeamName } from '../../hooks/tasks/useProjectTeamName.js';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { tasksApi } from '../../store/tasks/tasks.api.js';
import CardList from '../common/CardList.js';
import Card from '../ui/Card.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import NoProjectsMessage from './NoProjectsMessage.js';
import ProgressRow from './ProgressRow.js';
import ProjectTile from './ProjectTile.js';

/** filter is 'active' or 'archived'. */
export default function ProjectList({ filter, header }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const getTeamName = useProjectTeamName();
    const archived = filter === 'archived';
    const query = useCachedPages(tasksApi.endpoints.listProjects, { archived });

    function renderProject(project) {
        return (
            <Card isFlush onPress={() => navigation.navigate('ProjectDetail', { id: project.id })}>
                <ProgressRow
                    title={project.name}
                    note={getTeamName(project)}
                    leading={<ProjectTile project={project} />}
                    taskCounts={project.taskCounts}
                />
            </Card>
        );
    }

    return (
        <CardList
            isSeparated
            query={query}
            renderItem={renderProject}
            header={header}
            empty={
                archived ? (
                    <EmptyMessage
                        icon="archive-outline"
                        title={t('tasks.filters.archived.emptyTitle')}
                        message={t('tasks.filters.archived.emptyMessage')}
                    />
                ) : (
                    <NoProjectsMessage onCreate={() => navigation.navigate('ProjectForm')} />
                )
            }
        />
    );
}
