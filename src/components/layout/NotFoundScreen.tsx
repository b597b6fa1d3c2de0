import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { ScrollScreen } from './Screen';
import { StackHeader } from './ScreenHeader';

/** Shown for an unknown route and for the id of a deleted record. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState icon="compass-outline" title={t('notFound.title')} body={t('notFound.body')}>
        <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
