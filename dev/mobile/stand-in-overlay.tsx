import type { ReactNode } from 'react';

import { useOpenPayment } from './test-payment-gateway';
import { TestPaymentSheet } from './test-payment-sheet';
import { TestSmsBanner } from './test-sms-banner';

export function StandInOverlay(): ReactNode {
  const payment = useOpenPayment();

  return (
    <>
      <TestSmsBanner />
      {payment && <TestPaymentSheet {...payment} />}
    </>
  );
}
