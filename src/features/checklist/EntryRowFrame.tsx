import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { openChecklistEntry } from '@/components/navigation';
import { TextLink } from '@/components/ui/TextLink';
import type { ChecklistEntry } from '@/domain/schemas';
import { useStores } from '@/stores/AppProvider';
import { spacing } from '@/theme/metrics';
import { useIsTextEnlarged } from '@/theme/theme';

interface EntryRowFrameProps {
  entry: ChecklistEntry;
  label: string;
  children: ReactNode;
}

/** Puts an entry's actions beside its row: Hide or Unhide, and Edit for a custom entry. */
export function EntryRowFrame({ entry, label, children }: EntryRowFrameProps): ReactElement {
  const { t } = useTranslation();
  const { checklist, feedback, rowShiftCooldown } = useStores();
  const reportFailure = useFailureReporter();
  const isStacked = useIsTextEnlarged();
  const setHidden = (hidden: boolean): Promise<void> =>
    checklist.getState().updateEntry(entry.id, { hidden });

  async function hideEntry(): Promise<void> {
    if (rowShiftCooldown.absorbTap()) return;
    await setHidden(true);
    rowShiftCooldown.start();
    feedback
      .getState()
      .showMessage({ text: t('checklist.hiddenMessage', { label }), undo: () => setHidden(false) });
  }

  const visibilityKey = entry.hidden ? 'unhide' : 'hide';
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.content}>{children}</View>
      <View style={styles.actions}>
        {entry.custom && (
          <TextLink
            variant="secondary"
            color="onSurfaceVariant"
            label={t('checklist.edit')}
            accessibilityLabel={t('checklist.editEntry', { label })}
            onPress={() => openChecklistEntry({ entryId: entry.id })}
          />
        )}
        <TextLink
          variant={entry.hidden ? 'secondaryStrong' : 'secondary'}
          color={entry.hidden ? 'primary' : 'onSurfaceVariant'}
          label={t(`checklist.${visibilityKey}`)}
          accessibilityLabel={t(`checklist.${visibilityKey}Entry`, { label })}
          onPress={() => reportFailure(entry.hidden ? setHidden(false) : hideEntry())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, marginRight: -spacing.md },
  actions: { alignItems: 'flex-end', paddingRight: spacing.xs },
});
