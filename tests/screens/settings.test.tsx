import { screen } from 'expo-router/testing-library';

import { serializeBackup } from '@/domain/backup';

import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { createHousehold, createItem } from '../support/factories';
import { launchApp } from '../support/launchApp';
import { offerFile } from '../support/testDevice';
import { fillFields, getButton, openTab, pressButton, pressControl } from '../support/userActions';

function launchSettings() {
  return launchApp(createSampleHousehold(), '/settings');
}

function createBackupText(items = []) {
  return serializeBackup(createHousehold({ items }), new Date(2026, 11, 24, 12));
}

test('a lower target is reached on Overview', async () => {
  await launchSettings();

  await pressButton('Target');
  await pressControl('radio', '7 days');
  await pressButton('Save');
  await openTab('Overview');

  expect(screen.getByText('Target reached')).toBeOnTheScreen();
});

test('a shorter warning window lowers the expiring count', async () => {
  await launchSettings();

  await pressButton('Warn me');
  await fillFields({ 'Days before the date': '14' });
  await pressButton('Save');
  await openTab('Overview');

  expect(getButton('1 expires soon')).toBeOnTheScreen();
});

test('About shows the disclaimer and the privacy section', async () => {
  await launchSettings();

  await pressButton('About');

  expect(screen.getByText('Not an official app.')).toBeOnTheScreen();
  expect(screen.getByText(/sees the barcode and your IP address/)).toBeOnTheScreen();
});

test("a restore is confirmed with the file's date and both item counts", async () => {
  offerFile(await launchSettings(), createBackupText());

  await pressButton('Restore JSON');

  expect(screen.getByText('Replace 20 items with 0?')).toBeOnTheScreen();
  expect(screen.getByText(/from 24 December 2026/)).toBeOnTheScreen();
});

test('a cancelled restore changes nothing', async () => {
  const phone = await launchSettings();
  offerFile(phone, createBackupText());

  await pressButton('Restore JSON');
  await pressButton('Cancel');

  expect((await phone.readStoredData()).items).toHaveLength(20);
});

test('a failed restore is reported and the old figure stays', async () => {
  const phone = await launchSettings();
  offerFile(phone, createBackupText());
  phone.database.shouldFail = (sql) => sql === 'COMMIT';

  await pressButton('Restore JSON');
  await pressButton('Replace');
  await openTab('Overview');

  expect(screen.getByText(/Your data is unchanged/)).toBeOnTheScreen();
  expect(screen.getByLabelText('7 days of supply, target 10')).toBeOnTheScreen();
});

test('a refusal names the record and the field', async () => {
  offerFile(await launchSettings(), createBackupText([createItem(), createItem({ quantity: -1 })]));

  await pressButton('Restore JSON');

  expect(screen.getByText('Item 2: “quantity” is missing or not valid.')).toBeOnTheScreen();
});

test('a file that cannot be read as text is refused as not JSON', async () => {
  const file = offerFile(await launchSettings(), '');
  file.readText.mockRejectedValue(new Error('Simulated invalid UTF-8'));

  await pressButton('Restore JSON');

  expect(screen.getByText('The file is not JSON, or it is incomplete.')).toBeOnTheScreen();
});

test('an oversized file is refused without being read', async () => {
  const file = offerFile(await launchSettings(), createBackupText(), 40_000_000);

  await pressButton('Restore JSON');

  expect(screen.getByText('The file is larger than 32 MB.')).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

test('a running export shows progress and blocks a second one', async () => {
  const phone = await launchSettings();
  phone.fileTransfer.shareText.mockReturnValue(new Promise(() => {}));

  await pressButton('Backup JSON');
  await pressButton('Backup JSON');
  await pressButton('Export CSV');

  expect(getButton('Backup JSON')).toBeBusy();
  expect(phone.fileTransfer.shareText).toHaveBeenCalledTimes(1);
});
