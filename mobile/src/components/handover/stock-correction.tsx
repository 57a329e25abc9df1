import type { CounterRecord, GearItem } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useStaffGear, useUpdateGear } from '@/api-client/staff-gear';
import { Badge } from '@/components/common/badge';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { QueryView } from '@/components/common/query-view';
import { SectionTitle } from '@/components/common/section-title';
import { Skeleton } from '@/components/common/skeleton';
import { Text } from '@/components/common/text';
import { StaffBookingRow } from '@/components/counter/staff-booking-row';
import { useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { radius } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { getErrorMessage } from '@/utils/error-message';

function StockRow({ item, missingQty }: { item: GearItem; missingQty: number }): ReactNode {
  const { t } = useTranslation();
  const openStaffBooking = useOpenStaffBooking();
  const update = useUpdateGear(item.id);
  const stock = Math.max(0, item.stock - missingQty);

  const action = update.isSuccess ? (
    <Badge tone="good" icon="check-bold" label={t('counter.stock.corrected')} />
  ) : (
    <Button
      size="small"
      variant="outline"
      title={t('counter.stock.reduce', { stock })}
      loading={update.isPending}
      onPress={() => update.mutate({ stock })}
    />
  );

  return (
    <>
      <ListRow
        title={item.name}
        subtitle={t('counter.stock.line', { missing: missingQty, stock: item.stock })}
        trailing={action}
      />
      {update.error && (
        <Banner
          tone="bad"
          message={
            update.error.code === 'has_bookings'
              ? t('counter.stock.hasBookings')
              : getErrorMessage(update.error, t)
          }
        >
          {update.error.body?.bookings?.map((booking) => (
            <StaffBookingRow
              key={booking.id}
              booking={booking}
              onPress={() => openStaffBooking(booking)}
            />
          ))}
        </Banner>
      )}
    </>
  );
}

export function StockCorrection({ missingGear }: Pick<CounterRecord, 'missingGear'>): ReactNode {
  const { t } = useTranslation();
  const gearQuery = useStaffGear();
  return (
    <Card border="accent">
      <SectionTitle title={t('counter.stock.title')} />
      <Text variant="label" color="textSoft">
        {t('counter.stock.message')}
      </Text>
      <QueryView query={gearQuery} skeleton={<Skeleton height={48} radius="lg" />}>
        {(items) =>
          missingGear.map(({ gearItemId, qty }) => {
            const item = items.find(({ id }) => id === gearItemId);
            return item && <StockRow key={gearItemId} item={item} missingQty={qty} />;
          })
        }
      </QueryView>
    </Card>
  );
}
