import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '@/domain/backup';
import { sortItems } from '@/domain/itemOrder';

import { generateHousehold } from '../../dev/data/generateHousehold';
import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { householdArbitrary, PROPERTY_OPTIONS } from '../../tests/support/arbitraries';
import {
  createCustomEntry,
  createHousehold,
  createItem,
  createSettings,
  TODAY,
} from '../../tests/support/factories';
import { flushBackgroundWork, launchStores } from '../../tests/support/launchStores';
import { createTestDevice } from '../../tests/support/testDevice';

function readState(stores) {
  const { items, boxes } = stores.inventory.getState();
  return {
    items,
    boxes,
    members: stores.members.getState().members,
    checklist: stores.checklist.getState().entries,
    settings: stores.settings.getState().settings,
  };
}

test('any valid data survives backup, delete all and restore', async () => {
  await fc.assert(
    fc.asyncProperty(householdArbitrary, async (household) => {
      const device = await createTestDevice(household);
      const stores = await launchStores(device);
      const { readData, deleteAllData, restoreData } = stores.data.getState();

      const text = serializeBackup(await readData(), device.clock.getNow());
      await deleteAllData();
      await restoreData(parseBackup(text));

      const expected = { ...household, items: sortItems(household.items) };
      expect(await device.readStoredData()).toEqual(expected);
      expect(readState(stores)).toEqual(expected);
      stores.stopStores();
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

test('a restore that fails at any of its statements leaves the old data whole', async () => {
  const backup = { ...generateHousehold(450, TODAY), checklist: [createCustomEntry()] };
  const device = await createTestDevice(createSampleHousehold());
  const stores = await launchStores(device);
  const oldData = await device.readStoredData();

  let failedStatement;
  for (let statementNumber = 1; failedStatement !== 'COMMIT'; statementNumber += 1) {
    device.database.statements = [];
    device.database.shouldFail = () => device.database.statements.length === statementNumber;
    await expect(stores.data.getState().restoreData(backup)).rejects.toThrow('Simulated');
    failedStatement = device.database.statements.at(-1);

    expect(await device.readStoredData()).toEqual(oldData);
    expect(readState(stores)).toEqual(oldData);
  }
});

test('restores more items than fit into one statement', async () => {
  const device = await createTestDevice(createHousehold());
  const stores = await launchStores(device);

  await stores.data.getState().restoreData(generateHousehold(5000, TODAY));

  expect((await device.readStoredData()).items).toHaveLength(5000);
});

test("a restore ignores the file's lastNotifiedDate", async () => {
  const stores = await launchStores(await createTestDevice(createHousehold()));

  await stores.data
    .getState()
    .restoreData(createHousehold({ settings: createSettings({ lastNotifiedDate: TODAY }) }));

  expect(stores.settings.getState().settings.lastNotifiedDate).toBeNull();
});

test('a restore clears a pending undo', async () => {
  const stores = await launchStores(await createTestDevice(createHousehold()));
  stores.feedback.getState().showMessage({ text: 'Rice deleted', undo: async () => {} });

  await stores.data.getState().restoreData(createHousehold());

  expect(stores.feedback.getState().message).toBeNull();
});

describe('deleteAllData', () => {
  async function deleteAllOnDevice() {
    const device = await createTestDevice(
      createHousehold({ items: [createItem({ name: 'Insulin', bestBefore: '2027-01-20' })] }),
    );
    device.notifier.permission.status = 'granted';
    const stores = await launchStores(device);
    await stores.data.getState().deleteAllData();
    await flushBackgroundWork();
    return device;
  }

  test('leaves no deleted text in the database file', async () => {
    const device = await deleteAllOnDevice();

    expect(Buffer.from(device.database.exportBytes()).includes('Insulin')).toBe(false);
  });

  test('cancels the reminders', async () => {
    expect((await deleteAllOnDevice()).notifier.pending.size).toBe(0);
  });

  test('deletes exported files', async () => {
    expect((await deleteAllOnDevice()).fileTransfer.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });
});
