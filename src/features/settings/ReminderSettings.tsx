import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DateTimeDialog } from '@/components/form/DateTimeDialog';
import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { useFormatter } from '@/components/hooks/useFormatter';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { formatTimeOfDay, parseTimeOfDay } from '@/domain/calendarDate';
import { useServices, useStores } from '@/stores/AppProvider';
import { useSetting } from '@/stores/selectors';
import { minHeight, spacing } from '@/theme/metrics';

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
        <View style={styles.toggleRow}>
          <Icon name="notifications-outline" color="primary" />
          <AppText aria-hidden style={styles.toggleLabel}>
            {t('reminders.channelName')}
          </AppText>
          <Toggle
            label={t('reminders.channelName')}
            value={isEnabled}
            onChange={(value) => reportFailure(setEnabled(value))}
          />
        </View>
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

const styles = StyleSheet.create({
  toggleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: minHeight.compactRow,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  toggleLabel: { flex: 1 },
});
