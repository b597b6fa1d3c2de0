import { addCalendarDays, combineDateAndTime, formatIsoDate } from '@/domain/calendarDate';

import { createHousehold, createId, createItem, createSettings, TODAY } from './support/factories';
import { flushBackgroundWork, launchStores } from './support/launchStores';
import { createTestDevice } from './support/testDevice';
import { createRandom } from '../dev/data/generateHousehold';

const DAY_COUNT = 400;
const VISIT_TIMES = ['06:30', '10:00', '15:45', '22:00'];

/** Lives through `DAY_COUNT` days. Returns each delivery with the items that were due at that moment. */
async function simulateDays(seed) {
  const drawInteger = createRandom(seed);
  const drawElement = (elements) => elements[drawInteger(elements.length)];
  const device = await createTestDevice(createHousehold());
  device.notifier.permission.status = 'granted';
  let stores = await launchStores(device);
  let backup = createHousehold();
  const deliveries = [];
  let maxPendingCount = 0;

  const getInventory = () => stores.inventory.getState();
  const updateSettings = (changes) => stores.settings.getState().updateSettings(changes);
  const drawItemId = () => drawElement([...getInventory().items, createItem()]).id;
  const drawItem = () =>
    createItem({
      name: `Item ${createId()}`,
      bestBefore: addCalendarDays(formatIsoDate(device.clock.getNow()), drawInteger(150) - 5),
    });

  async function setClock(date, time) {
    const { items } = getInventory();
    const { warnDays } = stores.settings.getState().settings;
    const previousCount = device.notifier.delivered.length;
    device.clock.setNow(combineDateAndTime(date, time));
    for (const reminder of device.notifier.delivered.slice(previousCount)) {
      const endDate = addCalendarDays(reminder.date, warnDays);
      const dueItems = items.filter(
        ({ quantity, bestBefore }) =>
          quantity > 0 && bestBefore >= reminder.date && bestBefore <= endDate,
      );
      deliveries.push({ ...reminder, dueItems });
    }
    await flushBackgroundWork();
  }

  const actions = [
    () => getInventory().saveItem(createId(), drawItem()),
    () => getInventory().saveItem(createId(), drawItem()),
    () => getInventory().saveItem(drawItemId(), drawItem()),
    () => getInventory().deleteItem(drawItemId()),
    () => getInventory().changeQuantity(drawItemId(), -1),
    () =>
      updateSettings({ notifyTime: drawElement(['00:00', '02:30', '09:00', '18:00', '23:30']) }),
    () =>
      updateSettings({ language: drawElement(['en', 'de']), warnDays: drawElement([3, 30, 90]) }),
    async () => (backup = await stores.data.getState().readData()),
    () =>
      stores.data
        .getState()
        .restoreData({ ...backup, settings: createSettings({ notifyTime: '20:00' }) }),
    () => setClock(formatIsoDate(device.clock.getNow()), '00:10'),
  ];

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    for (const time of VISIT_TIMES) {
      stores.stopStores();
      await setClock(addCalendarDays(TODAY, dayIndex), time);
      if (drawInteger(3) > 0) continue;
      stores = await launchStores(device);
      await drawElement(actions)();
      await flushBackgroundWork();
      maxPendingCount = Math.max(maxPendingCount, device.notifier.pending.size);
    }
  }
  return { deliveries, maxPendingCount };
}

describe.each([7, 2027])('400 days with seed %d', (seed) => {
  let result;

  beforeAll(async () => {
    result = await simulateDays(seed);
  });

  test('deliver on many days, and never twice on one', () => {
    const dates = result.deliveries.map(({ date }) => date);

    expect(dates.length).toBeGreaterThan(100);
    expect(dates).toEqual([...new Set(dates)]);
  });

  test('count and name only items that are due on the day', () => {
    const wrongDeliveries = result.deliveries.filter(
      ({ body, dueItems }) =>
        parseInt(body) !== dueItems.length || !body.includes(dueItems[0].name),
    );

    expect(wrongDeliveries).toEqual([]);
  });

  test('never leave more than 60 pending', () => {
    expect(result.maxPendingCount).toBeLessThanOrEqual(60);
  });
});
