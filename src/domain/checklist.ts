import { CHECKLIST_SECTIONS, type ChecklistEntry, type ChecklistSection } from './schemas';
import { getResourceDays, getResourceTotal, type Resource, type Supply } from './supply';

/** Built-in entry ids are stored in databases and backups, so they must never be renamed. */
const BUILT_IN_IDS = {
  food: ['food'],
  water: ['water'],
  firstAid: [
    'firstAidKit',
    'personalMedication',
    'painRelief',
    'disinfectant',
    'stomachRemedy',
    'thermometer',
  ],
  hygiene: ['soap', 'toiletPaper', 'sanitaryProducts', 'wetWipes', 'binBags', 'washingWater'],
  documents: ['identityPapers', 'certificates', 'financialPapers', 'medicalRecords', 'remoteCopy'],
  lighting: ['torch', 'batteries', 'candles'],
  radio: ['radio', 'powerBank', 'warningApp', 'phoneNumbers'],
  grabBag: ['clothes', 'blanket', 'provisions', 'toiletries', 'documentFolder', 'cash'],
  tools: ['stove', 'tinOpener', 'canister', 'extinguisher', 'smokeAlarm', 'gloves'],
} as const satisfies Record<ChecklistSection, readonly string[]>;

export type ManualEntryId = (typeof BUILT_IN_IDS)[Exclude<ChecklistSection, Resource>][number];
export type ResourceStatus = 'met' | 'partial' | 'missing';

interface ChecklistCompletion {
  doneCount: number;
  visibleCount: number;
  /** 0 to 100. */
  percent: number;
}

export const BUILT_IN_ENTRIES: readonly ChecklistEntry[] = CHECKLIST_SECTIONS.flatMap((section) =>
  BUILT_IN_IDS[section].map((id) => ({
    id,
    section,
    labelKey: id,
    custom: false,
    done: false,
    hidden: false,
    auto: section === 'food' || section === 'water' ? section : 'none',
  })),
);

/** Returns every built-in entry with its stored state or its defaults, then the custom entries. */
export function completeChecklist(storedEntries: readonly ChecklistEntry[]): ChecklistEntry[] {
  const builtInEntries = BUILT_IN_ENTRIES.map((entry) => {
    const stored = storedEntries.find(({ id }) => id === entry.id);
    return stored ? { ...entry, done: stored.done, hidden: stored.hidden } : entry;
  });
  return [...builtInEntries, ...storedEntries.filter((entry) => entry.custom)];
}

export function rateResource(
  supply: Supply,
  resource: Resource,
  targetDays: number,
): ResourceStatus {
  const days = getResourceDays(supply, resource);
  if (days === null || getResourceTotal(supply, resource) === 0) return 'missing';
  return days >= targetDays ? 'met' : 'partial';
}

export function calculateCompletion(
  entries: readonly ChecklistEntry[],
  supply: Supply,
  targetDays: number,
): ChecklistCompletion {
  const visibleEntries = entries.filter((entry) => !entry.hidden);
  const visibleCount = visibleEntries.length;
  const doneCount = visibleEntries.filter((entry) =>
    entry.auto === 'none' ? entry.done : rateResource(supply, entry.auto, targetDays) === 'met',
  ).length;
  // Floored, so that 100 means that every entry is done.
  const percent = visibleCount === 0 ? 0 : Math.floor((100 * doneCount) / visibleCount);
  return { doneCount, visibleCount, percent };
}
