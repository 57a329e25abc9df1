import type { UseQueryResult } from '@tanstack/react-query';
import type { Booking } from '@zoji/core/contract';

import { useBooking } from '@/api-client/bookings';
import { getServerNow } from '@/hooks/use-server-now';
import { useAwaitedPayment } from '@/services/awaited-payment';
import { getPollInterval } from '@/utils/booking-poll-interval';

export function usePolledBooking(id: string | undefined): UseQueryResult<Booking> {
  const awaitedPayment = useAwaitedPayment();
  return useBooking(id, {
    refetchInterval: ({ state: { data: booking } }) =>
      booking ? getPollInterval(booking, getServerNow(), awaitedPayment) : false,
  });
}
