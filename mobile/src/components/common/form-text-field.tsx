import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormField, type FormFieldBinding } from '@/hooks/use-form-field';

import { TextField, type TextFieldProps } from './text-field';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>): ReactNode {
  const { onChange, ...binding } = useFormField({ control, name });
  return <TextField {...fieldProps} {...binding} onChangeText={onChange} />;
}
