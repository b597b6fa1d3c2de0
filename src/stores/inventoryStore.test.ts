import { createBox, createHousehold, createItem } from '../../tests/support/factories';
import { launchStores } from '../../tests/support/launchStores';
import { isWriteStatement } from '../../tests/support/testDatabase';
import { createTestDevice } from '../../tests/support/testDevice';

const BOX = createBox();
const ITEM = createItem({ quantity: 5, boxId: BOX.id });

async function launchInventory() {
  const device = await createTestDevice(createHousehold({ boxes: [BOX], items: [ITEM] }));
  const { inventory } = await launchStores(device);
  return { device, getInventory: inventory.getState };
}

test.each([
  [3, 2],
  [8, 0],
])('%d concurrent decrements of 5 leave %d in state and in storage', async (count, quantity) => {
  const { device, getInventory } = await launchInventory();

  await Promise.all(
    Array.from({ length: count }, () => getInventory().changeQuantity(ITEM.id, -1)),
  );

  expect(getInventory().items).toMatchObject([{ quantity }]);
  expect((await device.readStoredData()).items).toMatchObject([{ quantity }]);
});

test('a decrement writes one row', async () => {
  const { device, getInventory } = await launchInventory();
  device.database.statements = [];

  await getInventory().changeQuantity(ITEM.id, -1);

  expect(device.database.statements).toEqual([
    expect.stringMatching(/^UPDATE items .* WHERE id = \?/s),
  ]);
});

test('a failed write leaves state unchanged', async () => {
  const { device, getInventory } = await launchInventory();
  device.database.shouldFail = isWriteStatement;

  await expect(getInventory().saveItem(ITEM.id, { ...ITEM, name: 'Oats' })).rejects.toThrow(
    'Simulated',
  );

  expect(getInventory().items).toEqual([ITEM]);
});

test('an edit keeps createdAt and sets updatedAt', async () => {
  const { device, getInventory } = await launchInventory();

  await getInventory().saveItem(ITEM.id, ITEM);

  expect(getInventory().items).toMatchObject([
    { createdAt: ITEM.createdAt, updatedAt: device.clock.getNow().toISOString() },
  ]);
});

test('editing a box keeps its items in it', async () => {
  const { device, getInventory } = await launchInventory();

  await getInventory().saveBox(BOX.id, { name: 'Shelf', location: '', note: '' });

  expect((await device.readStoredData()).items).toMatchObject([{ boxId: BOX.id }]);
});

test('an item restored after its box was deleted is unassigned', async () => {
  const { getInventory } = await launchInventory();
  const deletedItem = await getInventory().deleteItem(ITEM.id);
  await getInventory().deleteBox(BOX.id);

  await getInventory().restoreItem(deletedItem);

  expect(getInventory().items).toEqual([{ ...ITEM, boxId: null }]);
});
