export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { header: 28, card: 20, field: 14, tag: 10, pill: 999 };

export const sizes = { control: 50, touchTarget: 44, tile: 42 };

export const ANIMATION_DURATION_MS = 220;
