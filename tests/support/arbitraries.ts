import * as fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import { BUILT_IN_ENTRIES } from '@/domain/checklist';
import {
  CATEGORIES,
  CHECKLIST_SECTIONS,
  LANGUAGES,
  LIMITS,
  MEMBER_TYPES,
  UNITS,
} from '@/domain/schemas';

import {
  createBox,
  createCustomEntry,
  createItem,
  createMember,
  createSettings,
  TODAY,
} from './factories';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };

function createTextArbitrary(minLength: number, maxLength: number) {
  const unit = fc.constantFrom(...'aZ9 äß€"\'\\;,=<>%?$\n\r\t🥫💧\u2028');
  return fc.string({ unit, minLength, maxLength });
}

const amount = fc.integer({ min: 1, max: 900_000 }).map((value) => value / 1000);
const date = fc.integer({ min: -30, max: 420 }).map((offset) => addCalendarDays(TODAY, offset));

export const itemArbitrary = fc
  .record({
    name: createTextArbitrary(1, LIMITS.itemNameLength),
    category: fc.constantFrom(...CATEGORIES),
    quantity: fc.integer({ min: 0, max: 40 }),
    size: amount,
    unit: fc.constantFrom(...UNITS),
    kcalPer100: fc.option(amount),
    kcalPerPiece: fc.option(amount),
    waterLitresPerUnit: fc.option(amount),
    weightGrams: fc.option(fc.double({ min: 0.001, max: LIMITS.amount, noNaN: true })),
    bestBefore: fc.option(date),
    barcode: fc.option(fc.stringMatching(/^\d{8,14}$/)),
    note: createTextArbitrary(0, LIMITS.noteLength),
  })
  .map(createItem);

export const memberArbitrary = fc
  .record({
    name: createTextArbitrary(1, LIMITS.memberNameLength),
    type: fc.constantFrom(...MEMBER_TYPES),
    dailyKcal: fc.integer(LIMITS.dailyKcal),
  })
  .map(createMember);

const boxArbitrary = fc
  .record({
    name: createTextArbitrary(1, LIMITS.boxNameLength),
    location: createTextArbitrary(0, LIMITS.locationLength),
    note: createTextArbitrary(0, LIMITS.noteLength),
  })
  .map(createBox);

const entryState = { done: fc.boolean(), hidden: fc.boolean() };
const builtInEntries = fc.tuple(
  ...BUILT_IN_ENTRIES.map((entry) =>
    fc.record(entryState).map((state) => ({ ...entry, ...state })),
  ),
);
const customEntry = fc
  .record({
    ...entryState,
    section: fc.constantFrom(...CHECKLIST_SECTIONS),
    labelKey: createTextArbitrary(1, LIMITS.checklistLabelLength),
  })
  .map(createCustomEntry);

const settingsArbitrary = fc
  .record({
    targetDays: fc.integer(LIMITS.targetDays),
    warnDays: fc.integer(LIMITS.warnDays),
    notifyEnabled: fc.boolean(),
    notifyTime: fc.constantFrom('00:00', '09:00', '23:59'),
    language: fc.constantFrom(...LANGUAGES),
  })
  .map(createSettings);

export const householdArbitrary = fc
  .record({
    members: fc.array(memberArbitrary),
    boxes: fc.array(boxArbitrary),
    items: fc.array(itemArbitrary),
    checklist: fc.tuple(builtInEntries, fc.array(customEntry)).map((groups) => groups.flat()),
    settings: settingsArbitrary,
  })
  .map((data) => ({
    ...data,
    items: data.items.map((item, index) => ({ ...item, boxId: data.boxes[index]?.id ?? null })),
  }));
