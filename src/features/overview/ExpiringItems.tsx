import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/items/ItemRow';
import { RowGroup } from '@/components/ui/Card';
import { Overline } from '@/components/ui/SectionHeader';
import { countDaysBetween } from '@/domain/calendarDate';
import { findById } from '@/domain/records';
import type { Item } from '@/domain/schemas';
import { useBoxes, useWarningWindow } from '@/stores/selectors';

const MAX_ROW_COUNT = 3;

/** "Use these first". `items` are the expiring items, soonest first. */
export function ExpiringItems({ items }: { items: readonly Item[] }): ReactElement | null {
  const { t } = useTranslation();
  const boxes = useBoxes();
  const warningWindow = useWarningWindow();
  if (items.length === 0) return null;

  function formatDaysLeft({ bestBefore }: Item): string {
    const count = countDaysBetween(warningWindow.today, bestBefore ?? warningWindow.today);
    return count === 0 ? t('overview.today') : t('overview.daysLeft', { count });
  }

  return (
    <>
      <Overline>{t('overview.useFirst')}</Overline>
      <RowGroup>
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            warningWindow={warningWindow}
            boxLabel={findById(boxes, item.boxId)?.name}
            dateLabel={formatDaysLeft(item)}
          />
        ))}
      </RowGroup>
    </>
  );
}
