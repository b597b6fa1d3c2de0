import type { TFunction } from 'i18next';

import type { Locale } from '@/domain/locale';
import type { PlannedReminder } from '@/domain/reminders';

import { createFormatter } from './formatter';

export function formatReminderText(
  reminder: PlannedReminder,
  t: TFunction,
  locale: Locale,
): { title: string; body: string } {
  const summary = t('reminders.body', {
    count: reminder.itemCount,
    name: reminder.firstItemName,
    date: createFormatter(t, locale).formatDayAndMonth(reminder.firstBestBefore),
  });
  const body = reminder.isSpaced ? `${summary}\n${t('reminders.openApp')}` : summary;
  return { title: t('reminders.title'), body };
}
