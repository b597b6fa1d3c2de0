import { act, screen } from 'expo-router/testing-library';

import { serializeBackup } from '@/domain/backup';
import { combineDateAndTime } from '@/domain/calendarDate';

import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { createHousehold, createSettings, TODAY } from '../support/factories';
import { advanceTime, createPhone, launchApp, openApp } from '../support/launchApp';
import { offerFile } from '../support/testDevice';
import {
  fillFields,
  getButton,
  listRowNames,
  openTab,
  pressButton,
  pressControl,
  waitForReminderSync,
} from '../support/userActions';

const EXPIRING_NAMES = ['Crispbread', 'Long-life milk', 'Muesli bars'];

async function launchSettings(permissionStatus) {
  const phone = await createPhone(createSampleHousehold());
  phone.notifier.permission.status = permissionStatus;
  await openApp(phone, '/settings');
  await waitForReminderSync();
  return phone;
}

async function addDatedItem() {
  await pressButton('Add item');
  await fillFields({ Name: 'Oats', 'Pack size': '500', 'Best before': '0127' });
  await pressButton('Save');
}

describe('permission is requested', () => {
  test('for the first dated item only', async () => {
    const phone = await launchApp(createHousehold(), '/supplies');
    phone.notifier.permission.promptResult = 'requestable';

    await addDatedItem();
    await addDatedItem();

    expect(phone.notifier.permission.promptCount).toBe(1);
  });

  test('after a restore', async () => {
    const phone = await launchApp();
    offerFile(phone, serializeBackup(createSampleHousehold(), new Date()));

    await pressButton('Restore from a backup');
    await pressButton('Replace');

    expect(phone.notifier.permission.promptCount).toBe(1);
  });

  test('when the switch is turned on', async () => {
    const phone = await launchApp(
      createHousehold({ settings: createSettings({ notifyEnabled: false }) }),
      '/settings',
    );

    await pressControl('switch', 'Expiry reminders');

    expect(phone.notifier.permission.promptCount).toBe(1);
  });
});

test('with permission denied, Settings shows a banner and Overview still counts', async () => {
  await launchSettings('blocked');
  expect(screen.getByText('Your phone blocks reminders from Tideover.')).toBeOnTheScreen();

  await openTab('Overview');

  expect(getButton('3 expire soon')).toBeOnTheScreen();
});

test('turning the switch off cancels the reminders', async () => {
  const phone = await launchSettings('granted');

  await pressControl('switch', 'Expiry reminders');
  await waitForReminderSync();

  expect(phone.notifier.pending.size).toBe(0);
});

test('a new time of day moves the reminders', async () => {
  const phone = await launchSettings('granted');

  await pressButton('Time of day');
  await fillFields({ Picker: '2001-01-10T18:30' });
  await pressButton('Done');
  await waitForReminderSync();

  expect(phone.notifier.pending.get(TODAY).fireAt).toEqual(combineDateAndTime(TODAY, '18:30'));
});

test('a failure to schedule does not block a save, and shows in Settings', async () => {
  const phone = await launchApp(createHousehold(), '/supplies');
  phone.notifier.isFailing = true;

  await addDatedItem();
  expect(listRowNames()).toEqual(['Oats']);

  await openTab('Settings');
  expect(screen.getByText('Reminders could not be updated.')).toBeOnTheScreen();
});

test('a tap opens the expiring items from a screen above the tabs', async () => {
  const phone = await launchSettings('granted');
  await pressButton('About');

  act(() => phone.notifier.tapReminder());
  await advanceTime(50);

  expect(listRowNames()).toEqual(EXPIRING_NAMES);
});

test('a tap opens the expiring items from a cold start', async () => {
  const phone = await createPhone(createSampleHousehold());
  phone.notifier.tapReminder();

  await openApp(phone);

  expect(screen).toHavePathname('/supplies');
  expect(listRowNames()).toEqual(EXPIRING_NAMES);
});
