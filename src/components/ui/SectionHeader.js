import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';

export default function SectionHeader({ title, trailing, style }) {
    return (
        <View style={[styles.header, style]}>
            <AppText variant="section" role="heading" aria-level={2} style={styles.title}>
                {title}
            </AppText>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
        marginTop: spacing.xs,
    },
    title: { flexGrow: 1, flexShrink: 1 },
});
