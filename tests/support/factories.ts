import { createDefaultSettings } from '@/domain/defaults';
import type { Box, ChecklistEntry, HouseholdData, Item, Member, Settings } from '@/domain/schemas';

export const TODAY = '2027-01-11';
const TIMESTAMP = '2026-11-02T09:30:00.000Z';

let idCount = 0;

export function createId() {
  idCount += 1;
  return `id-${String(idCount).padStart(6, '0')}`;
}

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    id: createId(),
    name: 'Adult',
    type: 'adult',
    dailyKcal: 2000,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createBox(overrides: Partial<Box> = {}): Box {
  return {
    id: createId(),
    name: 'Crate',
    location: 'Cellar',
    note: '',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default 4,000 kcal of rice: one day for two adults. */
export function createItem(overrides: Partial<Item> = {}): Item {
  return {
    id: createId(),
    name: 'Rice',
    category: 'food',
    quantity: 1,
    size: 1000,
    unit: 'g',
    kcalPer100: 400,
    kcalPerPiece: null,
    waterLitresPerUnit: null,
    weightGrams: null,
    bestBefore: '2029-12-31',
    boxId: null,
    barcode: null,
    note: '',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default one bottle of 2 l. */
export function createWater(overrides: Partial<Item> = {}): Item {
  return createItem({
    name: 'Water',
    category: 'water',
    size: 2,
    unit: 'l',
    kcalPer100: null,
    ...overrides,
  });
}

export function createCustomEntry(overrides: Partial<ChecklistEntry> = {}): ChecklistEntry {
  return {
    id: createId(),
    section: 'tools',
    labelKey: 'Rope',
    custom: true,
    done: false,
    hidden: false,
    auto: 'none',
    ...overrides,
  };
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings('en'), onboarded: true, ...overrides };
}

/** By default two adults without supplies, after first run. */
export function createHousehold(overrides: Partial<HouseholdData> = {}): HouseholdData {
  const members = [createMember({ name: 'Adult 1' }), createMember({ name: 'Adult 2' })];
  return { members, boxes: [], items: [], checklist: [], settings: createSettings(), ...overrides };
}
