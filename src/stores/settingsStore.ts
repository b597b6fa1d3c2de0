import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings } from '@/domain/defaults';
import type { Settings } from '@/domain/schemas';
import { upsertSettings } from '@/repositories/settingsRepository';

import type { StoreContext } from './storeContext';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({ database, services }: StoreContext): StoreApi<SettingsState> {
  return createStore((set, get) => ({
    settings: createDefaultSettings(services.getDeviceLocale().language),

    updateSettings: (changes) =>
      database.runTask(async (connection) => {
        const settings = { ...get().settings, ...changes };
        await upsertSettings(connection, settings);
        set({ settings });
      }),
  }));
}
