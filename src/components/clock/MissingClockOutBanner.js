import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Banner from '../ui/Banner.js';

export default function MissingClockOutBanner({ period: { date, events } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatTime } = useFormat();
    const openCorrection = () =>
        navigation.navigate('Correction', { date, isClockOutMissing: true });
    return (
        <Banner
            tone="danger"
            icon="clock-alert-outline"
            title={t('clock.missing.title')}
            message={t('clock.missing.message', {
                date: formatDate(date, 'long'),
                time: formatTime(events[0].at),
            })}
            actions={[{ label: t('clock.requestCorrection'), onPress: openCorrection }]}
        />
    );
}
