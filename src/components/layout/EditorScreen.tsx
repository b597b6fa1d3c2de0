import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { FormScreen } from './FormScreen';
import { StackHeader } from './ScreenHeader';

interface EditorScreenProps {
  title: string;
  onSave: () => void;
  deleteAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** A short form with Close, Save and an optional Delete. */
export function EditorScreen({
  title,
  onSave,
  deleteAction,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen
      header={<StackHeader title={title} dismissKind="close" />}
      footer={<Button label={t('common.save')} onPress={onSave} />}
    >
      {children}
      {deleteAction && <Button {...deleteAction} variant="destructiveText" icon="trash-outline" />}
    </FormScreen>
  );
}
