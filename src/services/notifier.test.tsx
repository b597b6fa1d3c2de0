import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const FIRE_AT = new Date(2027, 0, 31, 9, 5);
const EXPECTED_TRIGGERS = {
  ios: { type: 'calendar', year: 2027, month: 1, day: 31, hour: 9, minute: 5 },
  android: { type: 'date', date: FIRE_AT, channelId: 'expiry' },
};

test("schedules with the platform's trigger type and a dated identifier", async () => {
  await createDeviceNotifier().scheduleReminder({
    date: '2027-01-31',
    fireAt: FIRE_AT,
    title: 'Title',
    body: 'Body',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'expiry-2027-01-31',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: EXPECTED_TRIGGERS[Platform.OS],
  });
});

test('lists the dates of its own pending notifications', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'expiry-2027-01-31' },
    { identifier: 'other' },
  ]);

  expect(await createDeviceNotifier().listPendingDates()).toEqual(['2027-01-31']);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDeviceNotifier().getPermission()).toBe(expected);
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
  const listener = jest.fn();

  createDeviceNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
