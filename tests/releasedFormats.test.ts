import { readFileSync } from 'node:fs';

import { parseBackup } from '@/domain/backup';
import { calculateForecast } from '@/domain/forecast';
import { sortItems } from '@/domain/itemOrder';
import { calculateSupply } from '@/domain/supply';

import { TODAY } from './support/factories';
import { launchStores } from './support/launchStores';
import { createTestDatabase } from './support/testDatabase';
import { createTestDevice } from './support/testDevice';

// These files stand for users' stored data. Every later release must open them; never regenerate them.
const BACKUP_V1 = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const DATABASE_V1 = readFileSync('tests/fixtures/schema-v1.sqlite');

describe('a restored version 1 backup', () => {
  let data;

  beforeAll(async () => {
    const device = await createTestDevice();
    const stores = await launchStores(device);
    await stores.data.getState().restoreData(parseBackup(BACKUP_V1));
    data = await device.readStoredData();
  });

  test("gives the household's figures", () => {
    expect(calculateSupply(data.items, data.members, TODAY)).toEqual({
      totalKcal: 68090,
      totalLitres: 46,
      daysOfSupply: 7,
      foodDays: 12,
      waterDays: 7,
      limitingResource: 'water',
    });
  });

  test('gives the forecast', () => {
    expect(calculateForecast(data.items, data.members, TODAY)).toMatchObject([
      { date: '2027-01-11', daysOfSupply: 7 },
      { date: '2027-05-01', daysOfSupply: 6 },
      { date: '2027-10-01', daysOfSupply: 1 },
    ]);
  });

  test.each([
    [
      'Cellar crate',
      {
        totalKcal: 29170,
        totalLitres: 37,
        daysOfSupply: 5,
        foodDays: 5,
        waterDays: 6,
        limitingResource: 'food',
      },
    ],
    [
      'Pantry box',
      {
        totalKcal: 27500,
        totalLitres: 9,
        daysOfSupply: 1,
        foodDays: 5,
        waterDays: 1,
        limitingResource: 'water',
      },
    ],
    [
      'Grab bag',
      {
        totalKcal: 8380,
        totalLitres: 0,
        daysOfSupply: 0,
        foodDays: 1,
        waterDays: 0,
        limitingResource: 'water',
      },
    ],
  ])('gives the figures of box %s', (name, expected) => {
    const box = data.boxes.find((candidate) => candidate.name === name);
    const items = data.items.filter((item) => item.boxId === box.id);

    expect(calculateSupply(items, data.members, TODAY)).toEqual(expected);
  });
});

test('a schema 1 database opens whole', async () => {
  const { members, boxes, items, settings } = JSON.parse(BACKUP_V1);
  const openDatabase = () => createTestDatabase(DATABASE_V1);
  const stores = await launchStores({ ...(await createTestDevice()), openDatabase });

  const data = await stores.data.getState().readData();

  expect(data).toMatchObject({ members, boxes, items: sortItems(items), settings });
  expect(data.checklist.filter((entry) => entry.done || entry.hidden)).toMatchObject([
    { id: 'torch', done: true },
    { id: 'cash', hidden: true },
    { labelKey: 'Rope', custom: true, done: true },
  ]);
});
