import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { findByRouteId, type ItemEditorParams } from '@/components/navigation';
import { createEmptyFormValues, formatItemValues } from '@/domain/itemForm';
import { CATEGORIES } from '@/domain/schemas';
import { useServices, useStores } from '@/stores/AppProvider';
import { useLocale } from '@/stores/selectors';

import type { Draft } from './draft';
import { ItemEditor } from './ItemEditor';

export function ItemEditorScreen(): ReactElement {
  const params = useLocalSearchParams<Partial<Record<keyof ItemEditorParams, string>>>();
  const { createId } = useServices();
  const { inventory } = useStores();
  const locale = useLocale();

  function createInitialDraft(): Draft | null {
    const { items, boxes } = inventory.getState();
    if (params.itemId !== undefined) {
      const storedItem = findByRouteId(items, params.itemId);
      if (!storedItem) return null;
      return { itemId: storedItem.id, storedItem, values: formatItemValues(storedItem, locale) };
    }
    const category = CATEGORIES.find((candidate) => candidate === params.category) ?? 'food';
    return {
      itemId: createId(),
      values: createEmptyFormValues(category, findByRouteId(boxes, params.boxId)?.id ?? null),
      focusedField: 'name',
      startsWithScanner: params.mode === 'scan',
    };
  }

  const [draft, setDraft] = useState(createInitialDraft);
  if (!draft) return <NotFoundScreen />;
  return (
    <ItemEditor
      key={draft.itemId}
      draft={draft}
      onStartDraft={(newDraft) => setDraft({ ...newDraft, itemId: createId() })}
    />
  );
}
