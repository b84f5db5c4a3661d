import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveFormat } from '../../hooks/useLeaveFormat.js';
import { leaveApi } from '../../store/leave/leave.api.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import Button from '../ui/Button.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

export default function CancelRequestButton({ request }) {
    const { t } = useTranslation();
    const { formatDates } = useLeaveFormat();
    const [cancelRequest, { isLoading }] = leaveApi.useCancelLeaveRequestMutation();
    const [isConfirming, setIsConfirming] = useState(false);

    async function handleConfirm() {
        const { error } = await cancelRequest(request.id);
        setIsConfirming(false);
        if (error) {
            showErrorToast(error);
        } else {
            showToast({ title: t('leave.cancel.done') });
        }
    }

    return (
        <>
            <Button
                label={t('leave.cancel.action')}
                variant="tonal"
                tone="danger"
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmDialog
                    title={t('leave.cancel.title')}
                    message={t('leave.cancel.message', { dates: formatDates(request) })}
                    confirmLabel={t('leave.cancel.confirm')}
                    cancelLabel={t('leave.cancel.keep')}
                    isLoading={isLoading}
                    onConfirm={handleConfirm}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
