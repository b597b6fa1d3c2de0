import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Shown while the field is invalid. It states the rule, so one text fits every violation. */
  errorText: string;
  /** Replaces `errorText` while the field is blank. */
  requiredText?: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  errorText,
  requiredText = errorText,
  onChangeText,
  ...textBoxProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = value.trim() === '' ? requiredText : errorText;
  return (
    <Field label={label} hint={hint} error={fieldState.invalid ? error : undefined}>
      <TextBox
        {...textBoxProps}
        ref={ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={value}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </Field>
  );
}
