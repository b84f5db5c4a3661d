import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function StatusPill({ label, tone = 'neutral', icon, ...viewProps }) {
    const { tones } = useTheme();
    return (
        <View style={[styles.pill, { backgroundColor: tones[tone].tint }]} {...viewProps}>
            {icon && <Icon name={icon} size={14} color={tone} />}
            <AppText variant="captionStrong" color={tone} isCompact style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: radii.card,
    },
    label: { flexShrink: 1 },
});
