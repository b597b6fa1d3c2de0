import { useTranslation } from 'react-i18next';

import { assertBackupSize, InvalidBackupError, parseBackup, type Backup } from '@/domain/backup';
import { formatIsoDate } from '@/domain/calendarDate';
import { formatBackupCause } from '@/i18n/backupCauseText';
import type { PickedFile } from '@/services/fileTransfer';
import { useServices, useStores } from '@/stores/AppProvider';

import { useConfirmation } from './useConfirmation';
import { useFormatter } from './useFormatter';

async function readBackup(file: PickedFile): Promise<Backup> {
  assertBackupSize(file.byteCount);
  const text = await file.readText().catch(() => {
    // iOS rejects bytes that are not text, such as a photo's.
    throw new InvalidBackupError({ kind: 'notJson' });
  });
  return parseBackup(text);
}

/** Returns the whole restore flow: pick a file, validate it, confirm, and replace the data. */
export function useRestoreBackup(): () => Promise<void> {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const { data, inventory, settings, feedback, i18n } = useStores();
  const { formatLongDate } = useFormatter();
  const requestConfirmation = useConfirmation();

  async function confirmAndRestore(backup: Backup): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirmTitle', {
        count: inventory.getState().items.length,
        backupCount: backup.items.length,
      }),
      body: t('restore.confirmBody', {
        date: formatLongDate(formatIsoDate(new Date(backup.exportedAt))),
      }),
      confirmLabel: t('restore.confirm'),
      isDestructive: settings.getState().settings.onboarded,
    });
    if (!isConfirmed) return;
    await data.getState().restoreData(backup);
    // The backup may have changed the language, so this render's `t` is stale.
    feedback.getState().showMessage({ text: i18n.t('restore.done') });
  }

  return async () => {
    const file = await fileTransfer.pickFile();
    if (!file) return;
    try {
      await confirmAndRestore(await readBackup(file));
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      await feedback.getState().showDialog({
        title: t('restore.invalid'),
        body: formatBackupCause(error.cause, t),
        confirmLabel: t('common.ok'),
      });
    }
  };
}
