import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { getKcalFieldName, parseDraftStock } from '@/domain/itemForm';
import { acceptsWaterLitres } from '@/domain/itemFormChanges';
import { formatNumberInput } from '@/domain/numberInput';
import { LIMITS } from '@/domain/schemas';
import { getSizeInBaseUnit } from '@/domain/supply';
import { minHeight, radius, spacing } from '@/theme/metrics';

import { ItemTextField, type ItemFieldProps } from './ItemTextField';
import { KcalField, KcalHint, WaterLitresField } from './NutritionFields';

/** The "More details" section. It opens by itself for a value that counts or that is invalid. */
export function DetailFields({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const { values, form } = itemForm;
  const { errors } = form.formState;
  const [isOpen, setIsOpen] = useState(false);

  const hasKcalField = values.category !== 'food';
  const hasWaterValue = values.category !== 'water' && values.waterLitresPerUnit !== '';
  const hasWaterField =
    hasWaterValue || (values.category !== 'water' && acceptsWaterLitres(values));
  const hasCountedValue =
    hasWaterValue || (hasKcalField && values[getKcalFieldName(values.unit)] !== '');
  const mustBeOpen =
    hasCountedValue || Boolean(errors.weightGrams ?? errors.barcode ?? errors.note);
  const summary =
    values.weightGrams === ''
      ? t('editor.moreDetailsSummary')
      : t('editor.weightSummary', { grams: values.weightGrams });
  // Stays open afterwards, so that the section does not close while its field is being cleared.
  if (mustBeOpen && !isOpen) setIsOpen(true);

  return (
    <>
      <Touchable
        aria-label={isOpen ? t('editor.moreDetails') : `${t('editor.moreDetails')}, ${summary}`}
        aria-expanded={isOpen}
        disabled={mustBeOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <View style={styles.toggleText}>
          <AppText variant="bodyStrong" color="primary">
            {t('editor.moreDetails')}
          </AppText>
          {!isOpen && <AppText variant="secondary">{summary}</AppText>}
        </View>
        {!mustBeOpen && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
      </Touchable>
      {isOpen && (
        <>
          {hasKcalField && <KcalField itemForm={itemForm} />}
          {hasKcalField && <KcalHint itemForm={itemForm} />}
          {hasWaterField && <WaterLitresField itemForm={itemForm} />}
          <WeightField itemForm={itemForm} />
          <ItemTextField
            itemForm={itemForm}
            name="barcode"
            label={t('editor.barcode')}
            errorText={t('validation.maxLength', { max: LIMITS.barcodeLength })}
            inputMode="numeric"
          />
          <ItemTextField
            itemForm={itemForm}
            name="note"
            label={t('common.note')}
            errorText={t('validation.maxLength', { max: LIMITS.noteLength })}
            multiline
          />
        </>
      )}
    </>
  );
}

function WeightField({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatter();
  const { values, context, language } = itemForm;
  const packGrams = Math.round(getSizeInBaseUnit(parseDraftStock(values, context)) ?? 0);
  return (
    <>
      <ItemTextField
        itemForm={itemForm}
        name="weightGrams"
        label={t('editor.weight')}
        errorText={t('validation.amount', { max: LIMITS.amount })}
        suffix="g"
        inputMode="decimal"
        selectTextOnFocus
      />
      {values.weightGrams === '' && packGrams > 0 && (
        <ChipGroup>
          <Chip
            label={t('editor.usePackSize', { size: formatSize({ size: packGrams, unit: 'g' }) })}
            onPress={() =>
              itemForm.updateValues({ weightGrams: formatNumberInput(packGrams, language) })
            }
          />
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.touchTarget,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  toggleText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
