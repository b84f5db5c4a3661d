import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE, fontFamilies } from '../../theme/fonts.js';
import FieldFrame from './FieldFrame.js';

/** Without a visible label, the placeholder is the accessible name. */
export default function TextField({
    label,
    error,
    hint,
    leading,
    trailing,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) {
    const { colors } = useTheme();
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
            {leading}
            <TextInput
                aria-label={label ?? inputProps.placeholder}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.textSecondary}
                cursorColor={colors.link}
                // iOS keeps the caret of a multiline input above the keyboard only if the page scrolls.
                scrollEnabled={false}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                style={[
                    styles.input,
                    inputProps.multiline && styles.multiline,
                    { color: colors.text },
                    inputStyle,
                ]}
                {...inputProps}
            />
            {trailing}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: 14,
        paddingVertical: 12,
        fontFamily: fontFamilies.regular,
        fontSize: 15,
    },
    multiline: { minHeight: 92, textAlignVertical: 'top' },
});
