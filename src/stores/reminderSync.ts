import type { Database } from '@/db/database';
import { formatIsoDate, type IsoDate } from '@/domain/calendarDate';
import { createWarningWindow, getExpiryStatus } from '@/domain/expiry';
import { MAX_PENDING_REMINDERS, planReminders, type PlannedReminder } from '@/domain/reminders';
import type { Item, Settings } from '@/domain/schemas';
import {
  replaceScheduledReminders,
  selectScheduledReminders,
  type ScheduledReminder,
} from '@/repositories/reminderRepository';
import type { Notifier, ReminderNotification } from '@/services/notifier';

interface ReminderSyncInput {
  database: Database;
  notifier: Notifier;
  items: readonly Item[];
  settings: Settings;
  now: Date;
  createNotification(reminder: PlannedReminder): ReminderNotification;
  saveLastNotifiedDate(date: IsoDate): Promise<void>;
}

/** Makes the pending notifications match the plan, and records what was scheduled. */
export async function syncReminders(input: ReminderSyncInput): Promise<void> {
  const { database, notifier, items, settings, now } = input;
  const today = formatIsoDate(now);
  const records = await database.runTask(selectScheduledReminders);
  const pendingDates = await notifier.listPendingDates();

  const firedRecord = findLastFiredRecord(records, pendingDates, now);
  const lastNotifiedDate = firedRecord?.date ?? settings.lastNotifiedDate;
  if (firedRecord && firedRecord.date !== settings.lastNotifiedDate) {
    await input.saveLastNotifiedDate(firedRecord.date);
  }

  // Android can deliver up to an hour late, so today's reminder stays while it is still true.
  const isTodayLate =
    lastNotifiedDate === today &&
    pendingDates.includes(today) &&
    hasDueItem(items, settings, today);
  const capacity = MAX_PENDING_REMINDERS - Number(isTodayLate);
  const plan = planReminders(items, { ...settings, lastNotifiedDate }, now).slice(0, capacity);
  const plannedDates = new Set(plan.map(({ date }) => date));

  const recordsByDate = new Map(
    records
      .filter((record) => record === firedRecord || pendingDates.includes(record.date))
      .map((record) => [record.date, record]),
  );
  try {
    for (const date of pendingDates) {
      if (plannedDates.has(date) || (isTodayLate && date === today)) continue;
      await notifier.cancelReminder(date);
      if (date !== firedRecord?.date) recordsByDate.delete(date);
    }
    // Scheduling all of them again also repairs alarms that an Android force stop dropped.
    for (const reminder of plan) {
      await notifier.scheduleReminder(input.createNotification(reminder));
      recordsByDate.set(reminder.date, {
        date: reminder.date,
        fireAt: reminder.fireAt.toISOString(),
      });
    }
  } finally {
    const updatedRecords = Array.from(recordsByDate.values());
    await database.runTask((connection) => replaceScheduledReminders(connection, updatedRecords));
  }
}

/** A reminder has fired once its time has passed, or once it left the queue before a clock change. */
function findLastFiredRecord(
  records: readonly ScheduledReminder[],
  pendingDates: readonly IsoDate[],
  now: Date,
): ScheduledReminder | undefined {
  const today = formatIsoDate(now);
  return records
    .filter(({ date }) => date <= today)
    .filter(({ date, fireAt }) => new Date(fireAt) <= now || !pendingDates.includes(date))
    .at(-1);
}

function hasDueItem(items: readonly Item[], settings: Settings, today: IsoDate): boolean {
  const warningWindow = createWarningWindow(today, settings.warnDays);
  return (
    settings.notifyEnabled &&
    items.some((item) => getExpiryStatus(item, warningWindow) === 'expiring')
  );
}
