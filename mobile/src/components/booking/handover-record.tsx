import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/common/amount-row';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import type { IconName } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { Row } from '@/components/common/row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { calculateNetPaid } from '@/utils/booking-payments';

import { listPickupFacts, listReturnFacts, type HandoverFact } from './handover-facts';

interface HandoverSectionProps {
  icon: IconName;
  title: string;
  at: string;
  staffName: string | null;
  facts: HandoverFact[];
}

function HandoverSection({ icon, title, at, staffName, facts }: HandoverSectionProps): ReactNode {
  const { formatDateTime } = useFormat();
  const subtitle = [formatDateTime(at), staffName].filter(Boolean).join(' · ');

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} />
      {facts
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} accessible gap="lg" align="flex-start">
            <Text variant="label" color="textSoft" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" weight="medium" align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </>
  );
}

/** What the counter recorded. The renter and staff see the same record. */
export function HandoverRecord({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { counterRecord: record, pickedUpAt, returnedAt } = booking;

  if (!record || !pickedUpAt) return null;
  return (
    <Card testID="handover-record">
      <SectionTitle title={t('bookings.handover.title')} />
      <HandoverSection
        icon="key-variant"
        title={t('bookings.handover.atPickup')}
        at={pickedUpAt}
        staffName={record.pickedUpBy}
        facts={listPickupFacts(record, t)}
      />
      {returnedAt && (
        <>
          <Divider />
          <HandoverSection
            icon="flag-checkered"
            title={t('bookings.handover.atReturn')}
            at={returnedAt}
            staffName={record.returnedBy}
            facts={listReturnFacts(record, t)}
          />
          <Card>
            <AmountRow label={t('bookings.handover.quoted')} amount={booking.total} />
            <AmountRow label={t('bookings.handover.paid')} amount={calculateNetPaid(booking)} />
            <AmountRow
              emphasis
              label={t('bookings.handover.depositReturned')}
              caption={
                record.depositReturnMethod
                  ? t(`common.paymentMethod.${record.depositReturnMethod}`)
                  : undefined
              }
              amount={record.depositReturned ?? 0}
            />
          </Card>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
