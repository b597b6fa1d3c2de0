import * as v from 'valibot';

import type { IsoDate } from './calendarDate';
import { formatDateInput, parseDateInput } from './dateInput';
import { createNumberField, createTrimmedField } from './formFields';
import { getLocaleLanguage, type Locale } from './locale';
import { formatNumberInput, parseNumberInput } from './numberInput';
import {
  itemSchema,
  positiveAmountSchema,
  type Category,
  type ItemFields,
  type Language,
  type Unit,
} from './schemas';
import type { ProductFields } from './suggestions';
import type { Stock } from './supply';

/** The item editor's state. Numbers and the date are text as typed. */
export interface ItemFormValues {
  name: string;
  category: Category;
  quantity: string;
  size: string;
  unit: Unit;
  kcalPer100: string;
  kcalPerPiece: string;
  waterLitresPerUnit: string;
  weightGrams: string;
  bestBefore: string;
  boxId: string | null;
  barcode: string;
  note: string;
}

export interface ItemFormContext {
  locale: Locale;
  today: IsoDate;
  /** The edited item's date, which stays valid even outside the range allowed for typed dates. */
  storedBestBefore: IsoDate | null;
}

export const DEFAULT_UNITS: Record<Category, Unit> = { food: 'g', water: 'l', other: 'piece' };

export function createEmptyFormValues(category: Category, boxId: string | null): ItemFormValues {
  const unit = DEFAULT_UNITS[category];
  return {
    name: '',
    category,
    quantity: '1',
    size: unit === 'piece' ? '1' : '',
    unit,
    kcalPer100: '',
    kcalPerPiece: '',
    waterLitresPerUnit: '',
    weightGrams: '',
    bestBefore: '',
    boxId,
    barcode: '',
    note: '',
  };
}

export function formatProductValues(
  product: ProductFields,
  language: Language,
): Pick<ItemFormValues, keyof ProductFields> {
  return {
    name: product.name,
    category: product.category,
    size: formatNumberInput(product.size, language),
    unit: product.unit,
    kcalPer100: formatNumberInput(product.kcalPer100, language),
    kcalPerPiece: formatNumberInput(product.kcalPerPiece, language),
    waterLitresPerUnit: formatNumberInput(product.waterLitresPerUnit, language),
    weightGrams: formatNumberInput(product.weightGrams, language),
  };
}

export function formatItemValues(item: ItemFields, locale: Locale): ItemFormValues {
  return {
    ...formatProductValues(item, getLocaleLanguage(locale)),
    quantity: String(item.quantity),
    bestBefore: formatDateInput(item.bestBefore, locale),
    boxId: item.boxId,
    barcode: item.barcode ?? '',
    note: item.note,
  };
}

export function createBatchValues(item: ItemFields, locale: Locale): ItemFormValues {
  return { ...formatItemValues(item, locale), quantity: '1', bestBefore: '', note: '' };
}

export function isWaterByPiece({
  category,
  unit,
}: Pick<ItemFormValues, 'category' | 'unit'>): boolean {
  return category === 'water' && unit === 'piece';
}

export function getKcalFieldName(unit: Unit): 'kcalPerPiece' | 'kcalPer100' {
  return unit === 'piece' ? 'kcalPerPiece' : 'kcalPer100';
}

export function parseBestBefore(text: string, context: ItemFormContext): IsoDate | null {
  const { locale, today, storedBestBefore } = context;
  if (text === formatDateInput(storedBestBefore, locale)) return storedBestBefore;
  return parseDateInput(text, locale, today);
}

/** The required fields depend on category and unit, so the schema is built from `values`. */
export function createItemFormSchema(
  values: ItemFormValues,
  context: ItemFormContext,
): v.GenericSchema<ItemFormValues, ItemFields> {
  const language = getLocaleLanguage(context.locale);
  const fields = itemSchema.entries;
  const isDateOptional = values.category === 'other';
  return v.object({
    name: createTrimmedField(fields.name),
    category: fields.category,
    size: createNumberField(fields.size, language),
    unit: fields.unit,
    quantity: createNumberField(fields.quantity, language),
    kcalPer100: createNumberField(fields.kcalPer100, language),
    kcalPerPiece: createNumberField(fields.kcalPerPiece, language),
    waterLitresPerUnit: isWaterByPiece(values)
      ? createNumberField(positiveAmountSchema, language)
      : createNumberField(fields.waterLitresPerUnit, language),
    bestBefore: v.pipe(
      v.string(),
      v.check(
        (text) => (isDateOptional && text.trim() === '') || parseBestBefore(text, context) !== null,
      ),
      v.transform((text) => parseBestBefore(text, context)),
    ),
    boxId: fields.boxId,
    weightGrams: createNumberField(fields.weightGrams, language),
    barcode: v.pipe(
      v.string(),
      v.transform((text) => text.trim() || null),
      fields.barcode,
    ),
    note: fields.note,
  });
}

/** Reads an unfinished form for the live total. An unreadable number counts as absent. */
export function parseDraftStock(values: ItemFormValues, context: ItemFormContext): Stock {
  const language = getLocaleLanguage(context.locale);
  return {
    category: values.category,
    unit: values.unit,
    quantity: parseNumberInput(values.quantity, language) ?? 0,
    size: parseNumberInput(values.size, language) ?? 0,
    kcalPer100: parseNumberInput(values.kcalPer100, language),
    kcalPerPiece: parseNumberInput(values.kcalPerPiece, language),
    waterLitresPerUnit: parseNumberInput(values.waterLitresPerUnit, language),
    bestBefore: parseBestBefore(values.bestBefore, context),
  };
}
