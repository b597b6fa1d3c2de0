import * as v from 'valibot';

import { BUILT_IN_ENTRIES } from './checklist';
import {
  boxSchema,
  checklistEntrySchema,
  itemSchema,
  memberSchema,
  settingsSchema,
  timestampSchema,
  type HouseholdData,
} from './schemas';

const BACKUP_FORMAT = 'supply-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 32;

const envelopeSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  members: v.array(memberSchema),
  boxes: v.array(boxSchema),
  items: v.array(itemSchema),
  checklist: v.array(checklistEntrySchema),
  settings: settingsSchema,
});

export type Backup = v.InferOutput<typeof backupSchema>;

const COLLECTIONS = ['members', 'boxes', 'items', 'checklist'] as const;
type Collection = (typeof COLLECTIONS)[number];

export type InvalidBackupCause =
  | { kind: 'tooLarge' | 'notJson' | 'otherFormat' | 'newerVersion' }
  /** A value outside the collections, such as `settings.targetDays`. */
  | { kind: 'invalidValue'; field: string }
  | {
      kind: 'invalidRecord' | 'duplicateId' | 'unknownBox';
      collection: Collection;
      index: number;
      field: string;
    };

export class InvalidBackupError extends Error {
  constructor(override readonly cause: InvalidBackupCause) {
    super(`Invalid backup: ${JSON.stringify(cause)}`);
  }
}

export function serializeBackup(data: HouseholdData, now: Date): string {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt: now.toISOString() };
  return JSON.stringify({ ...header, ...data }, null, 1);
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new InvalidBackupError({ kind: 'tooLarge' });
  }
}

/** Validates the whole file and returns it without unknown keys. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (!v.is(envelopeSchema, json)) throw new InvalidBackupError({ kind: 'otherFormat' });
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new InvalidBackupError({ kind: 'newerVersion' });
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw new InvalidBackupError(getIssueCause(result.issues[0]));

  const backup = result.output;
  for (const collection of COLLECTIONS) assertUniqueIds(backup, collection);
  assertCustomEntries(backup);
  assertBoxReferences(backup);
  return backup;
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new InvalidBackupError({ kind: 'notJson' });
  }
}

function getIssueCause(issue: v.BaseIssue<unknown>): InvalidBackupCause {
  const path = v.getDotPath(issue) ?? '';
  const [rootKey, index, field = 'id'] = path.split('.');
  const collection = COLLECTIONS.find((name) => name === rootKey);
  if (collection === undefined || index === undefined) return { kind: 'invalidValue', field: path };
  return { kind: 'invalidRecord', collection, index: Number(index), field };
}

function assertUniqueIds(backup: Backup, collection: Collection): void {
  const ids = new Set<string>();
  backup[collection].forEach(({ id }, index) => {
    if (ids.has(id)) {
      throw new InvalidBackupError({ kind: 'duplicateId', collection, index, field: 'id' });
    }
    ids.add(id);
  });
}

/** A custom entry can neither take a built-in id nor be rated automatically. */
function assertCustomEntries({ checklist }: Backup): void {
  const collection = 'checklist';
  checklist.forEach((entry, index) => {
    if (!entry.custom) return;
    if (BUILT_IN_ENTRIES.some(({ id }) => id === entry.id)) {
      throw new InvalidBackupError({ kind: 'duplicateId', collection, index, field: 'id' });
    }
    if (entry.auto !== 'none') {
      throw new InvalidBackupError({ kind: 'invalidRecord', collection, index, field: 'auto' });
    }
  });
}

function assertBoxReferences({ boxes, items }: Backup): void {
  const boxIds = new Set(boxes.map((box) => box.id));
  const index = items.findIndex(({ boxId }) => boxId !== null && !boxIds.has(boxId));
  if (index !== -1) {
    throw new InvalidBackupError({
      kind: 'unknownBox',
      collection: 'items',
      index,
      field: 'boxId',
    });
  }
}
