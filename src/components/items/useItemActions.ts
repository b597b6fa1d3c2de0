import { useTranslation } from 'react-i18next';

import type { Item } from '@/domain/schemas';
import { useServices, useStores } from '@/stores/AppProvider';

interface ItemActions {
  consumeOne(item: Item): Promise<void>;
  deleteItem(item: Item): Promise<void>;
}

/** Returns the row actions, each of which offers an undo. */
export function useItemActions(): ItemActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const stores = useStores();
  const { consumeCooldown } = stores;
  const inventory = stores.inventory.getState();
  const { showMessage } = stores.feedback.getState();

  return {
    async consumeOne({ id }) {
      if (consumeCooldown.isActive()) {
        consumeCooldown.restart();
        return;
      }
      haptics.playTap();
      const item = await inventory.changeQuantity(id, -1);
      if (!item) return;
      if (item.quantity === 0) consumeCooldown.restart();
      showMessage({
        text: t('item.remaining', { name: item.name, count: item.quantity }),
        undo: () => inventory.changeQuantity(id, 1),
      });
    },

    async deleteItem({ id }) {
      const item = await inventory.deleteItem(id);
      if (!item) return;
      showMessage({
        text: t('item.deleted', { name: item.name }),
        undo: () => inventory.restoreItem(item),
      });
    },
  };
}
