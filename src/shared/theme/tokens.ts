/** `md` is the screen gutter and the gap between cards; `lg` is a card's padding. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { card: 28, control: 24, tile: 18, sheet: 28, full: 999 };

export const sizes = { touchTarget: 48, largeControl: 52, shape: 44, tabBar: 56 };

export const motion = {
  shortDurationMs: 150,
  mediumDurationMs: 200,
  longDurationMs: 250,
};

export const DISABLED_OPACITY = 0.45;
