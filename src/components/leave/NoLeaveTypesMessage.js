import { useTranslation } from 'react-i18next';
import EmptyMessage from '../ui/EmptyMessage.js';

export default function NoLeaveTypesMessage() {
    const { t } = useTranslation();
    return (
        <EmptyMessage
            icon="beach"
            tone="leave"
            title={t('leave.noTypes.title')}
            message={t('leave.noTypes.message')}
        />
    );
}
