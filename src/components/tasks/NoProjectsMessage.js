import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile.js';
import EmptyMessage from '../ui/EmptyMessage.js';

/** Only managers are offered onCreate. */
export default function NoProjectsMessage({ onCreate }) {
    const { t } = useTranslation();
    const { employee, isManager } = useProfile();
    return (
        <EmptyMessage
            icon="folder-outline"
            title={t('tasks.noProjects.title')}
            message={t(`tasks.noProjects.${employee.role}`)}
            action={
                isManager && {
                    label: t('tasks.noProjects.action'),
                    icon: 'plus',
                    onPress: onCreate,
                }
            }
        />
    );
}
