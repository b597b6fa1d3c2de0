import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSupplies } from '@/components/hooks/useShowSupplies';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

interface ItemNotesProps {
  expiredCount: number;
  missingKcalCount: number;
}

/** Names the items that the figure leaves out, and links to them. */
export function ItemNotes({ expiredCount, missingKcalCount }: ItemNotesProps): ReactElement | null {
  const { t } = useTranslation();
  const showSupplies = useShowSupplies();
  if (expiredCount === 0 && missingKcalCount === 0) return null;
  return (
    <RowGroup>
      {expiredCount > 0 && (
        <ListRow
          icon="alert-circle"
          iconColor="error"
          title={t('overview.expiredNote', { count: expiredCount })}
          onPress={() => showSupplies('expired')}
        />
      )}
      {missingKcalCount > 0 && (
        <ListRow
          icon="warning"
          iconColor="warning"
          title={t('overview.missingKcalNote', { count: missingKcalCount })}
          onPress={() => showSupplies('missingKcal')}
        />
      )}
    </RowGroup>
  );
}
