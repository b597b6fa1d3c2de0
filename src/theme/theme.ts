import { StyleSheet, useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { createTint, DARK_PALETTE, LIGHT_PALETTE, type ColorName, type Palette } from './palette';
import { ENLARGED_FONT_SCALE } from './typography';

type AppTheme = MD3Theme & { colors: Palette };

function createTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  const { surface } = palette;
  return {
    ...baseTheme,
    // Paper's default fontWeight would override the weight of each font family.
    fonts: { ...baseTheme.fonts, default: { ...baseTheme.fonts.default, fontWeight: undefined } },
    colors: {
      ...baseTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      // The design is flat, so Paper's elevation tints are all the plain surface.
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);
export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useTint(color: ColorName): string {
  const { colors, dark } = useAppTheme();
  return createTint(colors[color], dark);
}

/** Builds a style sheet per theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(createStyles(DARK_PALETTE));
  const lightStyles = StyleSheet.create(createStyles(LIGHT_PALETTE));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}

/** True if the system text size is so large that side-by-side content should stack. */
export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale > ENLARGED_FONT_SCALE;
}
