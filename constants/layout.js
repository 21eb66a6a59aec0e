export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const GUTTER = 20;
export const RADIUS = { cover: 8, input: 12, button: 14, card: 20, sheet: 24, pill: 999 };
export const TOUCH_TARGET = 44;
export const AVATAR_SIZE = { small: 36, medium: 44, row: 50, large: 80, hero: 120 };
export const TAB_BAR = { height: 72, radius: 28, margin: 16, notchRadius: 38, buttonSize: 56 };
