import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@noonbell/domain/dates.js';
import { formatDuration } from '@noonbell/domain/format.js';
import { buildWorkPeriods } from '@noonbell/domain/workTime.js';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import ProgressBar from '../ui/ProgressBar.js';

const SEGMENT_TONES = { work: 'success', break: 'warning' };

const padTwoDigits = value => String(value).padStart(2, '0');

/** The running total and its bar. It is the only component that renders every second. */
export default function WorkTimer({ dayEvents, isRunning }) {
    const { t } = useTranslation();
    const { company, employee } = useProfile();
    const isFocused = useIsFocused();
    const now = useNow(isRunning && isFocused ? SECOND_MS : HOUR_MS);

    const periods = buildWorkPeriods(dayEvents, { timezone: company.timezone, now });
    const segments = periods.flatMap(period => period.segments);
    const workedMs = periods.reduce((sum, period) => sum + period.workedMs, 0);
    const breakMs = periods.reduce((sum, period) => sum + period.breakMs, 0);
    const workedMinutes = Math.floor(workedMs / MINUTE_MS);
    const breakMinutes = Math.round(breakMs / MINUTE_MS);
    const dailyContractMs = (employee.contractHoursWeek * HOUR_MS) / company.workWeek.length;

    return (
        <View style={styles.container}>
            <View style={styles.figures}>
                <AppText
                    variant="timer"
                    role="timer"
                    aria-label={t('clock.workedToday', { duration: formatDuration(workedMinutes) })}
                    isCompact
                    isTabular
                >
                    {`${Math.floor(workedMinutes / 60)}:${padTwoDigits(workedMinutes % 60)}`}
                    <AppText variant="headline" color="textSecondary" isCompact isTabular>
                        {`:${padTwoDigits(Math.floor(workedMs / SECOND_MS) % 60)}`}
                    </AppText>
                </AppText>
                {segments.some(segment => segment.kind === 'break') && (
                    <AppText variant="label" color="warning" isTabular>
                        {t('clock.breakTotal', { minutes: breakMinutes })}
                    </AppText>
                )}
            </View>
            <ProgressBar
                total={dailyContractMs + breakMs}
                segments={segments.map(({ kind, durationMs }) => ({
                    value: durationMs,
                    tone: SEGMENT_TONES[kind],
                }))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.sm },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
    },
});
