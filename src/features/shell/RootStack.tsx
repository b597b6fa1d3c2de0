import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/stores/AppProvider';
import { useSetting } from '@/stores/selectors';
import { useAppTheme } from '@/theme/theme';

// Editors are cards rather than native modals, because Paper's dialogs render beneath those on iOS.
const EDITOR_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootStack(): ReactElement {
  const isOnboarded = useSetting('onboarded');
  const isDialogOpen = useStore(useStores().feedback, (state) => state.openDialogCount > 0);
  const { colors, dark } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      {/* Paper's dialogs do not keep a screen reader out of the screen beneath them. */}
      <View collapsable={false} aria-hidden={isDialogOpen} style={styles.container}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="household" />
            <Stack.Screen name="box" />
            <Stack.Screen name="about" />
            <Stack.Screen name="item-editor" options={EDITOR_OPTIONS} />
            <Stack.Screen name="box-editor" options={EDITOR_OPTIONS} />
            <Stack.Screen name="checklist-entry" options={EDITOR_OPTIONS} />
            <Stack.Screen name="target" options={EDITOR_OPTIONS} />
            <Stack.Screen name="warning-window" options={EDITOR_OPTIONS} />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="first-run/index" />
            <Stack.Screen name="first-run/language" />
            <Stack.Screen name="first-run/household" />
          </Stack.Protected>
          <Stack.Screen name="member-editor" options={EDITOR_OPTIONS} />
        </Stack>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
