import { addDays, addMonths, getWeekStart, listDates } from '@noonbell/domain/dates.js';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useTheme } from 'react-native-paper';
import { useFormat } from '../../hooks/useFormat.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PeriodStepper from '../ui/PeriodStepper.js';

// The library memoises its cells by their marking, so a new renderer reaches them through a context.
const RenderDayContext = createContext(null);

function DayCell({ date }) {
    return useContext(RenderDayContext)(date.dateString);
}

function WeekdayHeader({ current }) {
    const { formatDateLabel } = useFormat();
    const monday = getWeekStart(current);
    return (
        <View aria-hidden style={styles.weekdays}>
            {listDates(monday, addDays(monday, 6)).map(date => (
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
    const { colors } = useTheme();
    const { formatDateLabel } = useFormat();
    const firstDate = `${month}-01`;
    const calendarTheme = useMemo(
        () => ({ calendarBackground: colors.surface, weekVerticalMargin: 1 }),
        [colors],
    );
    return (
        <Card style={styles.card}>
            <PeriodStepper
                title={formatDateLabel(firstDate, 'monthYear')}
                previousLabel={t('common.previousMonth')}
                nextLabel={t('common.nextMonth')}
                onPrevious={() => onMonthChange(addMonths(month, -1))}
                onNext={() => onMonthChange(addMonths(month, 1))}
            />
            <RenderDayContext value={renderDay}>
                <Calendar
                    // The library reads `current` and `theme` only when it mounts.
                    key={`${month}:${colors.surface}`}
                    current={firstDate}
                    theme={calendarTheme}
                    firstDay={1}
                    hideExtraDays
                    customHeader={WeekdayHeader}
                    dayComponent={DayCell}
                    style={styles.calendar}
                />
            </RenderDayContext>
            {legend && <Legend items={legend} />}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.sm, gap: spacing.xs },
    calendar: { paddingLeft: 0, paddingRight: 0 },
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
