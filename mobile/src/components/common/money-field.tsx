import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from './form-text-field';

/** A form field typed in rupees. `rupeeTextSchema` converts its text to paise. */
export function MoneyField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactNode {
  return <FormTextField prefix="₹" inputMode="decimal" {...props} />;
}
