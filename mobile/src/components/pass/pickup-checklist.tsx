import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { AmountRow } from '@/components/common/amount-row';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';

export function PickupChecklist({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { balance, deposit, vehicle } = booking;

  return (
    <Card testID="pickup-checklist">
      <AmountRow emphasis label={t('bookings.bring.title')} amount={balance + deposit} />
      <AmountRow label={t('bookings.bring.balance')} amount={balance} />
      <AmountRow label={t('bookings.bring.deposit')} amount={deposit} />
      <Text variant="caption" color="textSoft">
        {t('bookings.bring.methods')}
      </Text>
      <Divider />
      <ListRow
        icon="card-account-details-outline"
        title={t(`common.licence.${vehicle.licenceCategory}`)}
        subtitle={t(`bookings.bring.licenceHint.${vehicle.licenceCategory}`)}
      />
      <ListRow
        icon="passport"
        title={t('bookings.bring.id')}
        subtitle={t('bookings.bring.idHint')}
      />
    </Card>
  );
}
