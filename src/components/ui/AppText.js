import { StyleSheet, Text } from 'react-native';
import {
    MAX_COMPACT_FONT_SCALE,
    MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE,
    typography,
} from '../../theme/fonts.js';
import { useTextColor } from '../../theme/theme.js';

function getMaxFontScale(variant) {
    return Math.max(
        1,
        Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize),
    );
}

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
            maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : getMaxFontScale(variant)}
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
