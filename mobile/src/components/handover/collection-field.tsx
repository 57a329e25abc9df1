import type { CounterMethod } from '@zoji/core';
import { type ReactNode, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import { AmountRow } from '@/components/common/amount-row';
import { PaymentMethodField } from '@/components/counter/payment-method-field';

import { useChoiceField } from './use-choice-field';

type MethodFieldName = 'balanceMethod' | 'depositMethod' | 'extensionMethod';

interface CollectionFieldProps {
  name: MethodFieldName;
  label: string;
  methodLabel: string;
  amount: number;
}

/** A fixed amount to collect. Staff confirm that they received it by choosing the method. */
export function CollectionField({
  name,
  label,
  methodLabel,
  amount,
}: CollectionFieldProps): ReactNode {
  const { setValue } = useFormContext<Record<MethodFieldName, CounterMethod | null>>();
  const field = useChoiceField<CounterMethod>(name);

  // A changed amount must be confirmed again. Zero needs no confirmation.
  useEffect(() => setValue(name, amount === 0 ? 'cash' : null), [setValue, name, amount]);

  return (
    <>
      <AmountRow emphasis label={label} amount={amount} />
      {amount > 0 && <PaymentMethodField hideLabel label={methodLabel} {...field} />}
    </>
  );
}
