import { calculateAmountToCollect, formatRupees } from '@zoji/core';
import type { Booking, ChangePreview } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import type { Translate } from '@/locales';

import { formatPriceDifference } from './change-text';

function listSentences(booking: Booking, preview: ChangePreview, t: Translate): string[] {
  const amountDue = calculateAmountToCollect({ ...booking, ...preview });
  const amount = formatRupees(amountDue);
  if (booking.status === 'picked_up') {
    return [
      amountDue > 0
        ? t('changes.outcome.dueAtReturn', { amount })
        : t('changes.outcome.nothingDue'),
    ];
  }

  const dueAtPickup = t('changes.outcome.dueAtPickup', { amount });
  if (preview.refund === 0) return [dueAtPickup];
  const refundKey = booking.createdBy === null ? 'refundOnline' : 'refundAtHub';
  return [t(`changes.outcome.${refundKey}`, { amount: formatRupees(preview.refund) }), dueAtPickup];
}

/** What the change costs, and when that money moves. */
export function ChangeOutcome({
  booking,
  preview,
}: {
  booking: Booking;
  preview: ChangePreview;
}): ReactNode {
  const { t } = useTranslation();
  const difference = preview.total - booking.total;

  return (
    <Card fill={difference > 0 ? 'tint' : 'goodTint'} style={styles.card} testID="change-outcome">
      <Text variant="title" align="center">
        {formatPriceDifference(difference, t)}
      </Text>
      <Text variant="label" color="textSoft" align="center">
        {listSentences(booking, preview, t).join(' ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
