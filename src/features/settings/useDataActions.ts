import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/hooks/useConfirmation';
import type { TaskKind } from '@/components/hooks/useFailureReporter';
import { useRestoreBackup } from '@/components/hooks/useRestoreBackup';
import { useTaskRunner } from '@/components/hooks/useTaskRunner';
import { serializeBackup } from '@/domain/backup';
import { buildItemsCsv } from '@/domain/csv';
import { getCsvLabels } from '@/i18n/csvLabels';
import { useServices, useStores } from '@/stores/AppProvider';
import { useToday } from '@/stores/selectors';

interface DataActions {
  runningKind: TaskKind | null;
  startAction(kind: 'backup' | 'restore' | 'csv' | 'deleteAll'): void;
}

export function useDataActions(): DataActions {
  const { t } = useTranslation();
  const { fileTransfer, clock } = useServices();
  const { readData, deleteAllData } = useStores().data.getState();
  const today = useToday();
  const { runTask, runningKind } = useTaskRunner();
  const requestConfirmation = useConfirmation();
  const restoreBackup = useRestoreBackup();

  async function shareBackup(): Promise<void> {
    const json = serializeBackup(await readData(), clock.getNow());
    await fileTransfer.shareText(`tideover-backup-${today}.json`, 'json', json);
  }

  async function shareCsv(): Promise<void> {
    const { items, boxes, settings } = await readData();
    const csv = buildItemsCsv(items, boxes, settings.language, getCsvLabels(t));
    await fileTransfer.shareText(`tideover-${today}.csv`, 'csv', csv);
  }

  async function confirmAndDeleteAll(): Promise<void> {
    const request = { title: t('settings.deleteAllTitle'), body: t('settings.deleteAllBody') };
    if (await requestConfirmation(request)) await deleteAllData();
  }

  const tasks = {
    backup: shareBackup,
    restore: restoreBackup,
    csv: shareCsv,
    deleteAll: confirmAndDeleteAll,
  };
  return { runningKind, startAction: (kind) => runTask(kind, tasks[kind]) };
}
