import { useCallback } from 'react';

import type { en } from '@/i18n/locales/en';
import { useStores } from '@/stores/AppProvider';

/** Each kind of task has its own failure message. */
export type TaskKind = keyof typeof en.failure;

/** Returns a function that shows a translated message if `task` rejects. */
export function useFailureReporter(): (task: Promise<unknown>, kind?: TaskKind) => void {
  const { feedback, i18n } = useStores();
  return useCallback(
    (task, kind = 'save') => {
      task.catch(() => feedback.getState().showMessage({ text: i18n.t(`failure.${kind}`) }));
    },
    [feedback, i18n],
  );
}
