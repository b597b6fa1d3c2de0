import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  createItemFormSchema,
  formatProductValues,
  type ItemFormContext,
  type ItemFormValues,
} from '@/domain/itemForm';
import { applyScan, findFirstEmptyField, type ScanResult } from '@/domain/itemFormChanges';
import type { ItemFields, Language } from '@/domain/schemas';
import type { ProductFields } from '@/domain/suggestions';
import { useLocale, useSetting, useToday } from '@/stores/selectors';

import type { Draft } from './draft';

export interface ItemForm {
  form: UseFormReturn<ItemFormValues, unknown, ItemFields>;
  values: ItemFormValues;
  context: ItemFormContext;
  language: Language;
  /** The field that takes the focus when the fields mount. */
  focusedField: keyof ItemFormValues | undefined;
  scan: ScanResult | null;
  isSuggesting: boolean;
  setIsSuggesting(isSuggesting: boolean): void;
  updateValues(changes: Partial<ItemFormValues>): void;
  fillFromProduct(product: ProductFields): void;
  fillFromScan(scan: ScanResult): void;
  /** Clears a weight that `fillFromProduct` set, because it belongs to that product's size. */
  clearSuggestedWeight(): void;
}

/** Holds the editor's input. It lives above the scanner, so scanning keeps what was typed. */
export function useItemForm(draft: Draft): ItemForm {
  const language = useSetting('language');
  const context = {
    locale: useLocale(),
    today: useToday(),
    storedBestBefore: draft.storedItem?.bestBefore ?? null,
  };
  const form = useForm<ItemFormValues, unknown, ItemFields>({
    defaultValues: draft.values,
    resolver: (formValues, ...resolverArguments) =>
      valibotResolver(createItemFormSchema(formValues, context))(formValues, ...resolverArguments),
  });
  // useWatch types every field as optional, although each has a default value.
  const values = useWatch({ control: form.control }) as ItemFormValues;
  const { isSubmitted } = form.formState;
  const [focusedField, setFocusedField] = useState(draft.focusedField);
  const [scan, setScan] = useState<ScanResult | null>(null);
  const [isSuggesting, setIsSuggesting] = useState(false);

  const [suggestedWeight, setSuggestedWeight] = useState<string | null>(null);

  function updateValues(changes: Partial<ItemFormValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof ItemFormValues, value, { shouldDirty: true });
    }
    // One change can settle another field's error: category "other" needs no date.
    if (isSubmitted) void form.trigger();
  }

  function fillFromProduct(product: ProductFields): void {
    const productValues = formatProductValues(product, language);
    updateValues(productValues);
    setSuggestedWeight(productValues.weightGrams);
    form.setFocus('quantity');
  }

  function clearSuggestedWeight(): void {
    if (values.weightGrams === suggestedWeight) updateValues({ weightGrams: '' });
    setSuggestedWeight(null);
  }

  function fillFromScan(nextScan: ScanResult): void {
    const nextValues = applyScan(values, nextScan, scan, language);
    updateValues(nextValues);
    setScan(nextScan);
    setFocusedField(findFirstEmptyField(nextValues));
  }

  return {
    form,
    values,
    context,
    language,
    focusedField,
    scan,
    isSuggesting,
    setIsSuggesting,
    updateValues,
    fillFromProduct,
    fillFromScan,
    clearSuggestedWeight,
  };
}
