import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectTeamName } from '../../hooks/tasks/useProjectTeamName.js';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import { tasksApi } from '../../store/tasks/tasks.api.js';
import CardList from '../common/CardList.js';
import BottomSheet from '../ui/BottomSheet.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';
import PickerField from '../ui/PickerField.js';
import NoProjectsMessage from './NoProjectsMessage.js';
import ProjectTile from './ProjectTile.js';

/** Picks an active project. value is {id, name, teamId} or null. */
export default function ProjectField({ value, error, onChange }) {
    const { t } = useTranslation();
    const getTeamName = useProjectTeamName();
    const [isOpen, setIsOpen] = useState(false);
    const navigateFromSheet = useSheetNavigation(() => setIsOpen(false));
    const query = useCachedPages(tasksApi.endpoints.listProjects, { archived: false });

    function selectProject(project) {
        setIsOpen(false);
        onChange(project);
    }

    function renderProject(project) {
        const isSelected = project.id === value?.id;
        return (
            <ListRow
                role="radio"
                aria-checked={isSelected}
                title={project.name}
                subtitle={getTeamName(project)}
                leading={<ProjectTile project={project} />}
                trailing={
                    <Icon
                        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                        color={isSelected ? 'link' : 'textSecondary'}
                    />
                }
                onPress={() => selectProject(project)}
            />
        );
    }

    return (
        <>
            <PickerField
                label={t('tasks.project')}
                valueText={value?.name}
                placeholder={t('tasks.chooseProject')}
                error={error}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <BottomSheet
                    isFullHeight
                    title={t('tasks.chooseProject')}
                    onClose={() => setIsOpen(false)}
                >
                    <CardList
                        query={query}
                        renderItem={renderProject}
                        empty={
                            <NoProjectsMessage onCreate={() => navigateFromSheet('ProjectForm')} />
                        }
                    />
                </BottomSheet>
            )}
        </>
    );
}
