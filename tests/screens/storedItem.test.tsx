import { screen } from 'expo-router/testing-library';

import { createBox, createHousehold, createItem } from '../support/factories';
import { launchApp } from '../support/launchApp';
import { fillFields, getField, pressButton } from '../support/userActions';

const BOX = createBox();
const RICE = createItem({
  quantity: 3,
  boxId: BOX.id,
  weightGrams: 1012.5,
  barcode: '0012345678905',
  note: 'Top\nshelf',
});

async function openRice() {
  const phone = await launchApp(createHousehold({ boxes: [BOX], items: [RICE] }), '/supplies');
  await pressButton(/^Rice,/);
  return phone;
}

test('is unchanged by reopening and saving', async () => {
  const phone = await openRice();

  await pressButton('Save');

  expect((await phone.readStoredData()).items).toEqual([
    { ...RICE, updatedAt: expect.any(String) },
  ]);
});

test('closes without a question while unchanged', async () => {
  await openRice();

  await pressButton('Close');

  expect(screen).toHavePathname('/supplies');
});

test('"Another batch" adds a row with the same product and its own date', async () => {
  const phone = await openRice();

  await pressButton('Another batch');
  expect(getField('Best before')).toHaveDisplayValue('');
  await fillFields({ 'Best before': '2031' });
  await pressButton('Save');

  expect((await phone.readStoredData()).items).toMatchObject([
    RICE,
    { name: 'Rice', kcalPer100: 400, barcode: RICE.barcode, bestBefore: '2031-12-31' },
  ]);
});

test.each([
  ['Cancel', 1],
  ['Delete', 0],
])('answering %s to the deletion leaves %d items', async (answer, count) => {
  const phone = await openRice();

  await pressButton('Delete item');
  await pressButton(answer);

  expect((await phone.readStoredData()).items).toHaveLength(count);
});
