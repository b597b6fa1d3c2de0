import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog, DIALOG_PADDING } from '@/components/feedback/AppDialog';
import { Columns } from '@/components/layout/Columns';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/stores/AppProvider';
import { useLocale } from '@/stores/selectors';

interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onConfirm: (value: Date) => void;
  /** Also called after a confirmation. */
  onClose: () => void;
}

export function DateTimeDialog({
  title,
  mode,
  initialValue,
  onConfirm,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { Picker, hasOwnDialog } = useServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, locale: useLocale(), onDismiss: onClose };

  function confirmValue(confirmedValue: Date): void {
    onClose();
    onConfirm(confirmedValue);
  }

  if (hasOwnDialog) return <Picker {...pickerProps} onChange={confirmValue} />;

  const actions = (
    <Columns>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </Columns>
  );
  return (
    <AppDialog title={title} actions={actions} onDismiss={onClose}>
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={setValue} />
      </View>
    </AppDialog>
  );
}

// The iOS wheel needs the dialog's full width on a narrow phone.
const styles = StyleSheet.create({
  picker: { alignItems: 'center', marginHorizontal: -DIALOG_PADDING },
});
