import type { TFunction } from 'i18next';

import type { CsvLabels } from '@/domain/csv';

export function getCsvLabels(t: TFunction): CsvLabels {
  return {
    headers: t('csvHeaders', { returnObjects: true }),
    categories: t('category', { returnObjects: true }),
    units: t('unit', { returnObjects: true }),
  };
}
