import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { correctionsApi } from '../../store/history/corrections.api.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import Button from '../ui/Button.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';
import SplitRow from '../ui/SplitRow.js';

/** Lets the requester withdraw or replace their pending request. */
export default function PendingCorrectionActions({ correction }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [cancelCorrection, { isLoading }] = correctionsApi.useCancelCorrectionMutation();
    const [isConfirming, setIsConfirming] = useState(false);

    async function handleWithdraw() {
        const { error } = await cancelCorrection(correction.id);
        setIsConfirming(false);
        if (error) {
            showErrorToast(error);
        } else {
            showToast({ title: t('history.toast.cancelled') });
        }
    }

    return (
        <>
            <SplitRow>
                <Button
                    variant="tonal"
                    tone="danger"
                    label={t('history.withdraw.action')}
                    onPress={() => setIsConfirming(true)}
                />
                <Button
                    icon="pencil-outline"
                    label={t('common.edit')}
                    onPress={() => navigation.replace('Correction', { date: correction.date })}
                />
            </SplitRow>
            {isConfirming && (
                <ConfirmDialog
                    title={t('history.withdraw.title')}
                    message={t('history.withdraw.message')}
                    confirmLabel={t('history.withdraw.confirm')}
                    cancelLabel={t('history.withdraw.cancel')}
                    isLoading={isLoading}
                    onConfirm={handleWithdraw}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
