import { formatBookingCode } from '@zoji/core';
import type { ErrorBody } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

interface DeletionRefusalProps {
  refusal: ErrorBody;
  onOpenBooking: (bookingId: string) => void;
}

export function DeletionRefusal({ refusal, onOpenBooking }: DeletionRefusalProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const cause = refusal.reason === 'refund_due' ? 'refundDue' : 'liveBooking';

  return (
    <>
      <Banner
        tone="bad"
        title={t('account.deletion.refused')}
        message={t(`account.deletion.${cause}`)}
      />
      {refusal.bookings?.map(({ id, vehicle, code, pickupAt, returnAt }) => (
        <Card key={id}>
          <VehicleRow
            vehicle={vehicle}
            subtitle={`${formatDateRange(pickupAt, returnAt)}\n${formatBookingCode(code)}`}
            onPress={() => onOpenBooking(id)}
          />
        </Card>
      ))}
    </>
  );
}
