import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET, radii } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

const END_RADIUS = TOUCH_TARGET / 2;

function getTextColor({ isRangeEnd, isSelected, isToday, isDayOff }) {
    if (isRangeEnd) {
        return 'onAction';
    }
    if (isSelected || isToday) {
        return 'brand';
    }
    return isDayOff ? 'textSecondary' : 'text';
}

/** A cell of the request form's grid. A skipped date is struck through, and a requested one has a dot. */
function RangeDay({
    date,
    label,
    isFirst,
    isLast,
    isSelected,
    isToday,
    isDayOff,
    isHoliday,
    isRequested,
    onPress,
}) {
    const { colors, tones } = useTheme();
    const isRangeEnd = isFirst || isLast;
    const isSkipped = isHoliday || (isSelected && isDayOff);
    return (
        <Touchable
            aria-label={label}
            onPress={() => onPress(date)}
            style={[
                styles.day,
                isSelected && { backgroundColor: isRangeEnd ? colors.action : tones.brand.tint },
                isFirst && styles.first,
                isLast && styles.last,
            ]}
        >
            <AppText
                variant={isRangeEnd || isToday ? 'bodyStrong' : 'bodyMedium'}
                color={getTextColor({ isRangeEnd, isSelected, isToday, isDayOff })}
                isCompact
                style={isSkipped && styles.skipped}
            >
                {Number(date.slice(8))}
            </AppText>
            {isRequested && <View style={[styles.dot, { backgroundColor: tones.leave.fill }]} />}
        </Touchable>
    );
}

export default memo(RangeDay);

const styles = StyleSheet.create({
    day: { width: '100%', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    first: { borderTopLeftRadius: END_RADIUS, borderBottomLeftRadius: END_RADIUS },
    last: { borderTopRightRadius: END_RADIUS, borderBottomRightRadius: END_RADIUS },
    skipped: { textDecorationLine: 'line-through' },
    dot: { position: 'absolute', bottom: 5, width: 5, height: 5, borderRadius: radii.pill },
});
