import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { IsoDate } from '@/domain/calendarDate';

import { toPermissionStatus, type PermissionStatus } from './permission';

export interface ReminderNotification {
  date: IsoDate;
  fireAt: Date;
  title: string;
  body: string;
}

export interface Notifier {
  /** Creates or renames the Android channel. It must exist before permission is requested. */
  prepareChannel(name: string): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listPendingDates(): Promise<IsoDate[]>;
  /** Replaces any pending reminder with the same date. */
  scheduleReminder(reminder: ReminderNotification): Promise<void>;
  cancelReminder(date: IsoDate): Promise<void>;
  /** Removes delivered reminders, which name items, from the notification list. */
  dismissDelivered(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

const CHANNEL_ID = 'expiry';
const IDENTIFIER_PREFIX = 'expiry-';

/** iOS treats a DATE trigger as a countdown, and Android has no CALENDAR trigger. */
function createTrigger(fireAt: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
  };
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android hides the banner of a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async prepareChannel(name) {
      if (Platform.OS !== 'android') return;
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },

    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermissionStatus),

    async listPendingDates() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .filter(({ identifier }) => identifier.startsWith(IDENTIFIER_PREFIX))
        .map(({ identifier }) => identifier.slice(IDENTIFIER_PREFIX.length));
    },

    async scheduleReminder({ date, fireAt, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER_PREFIX + date,
        content: { title, body, sound: true },
        trigger: createTrigger(fireAt),
      });
    },

    cancelReminder: (date) =>
      Notifications.cancelScheduledNotificationAsync(IDENTIFIER_PREFIX + date),

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToTaps(listener) {
      function handleTap(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      if (Notifications.getLastNotificationResponse()) handleTap();
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}
