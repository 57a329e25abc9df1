import type { UseQueryResult } from '@tanstack/react-query';
import { formatRupees } from '@zoji/core';
import type { Booking, ChangePreview } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { formatPriceDifference } from './change-text';
import type { ChangeDraft } from './use-change-draft';

const RETRYABLE_CODES = ['network', 'timeout', 'unavailable', 'rate_limited'];

interface ChangeFooterProps {
  booking: Booking;
  draft: ChangeDraft;
  previewQuery: UseQueryResult<ChangePreview>;
  error: string | undefined;
  onReview: () => void;
}

/** Shows the server's total for the draft as it is edited, or why the draft cannot be reviewed. */
export function ChangeFooter({
  booking,
  draft,
  previewQuery,
  error,
  onReview,
}: ChangeFooterProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const preview = error ? undefined : previewQuery.data;
  const canRetry =
    !offlineReason && RETRYABLE_CODES.some((code) => code === previewQuery.error?.code);

  function getBlockedReason(): string | undefined {
    if (offlineReason) return offlineReason;
    if (!draft.ride) return t('changes.chooseReturn');
    return draft.hasChanges ? undefined : t('changes.nothingChanged');
  }

  return (
    <View style={styles.footer}>
      {error && !offlineReason ? <Banner tone="bad" message={error} /> : null}
      <Footer
        amount={formatRupees((preview ?? booking).total)}
        caption={
          preview
            ? formatPriceDifference(preview.total - booking.total, t)
            : t('changes.bookedTotal')
        }
        note={getBlockedReason()}
      >
        {canRetry ? (
          <Button title={t('common.retry')} onPress={() => previewQuery.refetch()} />
        ) : (
          <Button
            title={t('changes.review')}
            loading={previewQuery.isLoading || previewQuery.isPlaceholderData}
            disabled={Boolean(offlineReason) || !preview}
            onPress={onReview}
          />
        )}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
