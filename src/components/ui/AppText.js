import { StyleSheet, Text } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography } from '../../theme/fonts.js';
import { useTextColor } from '../../theme/theme.js';

/** color is a tone or a theme colour. isCompact limits font scaling inside a shape of fixed size. */
export default function AppText({
    variant = 'body',
    color = 'text',
    isCentered = false,
    isCompact = false,
    isTabular = false,
    style,
    ...textProps
}) {
    const textColor = useTextColor(color);
    return (
        <Text
            maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
            style={[
                styles[variant],
                { color: textColor },
                isCentered && styles.centered,
                isTabular && styles.tabular,
                style,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    ...typography,
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
