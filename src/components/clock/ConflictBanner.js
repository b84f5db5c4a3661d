import { toZonedDate } from '@noonbell/domain/dates.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import { resolveConflicts } from '../../store/clock/clock.thunks.js';
import { showErrorToast } from '../../utils/toast.js';
import Banner from '../ui/Banner.js';
import ConfirmDialog from '../ui/ConfirmDialog.js';

/** The refused entries of one work day. It stays until they are corrected or dismissed. */
export default function ConflictBanner({ date, entries }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { timezone } = useProfile().company;
    const { formatDate, formatTime } = useFormat();
    const [isConfirming, setIsConfirming] = useState(false);
    const conflicts = entries.map(({ id, type, at }) => ({ id, type, at }));

    const describeEntry = entry =>
        t('clock.conflict.entry', {
            action: t(`clock.action.${entry.type}`),
            date: formatDate(toZonedDate(entry.at, timezone), 'dayMonthShort'),
            time: formatTime(entry.at),
            reason: t(`clock.conflict.reason.${entry.conflictReason}`),
        });

    function handleDismiss() {
        setIsConfirming(false);
        dispatch(resolveConflicts(entries.map(entry => entry.id))).catch(showErrorToast);
    }

    return (
        <>
            <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={t('errors.invalid_clock_action')}
                message={entries.map(describeEntry).join('\n')}
                actions={[
                    {
                        label: t('clock.requestCorrection'),
                        onPress: () => navigation.navigate('Correction', { date, conflicts }),
                    },
                    { label: t('clock.conflict.dismiss'), onPress: () => setIsConfirming(true) },
                ]}
            />
            {isConfirming && (
                <ConfirmDialog
                    title={t('clock.conflict.dismissTitle')}
                    message={t('clock.conflict.dismissMessage')}
                    confirmLabel={t('clock.conflict.dismissConfirm')}
                    onConfirm={handleDismiss}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
