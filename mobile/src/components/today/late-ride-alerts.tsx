import type { Booking, HubDay } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { ListRow } from '@/components/common/list-row';
import { CallRenterButton } from '@/components/counter/call-renter-button';
import { getRenterName } from '@/components/counter/renter-name';
import { TaskRow } from '@/components/counter/task-row';
import { getNextStepHref, useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { preventWrap } from '@/utils/prevent-wrap';

function ThreatenedPickupRow({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const openStaffBooking = useOpenStaffBooking();
  return (
    <>
      <Divider />
      <TaskRow
        icon="calendar-alert"
        title={t('counter.alerts.threatened')}
        subtitle={`${formatRelativeDate(booking.pickupAt, now)}, ${formatTime(booking.pickupAt)} · ${getRenterName(booking, t)}`}
        onPress={() => openStaffBooking(booking)}
      >
        <Button
          size="small"
          variant="outline"
          title={t('counter.alerts.move')}
          onPress={() => openStaffBooking(booking, `/staff/change/${booking.id}?cause=hub`)}
        />
      </TaskRow>
    </>
  );
}

function OverdueRideRow({ booking, now }: { booking: Booking; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const openStaffBooking = useOpenStaffBooking();
  const duration = formatDuration(now - Date.parse(booking.returnAt));
  return (
    <TaskRow
      icon="clock-alert-outline"
      color="bad"
      title={t('counter.alerts.overdue', { model: booking.vehicle.model, duration })}
      subtitle={`${getRenterName(booking, t)} · ${preventWrap(booking.vehicle.plate)}`}
      onPress={() => openStaffBooking(booking, getNextStepHref(booking))}
    >
      <CallRenterButton booking={booking} />
    </TaskRow>
  );
}

/** Overdue and late-returned bikes, each with the pickups that it threatens. */
export function LateRideAlerts({ day, now }: { day: HubDay; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  return (
    <>
      {day.overdue.map((ride) => (
        <Card key={ride.id} border="bad" testID="overdue-ride" style={styles.alert}>
          <OverdueRideRow booking={ride} now={now} />
          {day.threatened
            .filter(({ lateRide }) => lateRide.id === ride.id)
            .map(({ booking }) => (
              <ThreatenedPickupRow key={booking.id} booking={booking} now={now} />
            ))}
        </Card>
      ))}
      {day.threatened.map(
        ({ booking, lateRide: { returnedAt } }) =>
          returnedAt && (
            <Card key={booking.id} border="accent" style={styles.alert}>
              <ListRow
                icon="wrench-clock"
                title={t('counter.alerts.lateReturn', { model: booking.vehicle.model })}
                subtitle={t('counter.alerts.lateReturnHint', {
                  time: formatShortDateTime(returnedAt),
                })}
              />
              <ThreatenedPickupRow booking={booking} now={now} />
            </Card>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alert: { padding: spacing.md },
});
