import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/form/ChoiceDialog';
import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { ScrollScreen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { openHousehold } from '@/components/navigation';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Overline } from '@/components/ui/SectionHeader';
import { LANGUAGE_CHOICES, LANGUAGE_NAMES } from '@/i18n/languageChoices';
import { useStores } from '@/stores/AppProvider';
import { useMembers, useSetting } from '@/stores/selectors';

import { ReminderSettings } from './ReminderSettings';
import { useDataActions } from './useDataActions';

const FILE_ROWS = [
  { kind: 'backup', icon: 'share-outline' },
  { kind: 'restore', icon: 'download-outline' },
  { kind: 'csv', icon: 'grid-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { startAction, runningKind } = useDataActions();
  return (
    <ScrollScreen isTab header={<TabHeader title={t('tabs.settings')} />}>
      <Overline>{t('settings.plan')}</Overline>
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('household.title')}
          value={t('household.people', { count: useMembers().length })}
          onPress={openHousehold}
        />
        <ListRow
          icon="flag-outline"
          title={t('settings.targetDays.title')}
          value={t('supply.days', { count: useSetting('targetDays') })}
          onPress={() => router.navigate('/target')}
        />
      </RowGroup>

      <Overline>{t('settings.reminders')}</Overline>
      <ReminderSettings />

      <Overline>{t('settings.data')}</Overline>
      <RowGroup>
        {FILE_ROWS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`settings.${kind}`)}
            isBusy={runningKind === kind}
            onPress={() => startAction(kind)}
          />
        ))}
      </RowGroup>

      <Overline>{t('settings.app')}</Overline>
      <RowGroup>
        <LanguageRow />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>

      <RowGroup>
        <ListRow
          icon="trash-outline"
          iconColor="error"
          title={t('settings.deleteAll')}
          titleColor="error"
          trailing={null}
          isBusy={runningKind === 'deleteAll'}
          onPress={() => startAction('deleteAll')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { updateSettings } = useStores().settings.getState();
  const reportFailure = useFailureReporter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={t('settings.language')}
          choices={LANGUAGE_CHOICES}
          selectedValue={language}
          onSelect={(selectedLanguage) =>
            reportFailure(updateSettings({ language: selectedLanguage }))
          }
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
