import { DefaultTheme, configureFonts, useTheme } from 'react-native-paper';
import { darkColors, darkTones, lightColors, lightTones } from './colors.js';
import { fontFamilies } from './fonts.js';

// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin lacks them.
function buildTheme({ dark, colors, tones }) {
    return {
        ...DefaultTheme,
        dark,
        fonts: configureFonts({
            config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        }),
        colors: {
            ...DefaultTheme.colors,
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

export const lightTheme = buildTheme({ dark: false, colors: lightColors, tones: lightTones });
export const darkTheme = buildTheme({ dark: true, colors: darkColors, tones: darkTones });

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
