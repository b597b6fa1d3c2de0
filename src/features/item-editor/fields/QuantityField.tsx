import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { findFirstEmptyField } from '@/domain/itemFormChanges';
import { parseNumberInput } from '@/domain/numberInput';
import { LIMITS } from '@/domain/schemas';
import { spacing } from '@/theme/metrics';

import { ItemTextField, type ItemFieldProps } from './ItemTextField';

export function QuantityField({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();

  const { form, focusedField, values } = itemForm;

  // On iOS, autoFocus ignores selectTextOnFocus, so the field is focused by command.
  useEffect(() => {
    if (focusedField === 'quantity') form.setFocus('quantity');
  }, [form, focusedField]);

  function stepQuantity(delta: number): void {
    const { min, max } = LIMITS.quantity;
    const quantity = Math.floor(parseNumberInput(values.quantity, itemForm.language) ?? 0);
    itemForm.updateValues({ quantity: String(Math.min(max, Math.max(min, quantity + delta))) });
  }

  return (
    <ItemTextField
      itemForm={itemForm}
      name="quantity"
      label={t('editor.quantity')}
      errorText={t('validation.integer', LIMITS.quantity)}
      inputMode="numeric"
      autoFocus={false}
      nextField={findFirstEmptyField(values)}
      selectTextOnFocus
      leading={
        <RoundButton icon="remove" label={t('editor.decrease')} onPress={() => stepQuantity(-1)} />
      }
      trailing={
        <RoundButton icon="add" label={t('editor.increase')} onPress={() => stepQuantity(1)} />
      }
      frameStyle={styles.frame}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.xs },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
