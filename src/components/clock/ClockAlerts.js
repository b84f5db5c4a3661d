import { toZonedDate } from '@noonbell/domain/dates.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useClockStatus } from '../../hooks/useClockStatus.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import { selectConflictEntries } from '../../store/clock/clock.selectors.js';
import Banner from '../ui/Banner.js';
import ConflictBanner from './ConflictBanner.js';

function MissingClockOutBanner({ period: { date, events } }) {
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

/** What needs a correction: refused entries, by work day, and recent periods without a clock-out. */
export default function ClockAlerts() {
    const { timezone } = useProfile().company;
    const { periods } = useClockStatus();
    const conflictEntries = useSelector(selectConflictEntries);
    const getWorkDate = entry => toZonedDate(entry.periodStartedAt ?? entry.at, timezone);
    const conflictDates = [...new Set(conflictEntries.map(getWorkDate))];
    return (
        <>
            {conflictDates.map(date => (
                <ConflictBanner
                    key={date}
                    date={date}
                    entries={conflictEntries.filter(entry => getWorkDate(entry) === date)}
                />
            ))}
            {periods
                .filter(period => period.missingClockOut)
                .map(period => (
                    <MissingClockOutBanner key={period.events[0].id} period={period} />
                ))}
        </>
    );
}
