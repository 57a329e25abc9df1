import { calculateExtensionDue, formatRupees, isLicenceSufficient, type Role } from '@zoji/core';
import type { Booking, ChangePreview } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/common/amount-row';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Checkbox } from '@/components/common/checkbox';
import { Footer } from '@/components/common/footer';
import { Screen } from '@/components/common/screen';
import { SectionTitle } from '@/components/common/section-title';
import { StackHeader } from '@/components/common/stack-header';
import { PriceBreakdown } from '@/components/quote/price-breakdown';
import { RefundSteps } from '@/components/quote/refund-steps';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { ChangeComparison } from './change-comparison';
import { ChangeOutcome } from './change-outcome';

interface ChangeReviewProps {
  booking: Booking;
  preview: ChangePreview;
  role: Role;
  error: string | undefined;
  isSaving: boolean;
  onBack: () => void;
  /** Called only once every checkbox that the change needs is checked. */
  onConfirm: () => void;
}

export function ChangeReview({
  booking,
  preview,
  role,
  error,
  isSaving,
  onBack,
  onConfirm,
}: ChangeReviewProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [isAgreed, setIsAgreed] = useState(false);
  const [isLicenceConfirmed, setIsLicenceConfirmed] = useState(false);

  const { counterRecord } = booking;
  const total = formatRupees(preview.total);
  const knownLicence = (counterRecord ?? booking.vehicle).licenceCategory;
  const needsLicence = !isLicenceSufficient(knownLicence, preview.vehicle.licenceCategory);
  const isUnconfirmed =
    (preview.requiresAgreement && !isAgreed) || (needsLicence && !isLicenceConfirmed);
  const hasNewRefundSteps = preview.pickupAt !== booking.pickupAt || preview.refund > 0;

  function getBlockedReason(): string | undefined {
    if (offlineReason) return offlineReason;
    return isUnconfirmed ? t('changes.tickToConfirm') : undefined;
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('changes.reviewTitle')}
          subtitle={t('changes.reviewSubtitle')}
          onBack={onBack}
        />
      }
      footer={
        <View style={styles.footer}>
          {error ? <Banner tone="bad" message={error} /> : null}
          <Footer amount={total} caption={t('changes.newTotal')} note={getBlockedReason()}>
            <Button
              title={t('changes.confirm')}
              loading={isSaving}
              disabled={Boolean(offlineReason) || isUnconfirmed}
              onPress={onConfirm}
            />
          </Footer>
        </View>
      }
    >
      <ChangeOutcome booking={booking} preview={preview} />
      {(needsLicence || preview.requiresAgreement) && (
        <Card>
          {needsLicence && (
            <Checkbox
              label={t(`changes.gearedLicence.${role}`)}
              checked={isLicenceConfirmed}
              onChange={setIsLicenceConfirmed}
            />
          )}
          {preview.requiresAgreement && (
            <Checkbox
              label={t('changes.renterAgrees')}
              description={t('changes.agreedAmounts', {
                total,
                deposit: formatRupees(preview.deposit),
              })}
              checked={isAgreed}
              onChange={setIsAgreed}
            />
          )}
        </Card>
      )}
      <ChangeComparison booking={booking} preview={preview} />
      <SectionTitle title={t('changes.newPrice')} />
      {counterRecord ? (
        <PriceBreakdown
          quote={preview}
          advanceLabel={t('changes.price.advancePaid')}
          balanceLabel={t('changes.price.balance')}
          depositLabel={t('changes.price.depositHeld')}
        >
          <AmountRow
            label={t('changes.price.paidAtPickup')}
            amount={counterRecord.balanceCollected}
          />
          <AmountRow
            emphasis
            label={t('changes.price.dueAtReturn')}
            amount={calculateExtensionDue({ ...booking, ...preview })}
          />
        </PriceBreakdown>
      ) : (
        <PriceBreakdown quote={preview} advanceLabel={t('changes.price.advancePaid')} />
      )}
      {hasNewRefundSteps && <RefundSteps quote={preview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
