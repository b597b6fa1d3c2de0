import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { CATEGORY_ICONS } from '@/components/items/categoryIcons';
import { SwipeableItemRow } from '@/components/items/SwipeableItemRow';
import { LIST_END_PADDING } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EMPTY_ITEM_FILTER, filterItems, type ItemFilter } from '@/domain/itemFilter';
import { findById } from '@/domain/records';
import type { Item } from '@/domain/schemas';
import { useStores } from '@/stores/AppProvider';
import { useBoxes, useItems, useWarningWindow } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';

import { buildListEntries, isItemEntry, type HeaderEntry, type ListEntry } from './listEntries';

export function SupplyList({ filter }: { filter: ItemFilter }): ReactElement {
  const { t } = useTranslation();
  const items = useItems();
  const boxes = useBoxes();
  const warningWindow = useWarningWindow();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const entries = useMemo(
    () => buildListEntries(filterItems(items, boxes, filter, warningWindow), warningWindow.today),
    [items, boxes, filter, warningWindow],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  /** A search answers "where is it?", so its rows also name the box's location. */
  function getBoxLabel(item: Item): string | undefined {
    const box = findById(boxes, item.boxId);
    if (filter.query.trim() === '') return box?.name;
    if (!box) return t('boxes.unassigned');
    return box.location === '' ? box.name : `${box.name} · ${box.location}`;
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<ListEntry>): ReactElement {
    if (!isItemEntry(entry)) return <CategoryHeader entry={entry} isFirst={index === 0} />;
    return (
      <SwipeableItemRow
        item={entry}
        warningWindow={warningWindow}
        boxLabel={getBoxLabel(entry)}
        isFirst={!isItemEntry(entries[index - 1])}
        isLast={!isItemEntry(entries[index + 1])}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      ListHeaderComponent={entries.length > 0 ? <FilterNotice flag={filter.flag} /> : null}
      ListEmptyComponent={<NoResults filter={filter} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function getEntryKey(entry: ListEntry): string {
  return isItemEntry(entry) ? `item:${entry.id}` : entry.headerCategory;
}

function getEntryType(entry: ListEntry): string {
  return isItemEntry(entry) ? 'item' : 'header';
}

function CategoryHeader({
  entry,
  isFirst,
}: {
  entry: HeaderEntry;
  isFirst: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { headerCategory: category, total } = entry;
  return (
    <View style={[styles.header, !isFirst && styles.laterHeader]}>
      <SectionHeader
        icon={CATEGORY_ICONS[category]}
        color={category}
        title={t(`category.${category}`)}
        detail={
          category === 'other' ? t('item.count', { count: total }) : formatAmount(category, total)
        }
      />
    </View>
  );
}

function FilterNotice({ flag }: Pick<ItemFilter, 'flag'>): ReactElement | null {
  const { t } = useTranslation();
  if (flag === null || flag === 'expiring') return null;
  return (
    <View style={styles.notice}>
      <Notice icon="information-circle" color="primary" text={t(`supplies.notice.${flag}`)} />
    </View>
  );
}

function NoResults({ filter }: { filter: ItemFilter }): ReactElement {
  const { t } = useTranslation();
  const { itemFilter } = useStores();
  const isFlagOnly = filter.query.trim() === '' && filter.boxId === undefined;
  const reason = isFlagOnly && filter.flag !== null ? filter.flag : 'search';
  return (
    <EmptyState
      icon={reason === 'search' ? 'search' : 'checkmark-circle'}
      title={t(`supplies.noResults.${reason}.title`)}
      body={t(`supplies.noResults.${reason}.body`)}
    >
      <Button
        variant="secondary"
        label={t('supplies.showAll')}
        onPress={() => itemFilter.setState(EMPTY_ITEM_FILTER)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_END_PADDING },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  laterHeader: { paddingTop: 20 },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
