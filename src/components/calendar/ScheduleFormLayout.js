import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import DiscardGuard from '../common/DiscardGuard.js';
import ScreenLayout from '../common/ScreenLayout.js';
import SubmitButton from '../common/SubmitButton.js';
import TimezoneNote from '../common/TimezoneNote.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

/**
 * The frame of the shift and event forms. `deletion` ({title, message, successTitle, onDelete}) adds
 * a Delete action with its confirmation.
 */
export default function ScheduleFormLayout({
    form,
    submitLabel,
    deletion,
    children,
    ...headerProps
}) {
    const { t } = useTranslation();
    const closeScreen = useCloseScreen();
    const [deletionStep, setDeletionStep] = useState('idle');
    const isDeleted = deletionStep === 'deleted';

    // Leaves after the render that removes DiscardGuard.
    useEffect(() => {
        if (isDeleted) {
            closeScreen();
        }
    }, [isDeleted, closeScreen]);

    async function handleDelete() {
        setDeletionStep('deleting');
        try {
            await deletion.onDelete();
            showToast({ title: deletion.successTitle });
            setDeletionStep('deleted');
        } catch (error) {
            showErrorToast(error);
            setDeletionStep('idle');
        }
    }

    // Both actions can open a dialog, whose buttons the keyboard would cover.
    function handleSubmit() {
        Keyboard.dismiss();
        form.submit();
    }

    function confirmDeletion() {
        Keyboard.dismiss();
        setDeletionStep('confirming');
    }

    const deleteAction = {
        icon: 'trash-can-outline',
        color: 'danger',
        label: t('common.delete'),
        onPress: confirmDeletion,
    };
    const footer = <SubmitButton form={form} label={submitLabel} onPress={handleSubmit} />;
    return (
        <ScreenLayout actions={deletion ? [deleteAction] : []} footer={footer} {...headerProps}>
            {children}
            <TimezoneNote />
            {!isDeleted && <DiscardGuard form={form} />}
            {['confirming', 'deleting'].includes(deletionStep) && (
                <ConfirmDialog
                    title={deletion.title}
                    message={deletion.message}
                    confirmLabel={t('calendar.form.confirmDelete')}
                    isLoading={deletionStep === 'deleting'}
                    onConfirm={handleDelete}
                    onCancel={() => setDeletionStep('idle')}
                />
            )}
        </ScreenLayout>
    );
}
