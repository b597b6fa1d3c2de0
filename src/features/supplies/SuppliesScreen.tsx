import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen, ScrollScreen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { useStores } from '@/stores/AppProvider';

import { FilterBar } from './FilterBar';
import { FloatingActions } from './FloatingActions';
import { SupplyList } from './SupplyList';

export function SuppliesScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const filter = useStore(stores.itemFilter);
  const itemCount = useStore(stores.inventory, (state) => state.items.length);

  const countLabel = itemCount > 0 && (
    <AppText variant="secondary">{t('item.count', { count: itemCount })}</AppText>
  );
  const screenProps = {
    isTab: true,
    header: <TabHeader title={t('tabs.supplies')} trailing={countLabel} />,
    floatingActions: <FloatingActions boxId={filter.boxId ?? undefined} />,
  };

  if (itemCount === 0) {
    return (
      <ScrollScreen {...screenProps}>
        <EmptyState
          icon="file-tray-stacked"
          title={t('supplies.emptyTitle')}
          body={t('supplies.emptyBody')}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen {...screenProps}>
      <FilterBar filter={filter} />
      <SupplyList filter={filter} />
    </Screen>
  );
}
