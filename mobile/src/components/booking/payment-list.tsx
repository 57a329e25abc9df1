import { formatRupees } from '@zoji/core';
import type { Booking, Payment } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import type { IconName } from '@/components/common/icon';
import { IconTile } from '@/components/common/icon-tile';
import { Row } from '@/components/common/row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

const APPEARANCES = {
  paid: { icon: 'check-circle-outline', color: 'good' },
  failed: { icon: 'close-circle-outline', color: 'bad' },
  refunded: { icon: 'cash-refund', color: 'good' },
  refundPending: { icon: 'progress-clock', color: 'accentText' },
  refundAtHub: { icon: 'storefront-outline', color: 'accentText' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function getPaymentState({ kind, status, method }: Payment): keyof typeof APPEARANCES {
  if (kind === 'advance') return status === 'paid' ? 'paid' : 'failed';
  if (status === 'refunded') return 'refunded';
  return method === 'online' ? 'refundPending' : 'refundAtHub';
}

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const state = getPaymentState(payment);
  const isFailed = state === 'failed';

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile {...APPEARANCES[state]} />
      <View style={styles.fill}>
        <Row align="flex-start">
          <Text weight="medium" style={styles.fill}>
            {t(`payment.state.${state}`)}
          </Text>
          <Text
            weight="medium"
            color={isFailed ? 'textSoft' : 'text'}
            style={isFailed && styles.struck}
          >
            {formatRupees(payment.amount)}
          </Text>
        </Row>
        <Text variant="caption" color="textSoft">
          {formatShortDateTime(payment.at)} · {t(`common.paymentMethod.${payment.method}`)}
        </Text>
        {payment.refundReason && (
          <Text variant="caption" color="textSoft">
            {t(`payment.refundReason.${payment.refundReason}`)}
          </Text>
        )}
      </View>
    </Row>
  );
}

/** Advances and refunds. An open order is left out, since no money is known to have moved. */
export function PaymentList({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const payments = booking.payments.filter(
    ({ kind, status }) => kind === 'refund' || status !== 'pending',
  );

  if (payments.length === 0) return null;
  return (
    <Card testID="payment-list">
      <SectionTitle title={t('payment.listTitle')} />
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  fill: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
