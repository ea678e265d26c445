export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { badge: 9, control: 13, card: 16, result: 22, pill: 999 };
export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 680;
export const PRESSED_OPACITY = 0.6;
/** Below this window height, as on a phone in landscape, headers and bars are shorter. */
export const COMPACT_HEIGHT = 500;
export const MAX_SHEET_WIDTH = 560;
