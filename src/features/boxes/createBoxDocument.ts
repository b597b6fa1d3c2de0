import type { TFunction } from 'i18next';

import { buildBoxSheetHtml, getPageSize } from '@/domain/boxSheet';
import type { IsoDate } from '@/domain/calendarDate';
import { createLocale } from '@/domain/locale';
import type { Box, Item, Language } from '@/domain/schemas';
import { createFormatter } from '@/i18n/formatter';
import type { PrintDocument } from '@/services/printer';

interface BoxDocumentInput {
  box: Pick<Box, 'name' | 'location'>;
  /** In display order, which is soonest first. */
  items: readonly Item[];
  today: IsoDate;
  language: Language;
  region: string | null;
  t: TFunction;
}

export function createBoxDocument({
  box,
  items,
  today,
  language,
  region,
  t,
}: BoxDocumentInput): PrintDocument {
  const { formatDate, formatNumber, formatSize } = createFormatter(
    t,
    createLocale(language, region),
  );
  const pageSize = getPageSize(region);
  const html = buildBoxSheetHtml({
    language,
    pageSize,
    title: box.name,
    location: box.location,
    generatedLabel: t('sheet.generated', { date: formatDate(today) }),
    emptyLabel: t('sheet.empty'),
    headers: t('sheet.headers', { returnObjects: true }),
    rows: items.map((item) => ({
      name: item.name,
      quantity: formatNumber(item.quantity),
      size: formatSize(item),
      bestBefore:
        item.bestBefore === null || item.quantity === 0 ? '–' : formatDate(item.bestBefore),
    })),
    formatPageLabel: (number, total) => t('sheet.page', { number, total }),
  });
  return { html, pageSize };
}
