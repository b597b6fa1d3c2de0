import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { DialogHost } from '@/components/feedback/DialogHost';
import { useStores } from '@/stores/AppProvider';
import { DARK_THEME, LIGHT_THEME } from '@/theme/theme';
import { FONT_ASSETS } from '@/theme/typography';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { RootStack } from './RootStack';

export function RootLayout(): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const status = useStore(useStores().data, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The system font stands in for a font that fails to load.
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={theme}>
          <StatusBar style="auto" />
          {status === 'ready' ? <RootStack /> : <DatabaseErrorScreen status={status} />}
          <DialogHost />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
