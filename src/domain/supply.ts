import type { IsoDate } from './calendarDate';
import { isExpired } from './expiry';
import type { Item, Member } from './schemas';

export const RESOURCES = ['food', 'water'] as const;
export type Resource = (typeof RESOURCES)[number];

/** An amount per resource: kcal for food, litres for water. */
export type ResourceAmounts = Record<Resource, number>;

/** The item fields that the calculation reads. */
export type Stock = Pick<
  Item,
  | 'category'
  | 'quantity'
  | 'size'
  | 'unit'
  | 'kcalPer100'
  | 'kcalPerPiece'
  | 'waterLitresPerUnit'
  | 'bestBefore'
>;

/** Days are floored, and null without members. */
export interface Supply {
  totalKcal: number;
  totalLitres: number;
  foodDays: number | null;
  waterDays: number | null;
  daysOfSupply: number | null;
  limitingResource: Resource | null;
}

const LITRES_PER_PERSON_PER_DAY = 2;

/** Amounts are summed as integer millionths, so floating-point residue never costs a day. */
const FIXED_POINT_SCALE = 1_000_000;

function toFixedPoint(amount: number): number {
  return Math.round(amount * FIXED_POINT_SCALE);
}

/** Returns the size of one pack in g or ml, or null for unit `piece`. */
export function getSizeInBaseUnit({ size, unit }: Pick<Item, 'size' | 'unit'>): number | null {
  if (unit === 'piece') return null;
  return unit === 'l' ? size * 1000 : size;
}

/** Returns the kcal field that applies to the item's unit. */
export function getKcalValue(
  item: Pick<Item, 'unit' | 'kcalPer100' | 'kcalPerPiece'>,
): number | null {
  return item.unit === 'piece' ? item.kcalPerPiece : item.kcalPer100;
}

export function isMissingKcal(item: Stock): boolean {
  return item.category === 'food' && item.quantity > 0 && getKcalValue(item) === null;
}

export function calculateItemKcal(item: Stock): number {
  const kcal = getKcalValue(item) ?? 0;
  const size = getSizeInBaseUnit(item);
  return item.quantity * (size === null ? kcal : (size / 100) * kcal);
}

export function calculateItemLitres(item: Stock): number {
  const millilitres = item.category === 'water' ? getSizeInBaseUnit(item) : null;
  const litres = millilitres === null ? (item.waterLitresPerUnit ?? 0) : millilitres / 1000;
  return item.quantity * litres;
}

export function calculateNeed(members: readonly Member[], dayCount: number): ResourceAmounts {
  return {
    food: dayCount * members.reduce((sum, member) => sum + member.dailyKcal, 0),
    water: dayCount * members.length * LITRES_PER_PERSON_PER_DAY,
  };
}

/** Returns the fixed-point totals of the items that have not expired on `today`. */
export function sumStock(items: readonly Stock[], today: IsoDate): ResourceAmounts {
  let food = 0;
  let water = 0;
  for (const item of items) {
    if (isExpired(item, today)) continue;
    food += toFixedPoint(calculateItemKcal(item));
    water += toFixedPoint(calculateItemLitres(item));
  }
  return { food, water };
}

/** Converts fixed-point `totals` into days for `members`. */
export function calculateSupplyFromTotals(
  totals: ResourceAmounts,
  members: readonly Member[],
): Supply {
  const amounts = {
    totalKcal: totals.food / FIXED_POINT_SCALE,
    totalLitres: totals.water / FIXED_POINT_SCALE,
  };
  if (members.length === 0) {
    const days = { foodDays: null, waterDays: null, daysOfSupply: null };
    return { ...amounts, ...days, limitingResource: null };
  }

  const dailyNeed = calculateNeed(members, 1);
  const foodDays = totals.food / toFixedPoint(dailyNeed.food);
  const waterDays = totals.water / toFixedPoint(dailyNeed.water);
  return {
    ...amounts,
    foodDays: Math.floor(foodDays),
    waterDays: Math.floor(waterDays),
    daysOfSupply: Math.floor(Math.min(foodDays, waterDays)),
    limitingResource: getLimitingResource(foodDays, waterDays),
  };
}

function getLimitingResource(foodDays: number, waterDays: number): Resource | null {
  if (foodDays === waterDays) return null;
  return foodDays < waterDays ? 'food' : 'water';
}

export function calculateSupply(
  items: readonly Stock[],
  members: readonly Member[],
  today: IsoDate,
): Supply {
  return calculateSupplyFromTotals(sumStock(items, today), members);
}

export function getResourceDays(supply: Supply, resource: Resource): number | null {
  return resource === 'food' ? supply.foodDays : supply.waterDays;
}

export function getResourceTotal(supply: Supply, resource: Resource): number {
  return resource === 'food' ? supply.totalKcal : supply.totalLitres;
}

/** Returns the kcal and litres still needed for `targetDays`, rounded up. */
export function calculateShortfall(
  supply: Supply,
  members: readonly Member[],
  targetDays: number,
): ResourceAmounts {
  const need = calculateNeed(members, targetDays);
  return {
    food: Math.max(0, Math.ceil(need.food - supply.totalKcal)),
    water: Math.max(0, Math.ceil(need.water - supply.totalLitres)),
  };
}

export function calculateProgress(days: number | null, targetDays: number): number {
  return Math.min(1, (days ?? 0) / targetDays);
}
