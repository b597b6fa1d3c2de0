import { router } from 'expo-router';

import type { Category, ChecklistSection } from '@/domain/schemas';

export interface ItemEditorParams {
  /** Absent for a new item. */
  itemId?: string;
  category?: Category;
  boxId?: string;
  mode?: 'scan';
}

/** A restored id can be any text, and the router would decode a `%` in a parameter twice. */
function toRouteId(id: string | undefined): string | undefined {
  return id?.replaceAll('~', '~7E').replaceAll('%', '~25');
}

export function findByRouteId<Entity extends { id: string }>(
  records: readonly Entity[],
  routeId: string | undefined,
): Entity | undefined {
  return records.find((record) => toRouteId(record.id) === routeId);
}

/** Falls back to the first screen when a link opened the current one with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openItemEditor({ itemId, boxId, ...otherParams }: ItemEditorParams = {}): void {
  const params = { ...otherParams, itemId: toRouteId(itemId), boxId: toRouteId(boxId) };
  router.navigate({ pathname: '/item-editor', params });
}

/** Without `boxId`, opens the unassigned items. */
export function openBox(boxId: string | undefined): void {
  router.navigate({ pathname: '/box', params: { boxId: toRouteId(boxId) } });
}

/** Without `boxId`, adds a box. */
export function openBoxEditor(boxId?: string): void {
  router.navigate({ pathname: '/box-editor', params: { boxId: toRouteId(boxId) } });
}

export function openHousehold(): void {
  router.navigate('/household');
}

export function openMemberEditor(memberId: string): void {
  router.navigate({ pathname: '/member-editor', params: { memberId: toRouteId(memberId) } });
}

/** Edits the custom entry `entryId`, or adds one to `section`. */
export function openChecklistEntry({
  entryId,
  section,
}: {
  entryId?: string;
  section?: ChecklistSection;
}): void {
  router.navigate({
    pathname: '/checklist-entry',
    params: { entryId: toRouteId(entryId), section },
  });
}
