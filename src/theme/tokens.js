export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tile: 10, control: 12, card: 16, sheet: 24, pill: 999 };
export const TOUCH_TARGET = 44;
export const TOP_BAR_HEIGHT = 62;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
/** How far beyond the screen a virtualised list renders. */
export const LIST_DRAW_DISTANCE = 250;
