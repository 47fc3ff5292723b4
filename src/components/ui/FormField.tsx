import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Runs after the form has the new text. */
  onValueChange?(): void;
}

/** A `TextField` bound to a react-hook-form field. A failed submit focuses the first invalid one. */
export function FormField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { control, name, onValueChange, ...fieldProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onValueChange?.();
      }}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
