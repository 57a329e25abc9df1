import type { Booking, Settings } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/icon-button';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { shareText } from '@/services/share-text';
import { formatShareMessage } from '@/utils/booking-text';

export function ShareTripButton({ booking, hub }: { booking: Booking; hub?: Settings }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();

  async function shareTrip(): Promise<void> {
    try {
      const result = await shareText(formatShareMessage(booking, hub, t, formatters));
      if (result === 'copied') showToast(t('bookings.share.copied'));
    } catch {
      showToast(t('errors.unknown'), 'bad');
    }
  }

  return (
    <IconButton
      variant="outline"
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() => void shareTrip()}
    />
  );
}
