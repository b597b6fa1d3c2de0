import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Item } from '@/domain/schemas';
import { useServices, useStores } from '@/stores/AppProvider';

interface ItemActions {
  consumeOne(item: Item, tapY: number): Promise<void>;
  deleteItem(item: Item): Promise<void>;
}

/** Returns the row actions, each of which offers an undo. */
export function useItemActions(): ItemActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const stores = useStores();
  const { rowShiftCooldown } = stores;
  const inventory = stores.inventory.getState();
  const { showMessage } = stores.feedback.getState();

  return {
    async consumeOne({ id }, tapY) {
      if (rowShiftCooldown.absorbTap()) return;
      // The search keyboard would cover Undo.
      Keyboard.dismiss();
      haptics.playTap();
      const item = await inventory.changeQuantity(id, -1);
      if (!item) return;
      const isUsedUp = item.quantity === 0;
      if (isUsedUp) rowShiftCooldown.start();
      showMessage({
        text: t(isUsedUp ? 'item.nowUsedUp' : 'item.remaining', {
          name: item.name,
          count: item.quantity,
        }),
        tapY,
        undo: () => inventory.changeQuantity(id, 1),
      });
    },

    async deleteItem({ id }) {
      Keyboard.dismiss();
      const item = await inventory.deleteItem(id);
      if (!item) return;
      showMessage({
        text: t('item.deleted', { name: item.name }),
        undo: () => inventory.restoreItem(item),
      });
    },
  };
}
