export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { sm: 6, md: 10, lg: 14, xl: 22, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

export const shadows = {
  surface: '0 1px 2px rgba(17, 24, 39, 0.06)',
  raised: '0 6px 16px rgba(5, 9, 18, 0.22)',
} as const;

/** Width over height of a standard trading card. */
export const CARD_ASPECT_RATIO = 5 / 7;
