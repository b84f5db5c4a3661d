import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET, radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** One choice among two to four options: [{value, label}]. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
    const { colors } = useTheme();
    const selectedStyle = {
        backgroundColor: colors.surfaceRaised,
        boxShadow: `0 1px 2px ${colors.shadow}`,
    };
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.track, { backgroundColor: colors.track }, style]}
        >
            {options.map(option => (
                <Touchable
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={styles.touchTarget}
                >
                    <View style={[styles.segment, option.value === value && selectedStyle]}>
                        <AppText variant="bodyStrong" isCentered isCompact>
                            {option.label}
                        </AppText>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.control },
    touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
    segment: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.tile,
    },
});
