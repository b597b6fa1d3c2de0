import { screen } from 'expo-router/testing-library';

import { generateHousehold } from '../../dev/data/generateHousehold';
import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { createHousehold, createItem, TODAY } from '../support/factories';
import { advanceTime, launchApp } from '../support/launchApp';
import { isWriteStatement } from '../support/testDatabase';
import {
  deleteRow,
  fillFields,
  getButton,
  listRowNames,
  pressButton,
  pressControl,
} from '../support/userActions';

const RICE = createItem({ quantity: 3, note: 'Basmati' });
const OATS = createItem({ name: 'Oats' });

function launchSupplies() {
  return launchApp(createHousehold({ items: [OATS, RICE] }), '/supplies');
}

test('a search names the box and its location', async () => {
  await launchApp(createSampleHousehold(), '/supplies');

  await fillFields({ 'Search supplies': 'torch' });

  expect(getButton('Torch, 2 pieces · Grab bag · Hallway, by the door')).toBeOnTheScreen();
});

test('a search without results offers the whole list', async () => {
  await launchSupplies();
  await fillFields({ 'Search supplies': 'xyz' });

  await pressButton('Show all supplies');

  expect(listRowNames()).toEqual(['Oats', 'Rice']);
});

test('filters by box', async () => {
  await launchApp(createSampleHousehold(), '/supplies');

  await pressControl('radio', 'Box');
  await pressControl('radio', 'Unassigned');

  expect(listRowNames()).toEqual(['Honey']);
});

test('using the last one keeps the row as used up', async () => {
  await launchSupplies();

  await pressButton('Use 1 of Oats');

  expect(getButton('Oats, Used up, 0 × 1,000 g')).toBeOnTheScreen();
});

test('a surplus tap does not use the row that moves under the finger', async () => {
  await launchSupplies();
  await pressButton('Use 1 of Oats');

  await pressButton('Use 1 of Rice');
  expect(getButton(/^Rice, .*, 3 ×/)).toBeOnTheScreen();

  await advanceTime(1000);
  await pressButton('Use 1 of Rice');
  expect(getButton(/^Rice, .*, 2 ×/)).toBeOnTheScreen();
});

test('undoing "use one" adds 1', async () => {
  await launchSupplies();
  await pressButton('Use 1 of Rice');
  await pressButton('Use 1 of Rice');

  await pressButton('Undo');

  expect(getButton(/^Rice, .*, 2 ×/)).toBeOnTheScreen();
});

test('"use one" renders no other row again', async () => {
  await launchSupplies();
  const propsBefore = getButton(/^Oats,/).props;

  await pressButton('Use 1 of Rice');

  expect(getButton(/^Oats,/).props).toBe(propsBefore);
});

test('undoing a deletion restores the whole item', async () => {
  const phone = await launchSupplies();
  await deleteRow(/^Rice,/);
  expect(listRowNames()).toEqual(['Oats']);

  await pressButton('Undo');

  expect((await phone.readStoredData()).items).toEqual([OATS, RICE]);
});

test('a failed deletion is reported and keeps the row', async () => {
  const phone = await launchSupplies();
  phone.database.shouldFail = isWriteStatement;

  await deleteRow(/^Rice,/);

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Oats', 'Rice']);
});

test('mounts only the rows near the viewport', async () => {
  await launchApp(generateHousehold(1000, TODAY), '/supplies');

  expect(listRowNames().length).toBeGreaterThan(5);
  expect(listRowNames().length).toBeLessThan(40);
});

test('opening the editor withdraws a pending undo', async () => {
  await launchSupplies();
  await pressButton('Use 1 of Rice');

  await pressButton(/^Rice,/);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a dialog hides the screen beneath it from screen readers', async () => {
  await launchApp(createSampleHousehold(), '/supplies');

  await pressControl('radio', 'Box');

  expect(listRowNames()).toEqual([]);
});
