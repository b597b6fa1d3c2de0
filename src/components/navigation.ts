import { router } from 'expo-router';

/** Falls back to the first screen when a link opened the current one with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

// Ids travel as query parameters, because a restored id can be any text.

export function openItemEditor(params: ItemEditorParams = {}): void {
  router.navigate({ pathname: '/item-editor', params });
}

export type ItemEditorParams = {
  /** Absent for a new item. */
  itemId?: string;
  category?: string;
  boxId?: string;
  mode?: 'scan';
};

export function openHousehold(): void {
  router.navigate('/household');
}
