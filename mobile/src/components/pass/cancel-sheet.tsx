import { formatRupees, type RefundRule } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useCancelBooking, useCancelPreview } from '@/api-client/cancellation';
import { Banner } from '@/components/common/banner';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { QueryView } from '@/components/common/query-view';
import { Skeleton } from '@/components/common/skeleton';
import { Text } from '@/components/common/text';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import type { Tone } from '@/constants/colors';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';
import { useIsOffline } from '@/hooks/use-is-offline';

import { RefundAmount } from './refund-amount';

const RULE_TONES: Record<RefundRule, Tone> = { full: 'good', half: 'warn', none: 'bad' };

const SKELETON = (
  <>
    <Skeleton height={112} radius="lg" />
    <Skeleton height={44} />
    <Skeleton height={52} radius="pill" />
  </>
);

export function CancelSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormat();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const previewQuery = useCancelPreview(booking.id);
  const { mutate: cancelBooking, isPending, error } = useCancelBooking(booking.id);
  const preview = previewQuery.data;

  const footer = (
    <>
      {error && <Banner tone="bad" message={getErrorMessage(error)} />}
      {preview && (
        <Button
          variant="danger"
          title={t(
            preview.refund > 0 ? 'bookings.cancel.confirm' : 'bookings.cancel.confirmNoRefund',
            {
              refund: formatRupees(preview.refund),
            },
          )}
          loading={isPending}
          disabledReason={isOffline ? t('bookings.cancel.offline') : undefined}
          onPress={() => cancelBooking({ expectedRefund: preview.refund })}
        />
      )}
      <Button title={t('bookings.cancel.keep')} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet visible title={t('bookings.cancel.title')} footer={footer} onClose={onClose}>
      <VehicleRow
        vehicle={booking.vehicle}
        subtitle={formatDateTimeRange(booking.pickupAt, booking.returnAt)}
      />
      <QueryView query={previewQuery} skeleton={SKELETON}>
        {({ refund, rule }) => (
          <>
            <RefundAmount
              tone={RULE_TONES[rule]}
              label={t('bookings.cancel.refundLabel')}
              amount={refund}
              caption={t('bookings.cancel.ofAdvance', { advance: formatRupees(booking.advance) })}
            />
            <Text color="textSoft">
              {t(`bookings.cancel.rule.${rule}`, {
                freeHours: booking.freeCancelHours,
                halfHours: booking.halfRefundHours,
              })}
            </Text>
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}
