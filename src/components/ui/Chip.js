import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET, radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function Chip({ label, icon, tone = 'brand', isSelected, onPress, role = 'radio' }) {
    const { colors, tones } = useTheme();
    const themedStyle = isSelected
        ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].text }
        : { backgroundColor: colors.surface, borderColor: colors.border };
    const color = isSelected ? tone : 'text';
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.touchTarget}
        >
            <View style={[styles.chip, themedStyle]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                <AppText variant="label" color={color} numberOfLines={1}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    touchTarget: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    chip: {
        minHeight: 38,
        minWidth: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: 14,
        borderWidth: 1,
        borderRadius: radii.pill,
    },
});
