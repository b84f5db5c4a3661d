import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';
import Touchable from './Touchable.js';

export default function ToastCard({ title, message, icon, tone, onPress }) {
    const { colors } = useTheme();
    const themedStyle = {
        backgroundColor: colors.surface,
        borderColor: colors.border,
        boxShadow: `0 8px 24px ${colors.shadow}, 0 2px 6px ${colors.shadow}`,
    };

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
    }, [title, message]);

    return (
        <View role="alert" style={styles.container}>
            <Touchable onPress={onPress} style={[styles.card, themedStyle]}>
                <IconTile icon={icon} tone={tone} size={36} />
                <View style={styles.text}>
                    <AppText variant="bodyStrong" numberOfLines={3}>
                        {title}
                    </AppText>
                    {Boolean(message) && (
                        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
                            {message}
                        </AppText>
                    )}
                </View>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { width: '100%', paddingHorizontal: spacing.md },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderWidth: 1,
        borderRadius: radii.card,
    },
    text: { flex: 1 },
});
