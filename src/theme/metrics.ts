export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, full: 999 } as const;

/** Minimums: content may grow past each of them when text is enlarged. */
export const minHeight = {
  chip: 36,
  touchTarget: 48,
  button: 52,
  compactRow: 54,
  row: 68,
} as const;

export const ANIMATION_DURATION_MS = 400;
