import type { TFunction } from 'i18next';

import type { Choice } from '@/components/form/ChoiceList';
import type { Box } from '@/domain/schemas';

export function createBoxChoices(boxes: readonly Box[], t: TFunction): Choice<string | null>[] {
  return [
    ...boxes.map((box) => ({ value: box.id, label: box.name, detail: box.location })),
    { value: null, label: t('boxes.unassigned') },
  ];
}
