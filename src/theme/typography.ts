import Ionicons from '@expo/vector-icons/Ionicons';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { PixelRatio, StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Geist_400Regular,
  Geist_500Medium,
  Geist_600SemiBold,
  Geist_700Bold,
  ...Ionicons.font,
};

// Each weight is a family of its own: Android replaces a loaded font when fontWeight is set.
const REGULAR_FONT = 'Geist_400Regular';
const MEDIUM_FONT = 'Geist_500Medium';
const SEMIBOLD_FONT = 'Geist_600SemiBold';
const BOLD_FONT = 'Geist_700Bold';

export const typography = StyleSheet.create({
  hero: { fontFamily: BOLD_FONT, fontSize: 68, lineHeight: 72, letterSpacing: -2 },
  brand: { fontFamily: BOLD_FONT, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: BOLD_FONT, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: BOLD_FONT, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  subtitle: { fontFamily: SEMIBOLD_FONT, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: SEMIBOLD_FONT, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: SEMIBOLD_FONT, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: REGULAR_FONT, fontSize: 16 },
  body: { fontFamily: REGULAR_FONT, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD_FONT, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: MEDIUM_FONT, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: REGULAR_FONT, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: SEMIBOLD_FONT, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM_FONT, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: SEMIBOLD_FONT, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: SEMIBOLD_FONT,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

/** Above this system font scale, side-by-side content stacks and large text steps down. */
export const ENLARGED_FONT_SCALE = 1.25;

const SMALLER_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  brand: 'figure',
  title: 'subtitle',
  figure: 'subtitle',
  subtitle: 'heading',
  heading: 'bodyStrong',
};

/** Large text grows less than body text, so that a long word still fits the screen's width. */
export function getScaledVariant(variant: TextVariant): TextVariant {
  const smallerVariant = SMALLER_VARIANTS[variant];
  return smallerVariant && PixelRatio.getFontScale() > ENLARGED_FONT_SCALE
    ? smallerVariant
    : variant;
}
