import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { parseNumberInput } from '@/domain/numberInput';
import { LIMITS } from '@/domain/schemas';
import { spacing } from '@/theme/metrics';

import { ItemTextField, type ItemFieldProps } from './ItemTextField';

export function QuantityField({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();

  function stepQuantity(delta: number): void {
    const { min, max } = LIMITS.quantity;
    const quantity = Math.floor(parseNumberInput(itemForm.values.quantity, itemForm.language) ?? 0);
    itemForm.updateValues({ quantity: String(Math.min(max, Math.max(min, quantity + delta))) });
  }

  return (
    <ItemTextField
      itemForm={itemForm}
      name="quantity"
      label={t('editor.quantity')}
      errorText={t('validation.integer', LIMITS.quantity)}
      inputMode="numeric"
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
