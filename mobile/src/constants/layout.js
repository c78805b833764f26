export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { tile: 13, control: 16, card: 22, hero: 24, sheet: 28, pill: 999 };

export const GUTTER = SPACING.lg;

export const TOUCH_TARGET = 44;

/** The largest font scale for text inside a shape that cannot grow, such as a ring or a tab. */
export const FIXED_SHAPE_FONT_SCALE = 1.2;

/** The largest font scale for text that must leave room for the content, such as a banner's. */
export const COMPACT_FONT_SCALE = 1.4;
