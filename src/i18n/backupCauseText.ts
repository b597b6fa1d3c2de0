import type { TFunction } from 'i18next';

import { MAX_BACKUP_MEGABYTES, type InvalidBackupCause } from '@/domain/backup';

export function formatBackupCause(cause: InvalidBackupCause, t: TFunction): string {
  if ('collection' in cause) {
    const record = t(`restore.record.${cause.collection}`, { number: cause.index + 1 });
    return t(`restore.cause.${cause.kind}`, { record, field: cause.field });
  }
  if (cause.kind === 'invalidValue') return t('restore.cause.invalidValue', { field: cause.field });
  return t(`restore.cause.${cause.kind}`, { megabytes: MAX_BACKUP_MEGABYTES });
}
