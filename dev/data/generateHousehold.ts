import { addCalendarDays, type IsoDate } from '@/domain/calendarDate';
import { createDefaultSettings } from '@/domain/defaults';
import type { Box, HouseholdData, Item, Member } from '@/domain/schemas';
import stockFoods from '@/domain/stockFoods.json';

const TIMESTAMP = '2026-11-02T09:30:00.000Z';
const BOX_COUNT = 6;
const DATE_SPAN_DAYS = 1100;
const BRANDS = ['organic', 'family pack', 'classic', 'extra', 'mild', 'regional', 'value'];

/** Returns a seeded generator of integers from 0 to `bound - 1` (Park–Miller). */
export function createRandom(seed: number): (bound: number) => number {
  let state = seed;
  return (bound) => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
}

/** Generates a reproducible household whose dates run from a month before `today` to three years on. */
export function generateHousehold(itemCount: number, today: IsoDate, seed = 1): HouseholdData {
  const drawInteger = createRandom(seed);
  const members = [1, 2, 3, 4].map((number): Member => ({
    id: `member-${number}`,
    name: `Adult ${number}`,
    type: 'adult',
    dailyKcal: 2000,
    createdAt: TIMESTAMP,
  }));
  const boxes = Array.from({ length: BOX_COUNT }, (_, index): Box => ({
    id: `box-${index}`,
    name: `Crate ${index + 1}`,
    location: `Cellar, shelf ${index + 1}`,
    note: '',
    createdAt: TIMESTAMP,
  }));
  const items = Array.from({ length: itemCount }, (_, index): Item => {
    const food = stockFoods[drawInteger(stockFoods.length)]!;
    return {
      id: `item-${index}`,
      name: `${food.names[index % 2 === 0 ? 'en' : 'de']}, ${BRANDS[drawInteger(BRANDS.length)]}`,
      category: food.category as Item['category'],
      quantity: 20 + drawInteger(20),
      size: food.size,
      unit: food.unit as Item['unit'],
      kcalPer100: food.kcalPer100,
      kcalPerPiece: null,
      waterLitresPerUnit: null,
      weightGrams: food.weightGrams,
      bestBefore: addCalendarDays(today, drawInteger(DATE_SPAN_DAYS) - 30),
      // Half of the items share the first box, so that one box is large.
      boxId: `box-${index % 2 === 0 ? 0 : drawInteger(BOX_COUNT)}`,
      barcode: String(4000000000000 + drawInteger(1_000_000_000)),
      note: drawInteger(5) === 0 ? 'Bought on offer; rotate with the kitchen stock.' : '',
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    };
  });
  return {
    members,
    boxes,
    items,
    checklist: [],
    settings: { ...createDefaultSettings('en'), onboarded: true },
  };
}
