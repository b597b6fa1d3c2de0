interface Identified {
  id: string;
}

export function findById<Entity extends Identified>(
  records: readonly Entity[],
  id: string | null | undefined,
): Entity | undefined {
  return records.find((record) => record.id === id);
}

/** Replaces the record with the same id in place, or appends `record`. */
export function upsertById<Entity extends Identified>(
  records: readonly Entity[],
  record: Entity,
): Entity[] {
  if (!findById(records, record.id)) return [...records, record];
  return records.map((candidate) => (candidate.id === record.id ? record : candidate));
}

export function removeById<Entity extends Identified>(
  records: readonly Entity[],
  id: string,
): Entity[] {
  return records.filter((record) => record.id !== id);
}
