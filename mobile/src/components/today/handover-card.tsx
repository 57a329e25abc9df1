import { calculateAmountToCollect, formatRupees, isNoShow, isOverdue, sumBy } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookingStatusBadge } from '@/components/booking/booking-status-badge';
import { Badge } from '@/components/common/badge';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { CallRenterButton } from '@/components/counter/call-renter-button';
import { getRenterName } from '@/components/counter/renter-name';
import { getNextStepHref, useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useSinglePress } from '@/hooks/use-single-press';
import { preventWrap } from '@/utils/prevent-wrap';

export type HandoverKind = 'pickups' | 'returns';

interface HandoverCardProps {
  kind: HandoverKind;
  booking: Booking;
  now: number;
}

export function getCompletedAt(booking: Booking, kind: HandoverKind): string | null {
  return kind === 'pickups' ? booking.pickedUpAt : booking.returnedAt;
}

function HandoverBadge({ kind, booking, now }: HandoverCardProps): ReactNode {
  const { t } = useTranslation();
  if (getCompletedAt(booking, kind)) {
    const status = kind === 'pickups' ? 'picked_up' : 'returned';
    return <Badge tone="good" icon="check-bold" label={t(`common.bookingStatus.${status}`)} />;
  }
  if (isOverdue(booking, now) || isNoShow(booking, now))
    return <BookingStatusBadge booking={booking} />;
  if (kind === 'returns' && !booking.pickedUpAt)
    return <Badge label={t('counter.today.notOutYet')} />;

  const amount = calculateAmountToCollect(booking);
  if (amount === 0 && kind === 'returns') {
    return (
      <Badge label={t('counter.today.depositBack', { amount: formatRupees(booking.deposit) })} />
    );
  }
  return <Badge tone="warn" label={t('counter.today.collect', { amount: formatRupees(amount) })} />;
}

export function HandoverCard({ kind, booking, now }: HandoverCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const openStaffBooking = useOpenStaffBooking();
  const { handlePress, isLocked } = useSinglePress(() =>
    openStaffBooking(booking, getNextStepHref(booking)),
  );
  const time = kind === 'pickups' ? booking.pickupAt : (booking.returnedAt ?? booking.returnAt);
  const isCompleted = getCompletedAt(booking, kind) !== null;
  const gearCount = sumBy(booking.gear, (line) => line.qty);

  return (
    <Card padded={false}>
      <Touchable disabled={isLocked} onPress={handlePress} style={styles.content}>
        <View style={styles.schedule}>
          <Text variant="subheading" weight="semibold" color={isCompleted ? 'textSoft' : 'text'}>
            {formatTime(time)}
          </Text>
          <VehiclePhoto vehicle={booking.vehicle} size="thumb" style={styles.photo} />
        </View>
        <View style={styles.details}>
          <View style={!isCompleted && styles.besideCallButton}>
            <Text weight="medium" numberOfLines={2}>
              {getRenterName(booking, t)}
            </Text>
            <Text variant="caption" color="textSoft">
              {booking.vehicle.model} · {preventWrap(booking.vehicle.plate)}
            </Text>
          </View>
          <Row wrap gap="xs" style={styles.badges}>
            <HandoverBadge kind={kind} booking={booking} now={now} />
            {gearCount > 0 && <Badge label={t('common.items', { count: gearCount })} />}
          </Row>
        </View>
      </Touchable>
      {!isCompleted && (
        <View style={styles.callButton}>
          <CallRenterButton booking={booking} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingLeft: spacing.lg },
  // Outside the flow, so that the badges below it take the card's whole width.
  callButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  besideCallButton: { minHeight: sizes.touchTarget, paddingRight: sizes.touchTarget + spacing.xs },
  schedule: { gap: spacing.xs },
  photo: { width: 68, borderRadius: radius.md },
  details: { flex: 1 },
  badges: { paddingTop: spacing.xs },
});
