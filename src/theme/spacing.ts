export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { field: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
