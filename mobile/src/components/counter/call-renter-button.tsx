import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/icon-button';
import { useTranslation } from '@/context/language-context';
import { callPhone } from '@/utils/call-phone';

export function CallRenterButton({ booking: { renter } }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  if (!renter) return null;
  return (
    <IconButton
      icon="phone"
      variant="outline"
      label={t('counter.call', { name: renter.name })}
      onPress={() => callPhone(renter.phone)}
    />
  );
}
