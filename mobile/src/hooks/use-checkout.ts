import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isSameTrip } from '@zoji/core';
import type { Booking, Quote } from '@zoji/core/contract';
import { useEffect } from 'react';

import { storeBooking, useMyBookings } from '@/api-client/bookings';
import { useApi } from '@/api-client/provider';
import { payAdvance, type CheckoutResult } from '@/services/pay-advance';
import { usePaymentGateway, type PaymentGateway } from '@/services/payment-gateway';
import { openNewBooking } from '@/utils/booking-navigation';

/** Both functions reject with an `ApiError` if the hold or the order is refused. */
interface Checkout {
  /** Holds the quoted trip at the total and deposit shown, then takes the advance. */
  book: (quote: Quote) => Promise<CheckoutResult>;
  /** Takes the advance for an existing hold. */
  payHold: (hold: Booking) => Promise<CheckoutResult>;
  isPending: boolean;
}

function assertGateway(gateway: PaymentGateway | undefined): asserts gateway {
  if (!gateway) throw new Error('Checkout requires the paymentGateway option of startApp.');
}

export function useCheckout(): Checkout {
  const api = useApi();
  const queryClient = useQueryClient();
  const gateway = usePaymentGateway();
  const upcomingBookings = useMyBookings('upcoming').data;

  /** Without this check, a trip whose earlier order was paid would clash with its own booking. */
  async function findConfirmedBooking(quote: Quote): Promise<Booking | undefined> {
    const previous = upcomingBookings?.find((booking) => isSameTrip(booking, quote));
    if (!previous) return undefined;
    const booking = await api.request('GET /bookings/:id', { params: { id: previous.id } });
    return booking.status === 'confirmed' && isSameTrip(booking, quote) ? booking : undefined;
  }

  function holdTrip(quote: Quote): Promise<Booking> {
    return api.request('POST /bookings', {
      body: {
        vehicleId: quote.vehicleId,
        pickupAt: quote.pickupAt,
        returnAt: quote.returnAt,
        gear: quote.gear.map(({ gearItemId, qty }) => ({ gearItemId, qty })),
        expectedTotal: quote.total,
        expectedDeposit: quote.deposit,
      },
    });
  }

  async function payHold(hold: Booking): Promise<CheckoutResult> {
    assertGateway(gateway);
    const result = await payAdvance(api, gateway, hold);
    // After a failed read the result holds the old copy, which must not replace a newer poll.
    if (result.booking !== hold) storeBooking(queryClient, result.booking);
    return result;
  }

  async function bookTrip(quote: Quote): Promise<CheckoutResult> {
    assertGateway(gateway);
    const booking = (await findConfirmedBooking(quote)) ?? (await holdTrip(quote));
    storeBooking(queryClient, booking);
    return booking.status === 'held' ? payHold(booking) : { booking, outcome: 'paid' };
  }

  const bookMutation = useMutation({ mutationFn: bookTrip });
  const payMutation = useMutation({ mutationFn: payHold });

  // A payment reported as failed can turn paid while the renter is still looking at the quote.
  const failedHoldId = bookMutation.data?.outcome === 'failed' && bookMutation.data.booking.id;
  const recoveredBookingId = upcomingBookings?.find(
    ({ id, status }) => id === failedHoldId && status === 'confirmed',
  )?.id;
  useEffect(() => {
    if (recoveredBookingId) openNewBooking(recoveredBookingId);
  }, [recoveredBookingId]);

  return {
    book: bookMutation.mutateAsync,
    payHold: payMutation.mutateAsync,
    isPending: bookMutation.isPending || payMutation.isPending,
  };
}
