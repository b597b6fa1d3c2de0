import { useTranslation } from 'react-i18next';

import { useStores } from '@/stores/AppProvider';

interface ConfirmationRequest {
  title: string;
  body: string;
  confirmLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks before a destructive step, "Delete" unless named otherwise. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { feedback } = useStores();
  return (request) =>
    feedback.getState().showDialog({
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
      ...request,
    });
}
