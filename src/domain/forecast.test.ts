import * as fc from 'fast-check';

import { addCalendarDays } from './calendarDate';
import { calculateForecast, sampleForecastByMonth } from './forecast';
import { calculateSupply } from './supply';
import { itemArbitrary, memberArbitrary, PROPERTY_OPTIONS } from '../../tests/support/arbitraries';
import { createItem, createMember, createWater, TODAY } from '../../tests/support/factories';

const MEMBERS = [createMember()];

test('equals the formula on each date of the next year', () => {
  const dates = Array.from({ length: 366 }, (_, offset) => addCalendarDays(TODAY, offset));
  fc.assert(
    fc.property(
      fc.array(itemArbitrary, { maxLength: 30 }),
      fc.array(memberArbitrary),
      (items, members) => {
        const steps = calculateForecast(items, members, TODAY);

        expect(
          dates.map((date) => steps.findLast((step) => step.date <= date).daysOfSupply),
        ).toEqual(dates.map((date) => calculateSupply(items, members, date).daysOfSupply));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('names the largest expiring item of the limiting resource as the cause', () => {
  const bestBefore = '2027-03-31';
  const items = [
    createItem({ quantity: 50 }),
    createItem({ name: 'Oats', quantity: 5, bestBefore }),
    createWater({ name: 'Bottle', bestBefore }),
    createWater({ name: 'Canister', size: 10, bestBefore }),
  ];

  const [, drop] = calculateForecast(items, MEMBERS, TODAY);

  expect(drop).toMatchObject({ date: '2027-04-01', causeItem: { name: 'Canister' } });
});

test('leaves out a drop more than a year away', () => {
  const items = [createItem(), createWater({ bestBefore: '2028-01-11' })];

  expect(calculateForecast(items, MEMBERS, TODAY)).toHaveLength(1);
});

test('samples today and then the first of each month', () => {
  const items = [createItem(), createWater({ bestBefore: '2027-02-01' })];

  const points = sampleForecastByMonth(calculateForecast(items, MEMBERS, TODAY), TODAY);

  expect(points.slice(0, 3)).toEqual([
    { date: '2027-01-11', daysOfSupply: 1 },
    { date: '2027-02-01', daysOfSupply: 1 },
    { date: '2027-03-01', daysOfSupply: 0 },
  ]);
  expect(points.at(-1).date).toBe('2027-12-01');
});
