import { useController } from 'react-hook-form';

import { useFieldMessage } from '@/hooks/use-field-message';

import type { PickupValues, ReturnValues } from './handover-schemas';

interface ChoiceField<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  error: string | undefined;
}

/** Binds a field of the enclosing `FormProvider` to a group of chips. */
export function useChoiceField<Value>(
  name: keyof PickupValues | keyof ReturnValues,
): ChoiceField<Value> {
  const getFieldMessage = useFieldMessage();
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value | null | undefined,
    onChange: field.onChange,
    error: getFieldMessage(fieldState.error?.message),
  };
}
