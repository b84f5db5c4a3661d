// Each weight is its own family: the name is the file name on Android and the PostScript name on iOS.
export const fontFamilies = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    extraBold: 'Inter-ExtraBold',
};

export const MAX_FONT_SCALE = 2;
/** A heading stops growing at this size, at which a long word still fits a narrow phone. */
export const MAX_SCALED_FONT_SIZE = 40;
/** For text inside a shape of fixed size, such as an avatar, a tab or a calendar cell. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

function defineTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
    return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
    timer: defineTextStyle('extraBold', 48, 56, -1.5),
    display: defineTextStyle('extraBold', 28, 34, -0.5),
    headline: defineTextStyle('bold', 22, 28, -0.3),
    title: defineTextStyle('bold', 18, 24, -0.2),
    section: defineTextStyle('bold', 16, 22),
    rowTitle: defineTextStyle('semiBold', 15, 20),
    bodyLarge: defineTextStyle('regular', 15, 22),
    body: defineTextStyle('regular', 14, 20),
    bodyMedium: defineTextStyle('medium', 14, 20),
    bodyStrong: defineTextStyle('semiBold', 14, 20),
    label: defineTextStyle('semiBold', 13, 18),
    note: defineTextStyle('medium', 13, 19),
    caption: defineTextStyle('regular', 12, 17),
    captionMedium: defineTextStyle('medium', 12, 17),
    captionStrong: defineTextStyle('semiBold', 12, 16),
};
