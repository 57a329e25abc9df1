import type { Booking } from '@zoji/core/contract';
import { useEffect } from 'react';

import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { getServerNow } from '@/hooks/use-server-now';
import { replaceNotifications, subscribeToNotifications } from '@/services/local-notifications';
import { disableReminders, useAreRemindersEnabled } from '@/services/reminder-preference';
import { onSessionEnd } from '@/services/session';
import { openBooking } from '@/utils/booking-navigation';
import { listReminders } from '@/utils/reminders';

/** Derives the whole schedule from the live bookings, so no change can leave a stale reminder. */
export function useReminderSync(
  upcomingBookings: Booking[] | undefined,
  activeBookings: Booking[] | undefined,
): void {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isEnabled = useAreRemindersEnabled();

  useEffect(() => {
    if (!isEnabled || !upcomingBookings) return;
    const notifications = [...upcomingBookings, ...(activeBookings ?? [])].flatMap((booking) =>
      listReminders(booking, getServerNow()).map(({ kind, eventAt, triggerAt }) => ({
        bookingId: booking.id,
        triggerAt,
        title: t(`bookings.reminders.${kind}.title`),
        body: t(`bookings.reminders.${kind}.body`, {
          model: booking.vehicle.model,
          time: formatDateTime(eventAt),
        }),
      })),
    );
    void replaceNotifications(notifications);
  }, [isEnabled, upcomingBookings, activeBookings, t, formatDateTime]);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = subscribeToNotifications(openBooking);
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [isEnabled]);

  useEffect(() => {
    if (isEnabled) return onSessionEnd(disableReminders);
  }, [isEnabled]);
}
