import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { ManualEntryId } from '@/domain/checklist';
import type { ChecklistEntry } from '@/domain/schemas';
import { useServices, useStores } from '@/stores/AppProvider';

import { EntryRowFrame } from './EntryRowFrame';

export const ManualEntryRow = memo(function ManualEntryRow({
  entry,
}: {
  entry: ChecklistEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { updateEntry } = useStores().checklist.getState();
  const reportFailure = useFailureReporter();

  // A custom entry's text is the user's own and never goes through translation.
  const { label, hint }: { label: string; hint?: string } = entry.custom
    ? { label: entry.labelKey }
    : t(`checklistEntries.${entry.labelKey as ManualEntryId}`, { returnObjects: true });

  function toggleDone(): void {
    haptics.playTap();
    reportFailure(updateEntry(entry.id, { done: !entry.done }));
  }

  return (
    <EntryRowFrame entry={entry} label={label}>
      <ListRow
        role="checkbox"
        aria-checked={entry.done}
        title={label}
        titleColor={entry.hidden ? 'onSurfaceVariant' : 'onSurface'}
        subtitle={hint}
        leading={
          <Icon
            name={entry.done ? 'checkmark-circle' : 'ellipse-outline'}
            color={entry.done ? 'success' : 'outline'}
            size={26}
          />
        }
        trailing={null}
        onPress={toggleDone}
      />
    </EntryRowFrame>
  );
});
