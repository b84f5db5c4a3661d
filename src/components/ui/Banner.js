import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

/** A tinted message. `actions` ([{label, onPress}]) go below it and `trailing` beside it. */
export default function Banner({
    tone = 'neutral',
    icon = 'information-outline',
    title,
    message,
    actions = [],
    trailing,
}) {
    const { tones } = useTheme();
    return (
        <View
            role={tone === 'danger' ? 'alert' : 'status'}
            style={[styles.banner, { backgroundColor: tones[tone].tint }]}
        >
            <View style={styles.body}>
                <Icon name={icon} size={18} color={tone} style={styles.icon} />
                <View style={styles.text}>
                    {Boolean(title) && (
                        <AppText variant="bodyStrong" color={tone}>
                            {title}
                        </AppText>
                    )}
                    <AppText variant="note" color={title ? 'text' : tone}>
                        {message}
                    </AppText>
                    {actions.length > 0 && (
                        <View style={styles.actions}>
                            {actions.map(action => (
                                <Button key={action.label} variant="text" tone={tone} {...action} />
                            ))}
                        </View>
                    )}
                </View>
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
    body: {
        flex: 1,
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: 10,
    },
    icon: { marginTop: 1 },
    text: { flex: 1, gap: 2 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        marginHorizontal: -spacing.md,
        marginBottom: -spacing.sm,
    },
});
