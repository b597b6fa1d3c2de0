import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation';

import { useConfirmation } from './useConfirmation';

interface LeaveGuard {
  /** Resolves to true if the form is unchanged or the user agrees to discard the changes. */
  confirmDiscard(): Promise<boolean>;
  /** Leaves without asking. Only the first call navigates, so a double tap pops one screen. */
  leaveScreen(navigate?: () => void): void;
}

/** Asks before a changed form is left by the close button, a back gesture or Android back. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  async function confirmDiscard(): Promise<boolean> {
    if (!isDirty) return true;
    return requestConfirmation({
      title: t('discard.title'),
      body: t('discard.body'),
      confirmLabel: t('discard.confirm'),
    });
  }

  usePreventRemove(isDirty && exit === null, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // Navigating from an effect lets the render that lifts the guard commit first.
  useEffect(() => exit?.navigate(), [exit]);

  return {
    confirmDiscard,
    leaveScreen: (navigate = navigateBack) => setExit((current) => current ?? { navigate }),
  };
}
