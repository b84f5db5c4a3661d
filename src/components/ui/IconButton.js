import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DISABLED_OPACITY, TOUCH_TARGET, radii } from '../../theme/tokens.js';
import CountBadge from './CountBadge.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** variant is 'muted' (a grey circle), 'filled' or 'plain'. label is read by screen readers. */
export default function IconButton({
    icon,
    label,
    variant = 'muted',
    color = 'text',
    badgeCount = 0,
    isDisabled = false,
    onPress,
}) {
    const { colors } = useTheme();
    const backgroundColor = { muted: colors.surfaceMuted, filled: colors.action }[variant];
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
        >
            <Icon name={icon} color={variant === 'filled' ? 'onAction' : color} />
            <View style={styles.badge}>
                <CountBadge count={badgeCount} isFilled />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    disabled: { opacity: DISABLED_OPACITY },
    badge: { position: 'absolute', top: -2, right: -4 },
});
