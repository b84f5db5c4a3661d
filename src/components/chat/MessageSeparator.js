import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import StatusPill from '../ui/StatusPill.js';

export default function MessageSeparator({ label, tone = 'neutral' }) {
    return (
        <View style={styles.separator}>
            <StatusPill label={label} tone={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    separator: {
        flexDirection: 'row',
        justifyContent: 'center',
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm,
    },
});
