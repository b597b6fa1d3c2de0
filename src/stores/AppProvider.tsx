import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Services } from '@/services/services';

import { createStores, type Stores } from './createStores';
import { startStores } from './startStores';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [value] = useState(() => ({ services, stores: createStores(services) }));
  useEffect(() => startStores(value.stores, value.services.clock), [value]);

  return (
    <AppContext value={value}>
      <I18nextProvider i18n={value.stores.i18n}>{children}</I18nextProvider>
    </AppContext>
  );
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useServices and useStores require an AppProvider ancestor');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
