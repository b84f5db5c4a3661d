import { addDays } from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import PeriodStepper from '../ui/PeriodStepper.js';
import Touchable from '../ui/Touchable.js';
import { ENTRY_APPEARANCE } from './calendarAppearance.js';
import EntryMarks from './EntryMarks.js';

function listKinds({ start, entries }) {
    // The end of the previous night's shift does not mark a day.
    const ownEntries = entries.filter(({ kind, item }) => kind !== 'shift' || item.start >= start);
    return Object.keys(ENTRY_APPEARANCE).filter(kind =>
        ownEntries.some(entry => entry.kind === kind),
    );
}

/** days are the seven of useAgenda. */
export default function WeekStrip({ days, date, onDateChange }) {
    const { t } = useTranslation();
    const { colors, tones } = useTheme();
    const { formatDateLabel, formatDateRange } = useFormat();
    const today = useToday();

    function renderDay(day) {
        const isSelected = day.date === date;
        const restingColor = day.date === today ? 'link' : undefined;
        const color = isSelected ? 'onAction' : restingColor;
        return (
            <Touchable
                key={day.date}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatDateLabel(day.date, 'long')}
                onPress={() => onDateChange(day.date)}
                style={[
                    styles.day,
                    day.date === today && { backgroundColor: tones.brand.tint },
                    isSelected && { backgroundColor: colors.action },
                ]}
            >
                <AppText variant="caption" color={color ?? 'textSecondary'} isCompact>
                    {formatDateLabel(day.date, 'weekdayShort')}
                </AppText>
                <AppText variant="section" color={color} isCompact isTabular>
                    {Number(day.date.slice(8))}
                </AppText>
                <EntryMarks kinds={listKinds(day)} isOnAction={isSelected} />
            </Touchable>
        );
    }

    return (
        <Card style={styles.card}>
            <PeriodStepper
                title={formatDateRange(days[0].date, days.at(-1).date)}
                previousLabel={t('common.previousWeek')}
                nextLabel={t('common.nextWeek')}
                onPrevious={() => onDateChange(addDays(date, -7))}
                onNext={() => onDateChange(addDays(date, 7))}
            />
            <View role="radiogroup" aria-label={t('calendar.view.day')} style={styles.days}>
                {days.map(renderDay)}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.sm, paddingTop: 0, gap: 0 },
    days: { flexDirection: 'row' },
    day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.control },
});
