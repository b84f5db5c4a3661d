import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import EntryMarks from './EntryMarks.js';

// A longer number needs the whole width of the cell.
const MAX_COUNT_WITH_ICON = 99;
const EMPTY_SUMMARY = { shiftCount: 0, absenceCount: 0, eventCount: 0, holidayName: null };

function MonthDayCell({
    date,
    summary = EMPTY_SUMMARY,
    isTeam,
    isSelected,
    isToday,
    t,
    format,
    onSelect,
}) {
    const { colors, tones } = useTheme();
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
    const restingBackground = shiftCount > 0 ? tones.schedule.tint : colors.surface;
    const backgroundColor = isSelected ? colors.action : restingBackground;
    const borderColor = isToday ? colors.link : backgroundColor;
    const shiftColor = isSelected ? 'onAction' : 'schedule';
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={labelParts.join(', ')}
            onPress={() => onSelect(date)}
            style={[styles.cell, { backgroundColor, borderColor }]}
        >
            <AppText variant="bodyStrong" color={isSelected ? 'onAction' : 'text'} isCompact>
                {Number(date.slice(8))}
            </AppText>
            {shiftCount > 0 && (
                <AppText
                    variant="caption"
                    color={shiftColor}
                    allowFontScaling={false}
                    style={styles.shifts}
                >
                    {isTeam && shiftCount <= MAX_COUNT_WITH_ICON && (
                        <Icon name="account" size={12} color={shiftColor} />
                    )}
                    {isTeam ? shiftCount : format.formatTime(firstShiftStart)}
                </AppText>
            )}
            {kinds.length > 0 && <EntryMarks kinds={kinds} isOnAction={isSelected} />}
        </Touchable>
    );
}

export default memo(MonthDayCell);

const styles = StyleSheet.create({
    cell: {
        alignSelf: 'stretch',
        minHeight: 54,
        alignItems: 'center',
        marginHorizontal: 1,
        paddingVertical: 3,
        borderWidth: 1,
        borderRadius: radii.tile,
    },
    shifts: { letterSpacing: -0.3 },
});
