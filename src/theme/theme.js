import { MD3DarkTheme, MD3LightTheme, configureFonts, useTheme } from 'react-native-paper';
import { darkColors, darkTones, lightColors, lightTones } from './colors.js';
import { fontFamilies } from './fonts.js';

function buildTheme(paperTheme, colors, tones) {
    return {
        ...paperTheme,
        fonts: configureFonts({
            config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        }),
        colors: {
            ...paperTheme.colors,
            ...colors,
            primary: colors.link,
            background: colors.page,
            onSurface: colors.text,
            onSurfaceVariant: colors.textSecondary,
            outline: colors.inputBorder,
            outlineVariant: colors.border,
            backdrop: colors.scrim,
            error: tones.danger.text,
        },
        tones,
    };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors, lightTones);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors, darkTones);

export function buildNavigationTheme({ dark, colors, tones }) {
    const buildFont = weight => ({ fontFamily: fontFamilies[weight], fontWeight: 'normal' });
    return {
        dark,
        colors: {
            primary: colors.link,
            background: colors.page,
            card: colors.surface,
            text: colors.text,
            border: colors.border,
            notification: tones.danger.text,
        },
        fonts: {
            regular: buildFont('regular'),
            medium: buildFont('medium'),
            bold: buildFont('bold'),
            heavy: buildFont('extraBold'),
        },
    };
}

/** colorName is a tone, which gives its text shade, or a key of the theme's colors. */
export function useTextColor(colorName) {
    const { colors, tones } = useTheme();
    return tones[colorName]?.text ?? colors[colorName];
}
