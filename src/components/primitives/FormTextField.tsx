import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Form extends FieldValues, Fields> extends TextFieldProps {
  control: Control<Form, unknown, Fields>;
  name: FieldPath<Form>;
}

/** A TextField bound to a react-hook-form field, with that field's error beside it. */
export function FormTextField<Form extends FieldValues, Fields>({
  control,
  name,
  ...props
}: FormTextFieldProps<Form, Fields>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
