import type { ReactElement } from 'react';

import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';
import type { ItemFormValues } from '@/domain/itemForm';
import type { ItemFields } from '@/domain/schemas';

import type { ItemForm } from '../useItemForm';

export interface ItemFieldProps {
  itemForm: ItemForm;
}

type ItemTextFieldProps = ItemFieldProps &
  Omit<FormTextFieldProps<ItemFormValues, ItemFields>, 'control'>;

export function ItemTextField({ itemForm, ...fieldProps }: ItemTextFieldProps): ReactElement {
  return (
    <FormTextField
      control={itemForm.form.control}
      autoFocus={itemForm.focusedField === fieldProps.name}
      onFocus={() => itemForm.setIsSuggesting(false)}
      {...fieldProps}
    />
  );
}
