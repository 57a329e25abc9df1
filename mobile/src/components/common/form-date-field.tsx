import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormField, type FormFieldBinding } from '@/hooks/use-form-field';

import { DateField, type DateFieldProps } from './date-field';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldBinding<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>): ReactNode {
  const binding = useFormField({ control, name });
  return <DateField {...fieldProps} {...binding} />;
}
