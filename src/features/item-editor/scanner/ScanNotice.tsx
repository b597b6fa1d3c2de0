import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { findItemByBarcode } from '@/domain/barcode';
import { removeById } from '@/domain/records';
import { useItems } from '@/stores/selectors';

import type { ItemForm } from '../useItemForm';

interface ScanNoticeProps {
  itemForm: ItemForm;
  itemId: string;
}

/** Shows the scanned barcode with the lookup's outcome, and offers a stored item with that code. */
export function ScanNotice({ itemForm, itemId }: ScanNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { scan } = itemForm;
  const items = useItems();
  const knownItem = useMemo(
    () => scan && findItemByBarcode(removeById(items, itemId), scan.barcode),
    [items, itemId, scan],
  );
  if (!scan) return null;
  return (
    <>
      <Notice
        icon="barcode-outline"
        color="primary"
        title={scan.barcode}
        text={scan.product ? t('app.productDataCredit') : t('scanner.noProductData')}
      />
      {knownItem && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('scanner.copyFrom', { name: knownItem.name })}
          onPress={() => itemForm.fillFromProduct(knownItem)}
        />
      )}
    </>
  );
}
