import { MINUTE_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ApiError } from '@/api-client/api-error';
import { HandoverRecord } from '@/components/booking/handover-record';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { EmptyState } from '@/components/common/empty-state';
import { Icon } from '@/components/common/icon';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { BookingNotice } from '@/components/counter/booking-notice';
import { ReceiptList } from '@/components/receipts/receipt-list';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useServerNow } from '@/hooks/use-server-now';

import { HandoverHeader } from './handover-header';

interface HandoverOutcomeProps {
  title: string;
  booking: Booking;
  /** Set when the handover has been recorded, on this device or another. */
  success?: { title: string; message: string };
  /** The failure of this device's own attempt. */
  error: ApiError | null;
  children?: ReactNode;
}

/** Replaces a handover form once the booking is past that step, or cannot take it. */
export function HandoverOutcome({
  title,
  booking,
  success,
  error,
  children,
}: HandoverOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const goBack = useGoBack('/today');

  return (
    <Screen
      header={<HandoverHeader title={title} booking={booking} />}
      footer={<Button title={t('common.done')} onPress={goBack} />}
    >
      {error?.code === 'wrong_status' && (
        <Banner tone="warn" message={t('counter.handover.alreadyRecorded')} />
      )}
      {success ? (
        <Card fill="goodTint" role="status" style={styles.success}>
          <Icon name="check-circle" size={56} color="good" />
          <Text variant="title" role="heading" aria-level={2} align="center">
            {success.title}
          </Text>
          <Text align="center">{success.message}</Text>
        </Card>
      ) : (
        <>
          <BookingNotice booking={booking} now={now} />
          <EmptyState
            icon="hand-back-left-outline"
            title={t('counter.handover.notPossible')}
            message={t('counter.handover.notPossibleHint')}
          />
        </>
      )}
      {children}
      <HandoverRecord booking={booking} />
      {success && <ReceiptList booking={booking} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  success: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl },
});
