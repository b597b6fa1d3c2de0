import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useFormatter } from '@/components/hooks/useFormatter';
import { CATEGORY_ICONS } from '@/components/items/categoryIcons';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { changeCategory } from '@/domain/itemFormChanges';
import { CATEGORIES, LIMITS } from '@/domain/schemas';
import { findSuggestions, type Suggestion } from '@/domain/suggestions';
import { getKcalValue } from '@/domain/supply';
import { useItems } from '@/stores/selectors';

import { ItemTextField, type ItemFieldProps } from './ItemTextField';

/** The name with its suggestions, and the category. */
export function NameField({
  itemForm,
  offersSuggestions,
}: ItemFieldProps & { offersSuggestions: boolean }): ReactElement {
  const { t } = useTranslation();
  const { values, language } = itemForm;
  return (
    <>
      <ItemTextField
        itemForm={itemForm}
        name="name"
        label={t('common.name')}
        placeholder={t(`editor.namePlaceholder.${values.category}`)}
        requiredText={t('validation.nameRequired')}
        errorText={t('validation.maxLength', { max: LIMITS.itemNameLength })}
        autoCorrect={false}
        nextField="size"
        onChangeText={() => itemForm.setIsSuggesting(offersSuggestions)}
      />
      {itemForm.isSuggesting && <SuggestionList itemForm={itemForm} />}
      <SegmentedControl
        label={t('editor.category')}
        segments={CATEGORIES.map((value) => ({
          value,
          label: t(`category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        selectedValue={values.category}
        onSelect={(category) => itemForm.updateValues(changeCategory(values, category, language))}
      />
    </>
  );
}

function SuggestionList({ itemForm }: ItemFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSize } = useFormatter();
  const items = useItems();
  const { values, language } = itemForm;
  const suggestions = useMemo(
    () => findSuggestions(values.name, items, language),
    [values.name, items, language],
  );
  if (suggestions.length === 0) return null;

  function formatDetail({ source, product }: Suggestion): string {
    const kcal = getKcalValue(product);
    const kcalLabel = kcal !== null && t(`editor.suggestionKcal.${product.unit}`, { kcal });
    return [t(`editor.suggestionSource.${source}`), formatSize(product), kcalLabel]
      .filter(Boolean)
      .join(' · ');
  }

  function selectSuggestion({ product }: Suggestion): void {
    itemForm.setIsSuggesting(false);
    itemForm.fillFromProduct(product);
  }

  return (
    <RowGroup>
      {suggestions.map((suggestion, index) => (
        <ListRow
          key={index}
          icon={suggestion.source === 'own' ? 'file-tray-stacked-outline' : 'basket-outline'}
          iconColor="onSurfaceVariant"
          title={suggestion.product.name}
          titleVariant="bodyStrong"
          subtitle={formatDetail(suggestion)}
          trailing={null}
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </RowGroup>
  );
}
