import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';

export function AppLogo({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressRing
      size={size}
      strokeWidth={size / 14}
      segmentCount={10}
      progress={0.7}
      color="primary"
      label={t('app.name')}
    >
      <Icon name="water" color="primary" size={size * 0.4} />
    </ProgressRing>
  );
}
