import { useTranslation } from 'react-i18next';
import ChoiceDialog from './ChoiceDialog.js';

/** Asks before an action that cannot be undone. Open while mounted. */
export default function ConfirmDialog({
    confirmLabel,
    cancelLabel,
    isLoading,
    onConfirm,
    onCancel,
    ...dialogProps
}) {
    const { t } = useTranslation();
    const actions = [
        { label: confirmLabel, variant: 'tonal', tone: 'danger', isLoading, onPress: onConfirm },
        {
            label: cancelLabel ?? t('common.cancel'),
            variant: 'tonal',
            tone: 'neutral',
            onPress: onCancel,
        },
    ];
    return <ChoiceDialog actions={actions} onDismiss={onCancel} {...dialogProps} />;
}
