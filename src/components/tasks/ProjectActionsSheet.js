import { useTranslation } from 'react-i18next';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import { useUpdateProjectMutation } from '../../store/tasks/tasks.api.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import BottomSheet from '../ui/BottomSheet.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

export default function ProjectActionsSheet({ project, onClose }) {
    const { t } = useTranslation();
    const navigateFromSheet = useSheetNavigation(onClose);
    const [updateProject] = useUpdateProjectMutation();
    const action = project.archived ? 'restore' : 'archive';

    function toggleArchived() {
        onClose();
        updateProject({ id: project.id, archived: !project.archived })
            .unwrap()
            .then(() => showToast({ title: t(`tasks.${action}.done`) }), showErrorToast);
    }

    return (
        <BottomSheet title={t('tasks.projectOptions')} onClose={onClose}>
            <ListGroup>
                <ListRow
                    icon="pencil-outline"
                    title={t('tasks.editProject.label')}
                    onPress={() => navigateFromSheet('ProjectForm', { project })}
                />
                <ListRow
                    icon={project.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
                    tone="warning"
                    title={t(`tasks.${action}.label`)}
                    subtitle={t(`tasks.${action}.hint`)}
                    onPress={toggleArchived}
                />
            </ListGroup>
        </BottomSheet>
    );
}
