import { addDays } from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { spacing } from '../../theme/tokens.js';
import Card from '../ui/Card.js';
import PeriodStepper from '../ui/PeriodStepper.js';
import ProgressBar from '../ui/ProgressBar.js';
import SplitRow from '../ui/SplitRow.js';
import StatTile from '../ui/StatTile.js';
import WeekBars from './WeekBars.js';

const EMPTY_WEEK = {
    days: [],
    totals: { workedMin: 0, breakMin: 0, overtimeMin: 0 },
    contractMin: 0,
};

/** week is the data of useWorkWeek. Without it the card keeps its size and its arrows. */
export default function WeekSummaryCard({ weekStart, week, onPrevious, onNext }) {
    const { t } = useTranslation();
    const { formatDate, formatDateRange, formatDuration } = useFormat();
    const today = useToday();
    const { days, totals, contractMin } = week ?? EMPTY_WEEK;
    const formatTotal = minutes => (week ? formatDuration(minutes) : '–');

    const weekEnd = addDays(weekStart, 6);
    const isInCurrentYear = [weekStart, weekEnd].every(date => date.startsWith(today.slice(0, 4)));
    const title = isInCurrentYear
        ? formatDateRange(weekStart, weekEnd)
        : `${formatDate(weekStart, 'dayMonthShort')} – ${formatDate(weekEnd, 'dayMonthYearShort')}`;

    return (
        <Card>
            <View style={styles.stepper}>
                <PeriodStepper
                    title={title}
                    previousLabel={t('common.previousWeek')}
                    nextLabel={t('common.nextWeek')}
                    onPrevious={onPrevious}
                    onNext={onNext}
                />
            </View>
            <WeekBars weekStart={weekStart} days={days} />
            <SplitRow minItemWidth={70}>
                <StatTile
                    value={formatTotal(totals.workedMin)}
                    label={t('history.workedOf', { duration: formatTotal(contractMin) })}
                />
                <StatTile
                    value={formatTotal(totals.breakMin)}
                    label={t('history.breaks')}
                    tone="warning"
                />
                <StatTile
                    value={formatTotal(totals.overtimeMin)}
                    label={t('history.overtime')}
                    tone="success"
                />
            </SplitRow>
            <ProgressBar
                total={contractMin}
                segments={[
                    { value: totals.workedMin - totals.overtimeMin, tone: 'brand' },
                    { value: totals.overtimeMin, tone: 'success' },
                ]}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    stepper: { margin: -spacing.sm },
});
