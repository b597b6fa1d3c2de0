import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Columns } from '@/components/layout/Columns';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useStores } from '@/stores/AppProvider';

import { AppDialog } from './AppDialog';

/** Renders the dialog requested through the feedback store. */
export function DialogHost(): ReactElement | null {
  const dialog = useStore(useStores().feedback, (state) => state.dialog);
  if (!dialog) return null;

  const { title, body, confirmLabel, cancelLabel, isDestructive, close } = dialog;
  const actions = (
    <Columns>
      {cancelLabel !== undefined && (
        <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => close(true)}
      />
    </Columns>
  );
  return (
    <AppDialog title={title} actions={actions} onDismiss={() => close(false)}>
      <AppText color="onSurfaceVariant">{body}</AppText>
    </AppDialog>
  );
}
