export const SCREEN_GUTTER = 20;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 22;
export const CONTROL_RADIUS = 16;
export const PILL_RADIUS = 999;
export const BUTTON_HEIGHT = 54;
export const MINIMUM_TOUCH_SIZE = 44;
export const SECTION_GAP = 12;
export const CARD_SHADOW = '0 2px 10px rgba(42, 30, 38, 0.05)';

export const MAXIMUM_FONT_SCALE = 2;
/** The limit on system text scaling inside fixed geometry, such as the wheel or a calendar cell. */
export const COMPACT_FONT_SCALE = 1.2;
