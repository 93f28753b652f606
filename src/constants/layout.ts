export const SPACING = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32 };

export type SpacingToken = keyof typeof SPACING;

export const RADII = {
  input: 12,
  button: 14,
  card: 16,
  largeCard: 20,
  sheet: 24,
  pill: 999,
};

/** The vertical gap between the cards of a screen. */
export const CARD_GAP = 12;
export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

export const SHADOWS = {
  card: '0 2px 6px rgba(15, 23, 42, 0.05)',
  raised: '0 6px 16px rgba(15, 23, 42, 0.28)',
};
