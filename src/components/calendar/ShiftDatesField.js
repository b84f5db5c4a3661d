import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { TOUCH_TARGET, radii, spacing } from '../../theme/tokens.js';
import MonthGrid from '../common/MonthGrid.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

/** Picks the `dates` of a form on a month grid, one tap for each. */
export default function ShiftDatesField({ form }) {
    const { t } = useTranslation();
    const { colors, tones } = useTheme();
    const { formatDateLabel } = useFormat();
    const today = useToday();
    const { field, fieldState } = useController({ control: form.control, name: 'dates' });
    const dates = field.value;
    const [month, setMonth] = useState(() => dates[0].slice(0, 7));

    function renderDay(date) {
        const isSelected = dates.includes(date);
        const toggleDate = () =>
            field.onChange(isSelected ? dates.filter(other => other !== date) : [...dates, date]);
        return (
            <Touchable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={formatDateLabel(date, 'long')}
                onPress={toggleDate}
                style={[
                    styles.cell,
                    date === today && { backgroundColor: tones.brand.tint },
                    isSelected && { backgroundColor: colors.action },
                ]}
            >
                <AppText variant="bodyStrong" color={isSelected ? 'onAction' : 'text'} isCompact>
                    {Number(date.slice(8))}
                </AppText>
            </Touchable>
        );
    }

    return (
        <MonthGrid month={month} onMonthChange={setMonth} renderDay={renderDay}>
            <AppText
                variant="captionMedium"
                color={fieldState.error ? 'danger' : 'textSecondary'}
                aria-live="polite"
                isCentered
                style={styles.summary}
            >
                {fieldState.error?.message ?? t('calendar.form.dayCount', { count: dates.length })}
            </AppText>
        </MonthGrid>
    );
}

const styles = StyleSheet.create({
    cell: {
        alignSelf: 'stretch',
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        marginHorizontal: 1,
        borderRadius: radii.tile,
    },
    summary: { paddingBottom: spacing.xs },
});
