import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/components/hooks/useFormatter';
import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { calculateProgress } from '@/domain/supply';
import { useSetting } from '@/stores/selectors';

const MAX_HERO_FIGURE_LENGTH = 3;

/** The ring has a fixed size, so its text does not scale; the sentence below it does. */
export function DaysRing({ days }: { days: number | null }): ReactElement {
  const { t } = useTranslation();
  const targetDays = useSetting('targetDays');
  const figure = useFormatter().formatDayFigure(days);
  const progress = calculateProgress(days, targetDays);
  return (
    <ProgressRing
      size={196}
      strokeWidth={13}
      segmentCount={targetDays}
      progress={progress}
      color={progress === 1 ? 'success' : 'primary'}
      label={
        days === null
          ? t('overview.noFigure')
          : t('overview.ringSummary', { count: days, targetDays })
      }
    >
      <AppText
        variant={figure.length > MAX_HERO_FIGURE_LENGTH ? 'brand' : 'hero'}
        color={days === null ? 'onSurfaceVariant' : 'onSurface'}
        allowFontScaling={false}
      >
        {figure}
      </AppText>
      <AppText color="onSurfaceVariant" allowFontScaling={false}>
        {t('overview.daysOfSupply', { count: days ?? 0 })}
      </AppText>
    </ProgressRing>
  );
}
