import { screen } from 'expo-router/testing-library';

import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { createHousehold } from '../support/factories';
import { createPhone, launchApp, openApp } from '../support/launchApp';
import { getButton, pressButton, pressControl, waitForReminderSync } from '../support/userActions';

test('first run follows the device language', async () => {
  const phone = await createPhone();
  phone.getDeviceLocale = () => ({ language: 'de', region: 'DE' });

  await openApp(phone);

  expect(screen.getByText('Keine offizielle App.')).toBeOnTheScreen();
});

test('the choices of first run are still there after a restart', async () => {
  const phone = await launchApp();
  await pressButton('I understand');
  await pressControl('radio', 'Deutsch');
  await pressButton('Weiter');
  await pressButton('Kind hinzufügen');
  await pressButton('Weiter');

  screen.unmount();
  await openApp(phone);

  expect(getButton('1 Person')).toBeOnTheScreen();
});

test('launching asks for no permission', async () => {
  const phone = await launchApp(createSampleHousehold());

  await waitForReminderSync();

  expect(phone.notifier.permission.promptCount).toBe(0);
});

test('Retry opens a database that failed to open, with its data', async () => {
  const phone = await createPhone(createSampleHousehold());
  phone.database.shouldFail = () => true;
  await openApp(phone);
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();

  phone.database.shouldFail = () => false;
  await pressButton('Retry');

  expect(await screen.findByLabelText('7 days of supply, target 10')).toBeOnTheScreen();
});

test('a database from a newer version is reported and kept', async () => {
  const phone = await createPhone(createSampleHousehold());
  await phone.database.execAsync('PRAGMA user_version = 2');

  await openApp(phone);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect((await phone.readStoredData()).items).toHaveLength(20);
});

test.each([
  '/unknown',
  '/item-editor?itemId=gone',
  '/box?boxId=gone',
  '/box-editor?boxId=gone',
  '/member-editor?memberId=gone',
  '/checklist-entry?entryId=gone',
])('%s shows the not-found screen', async (url) => {
  await launchApp(createHousehold(), url);

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
