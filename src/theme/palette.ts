export const DARK_PALETTE = {
  background: '#0A131B',
  surface: '#121F2A',
  surfaceVariant: '#1C2D3B',
  outlineVariant: '#263A4A',
  outline: '#5F7889',
  onSurface: '#EEF5F9',
  onSurfaceVariant: '#9DB1C0',
  primary: '#5CC3F0',
  onPrimary: '#052233',
  water: '#5CC3F0',
  food: '#8BD49A',
  other: '#BBA8F7',
  success: '#6BD98D',
  warning: '#F0BC55',
  error: '#FF8A80',
  destructive: '#B8232C',
  onDestructive: '#FFFFFF',
  inverseSurface: '#263A4A',
  inverseOnSurface: '#EEF5F9',
  inversePrimary: '#5CC3F0',
  switchThumb: '#FFFFFF',
  backdrop: '#03080CB8',
  shadow: '#00000066',
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;

export const LIGHT_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: '#F3F7FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E7EEF3',
  outlineVariant: '#D9E2E9',
  outline: '#7A8D9B',
  onSurface: '#12212D',
  onSurfaceVariant: '#4F6372',
  primary: '#0A62AB',
  onPrimary: '#FFFFFF',
  water: '#0A62AB',
  food: '#1B6E37',
  other: '#6743C0',
  success: '#1B6E37',
  warning: '#835500',
  error: '#B8232C',
  inverseSurface: '#1C2D3B',
  backdrop: '#12212D80',
  shadow: '#12212D33',
};

/** Returns `color` (`#RRGGBB`) as a background tint: 14% opaque in dark mode, 10% in light mode. */
export function createTint(color: string, isDark: boolean): string {
  return color + (isDark ? '24' : '1A');
}
