import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import AbsenceMarker from './AbsenceMarker.js';

/** A cell of the team's month grid. */
function AbsenceDay({
    date,
    label,
    approvedCount,
    pendingCount,
    isSelected,
    isToday,
    isDayOff,
    onPress,
}) {
    const { brand } = useTheme().tones;
    const restingColor = isDayOff ? 'textSecondary' : 'text';
    return (
        <Touchable
            aria-label={label}
            onPress={() => onPress(date)}
            style={[styles.day, isSelected && { backgroundColor: brand.tint }]}
        >
            <AppText
                variant={isToday || isSelected ? 'bodyStrong' : 'bodyMedium'}
                color={isToday || isSelected ? 'brand' : restingColor}
                isCompact
            >
                {Number(date.slice(8))}
            </AppText>
            <View style={styles.markers}>
                {approvedCount > 0 && <AbsenceMarker status="approved" count={approvedCount} />}
                {pendingCount > 0 && <AbsenceMarker status="pending" count={pendingCount} />}
            </View>
        </Touchable>
    );
}

export default memo(AbsenceDay);

const styles = StyleSheet.create({
    day: {
        width: '100%',
        minHeight: 50,
        alignItems: 'center',
        gap: 2,
        paddingVertical: 4,
        borderRadius: radii.tile,
    },
    markers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 1 },
});
