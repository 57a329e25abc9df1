import type { Booking } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/icon-button';
import { useTranslation } from '@/context/language-context';

/** Opens the renter's thread with `booking` attached. */
export function MessageRenterButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  if (!booking.renter) return null;

  return (
    <IconButton
      icon="chat-outline"
      variant="outline"
      label={t('support.inbox.messageRenter', { name: booking.renter.name })}
      onPress={() => router.navigate(`/staff/thread/${booking.userId}?bookingId=${booking.id}`)}
    />
  );
}
