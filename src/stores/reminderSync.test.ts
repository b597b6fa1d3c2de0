import { addCalendarDays, combineDateAndTime } from '@/domain/calendarDate';

import { createHousehold, createItem, TODAY } from '../../tests/support/factories';
import { flushBackgroundWork, launchStores } from '../../tests/support/launchStores';
import { createTestDevice } from '../../tests/support/testDevice';

const ITEM = createItem({ bestBefore: '2027-01-13' });

async function launchWithReminders(items = [ITEM]) {
  const device = await createTestDevice(createHousehold({ items }));
  device.notifier.permission.status = 'granted';
  const stores = await launchStores(device);
  return {
    device,
    stores,
    async setTime(time, date = TODAY) {
      device.clock.setNow(combineDateAndTime(date, time));
      await flushBackgroundWork();
    },
    async updateSettings(changes) {
      await stores.settings.getState().updateSettings(changes);
      await flushBackgroundWork();
    },
  };
}

test('an item dated 1 September is announced daily from 2 August with the app never reopened', async () => {
  const { device, stores, setTime } = await launchWithReminders([
    createItem({ bestBefore: '2027-09-01' }),
  ]);
  stores.stopStores();

  await setTime('12:00', '2027-12-31');

  expect(device.notifier.delivered.map(({ date }) => date)).toEqual(
    Array.from({ length: 31 }, (_, offset) => addCalendarDays('2027-08-02', offset)),
  );
});

test('moving notifyTime later after delivery gives no second reminder', async () => {
  const { device, setTime, updateSettings } = await launchWithReminders();
  await setTime('10:00');

  await updateSettings({ notifyTime: '18:00' });

  expect(device.notifier.pending.has(TODAY)).toBe(false);
});

test("moving notifyTime later schedules today's reminder if none was scheduled", async () => {
  const { device, setTime, updateSettings } = await launchWithReminders();
  await updateSettings({ notifyEnabled: false });
  await setTime('10:00');

  await updateSettings({ notifyEnabled: true, notifyTime: '18:00' });

  expect(device.notifier.pending.has(TODAY)).toBe(true);
});

test('setting the clock back after an unseen delivery gives no second reminder', async () => {
  const { device, stores, setTime } = await launchWithReminders();
  stores.stopStores();
  await setTime('10:00');
  await setTime('07:00');

  await launchStores(device);

  expect(device.notifier.pending.has(TODAY)).toBe(false);
});

test('"Delete all data" and a restore give no second reminder', async () => {
  const { device, stores, setTime, updateSettings } = await launchWithReminders();
  await setTime('10:00');

  await stores.data.getState().deleteAllData();
  await stores.data.getState().restoreData(createHousehold({ items: [ITEM] }));
  await updateSettings({ notifyTime: '18:00' });

  expect([...device.notifier.pending.keys()]).toEqual(['2027-01-12', '2027-01-13']);
});

describe("while Android delays today's reminder", () => {
  async function launchWithDelayedReminder() {
    const app = await launchWithReminders();
    app.device.clock.getNow = () => combineDateAndTime(TODAY, '09:30');
    return app;
  }

  test('a sync leaves it pending', async () => {
    const { device, stores } = await launchWithDelayedReminder();

    await stores.reminders.getState().syncReminders();

    expect(device.notifier.pending.has(TODAY)).toBe(true);
  });

  test('deleting the last due item cancels it', async () => {
    const { device, stores } = await launchWithDelayedReminder();

    await stores.inventory.getState().deleteItem(ITEM.id);
    await flushBackgroundWork();

    expect(device.notifier.pending.size).toBe(0);
  });
});

test('a change of language rewrites the pending texts', async () => {
  const { device, updateSettings } = await launchWithReminders();

  await updateSettings({ language: 'de' });

  expect(device.notifier.pending.get(TODAY).body).toBe('1 Artikel läuft bald ab: Rice, 13. Jan.');
});

test('a spaced reminder asks the user to open the app', async () => {
  const { device, updateSettings } = await launchWithReminders([
    createItem({ bestBefore: '2027-06-01' }),
  ]);

  await updateSettings({ warnDays: 180 });

  expect(device.notifier.pending.get('2027-01-31').body).toContain('Open Tideover');
});

test('a database that fails to open cancels no reminder', async () => {
  const { device, stores, setTime } = await launchWithReminders();
  stores.stopStores();
  device.database.shouldFail = (sql) => sql.includes('FROM items');

  await launchStores(device);
  await setTime('08:30');

  expect(device.notifier.pending.size).toBe(3);
});
