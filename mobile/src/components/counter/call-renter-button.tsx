import { formatPhone } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { IconButton } from '@/components/common/icon-button';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';

export function CallRenterButton({ booking: { renter } }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  if (!renter) return null;
  return (
    <IconButton
      icon="phone"
      variant="outline"
      label={t('counter.call', { name: renter.name })}
      // A tablet with no dialler rejects the link, so the number is shown instead.
      onPress={() =>
        void Linking.openURL(`tel:${renter.phone}`).catch(() =>
          showToast(formatPhone(renter.phone), 'info'),
        )
      }
    />
  );
}
