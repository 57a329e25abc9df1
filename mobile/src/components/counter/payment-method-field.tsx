import { COUNTER_METHODS, type CounterMethod } from '@zoji/core';
import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/common/choice-chips';
import { METHOD_ICONS } from '@/constants/payment-method-icons';
import { useTranslation } from '@/context/language-context';
import { useIsSmallPhone } from '@/hooks/use-is-small-phone';

interface PaymentMethodFieldProps {
  label: string;
  hideLabel?: boolean;
  value: CounterMethod | null | undefined;
  onChange: (method: CounterMethod) => void;
  error?: string;
}

export function PaymentMethodField(props: PaymentMethodFieldProps): ReactNode {
  const { t } = useTranslation();
  const isSmallPhone = useIsSmallPhone();
  const options = COUNTER_METHODS.map((method) => ({
    value: method,
    label: t(`common.paymentMethod.${method}`),
    // Without icons, the methods fit one line of a small phone.
    icon: isSmallPhone ? undefined : METHOD_ICONS[method],
  }));
  return <ChoiceChips options={options} {...props} />;
}
