import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { useTranslation } from '@/context/language-context';
import { useLiveHold } from '@/hooks/use-live-hold';

export function PaymentFailedBanner(): ReactNode {
  const { t } = useTranslation();
  const message = t(useLiveHold() ? 'payment.failed.stillHeld' : 'payment.failed.holdEnded');
  return <Banner tone="bad" title={t('payment.failed.title')} message={message} />;
}
