import { formatRupees } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useCheckout } from '@/hooks/use-checkout';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { usePaymentGateway } from '@/services/payment-gateway';

interface PayHoldButtonProps {
  booking: Booking;
  title?: string;
  /** Called after the payment sheet has closed, whatever its result. */
  onFinish?: () => void;
}

export function PayHoldButton({ booking, title, onFinish }: PayHoldButtonProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const gateway = usePaymentGateway();
  const { payHold } = useCheckout();

  async function startPayment(): Promise<void> {
    try {
      await payHold(booking);
      onFinish?.();
    } catch (error) {
      showToast(getErrorMessage(error), 'bad');
    }
  }

  return (
    <Button
      title={title ?? t('payment.pay', { amount: formatRupees(booking.advance) })}
      disabled={isOffline}
      disabledReason={gateway ? undefined : t('payment.callToPay')}
      onPress={startPayment}
    />
  );
}
