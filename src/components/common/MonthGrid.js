import {
    addDays,
    addMonths,
    getIsoWeekday,
    getMonthRange,
    getWeekStart,
    listDates,
} from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PeriodStepper from '../ui/PeriodStepper.js';

/** Returns the seven dates of each week that overlaps month. */
function listWeeks(month) {
    const { startDate, endDate } = getMonthRange(month);
    return listDates(getWeekStart(startDate), endDate)
        .filter(date => getIsoWeekday(date) === 1)
        .map(monday => listDates(monday, addDays(monday, 6)));
}

function WeekdayHeader({ dates }) {
    const { formatDateLabel } = useFormat();
    return (
        <View aria-hidden style={styles.weekdays}>
            {dates.map(date => (
                <AppText
                    key={date}
                    variant="caption"
                    color="textSecondary"
                    isCentered
                    isCompact
                    style={styles.weekday}
                >
                    {formatDateLabel(date, 'weekdayInitial')}
                </AppText>
            ))}
        </View>
    );
}

function Legend({ items }) {
    return (
        <View aria-hidden style={styles.legend}>
            {items.map(({ marker, label, color = 'textSecondary' }) => (
                <View key={label} style={styles.legendItem}>
                    {marker}
                    <AppText variant="caption" color={color}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

/**
 * A card with one month (YYYY-MM), Monday first. renderDay(date) draws a cell at full width.
 * `legend` is an optional list of {marker, label, color?}.
 */
export default function MonthGrid({ month, onMonthChange, renderDay, legend, children }) {
    const { t } = useTranslation();
    const { formatDateLabel } = useFormat();
    const firstDate = `${month}-01`;
    const weeks = listWeeks(month);
    return (
        <Card style={styles.card}>
            <PeriodStepper
                title={formatDateLabel(firstDate, 'monthYear')}
                previousLabel={t('common.previousMonth')}
                nextLabel={t('common.nextMonth')}
                onPrevious={() => onMonthChange(addMonths(month, -1))}
                onNext={() => onMonthChange(addMonths(month, 1))}
            />
            <View>
                <WeekdayHeader dates={weeks[0]} />
                {weeks.map(dates => (
                    <View key={dates[0]} style={styles.week}>
                        {dates.map(date => (
                            <View key={date} style={styles.day}>
                                {date.startsWith(month) && renderDay(date)}
                            </View>
                        ))}
                    </View>
                ))}
            </View>
            {legend && <Legend items={legend} />}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.sm, gap: spacing.xs },
    week: { flexDirection: 'row', marginVertical: 1 },
    day: { flex: 1, alignItems: 'center' },
    weekdays: { flexDirection: 'row', paddingBottom: spacing.sm },
    weekday: { flex: 1 },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: spacing.md,
        paddingVertical: spacing.xs,
    },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
