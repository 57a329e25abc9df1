import type { Booking } from '@zoji/core/contract';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { ApiError } from '@/api-client/api-error';
import { Badge } from '@/components/common/badge';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Text } from '@/components/common/text';
import { StaffBookingRow } from '@/components/counter/staff-booking-row';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

export function getConflictingBookings(error: unknown): Booking[] | undefined {
  return error instanceof ApiError ? error.body?.bookings : undefined;
}

interface ConflictSheetProps {
  /** The sheet is open while this is a `has_bookings` refusal. */
  error: unknown;
  /** What the bookings use. */
  resource: 'vehicle' | 'gear';
  onClose: () => void;
}

export function ConflictSheet({ error, resource, onClose }: ConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const router = useRouter();
  const bookings = getConflictingBookings(error);
  if (!bookings) return null;

  function openRoute(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <BottomSheet
      visible
      title={t('catalogue.conflict.title', { count: bookings.length })}
      onClose={onClose}
    >
      <Text color="textSoft">{t(`catalogue.${resource}.conflictMessage`)}</Text>
      {bookings.map((booking) => (
        <Card key={booking.id}>
          <StaffBookingRow
            booking={booking}
            onPress={() => openRoute(`/staff/booking/${booking.id}`)}
          />
          {booking.status === 'held' ? (
            <Badge
              tone="warn"
              icon="timer-sand"
              label={t('catalogue.conflict.held', { time: formatTime(booking.holdExpiresAt) })}
            />
          ) : (
            <Button
              size="small"
              variant="outline"
              icon="swap-horizontal"
              title={t(`catalogue.${resource}.conflictAction`)}
              onPress={() => openRoute(`/staff/change/${booking.id}?cause=hub&tab=${resource}`)}
            />
          )}
        </Card>
      ))}
    </BottomSheet>
  );
}
