import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';
import { AppProvider } from '@/stores/AppProvider';

const routeContext = require.context('./app');

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routeContext} />
      </AppProvider>
    );
  }

  // RootLayout hides the splash screen once fonts and data have loaded.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
