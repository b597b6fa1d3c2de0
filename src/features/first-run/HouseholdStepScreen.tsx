import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { MemberList } from '@/components/household/MemberList';
import { NeedCard } from '@/components/household/NeedCard';
import { Button } from '@/components/ui/Button';
import { useStores } from '@/stores/AppProvider';
import { useMembers, useSetting } from '@/stores/selectors';

import { FirstRunStep } from './FirstRunStep';

export function HouseholdStepScreen(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useStores().settings.getState();
  const reportFailure = useFailureReporter();
  const hasMembers = useMembers().length > 0;
  return (
    <FirstRunStep
      stepNumber={3}
      heading={{ title: t('firstRun.householdTitle'), body: t('household.instructions') }}
      actions={
        <Button
          variant={hasMembers ? 'primary' : 'text'}
          label={hasMembers ? t('common.continue') : t('firstRun.skip')}
          onPress={() => reportFailure(updateSettings({ onboarded: true }))}
        />
      }
    >
      <MemberList />
      <NeedCard dayCount={useSetting('targetDays')} />
    </FirstRunStep>
  );
}
