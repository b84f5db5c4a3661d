import { darkColors, darkTones, lightColors, lightTones } from '../../../src/theme/colors.js';

// WCAG 2 relative luminance of a #RRGGBB colour.
function getLuminance(hexColor) {
    const [red, green, blue] = hexColor
        .match(/\w\w/g)
        .map(hexPair => parseInt(hexPair, 16) / 255)
        .map(channel =>
            channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
        );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
    const luminances = colorPair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
    ['light', lightColors, lightTones],
    ['dark', darkColors, darkTones],
])('text in the %s theme has a contrast of at least 4.5', (_name, colors, tones) => {
    const colorPairs = [
        [colors.onAction, colors.action],
        [colors.onActionMuted, colors.action],
        ...[colors.page, colors.surface, colors.surfaceMuted].map(background => [
            colors.textSecondary,
            background,
        ]),
        ...Object.values(tones).flatMap(tone =>
            [tone.tint, colors.surface, colors.page].map(background => [tone.text, background]),
        ),
    ];

    expect(colorPairs.filter(colorPair => getContrast(colorPair) < 4.5)).toEqual([]);
});
