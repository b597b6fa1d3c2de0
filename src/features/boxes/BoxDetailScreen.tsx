import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SwipeableItemRow } from '@/components/items/SwipeableItemRow';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { LIST_END_PADDING, Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/ScreenHeader';
import { findByRouteId, openBoxEditor } from '@/components/navigation';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { useBoxes, useItems, useWarningWindow } from '@/stores/selectors';

import { BoxDetailHeader } from './BoxDetailHeader';

/** Without a `boxId` parameter, shows the unassigned items. */
export function BoxDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { boxId } = useLocalSearchParams<{ boxId?: string }>();
  const box = findByRouteId(useBoxes(), boxId);
  const allItems = useItems();
  const items = useMemo(
    () => allItems.filter((item) => item.boxId === (box?.id ?? null)),
    [allItems, box],
  );
  const warningWindow = useWarningWindow();
  if (boxId !== undefined && !box) return <NotFoundScreen />;

  const editButton = box && (
    <RoundButton
      icon="create-outline"
      label={t('boxes.editTitle')}
      onPress={() => openBoxEditor(box.id)}
    />
  );
  const emptyKey = box ? 'emptyBox' : 'emptyUnassigned';
  return (
    <Screen header={<StackHeader trailing={editButton} />}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <SwipeableItemRow
            item={item}
            warningWindow={warningWindow}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
        ListHeaderComponent={<BoxDetailHeader box={box} items={items} />}
        ListEmptyComponent={
          <EmptyState
            icon="cube-outline"
            title={t(`boxes.${emptyKey}.title`)}
            body={t(`boxes.${emptyKey}.body`)}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: LIST_END_PADDING } });
