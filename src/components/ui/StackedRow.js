import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';

/** The content of a row with large text: `leading` and `trailing` go above full-width children. */
export default function StackedRow({ leading, trailing, children }) {
    return (
        <View style={styles.stack}>
            <View style={styles.accessories}>
                {leading}
                {trailing}
            </View>
            <View>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { flex: 1, gap: spacing.xs },
    accessories: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.md,
    },
});
