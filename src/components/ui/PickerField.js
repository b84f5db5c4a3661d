import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import FieldFrame from './FieldFrame.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

/** A field that shows valueText and opens a picker. onClear makes the value removable. */
export default function PickerField({
    label,
    valueText,
    placeholder,
    icon = 'chevron-down',
    onPress,
    onClear,
    ...frameProps
}) {
    const { t } = useTranslation();
    const isClearable = Boolean(onClear && valueText);

    function handlePress() {
        Keyboard.dismiss();
        onPress();
    }

    return (
        <FieldFrame label={label} {...frameProps}>
            <Touchable
                aria-label={`${label}: ${valueText || placeholder}`}
                onPress={handlePress}
                style={styles.button}
            >
                <AppText
                    variant="bodyLarge"
                    color={valueText ? 'text' : 'textSecondary'}
                    numberOfLines={2}
                    style={styles.value}
                >
                    {valueText || placeholder}
                </AppText>
                {!isClearable && <Icon name={icon} size={20} color="textSecondary" />}
            </Touchable>
            {isClearable && (
                <IconButton
                    icon="close"
                    variant="plain"
                    color="textSecondary"
                    label={t('common.clearField', { field: label })}
                    onPress={onClear}
                />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    button: {
        flex: 1,
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: 14,
        paddingRight: 10,
    },
    value: { flex: 1 },
});
