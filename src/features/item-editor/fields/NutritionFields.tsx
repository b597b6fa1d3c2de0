import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getKcalFieldName, isWaterByPiece, parseDraftStock } from '@/domain/itemForm';
import { changeCategory, convertKilojoulesToKcal } from '@/domain/itemFormChanges';
import { parseNumberInput } from '@/domain/numberInput';
import { MAX_PLAUSIBLE_KCAL_PER_100 } from '@/domain/product';
import { LIMITS } from '@/domain/schemas';
import { isMissingKcal } from '@/domain/supply';

import type { ItemForm } from '../useItemForm';
import { ItemTextField, type ItemFieldProps } from './ItemTextField';

/** With unit `piece` the formula ignores size, so labels name the whole pack: "per pack of 6". */
function getPiecesPerPack({ values, language }: ItemForm): number {
  return values.unit === 'piece' ? (parseNumberInput(values.size, language) ?? 1) : 1;
}

export function KcalField({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = itemForm.values;
  const name = getKcalFieldName(unit);
  return (
    <ItemTextField
      key={name}
      itemForm={itemForm}
      name={name}
      label={
        unit === 'piece'
          ? t('editor.kcalPerPiece', { count: getPiecesPerPack(itemForm) })
          : t('editor.kcalPer100', { unit: unit === 'g' ? 'g' : 'ml' })
      }
      errorText={t('validation.amount', { max: LIMITS.amount })}
      suffix="kcal"
      nextField="bestBefore"
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}

/** Points out a kcal value that is missing or probably a mistake. None of these blocks saving. */
export function KcalHint({ itemForm }: ItemFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { values, context, updateValues } = itemForm;
  const stock = parseDraftStock(values, context);
  const kcalPer100 = values.unit === 'piece' ? null : stock.kcalPer100;

  if (kcalPer100 !== null && kcalPer100 > MAX_PLAUSIBLE_KCAL_PER_100) {
    const kcal = convertKilojoulesToKcal(kcalPer100);
    const action = {
      label: t('editor.convertKilojoules', { kcal }),
      onPress: () => updateValues({ kcalPer100: String(kcal) }),
    };
    return (
      <Notice
        icon="information-circle"
        color="warning"
        text={t('editor.kilojouleHint')}
        action={action}
      />
    );
  }
  // A blank form has nothing to warn about yet.
  const hasProduct = itemForm.scan?.product || (values.name !== '' && values.size !== '');
  if (hasProduct && isMissingKcal(stock)) {
    return <Notice icon="warning" color="warning" text={t('editor.missingKcalHint')} />;
  }
  return null;
}

/** A scanned product with 0 kcal is usually bottled water. */
export function WaterQuestion({ itemForm }: ItemFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { values, language, updateValues } = itemForm;
  if (values.category !== 'food' || itemForm.scan?.product?.kcalPer100 !== 0) return null;
  const action = {
    label: t('editor.markAsWater'),
    onPress: () => updateValues(changeCategory(values, 'water', language)),
  };
  return <Notice icon="water" color="water" text={t('editor.waterQuestion')} action={action} />;
}

export function WaterLitresField({ itemForm }: ItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const isRequired = isWaterByPiece(itemForm.values);
  const amountLabel =
    itemForm.values.unit === 'piece'
      ? t('editor.litresPerPiece', { count: getPiecesPerPack(itemForm) })
      : t('editor.litresPerPack');
  return (
    <ItemTextField
      itemForm={itemForm}
      name="waterLitresPerUnit"
      label={isRequired ? amountLabel : t('editor.countsAsWater')}
      hint={isRequired ? undefined : amountLabel}
      errorText={t(isRequired ? 'validation.positiveAmount' : 'validation.amount', {
        max: LIMITS.amount,
      })}
      suffix="l"
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}
