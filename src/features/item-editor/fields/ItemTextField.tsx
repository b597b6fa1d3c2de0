import type { ReactElement } from 'react';

import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';
import type { ItemFormValues } from '@/domain/itemForm';
import type { ItemFields } from '@/domain/schemas';

import type { ItemForm } from '../useItemForm';

export interface ItemFieldProps {
  itemForm: ItemForm;
}

type ItemTextFieldProps = ItemFieldProps &
  Omit<FormTextFieldProps<ItemFormValues, ItemFields>, 'control'> & {
    /** The field that the keyboard's Next key moves to. */
    nextField?: keyof ItemFormValues;
  };

export function ItemTextField({
  itemForm,
  nextField,
  ...fieldProps
}: ItemTextFieldProps): ReactElement {
  const nextKeyProps =
    nextField &&
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => itemForm.form.setFocus(nextField),
    } as const);
  return (
    <FormTextField
      control={itemForm.form.control}
      autoFocus={itemForm.focusedField === fieldProps.name}
      onFocus={() => itemForm.setIsSuggesting(false)}
      {...nextKeyProps}
      {...fieldProps}
    />
  );
}
