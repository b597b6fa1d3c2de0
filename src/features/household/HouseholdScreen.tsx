import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberList } from '@/components/household/MemberList';
import { NeedCard } from '@/components/household/NeedCard';
import { ScrollScreen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { useSetting } from '@/stores/selectors';

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('household.title')} />}>
      <AppText color="onSurfaceVariant">{t('household.instructions')}</AppText>
      <MemberList />
      <NeedCard dayCount={useSetting('targetDays')} />
    </ScrollScreen>
  );
}
