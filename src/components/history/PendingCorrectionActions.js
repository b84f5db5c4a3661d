import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { correctionsApi } from '../../store/history/corrections.api.js';
import CancelRequestButton from '../common/CancelRequestButton.js';
import Button from '../ui/Button.js';
import SplitRow from '../ui/SplitRow.js';

/** Lets the requester withdraw or replace their pending request. */
export default function PendingCorrectionActions({ correction }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [cancelCorrection, { isLoading }] = correctionsApi.useCancelCorrectionMutation();
    return (
        <SplitRow>
            <CancelRequestButton
                label={t('history.withdraw.action')}
                title={t('history.withdraw.title')}
                message={t('history.withdraw.message')}
                confirmLabel={t('history.withdraw.confirm')}
                cancelLabel={t('history.withdraw.cancel')}
                successTitle={t('history.toast.cancelled')}
                isLoading={isLoading}
                cancelRequest={() => cancelCorrection(correction.id)}
            />
            <Button
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => navigation.replace('Correction', { date: correction.date })}
            />
        </SplitRow>
    );
}
