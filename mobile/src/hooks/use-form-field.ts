import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues, RefCallBack } from 'react-hook-form';

import { useFieldMessage } from '@/hooks/use-field-message';

export interface FormFieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FormField {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
  onBlur: () => void;
  /** Lets the form focus its first invalid field on submit. */
  ref: RefCallBack;
}

/** Binds a string field of a react-hook-form form, with its error in the user's language. */
export function useFormField<Values extends FieldValues, Output>(
  binding: FormFieldBinding<Values, Output>,
): FormField {
  const getFieldMessage = useFieldMessage();
  const { field, fieldState } = useController(binding);

  return {
    value: field.value ?? '',
    error: getFieldMessage(fieldState.error?.message),
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
  };
}
