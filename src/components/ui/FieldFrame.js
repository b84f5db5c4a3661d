import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';
import AppText from './AppText.js';

/** The label, outline and message that every input shares. */
export default function FieldFrame({ label, error, hint, isFocused = false, style, children }) {
    const { colors } = useTheme();
    const restingColor = isFocused ? colors.link : colors.inputBorder;
    const borderColor = error ? colors.error : restingColor;
    return (
        <View style={[styles.field, style]}>
            {Boolean(label) && (
                <AppText variant="captionStrong" color="textSecondary">
                    {label}
                </AppText>
            )}
            <View style={[styles.outline, { borderColor, backgroundColor: colors.surface }]}>
                {children}
            </View>
            {Boolean(error) && (
                <AppText variant="captionMedium" color="danger" role="alert">
                    {error}
                </AppText>
            )}
            {Boolean(hint) && !error && (
                <AppText variant="caption" color="textSecondary">
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    outline: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderRadius: radii.control,
    },
});
