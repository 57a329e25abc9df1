import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useCancelBooking } from '@/api-client/cancellation';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';

interface ReleaseHoldSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function ReleaseHoldSheet({ booking, onClose }: ReleaseHoldSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate: cancelBooking, isPending, error } = useCancelBooking(booking.id);

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('bookings.cancel.holdTitle')}
      message={t('bookings.cancel.holdMessage')}
      confirmTitle={t('bookings.cancel.release')}
      cancelTitle={t('bookings.cancel.keepHold')}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => cancelBooking({ expectedStatus: 'held' })}
      onClose={onClose}
    />
  );
}
