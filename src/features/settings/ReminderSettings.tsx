import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DateTimeDialog } from '@/components/form/DateTimeDialog';
import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { useFormatter } from '@/components/hooks/useFormatter';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { formatTimeOfDay, parseTimeOfDay } from '@/domain/calendarDate';
import { useServices, useStores } from '@/stores/AppProvider';
import { useSetting } from '@/stores/selectors';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { settings, reminders } = useStores();
  const { updateSettings } = settings.getState();
  const reportFailure = useFailureReporter();
  const isEnabled = useSetting('notifyEnabled');
  const notifyTime = useSetting('notifyTime');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function setEnabled(notifyEnabled: boolean): Promise<void> {
    await updateSettings({ notifyEnabled });
    if (notifyEnabled) await reminders.getState().requestPermission();
  }

  return (
    <>
      <ReminderBanner isEnabled={isEnabled} />
      <RowGroup>
        <ListRow
          role="switch"
          aria-checked={isEnabled}
          icon="notifications-outline"
          title={t('reminders.channelName')}
          trailing={<Toggle isOn={isEnabled} />}
          onPress={() => reportFailure(setEnabled(!isEnabled))}
        />
        {isEnabled && (
          <ListRow
            icon="alarm-outline"
            title={t('settings.notifyTime')}
            value={formatTime(notifyTime)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <ListRow
          icon="hourglass-outline"
          title={t('settings.warnDays.title')}
          value={t('settings.daysBefore', { count: useSetting('warnDays') })}
          onPress={() => router.navigate('/warning-window')}
        />
      </RowGroup>
      {isPickerOpen && (
        <DateTimeDialog
          title={t('settings.notifyTime')}
          mode="time"
          initialValue={parseTimeOfDay(notifyTime)}
          onConfirm={(time) => reportFailure(updateSettings({ notifyTime: formatTimeOfDay(time) }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function ReminderBanner({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { permission, hasFailed, requestPermission, syncReminders } = useStore(
    useStores().reminders,
  );
  const reportFailure = useFailureReporter();

  if (hasFailed) {
    const action = { label: t('common.retry'), onPress: syncReminders };
    return <Notice icon="warning" color="warning" text={t('reminders.failed')} action={action} />;
  }
  if (!isEnabled || permission === null || permission === 'granted') return null;

  const action =
    permission === 'blocked'
      ? {
          label: t('common.openSettings'),
          onPress: () => reportFailure(openSystemSettings(), 'systemSettings'),
        }
      : { label: t('reminders.allow'), onPress: requestPermission };
  return (
    <Notice
      icon="notifications-off"
      color="warning"
      text={t(`reminders.${permission}`)}
      action={action}
    />
  );
}
