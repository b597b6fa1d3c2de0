import { screen } from 'expo-router/testing-library';

import { createBox, createHousehold, createItem, createWater } from './support/factories';
import { createPhone, launchApp, openApp } from './support/launchApp';
import { getSharedText, offerFile } from './support/testDevice';
import {
  deleteRow,
  fillFields,
  getButton,
  getField,
  openTab,
  pressButton,
  pressControl,
  setClock,
  waitForReminderSync,
} from './support/userActions';
import { createSampleHousehold } from '../dev/data/sampleHousehold';
import { BARCODES } from '../dev/stand-ins/fakeProductLookup';

function createTenDayHousehold() {
  return createHousehold({
    items: [
      createItem({ quantity: 10 }),
      createWater({ name: 'Still water', quantity: 10 }),
      createWater({ name: 'Sparkling water', quantity: 10 }),
    ],
  });
}

test('acceptance check 1: a fresh install shows the disclaimer, then Overview without a figure', async () => {
  await launchApp();
  expect(screen.getByText('Not an official app.')).toBeOnTheScreen();

  await pressButton('I understand');
  await pressButton('Continue');
  await pressButton('Skip for now');

  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(getButton('Add household')).toBeOnTheScreen();
  expect(getButton('Add supplies')).toBeOnTheScreen();
});

test('acceptance check 2: 40,000 kcal and 40 l last two adults 10 days', async () => {
  await launchApp(createHousehold());

  await pressButton('Add supplies');
  await fillFields({
    Name: 'Rice',
    'Pack size': '1000',
    Quantity: '10',
    'Calories per 100 g': '400',
    'Best before': '1229',
  });
  await pressButton('Save, add next');
  await pressControl('radio', 'Water');
  await fillFields({ Name: 'Water', 'Bottle size': '2', Quantity: '20', 'Best before': '1229' });
  await pressButton('Save');

  expect(screen.getByLabelText('10 days of supply, target 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Food: 10 days, 40,000 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Water: 10 days, 40 l')).toBeOnTheScreen();
  expect(screen.getByText('Target reached')).toBeOnTheScreen();
});

test('acceptance check 3: deleting 20 l leaves 5 days, water limiting and partial', async () => {
  await launchApp(createTenDayHousehold(), '/supplies');

  await deleteRow(/^Still water/);

  await openTab('Overview');
  expect(screen.getByLabelText('5 days of supply, target 10')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Water: 5 days, Runs out first/)).toBeOnTheScreen();
  await openTab('Checklist');
  expect(getButton('Water for 10 days, 20 l to go, Partial')).toBeOnTheScreen();
});

test('acceptance check 4: adding a child lowers the food days to 7', async () => {
  await launchApp(createTenDayHousehold());

  await pressButton('2 people');
  await pressButton('Add child');
  await pressButton('Back');

  expect(screen.getByLabelText(/^Food: 7 days/)).toBeOnTheScreen();
});

test('acceptance check 5: a known barcode fills in name and kcal', async () => {
  await launchApp(createHousehold(), '/supplies');

  await pressButton('Scan');
  await pressButton('Scan known barcode');

  expect(getField('Name')).toHaveDisplayValue('Spaghetti');
  expect(getField('Calories per 100 g')).toHaveDisplayValue('356');
});

test('acceptance check 6: an offline scan opens the editor with only the barcode', async () => {
  const phone = await launchApp(createHousehold(), '/supplies');
  phone.productLookup.isOffline = true;

  await pressButton('Scan');
  await pressButton('Scan known barcode');

  expect(screen.getByText(BARCODES.known)).toBeOnTheScreen();
  expect(screen.getByText('No product data — enter manually.')).toBeOnTheScreen();
  expect(getField('Name')).toHaveDisplayValue('');
  expect(getField('Calories per 100 g')).toHaveDisplayValue('');
});

test('acceptance check 7: one reminder arrives each day after notifyTime', async () => {
  const items = [
    createItem({ bestBefore: '2027-01-20' }),
    createWater({ bestBefore: '2027-02-01' }),
  ];
  const phone = await createPhone(createHousehold({ items }));
  phone.notifier.permission.status = 'granted';
  await openApp(phone);
  await waitForReminderSync();

  await setClock(phone, '2027-01-11', '09:01');
  await setClock(phone, '2027-01-11', '23:00');
  await setClock(phone, '2027-01-12', '09:01');

  expect(phone.notifier.delivered).toMatchObject([
    { date: '2027-01-11', body: '2 items expire soon; first: Rice, 20 Jan' },
    { date: '2027-01-12', body: '2 items expire soon; first: Rice, 20 Jan' },
  ]);
});

test('acceptance check 8: Save PDF shares a list of the 3 items in a box', async () => {
  const box = createBox();
  const items = ['Rice', 'Oats', 'Beans'].map((name) => createItem({ name, boxId: box.id }));
  const phone = await launchApp(createHousehold({ boxes: [box], items }), '/boxes');

  await pressButton('Crate');
  await pressButton('Save PDF');

  expect(phone.printer.renderPdf.mock.lastCall[0].html).toMatch(/Beans.*Oats.*Rice/s);
  expect(phone.fileTransfer.sharePdf).toHaveBeenCalledWith('Crate.pdf', 'file:///print.pdf');
});

test('acceptance check 9: hidden "Radio" returns with "Show hidden"', async () => {
  await launchApp(createHousehold(), '/checklist');

  await pressButton('Hide Radio');
  expect(screen.queryByText('Radio')).toBeNull();

  await pressControl('switch', 'Show hidden');
  expect(screen.getByText('Radio')).toBeOnTheScreen();
});

test('acceptance check 10: backup, "Delete all data" and restore bring everything back', async () => {
  const phone = await launchApp(createSampleHousehold(), '/checklist');
  await pressControl('checkbox', 'Torch');
  await pressButton('Hide Cash');
  const dataBefore = await phone.readStoredData();

  await openTab('Settings');
  await pressButton('Backup JSON');
  await pressButton('Delete all data');
  await pressButton('Delete');
  expect((await phone.readStoredData()).items).toEqual([]);

  offerFile(phone, getSharedText(phone));
  await pressButton('Restore from a backup');
  await pressButton('Replace');

  expect(await phone.readStoredData()).toEqual(dataBefore);
  expect(screen.getByLabelText('7 days of supply, target 10')).toBeOnTheScreen();
});

test('acceptance check 11: a text file is refused and changes nothing', async () => {
  const phone = await launchApp(createSampleHousehold(), '/settings');
  const dataBefore = await phone.readStoredData();

  offerFile(phone, 'Milk, eggs, bread');
  await pressButton('Restore JSON');

  expect(screen.getByText('Not a valid backup file')).toBeOnTheScreen();
  expect(await phone.readStoredData()).toEqual(dataBefore);
});

test('acceptance check 12: switching to German translates the screens and the CSV headers', async () => {
  const phone = await launchApp(createSampleHousehold(), '/settings');

  await pressButton('Language');
  await pressControl('radio', 'Deutsch');

  await pressButton('Als CSV exportieren');
  expect(getSharedText(phone)).toMatch(/^\uFEFFName;Kategorie;Anzahl;Inhalt;/);
  const expectedTextByTab = {
    Übersicht: 'Tage Vorrat',
    Kisten: 'Neue Kiste',
    Checkliste: 'Verbandskasten',
    Vorrat: '68.090 kcal',
  };
  for (const [tab, text] of Object.entries(expectedTextByTab)) {
    await openTab(tab);
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await pressButton('Artikel hinzufügen');
  expect(getField('Mindestens haltbar bis')).toBeOnTheScreen();
});
