import * as v from 'valibot';

import { isValidIsoDate } from './calendarDate';

interface NumberRange {
  min: number;
  max: number;
}

/** The data model's limits. Lengths count Unicode code points, as SQLite does. */
export const LIMITS = {
  memberNameLength: 40,
  boxNameLength: 40,
  locationLength: 80,
  itemNameLength: 80,
  barcodeLength: 80,
  checklistLabelLength: 80,
  noteLength: 2000,
  /** Upper bound of size, kcal, litres and weight. */
  amount: 10_000_000,
  dailyKcal: { min: 500, max: 5000 },
  quantity: { min: 0, max: 9999 },
  targetDays: { min: 1, max: 60 },
  warnDays: { min: 1, max: 180 },
} as const;

export const LANGUAGES = ['en', 'de'] as const;
export const MEMBER_TYPES = ['adult', 'child'] as const;
export const CATEGORIES = ['food', 'water', 'other'] as const;
export const UNITS = ['g', 'ml', 'l', 'piece'] as const;
export const CHECKLIST_SECTIONS = [
  'food',
  'water',
  'firstAid',
  'hygiene',
  'documents',
  'lighting',
  'radio',
  'grabBag',
  'tools',
] as const;

function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    v.maxCodePoints(maxLength),
    // SQLite truncates text at a NUL character.
    v.excludes('\0'),
  );
}

function createIntegerSchema({ min, max }: NumberRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const idSchema = createTextSchema(1, Infinity);
const noteSchema = createTextSchema(0, LIMITS.noteLength);
const isoDateSchema = v.pipe(v.string(), v.check(isValidIsoDate));
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const amountSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(LIMITS.amount));
export const positiveAmountSchema = v.pipe(amountSchema, v.gtValue(0));

export const memberSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, LIMITS.memberNameLength),
  type: v.picklist(MEMBER_TYPES),
  dailyKcal: createIntegerSchema(LIMITS.dailyKcal),
  createdAt: timestampSchema,
});

export const boxSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, LIMITS.boxNameLength),
  location: createTextSchema(0, LIMITS.locationLength),
  note: noteSchema,
  createdAt: timestampSchema,
});

export const itemSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, LIMITS.itemNameLength),
  category: v.picklist(CATEGORIES),
  quantity: createIntegerSchema(LIMITS.quantity),
  size: positiveAmountSchema,
  unit: v.picklist(UNITS),
  kcalPer100: v.nullable(amountSchema),
  kcalPerPiece: v.nullable(amountSchema),
  waterLitresPerUnit: v.nullable(amountSchema),
  weightGrams: v.nullable(amountSchema),
  bestBefore: v.nullable(isoDateSchema),
  boxId: v.nullable(idSchema),
  barcode: v.nullable(createTextSchema(0, LIMITS.barcodeLength)),
  note: noteSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const checklistEntrySchema = v.object({
  id: idSchema,
  section: v.picklist(CHECKLIST_SECTIONS),
  /** A built-in entry's translation key, or a custom entry's literal text. */
  labelKey: createTextSchema(1, LIMITS.checklistLabelLength),
  custom: v.boolean(),
  done: v.boolean(),
  hidden: v.boolean(),
  auto: v.picklist(['none', 'food', 'water']),
});

export const settingsSchema = v.object({
  targetDays: createIntegerSchema(LIMITS.targetDays),
  warnDays: createIntegerSchema(LIMITS.warnDays),
  notifyEnabled: v.boolean(),
  notifyTime: v.pipe(v.string(), v.isoTime()),
  language: v.picklist(LANGUAGES),
  lastNotifiedDate: v.nullable(isoDateSchema),
  onboarded: v.boolean(),
});

export type Member = v.InferOutput<typeof memberSchema>;
export type Box = v.InferOutput<typeof boxSchema>;
export type Item = v.InferOutput<typeof itemSchema>;
export type ChecklistEntry = v.InferOutput<typeof checklistEntrySchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export type Language = Settings['language'];
export type MemberType = Member['type'];
export type Category = Item['category'];
export type Unit = Item['unit'];
export type ChecklistSection = ChecklistEntry['section'];

/** The fields that a user edits, without ids and timestamps. */
export type MemberFields = Omit<Member, 'id' | 'createdAt'>;
export type BoxFields = Omit<Box, 'id' | 'createdAt'>;
export type ItemFields = Omit<Item, 'id' | 'createdAt' | 'updatedAt'>;

export interface HouseholdData {
  members: Member[];
  boxes: Box[];
  items: Item[];
  checklist: ChecklistEntry[];
  settings: Settings;
}
