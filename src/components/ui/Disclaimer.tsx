import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Card } from './Card';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="secondary">
        <AppText variant="secondaryStrong">{t('app.disclaimerTitle')}</AppText>{' '}
        {t('app.disclaimer')}
      </AppText>
    </Card>
  );
}
