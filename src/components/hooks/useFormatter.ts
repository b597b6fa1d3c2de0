import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/i18n/formatter';
import { useLocale } from '@/stores/selectors';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(() => createFormatter(t, locale), [t, locale]);
}
