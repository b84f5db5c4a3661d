import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';

/**
 * Draws segments ([{value, tone, isFaded?}]) as parts of total. It is decorative, so the same figure
 * must be in text nearby.
 */
export default function ProgressBar({ segments, total }) {
    const { colors, tones } = useTheme();
    const visibleSegments = segments.filter(segment => segment.value > 0);
    const filledValue = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
    const scale = Math.max(total, filledValue) || 1;
    const toFlex = value => (value / scale) * 100;
    return (
        <View aria-hidden style={styles.bar}>
            {visibleSegments.map((segment, index) => (
                <View
                    key={index}
                    style={[
                        styles.segment,
                        segment.isFaded && styles.faded,
                        { flex: toFlex(segment.value), backgroundColor: tones[segment.tone].fill },
                    ]}
                />
            ))}
            {filledValue < scale && (
                <View
                    style={[
                        styles.segment,
                        { flex: toFlex(scale - filledValue), backgroundColor: colors.border },
                    ]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 8, flexDirection: 'row', gap: 2, overflow: 'hidden' },
    segment: { minWidth: 4, borderRadius: radii.pill },
    faded: { opacity: 0.45 },
});
