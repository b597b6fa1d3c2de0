import { router } from 'expo-router';
import { useCallback } from 'react';

import { EMPTY_ITEM_FILTER, type ItemFlag } from '@/domain/itemFilter';
import { useStores } from '@/stores/AppProvider';

/** Returns a function that opens the Supplies tab with `flag` as its only filter. */
export function useShowSupplies(): (flag: ItemFlag) => void {
  const { itemFilter } = useStores();
  return useCallback(
    (flag) => {
      itemFilter.setState({ ...EMPTY_ITEM_FILTER, flag });
      if (router.canDismiss()) router.dismissTo('/supplies');
      else router.navigate('/supplies');
    },
    [itemFilter],
  );
}
