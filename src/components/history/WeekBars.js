import { addDays, listDates } from '@noonbell/domain/dates.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 5;
// A short day alone in its week must not fill the chart.
const MIN_SCALE_MINUTES = 8 * 60;

/** A bar per day. It is decorative: the list of days has the same figures as text. */
function WeekBars({ weekStart, days }) {
    const { colors, tones } = useTheme();
    const { formatDateLabel } = useFormat();
    const today = useToday();
    const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(day => day.workedMin));
    const toHeight = minutes => (minutes / scaleMinutes) * CHART_HEIGHT;

    function renderBar(day) {
        if (!day) {
            return <View style={[styles.bar, { backgroundColor: colors.border }]} />;
        }
        const { fill } = day.missingClockOut ? tones.danger : tones.brand;
        return (
            <View style={[styles.bar, { height: toHeight(day.workedMin), backgroundColor: fill }]}>
                {day.overtimeMin > 0 && (
                    <View
                        style={{
                            height: toHeight(day.overtimeMin),
                            backgroundColor: tones.success.fill,
                        }}
                    />
                )}
            </View>
        );
    }

    return (
        <View aria-hidden style={styles.chart}>
            {listDates(weekStart, addDays(weekStart, 6)).map((date, index) => (
                <View key={index} style={styles.column}>
                    <View style={styles.track}>
                        {renderBar(days.find(day => day.date === date))}
                    </View>
                    <AppText
                        variant={date === today ? 'captionStrong' : 'caption'}
                        color={date === today ? 'brand' : 'textSecondary'}
                        isCentered
                        isCompact
                    >
                        {formatDateLabel(date, 'weekdayInitial')}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

export default memo(WeekBars);

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', gap: 10 },
    column: { flex: 1, gap: spacing.xs },
    track: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
    bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: spacing.sm, overflow: 'hidden' },
});
