import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteTaskMutation } from '../../store/tasks/tasks.api.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

export default function DeleteTaskDialog({ taskId, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [deleteTask] = useDeleteTaskMutation();

    function handleConfirm() {
        // The screen closes first, so that it does not refetch the task and report it as missing.
        onClose();
        navigation.goBack();
        deleteTask(taskId)
            .unwrap()
            .then(() => showToast({ title: t('tasks.deleteTask.done') }), showErrorToast);
    }

    return (
        <ConfirmDialog
            title={t('tasks.deleteTask.question')}
            message={t('tasks.deleteTask.warning')}
            confirmLabel={t('common.delete')}
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}
