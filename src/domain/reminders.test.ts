import {
  addCalendarDays,
  combineDateAndTime,
  countDaysBetween,
  formatTimeOfDay,
} from './calendarDate';
import { planReminders } from './reminders';
import { createItem, createSettings, TODAY } from '../../tests/support/factories';

const NOW = combineDateAndTime(TODAY, '08:00');
const DUE_ITEMS = [createItem({ bestBefore: '2027-01-13' })];

function listPlannedDates(items, settings = {}, now = NOW) {
  return planReminders(items, createSettings(settings), now).map(({ date }) => date);
}

test('plans each day up to the best-before date', () => {
  expect(listPlannedDates(DUE_ITEMS)).toEqual(['2027-01-11', '2027-01-12', '2027-01-13']);
});

test('skips today once notifyTime has passed', () => {
  expect(listPlannedDates(DUE_ITEMS, { notifyTime: '08:00' })[0]).toBe('2027-01-12');
});

test('skips only the date equal to lastNotifiedDate', () => {
  expect(listPlannedDates(DUE_ITEMS, { lastNotifiedDate: '2027-01-12' })).toEqual([
    '2027-01-11',
    '2027-01-13',
  ]);
});

test('plans nothing on the days between two windows', () => {
  const items = [
    createItem({ bestBefore: '2027-01-11' }),
    createItem({ bestBefore: '2027-01-20' }),
  ];

  expect(listPlannedDates(items, { warnDays: 1 })).toEqual([
    '2027-01-11',
    '2027-01-19',
    '2027-01-20',
  ]);
});

test.each([
  ['expired', { bestBefore: '2027-01-10' }],
  ['used-up', { bestBefore: '2027-01-13', quantity: 0 }],
  ['undated', { bestBefore: null }],
  ['year 9999', { bestBefore: '9999-12-31' }],
])('plans nothing for an item that is %s', (_, fields) => {
  expect(listPlannedDates([createItem(fields)])).toEqual([]);
});

test('plans nothing while reminders are off', () => {
  expect(listPlannedDates(DUE_ITEMS, { notifyEnabled: false })).toEqual([]);
});

test('computes the count and the first item for each day', () => {
  const items = [
    createItem({ name: 'Oats', bestBefore: '2027-01-12' }),
    createItem({ bestBefore: TODAY }),
  ];

  expect(planReminders(items, createSettings(), NOW)).toMatchObject([
    { itemCount: 2, firstItemName: 'Rice', firstBestBefore: TODAY },
    { itemCount: 1, firstItemName: 'Oats', firstBestBefore: '2027-01-12' },
  ]);
});

test.each(['2027-04-10', '2027-11-05'])(
  'keeps the wall-clock time across the clock changes before %s',
  (bestBefore) => {
    const plan = planReminders([createItem({ bestBefore })], createSettings({ warnDays: 45 }), NOW);

    expect(new Set(plan.map(({ fireAt }) => formatTimeOfDay(fireAt)))).toEqual(new Set(['09:00']));
  },
);

describe('with 200 items over two years', () => {
  const items = Array.from({ length: 200 }, (_, index) =>
    createItem({ bestBefore: addCalendarDays(TODAY, Math.floor(index * 3.65)) }),
  );
  const plan = planReminders(items, createSettings(), NOW);

  test('plans 14 daily reminders from today, then 46 weekly ones', () => {
    const daily = Array.from({ length: 14 }, (_, index) => index);
    const weekly = Array.from({ length: 46 }, (_, index) => 20 + 7 * index);

    expect(plan.map(({ date }) => countDaysBetween(TODAY, date))).toEqual([...daily, ...weekly]);
  });

  test('marks the weekly ones as spaced', () => {
    expect(plan.filter(({ isSpaced }) => isSpaced)).toEqual(plan.slice(14));
  });
});

test('spacing skips no item whose window is shorter than a week', () => {
  const items = Array.from({ length: 40 }, (_, index) =>
    createItem({ name: `Item ${index}`, bestBefore: addCalendarDays(TODAY, 10 * (index + 1)) }),
  );

  const plan = planReminders(items, createSettings({ warnDays: 2 }), NOW);

  expect(new Set(plan.map(({ firstItemName }) => firstItemName)).size).toBe(40);
});
