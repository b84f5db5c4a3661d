import { useTranslation } from 'react-i18next';
import { useDeleteTaskMutation } from '../../store/tasks/tasks.api.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

export default function DeleteTaskDialog({ taskId, onDeleted, onClose }) {
    const { t } = useTranslation();
    const [deleteTask, { isLoading }] = useDeleteTaskMutation();

    async function handleConfirm() {
        const { error } = await deleteTask(taskId);
        onClose();
        if (error) {
            showErrorToast(error);
        } else {
            showToast({ title: t('tasks.deleteTask.done') });
            onDeleted();
        }
    }

    return (
        <ConfirmDialog
            title={t('tasks.deleteTask.question')}
            message={t('tasks.deleteTask.warning')}
            confirmLabel={t('common.delete')}
            isLoading={isLoading}
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}
