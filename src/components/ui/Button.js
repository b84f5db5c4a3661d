import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTextColor } from '../../theme/theme.js';
import { DISABLED_OPACITY, TOUCH_TARGET, radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * variant is 'filled' (the main action), 'tonal' or 'text'; the last two take a tone.
 * isLocked ignores taps for a moment without changing the look.
 */
export default function Button({
    label,
    icon,
    variant = 'filled',
    tone = 'brand',
    isLoading = false,
    isDisabled = false,
    isLocked = false,
    onPress,
    style,
    ...touchableProps
}) {
    const { colors, tones } = useTheme();
    const contentColor = variant === 'filled' ? 'onAction' : tone;
    const spinnerColor = useTextColor(contentColor);
    const backgroundColor = { filled: colors.action, tonal: tones[tone].tint }[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading || isLocked}
            onPress={() => onPress()}
            style={[
                styles.button,
                { backgroundColor },
                variant === 'text' && styles.textButton,
                isDisabled && styles.disabled,
                style,
            ]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
            {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
            <AppText variant="rowTitle" color={contentColor} isCentered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
    },
    textButton: { minHeight: TOUCH_TARGET },
    disabled: { opacity: DISABLED_OPACITY },
    label: { flexShrink: 1 },
});
