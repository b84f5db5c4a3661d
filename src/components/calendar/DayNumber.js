import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../ui/AppText.js';

const SIZE = 28;

/** The day of the month in a month grid, in a filled circle when it is selected. */
export default function DayNumber({ date, isSelected, isToday, size = SIZE }) {
    const { colors, tones } = useTheme();
    const resting = isToday
        ? { backgroundColor: tones.brand.tint, color: 'link' }
        : { backgroundColor: colors.surface, color: 'text' };
    const { backgroundColor, color } = isSelected
        ? { backgroundColor: colors.action, color: 'onAction' }
        : resting;
    const shape = { width: size, height: size, borderRadius: size / 2 };
    return (
        <View style={[styles.circle, shape, { backgroundColor }]}>
            <AppText variant="bodyStrong" color={color} isCompact isTabular>
                {Number(date.slice(8))}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center' },
});
