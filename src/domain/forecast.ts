import { addCalendarDays, addCalendarMonths, type IsoDate } from './calendarDate';
import { groupByBestBefore } from './expiry';
import type { Item, Member } from './schemas';
import {
  calculateItemKcal,
  calculateItemLitres,
  calculateSupplyFromTotals,
  sumStock,
  type Resource,
} from './supply';

export interface ForecastPoint {
  date: IsoDate;
  daysOfSupply: number | null;
}

interface ForecastStep extends ForecastPoint {
  /** The expiring item that contributes most to the drop; null on the first step. */
  causeItem: Item | null;
}

const FORECAST_MONTH_COUNT = 12;

/** Returns today's figure, then each date within a year on which it drops if nothing is used. */
export function calculateForecast(
  items: readonly Item[],
  members: readonly Member[],
  today: IsoDate,
): ForecastStep[] {
  const endDate = addCalendarMonths(today, FORECAST_MONTH_COUNT);
  const totals = sumStock(items, today);
  let { daysOfSupply } = calculateSupplyFromTotals(totals, members);
  const steps: ForecastStep[] = [{ date: today, daysOfSupply, causeItem: null }];

  for (const [bestBefore, expiringItems] of groupByBestBefore(items, today)) {
    if (bestBefore >= endDate) break;
    const expiringTotals = sumStock(expiringItems, today);
    totals.food -= expiringTotals.food;
    totals.water -= expiringTotals.water;

    const supply = calculateSupplyFromTotals(totals, members);
    if (supply.daysOfSupply === daysOfSupply) continue;
    daysOfSupply = supply.daysOfSupply;
    steps.push({
      date: addCalendarDays(bestBefore, 1),
      daysOfSupply,
      causeItem: findLargestContributor(expiringItems, supply.limitingResource ?? 'food'),
    });
  }
  return steps;
}

function findLargestContributor(items: readonly Item[], resource: Resource): Item {
  const calculateAmount = resource === 'food' ? calculateItemKcal : calculateItemLitres;
  return items.reduce((largest, item) =>
    calculateAmount(item) > calculateAmount(largest) ? item : largest,
  );
}

/** Samples `steps` on `today` and on the first of each of the next 11 months. */
export function sampleForecastByMonth(
  steps: readonly ForecastStep[],
  today: IsoDate,
): ForecastPoint[] {
  const firstOfMonth = `${today.slice(0, 7)}-01`;
  return Array.from({ length: FORECAST_MONTH_COUNT }, (_, monthIndex) => {
    const date = monthIndex === 0 ? today : addCalendarMonths(firstOfMonth, monthIndex);
    const currentStep = steps.filter((step) => step.date <= date).at(-1);
    return { date, daysOfSupply: currentStep?.daysOfSupply ?? null };
  });
}
