import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/form/ChoiceList';
import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { Button } from '@/components/ui/Button';
import { LANGUAGE_CHOICES } from '@/i18n/languageChoices';
import { useStores } from '@/stores/AppProvider';
import { useSetting } from '@/stores/selectors';

import { FirstRunStep } from './FirstRunStep';

export function LanguageStepScreen(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useStores().settings.getState();
  const reportFailure = useFailureReporter();
  return (
    <FirstRunStep
      stepNumber={2}
      heading={{ title: t('firstRun.languageTitle'), body: t('firstRun.languageBody') }}
      actions={
        <Button
          label={t('common.continue')}
          onPress={() => router.navigate('/first-run/household')}
        />
      }
    >
      <ChoiceList
        choices={LANGUAGE_CHOICES}
        selectedValue={useSetting('language')}
        onSelect={(language) => reportFailure(updateSettings({ language }))}
      />
    </FirstRunStep>
  );
}
