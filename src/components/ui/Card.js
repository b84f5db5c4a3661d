import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import Touchable from './Touchable.js';

/** isFlush removes the padding and the gap, for rows that bring their own. */
export default function Card({ isFlush = false, style, ...containerProps }) {
    const { colors } = useTheme();
    const Container = containerProps.onPress ? Touchable : View;
    const themedStyle = {
        backgroundColor: colors.surface,
        boxShadow: `0 1px 3px ${colors.shadow}`,
    };
    return (
        <Container
            style={[styles.card, themedStyle, isFlush ? styles.flush : styles.padded, style]}
            {...containerProps}
        />
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radii.card },
    padded: { padding: spacing.lg, gap: spacing.md },
    flush: { overflow: 'hidden' },
});
