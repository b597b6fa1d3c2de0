import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIST_END_PADDING, Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { openBoxEditor } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { groupItemsByBox, summarizeBox } from '@/domain/boxSummary';
import { useBoxes, useItems, useMembers, useWarningWindow } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';

import { BoxCard, type BoxCardProps } from './BoxCard';

function useBoxCards(): BoxCardProps[] {
  const boxes = useBoxes();
  const items = useItems();
  const members = useMembers();
  const warningWindow = useWarningWindow();
  return useMemo(() => {
    const itemsByBoxId = groupItemsByBox(items);
    const listedBoxes = itemsByBoxId.has(null) ? [...boxes, null] : boxes;
    return listedBoxes.map((box) => ({
      box,
      summary: summarizeBox(itemsByBoxId.get(box?.id ?? null) ?? [], members, warningWindow),
    }));
  }, [boxes, items, members, warningWindow]);
}

export function BoxesScreen(): ReactElement {
  const { t } = useTranslation();
  const cards = useBoxCards();
  const hasBoxes = useBoxes().length > 0;

  const addChip = hasBoxes && <Chip icon="add" label={t('boxes.new')} onPress={openBoxEditor} />;
  const emptyState = (
    <EmptyState icon="cube" title={t('boxes.emptyTitle')} body={t('boxes.emptyBody')}>
      <Button icon="add" label={t('boxes.new')} onPress={openBoxEditor} />
    </EmptyState>
  );
  return (
    <Screen isTab header={<TabHeader title={t('tabs.boxes')} trailing={addChip} />}>
      <FlashList
        data={cards}
        keyExtractor={({ box }) => (box ? `box:${box.id}` : 'unassigned')}
        renderItem={({ item: card }) => (
          <View style={styles.card}>
            <BoxCard {...card} />
          </View>
        )}
        ListHeaderComponent={hasBoxes ? null : emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END_PADDING },
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
