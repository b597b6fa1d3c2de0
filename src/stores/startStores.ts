import { formatIsoDate } from '@/domain/calendarDate';
import { findById } from '@/domain/records';
import type { Clock } from '@/services/clock';

import type { Stores } from './createStores';

/** Keeps scheduling off the save path, and merges a burst of changes into one sync. */
export const REMINDER_SYNC_DELAY_MS = 500;

/** Loads the data and connects the stores to each other and to `clock`. Returns the stop function. */
export function startStores(stores: Stores, clock: Clock): () => void {
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  function syncReminders(): void {
    clearTimeout(syncTimer);
    // Before the data has loaded, the plan would be empty and cancel every reminder.
    if (stores.data.getState().status === 'ready') void stores.reminders.getState().syncReminders();
  }

  function syncRemindersAfterDelay(): void {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(syncReminders, REMINDER_SYNC_DELAY_MS);
  }

  const unsubscribeFunctions = [
    clock.subscribe(() => {
      stores.calendar.setState({ today: formatIsoDate(clock.getNow()) });
      // No delay: timers stop once the app is in the background.
      syncReminders();
    }),
    stores.settings.subscribe(({ settings }) => {
      if (settings.language !== stores.i18n.language)
        void stores.i18n.changeLanguage(settings.language);
      syncRemindersAfterDelay();
    }),
    stores.inventory.subscribe(({ boxes }) => {
      const { boxId } = stores.itemFilter.getState();
      if (boxId && !findById(boxes, boxId)) stores.itemFilter.setState({ boxId: undefined });
      syncRemindersAfterDelay();
    }),
  ];
  void stores.data.getState().loadData();

  return () => {
    clearTimeout(syncTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
