import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOP_BAR_HEIGHT, spacing } from '../../theme/tokens.js';

/** The white bar under the status bar. */
export default function TopBar({ children }) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const themedStyle = {
        backgroundColor: colors.surface,
        borderBottomColor: colors.border,
        paddingTop: insets.top,
    };
    return (
        <View style={[styles.bar, themedStyle]}>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderBottomWidth: StyleSheet.hairlineWidth },
    content: {
        minHeight: TOP_BAR_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
});
