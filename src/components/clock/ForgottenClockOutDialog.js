import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { formatDuration } from '@noonbell/domain/format.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ChoiceDialog from '../ui/ChoiceDialog.js';

export default function ForgottenClockOutDialog({ date, openDurationMs, onClockOut, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const duration = formatDuration(Math.floor(openDurationMs / MINUTE_MS));

    function handleCorrect() {
        onClose();
        navigation.navigate('Correction', { date, isClockOutMissing: true });
    }

    function handleClockOut() {
        onClose();
        onClockOut();
    }

    return (
        <ChoiceDialog
            icon="clock-alert-outline"
            tone="warning"
            title={t('clock.forgot.title')}
            message={t('clock.forgot.message', { duration })}
            actions={[
                { label: t('clock.forgot.confirm'), onPress: handleCorrect },
                { label: t('clock.forgot.clockOut'), variant: 'tonal', onPress: handleClockOut },
                { label: t('common.cancel'), variant: 'text', tone: 'neutral', onPress: onClose },
            ]}
            onDismiss={onClose}
        />
    );
}
