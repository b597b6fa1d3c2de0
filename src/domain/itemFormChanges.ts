import { DEFAULT_UNITS, getKcalFieldName, type ItemFormValues } from './itemForm';
import { formatNumberInput, parseNumberInput } from './numberInput';
import type { Product } from './product';
import type { Category, Language, Unit } from './schemas';

export interface ScanResult {
  barcode: string;
  product: Product | null;
}

/** A typed size from here on was probably meant in g or ml rather than in litres. */
export const MIN_MILLILITRE_SIZE = 50;
const KILOJOULES_PER_KCAL = 4.184;

export function convertKilojoulesToKcal(kilojoules: number): number {
  return Math.round(kilojoules / KILOJOULES_PER_KCAL);
}

/** Water derives its litres from the size unless it is counted by the piece. Solids hold none. */
export function acceptsWaterLitres({
  category,
  unit,
}: Pick<ItemFormValues, 'category' | 'unit'>): boolean {
  return category === 'water' ? unit === 'piece' : unit !== 'g';
}

/** Sets `unit` and clears the values that no longer apply. */
export function changeUnit(values: ItemFormValues, unit: Unit): ItemFormValues {
  const next = { ...values, unit };
  if (unit === 'piece' && values.unit !== 'piece') {
    next.size = '1';
    next.kcalPer100 = '';
  }
  if (unit !== 'piece' && values.unit === 'piece') {
    next.size = '';
    next.kcalPerPiece = '';
  }
  if (!acceptsWaterLitres(next)) next.waterLitresPerUnit = '';
  return next;
}

/** Sets `category` with a fitting unit and clears the values that no longer apply. */
export function changeCategory(
  values: ItemFormValues,
  category: Category,
  language: Language,
): ItemFormValues {
  if (category === values.category) return values;
  if (category === 'water') return changeToWater(values, language);

  const waterLitresPerUnit = values.category === 'water' ? '' : values.waterLitresPerUnit;
  const next = { ...values, category, waterLitresPerUnit };
  return hasEnteredAmounts(values) ? next : changeUnit(next, DEFAULT_UNITS[category]);
}

function hasEnteredAmounts({ size, unit, kcalPer100, kcalPerPiece }: ItemFormValues): boolean {
  return size !== (unit === 'piece' ? '1' : '') || kcalPer100 !== '' || kcalPerPiece !== '';
}

function changeToWater(values: ItemFormValues, language: Language): ItemFormValues {
  const next = changeUnit({ ...values, category: 'water' }, 'l');
  const size = parseNumberInput(next.size, language);
  if (values.unit !== 'l' && size !== null && size >= MIN_MILLILITRE_SIZE) {
    next.size = formatNumberInput(size / 1000, language);
  }
  if (parseNumberInput(next.kcalPer100, language) === 0) next.kcalPer100 = '';
  return next;
}

/** Fills the form from `scan`. Typed values stay; values filled by `previousScan` are replaced. */
export function applyScan(
  values: ItemFormValues,
  scan: ScanResult,
  previousScan: ScanResult | null,
  language: Language,
): ItemFormValues {
  const formatKcal = (result: ScanResult | null): string =>
    formatNumberInput(result?.product?.kcalPer100 ?? null, language);

  // A blank form can hold the previous item's category, which need not fit this product.
  const isFood = values.name === '' && isProbablyFood(scan.product, values.category);
  const next = { ...(isFood ? changeCategory(values, 'food', language) : values) };

  next.barcode = scan.barcode;
  if (next.name.trim() === '' || next.name === previousScan?.product?.name) {
    next.name = scan.product?.name ?? '';
  }
  const isKcalReplaceable = next.kcalPer100 === '' || next.kcalPer100 === formatKcal(previousScan);
  if (next.unit !== 'piece' && isKcalReplaceable) next.kcalPer100 = formatKcal(scan);
  return next;
}

function isProbablyFood(product: Product | null, currentCategory: Category): boolean {
  if (product === null) return false;
  return product.kcalPer100 === null ? currentCategory === 'water' : product.kcalPer100 > 0;
}

/** Returns the field to focus after the form has been prefilled. */
export function findFirstEmptyField(values: ItemFormValues): keyof ItemFormValues {
  if (values.name === '') return 'name';
  if (values.size === '') return 'size';
  const kcalField = getKcalFieldName(values.unit);
  return values.category === 'food' && values[kcalField] === '' ? kcalField : 'bestBefore';
}
