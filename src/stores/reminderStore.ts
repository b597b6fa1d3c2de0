import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/db/taskQueue';
import { createLocale } from '@/domain/locale';
import { formatReminderText } from '@/i18n/reminderText';
import type { PermissionStatus } from '@/services/permission';

import type { InventoryState } from './inventoryStore';
import { syncReminders } from './reminderSync';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

/** The actions never reject: a failure sets `hasFailed`, which Settings shows. */
export interface ReminderState {
  /** Null until the first sync. */
  permission: PermissionStatus | null;
  hasFailed: boolean;
  syncReminders(): Promise<void>;
  /** Shows the system prompt if reminders are on and it can still appear, then syncs. */
  requestPermission(): Promise<void>;
}

interface ReminderSources {
  inventory: StoreApi<InventoryState>;
  settings: StoreApi<SettingsState>;
  i18n: I18n;
}

export function createReminderStore(
  { database, services }: StoreContext,
  sources: ReminderSources,
): StoreApi<ReminderState> {
  const { notifier, clock } = services;
  const { t } = sources.i18n;
  const enqueueTask = createTaskQueue();

  async function resolvePermission(shouldPrompt: boolean): Promise<PermissionStatus> {
    await notifier.prepareChannel(t('reminders.channelName'));
    const permission = await notifier.getPermission();
    const { notifyEnabled } = sources.settings.getState().settings;
    const canPrompt = shouldPrompt && notifyEnabled && permission === 'requestable';
    return canPrompt ? notifier.requestPermission() : permission;
  }

  function syncWithPermission(permission: PermissionStatus): Promise<void> {
    const { settings, updateSettings } = sources.settings.getState();
    const locale = createLocale(settings.language, services.getDeviceLocale().region);
    return syncReminders({
      database,
      notifier,
      items: sources.inventory.getState().items,
      settings: { ...settings, notifyEnabled: settings.notifyEnabled && permission === 'granted' },
      now: clock.getNow(),
      createNotification: (reminder) => ({
        date: reminder.date,
        fireAt: reminder.fireAt,
        ...formatReminderText(reminder, t, locale),
      }),
      saveLastNotifiedDate: (lastNotifiedDate) => updateSettings({ lastNotifiedDate }),
    });
  }

  return createStore((set) => {
    async function runSync(shouldPrompt: boolean): Promise<void> {
      try {
        const permission = await resolvePermission(shouldPrompt);
        set({ permission });
        await syncWithPermission(permission);
        set({ hasFailed: false });
      } catch {
        set({ hasFailed: true });
      }
    }

    return {
      permission: null,
      hasFailed: false,
      syncReminders: () => enqueueTask(() => runSync(false)),
      requestPermission: () => enqueueTask(() => runSync(true)),
    };
  });
}
