import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function Checkbox({ label, isChecked, onChange }) {
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            style={styles.checkbox}
        >
            <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isChecked ? 'link' : 'textSecondary'}
                size={24}
            />
            <AppText style={styles.label}>{label}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    checkbox: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
    },
    label: { flexShrink: 1 },
});
