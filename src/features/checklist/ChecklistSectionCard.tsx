import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openChecklistEntry } from '@/components/navigation';
import { RowGroup } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { calculateCompletion } from '@/domain/checklist';
import type { ChecklistEntry, ChecklistSection } from '@/domain/schemas';
import type { Supply } from '@/domain/supply';
import { useSetting } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import { AutomaticEntryRow } from './AutomaticEntryRow';
import { ManualEntryRow } from './ManualEntryRow';

interface ChecklistSectionCardProps {
  section: ChecklistSection;
  /** The entries to list, hidden ones included while "Show hidden" is on. */
  entries: readonly ChecklistEntry[];
  supply: Supply;
}

const SECTION_ICONS: Record<ChecklistSection, { icon: IconName; color: ColorName }> = {
  food: { icon: 'restaurant', color: 'food' },
  water: { icon: 'water', color: 'water' },
  firstAid: { icon: 'medkit', color: 'error' },
  hygiene: { icon: 'sparkles', color: 'primary' },
  documents: { icon: 'document-text', color: 'other' },
  lighting: { icon: 'flashlight', color: 'warning' },
  radio: { icon: 'radio', color: 'primary' },
  grabBag: { icon: 'bag-handle', color: 'food' },
  tools: { icon: 'construct', color: 'other' },
};

export function ChecklistSectionCard({
  section,
  entries,
  supply,
}: ChecklistSectionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const completion = calculateCompletion(entries, supply, useSetting('targetDays'));
  const title = t(`checklist.section.${section}`);
  const isAutomatic = section === 'food' || section === 'water';
  if (isAutomatic && entries.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader
        {...SECTION_ICONS[section]}
        title={title}
        detail={t('checklist.doneOfVisible', { ...completion })}
      />
      <RowGroup>
        {entries.map((entry) =>
          entry.auto === 'none' ? (
            <ManualEntryRow key={entry.id} entry={entry} />
          ) : (
            <AutomaticEntryRow key={entry.id} entry={entry} resource={entry.auto} supply={supply} />
          ),
        )}
        {!isAutomatic && (
          <ListRow
            aria-label={t('checklist.addTo', { section: title })}
            title={t('checklist.add')}
            titleVariant="bodyStrong"
            titleColor="primary"
            leading={<Icon name="add" color="primary" size={26} />}
            trailing={null}
            onPress={() => openChecklistEntry({ section })}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
