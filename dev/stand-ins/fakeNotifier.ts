import type { IsoDate } from '@/domain/calendarDate';
import type { Clock } from '@/services/clock';
import type { Notifier, ReminderNotification } from '@/services/notifier';

import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeNotifier extends Notifier {
  permission: FakePermission;
  pending: Map<IsoDate, ReminderNotification>;
  /** Every delivery so far, including dismissed ones. */
  delivered: ReminderNotification[];
  /** If true, `scheduleReminder` rejects. */
  isFailing: boolean;
  /** Taps a reminder. Without a subscriber, the tap launches the app and is reported later. */
  tapReminder(): void;
}

/** Plays the operating system: delivers each pending reminder once `clock` passes its time. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const permission = createFakePermission();
  const pending = new Map<IsoDate, ReminderNotification>();
  const delivered: ReminderNotification[] = [];
  let tapListener: (() => void) | null = null;
  let hasLaunchTap = false;

  clock.subscribe(() => {
    const dueReminders = Array.from(pending.values()).filter(
      ({ fireAt }) => fireAt <= clock.getNow(),
    );
    for (const reminder of dueReminders.sort((first, second) =>
      first.date.localeCompare(second.date),
    )) {
      pending.delete(reminder.date);
      delivered.push(reminder);
    }
  });

  const notifier: FakeNotifier = {
    permission,
    pending,
    delivered,
    isFailing: false,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    prepareChannel: async () => {},
    dismissDelivered: async () => {},
    listPendingDates: async () => Array.from(pending.keys()),
    async scheduleReminder(reminder) {
      if (notifier.isFailing)
        throw new Error(`Simulated failure to schedule date ${reminder.date}`);
      pending.set(reminder.date, reminder);
    },
    async cancelReminder(date) {
      pending.delete(date);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (hasLaunchTap) listener();
      hasLaunchTap = false;
      return () => {
        tapListener = null;
      };
    },
    tapReminder() {
      if (tapListener) tapListener();
      else hasLaunchTap = true;
    },
  };
  return notifier;
}
