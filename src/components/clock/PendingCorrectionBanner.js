import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Banner from '../ui/Banner.js';

/** Shown for a request that must be sent again, or that gives unclosedPeriod its clock-out. */
export default function PendingCorrectionBanner({ correction, unclosedPeriod }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormat();
    const { date, isOutdated, proposedEvents } = correction;
    const dateText = formatDate(date, 'long');

    if (isOutdated) {
        const openCorrection = () => navigation.navigate('Correction', { date });
        return (
            <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={t('clock.correction.outdatedTitle')}
                message={t('clock.correction.outdated', { date: dateText })}
                actions={[{ label: t('clock.correction.review'), onPress: openCorrection }]}
            />
        );
    }
    if (!unclosedPeriod || proposedEvents.at(-1)?.type !== 'out') {
        return null;
    }
    const messageKey = unclosedPeriod.missingClockOut
        ? 'clock.correction.waiting'
        : 'clock.correction.stillRunning';
    return (
        <Banner
            tone="warning"
            icon="clock-edit-outline"
            title={t('clock.correction.waitingTitle')}
            message={t(messageKey, { date: dateText })}
        />
    );
}
