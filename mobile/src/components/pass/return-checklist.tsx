import { calculateExtensionDue } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { AmountRow } from '@/components/common/amount-row';
import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';

export function ReturnChecklist({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { counterRecord } = booking;

  if (!counterRecord) return null;
  const amountDue = calculateExtensionDue(booking);
  return (
    <Card>
      <SectionTitle title={t('bookings.atReturn.title')} />
      {amountDue > 0 && <AmountRow label={t('bookings.atReturn.extension')} amount={amountDue} />}
      <AmountRow label={t('bookings.atReturn.deposit')} amount={counterRecord.depositCollected} />
      <Text variant="caption" color="textSoft">
        {t('bookings.atReturn.hint')}
      </Text>
    </Card>
  );
}
