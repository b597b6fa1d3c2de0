import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/feedback/AppDialog';
import { Columns } from '@/components/layout/Columns';
import { Button } from '@/components/ui/Button';

import { ChoiceList, type ChoiceListProps } from './ChoiceList';

interface ChoiceDialogProps<Value> extends ChoiceListProps<Value> {
  title: string;
  extraAction?: ReactNode;
  /** Also called after a selection. */
  onClose: () => void;
}

export function ChoiceDialog<Value>({
  title,
  extraAction,
  onClose,
  onSelect,
  ...listProps
}: ChoiceDialogProps<Value>): ReactElement {
  const { t } = useTranslation();

  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  const actions = (
    <Columns>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      {extraAction}
    </Columns>
  );
  return (
    <AppDialog title={title} actions={actions} onDismiss={onClose}>
      <ChoiceList {...listProps} onSelect={selectValue} />
    </AppDialog>
  );
}
