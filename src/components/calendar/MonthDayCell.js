import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import DayNumber from './DayNumber.js';
import EntryMarks from './EntryMarks.js';

const EMPTY_SUMMARY = { shiftCount: 0, absenceCount: 0, eventCount: 0, holidayName: null };

function MonthDayCell({
    date,
    summary = EMPTY_SUMMARY,
    isTeam,
    isSelected,
    isToday,
    format,
    onSelect,
}) {
    const { t } = useTranslation();
    const { tones } = useTheme();
    const { shiftCount, firstShiftStart } = summary;
    const kinds = [
        summary.absenceCount > 0 && 'absence',
        summary.eventCount > 0 && 'event',
        summary.holidayName !== null && 'holiday',
    ].filter(Boolean);
    const labelParts = [
        format.formatDateLabel(date, 'long'),
        ...(shiftCount > 0 ? [t('calendar.shiftCount', { count: shiftCount })] : []),
        ...kinds.map(kind => t(`calendar.kind.${kind}`)),
    ];
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={labelParts.join(', ')}
            onPress={() => onSelect(date)}
            style={styles.cell}
        >
            <DayNumber date={date} isSelected={isSelected} isToday={isToday} />
            {shiftCount > 0 && (
                <View style={[styles.shifts, { backgroundColor: tones.schedule.tint }]}>
                    <AppText
                        variant="captionStrong"
                        color="schedule"
                        allowFontScaling={false}
                        numberOfLines={1}
                    >
                        {isTeam ? shiftCount : format.formatTime(firstShiftStart)}
                    </AppText>
                </View>
            )}
            {kinds.length > 0 && <EntryMarks kinds={kinds} />}
        </Touchable>
    );
}

export default memo(MonthDayCell);

const styles = StyleSheet.create({
    cell: { alignSelf: 'stretch', minHeight: 56, alignItems: 'center', gap: 2 },
    shifts: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: 1, borderRadius: 5 },
});
