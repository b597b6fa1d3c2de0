import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, useFieldStyles } from '@/components/form/Field';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useFormatter } from '@/components/hooks/useFormatter';
import { Columns } from '@/components/layout/Columns';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { isWaterByPiece, parseDraftStock } from '@/domain/itemForm';
import { changeUnit, MIN_MILLILITRE_SIZE } from '@/domain/itemFormChanges';
import { LIMITS, UNITS, type Unit } from '@/domain/schemas';
import { calculateItemLitres } from '@/domain/supply';
import { createThemedStyles } from '@/theme/theme';

import { ItemTextField, type ItemFieldProps } from './ItemTextField';
import { KcalField, KcalHint, WaterLitresField } from './NutritionFields';
import { QuantityField } from './QuantityField';

/** Size, unit and quantity, with the value that the category contributes. */
export function AmountFields({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const { values } = itemForm;
  const { category, unit } = values;
  // A restored water item can have unit g, which then stays visible.
  const units = UNITS.filter((value) => value !== 'g' || category !== 'water' || unit === 'g');

  function selectUnit(nextUnit: Unit): void {
    if (nextUnit === unit) return;
    itemForm.updateValues(changeUnit(values, nextUnit));
    itemForm.clearSuggestedWeight();
  }

  return (
    <>
      <Columns weights={[2, 3.4]}>
        <ItemTextField
          itemForm={itemForm}
          name="size"
          label={t(`editor.size.${category === 'water' && unit !== 'piece' ? 'bottle' : 'pack'}`)}
          requiredText={t('validation.sizeRequired')}
          errorText={t('validation.positiveAmount', { max: LIMITS.amount })}
          inputMode="decimal"
          nextField="quantity"
          onChangeText={itemForm.clearSuggestedWeight}
          selectTextOnFocus
        />
        <Field label={t('editor.unit')}>
          <SegmentedControl
            label={t('editor.unit')}
            segments={units.map((value) => ({ value, label: t(`unit.${value}`) }))}
            selectedValue={unit}
            onSelect={selectUnit}
          />
        </Field>
      </Columns>
      <SizeHint itemForm={itemForm} />
      <Columns>
        <QuantityField itemForm={itemForm} />
        {category === 'food' && <KcalField itemForm={itemForm} />}
        {isWaterByPiece(values) && <WaterLitresField itemForm={itemForm} />}
        {category === 'water' && unit !== 'piece' && <CalculatedLitres itemForm={itemForm} />}
        {category === 'other' && <View />}
      </Columns>
      {category === 'food' && <KcalHint itemForm={itemForm} />}
    </>
  );
}

function SizeHint({ itemForm }: ItemFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { category, unit, size } = parseDraftStock(itemForm.values, itemForm.context);

  if (unit === 'l' && size >= MIN_MILLILITRE_SIZE) {
    const action = {
      label: t('editor.useMillilitres', { size }),
      onPress: () => itemForm.updateValues({ unit: 'ml' }),
    };
    return (
      <Notice
        icon="information-circle"
        color="warning"
        text={t('editor.largeSizeHint', { size })}
        action={action}
      />
    );
  }
  if (category !== 'food' || unit !== 'g') return null;
  return (
    <AppText variant="secondary" style={styles.sizeHint}>
      {t('editor.drainedWeightHint')}
    </AppText>
  );
}

function CalculatedLitres({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { formatAmount } = useFormatter();
  const litres = calculateItemLitres(parseDraftStock(itemForm.values, itemForm.context));
  return (
    <Field label={t('editor.waterLitres')}>
      <View style={[fieldStyles.frame, fieldStyles.paddedFrame, styles.readOnlyFrame]}>
        <AppText variant="button">{formatAmount('water', litres)}</AppText>
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sizeHint: { marginTop: -6 },
  readOnlyFrame: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
}));
