import { getRidePeriod } from '@zoji/core';
import { useRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';

import { HubNotice } from '@/components/browse/hub-notice';
import { Banner } from '@/components/common/banner';
import { CardSkeleton } from '@/components/common/card-skeleton';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';
import { Text } from '@/components/common/text';
import { DraftTripLoader, type LoadedDraft } from '@/components/draft/draft-trip-loader';
import { UncheckedBanner } from '@/components/draft/unchecked-banner';
import { HoldCountdown } from '@/components/payment/hold-countdown';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useDraft, type Checklist } from '@/services/draft-store';

import { PickupEssentials } from './pickup-essentials';
import { PriceBreakdown } from './price-breakdown';
import { QuoteFooter } from './quote-footer';
import { RefundSteps } from './refund-steps';
import { RequirementsChecklist } from './requirements-checklist';
import { TripSummary } from './trip-summary';
import { useDraftQuote } from './use-draft-quote';
import { useTripBooking } from './use-trip-booking';

function QuoteSkeleton(): ReactNode {
  return (
    <>
      <CardSkeleton lineCount={1}>
        <Skeleton width={80} height={50} radius="md" />
      </CardSkeleton>
      <CardSkeleton lineCount={8} />
      <CardSkeleton lineCount={3} />
    </>
  );
}

function QuoteStep(draft: LoadedDraft): ReactNode {
  const { trip, vehicle } = draft;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isMotionReduced = useReducedMotion();
  const form = useForm<Checklist>({ defaultValues: useDraft(({ checklist }) => checklist) });
  const { bookQuote, isPending, failure, clearFailure } = useTripBooking(trip);
  const draftQuote = useDraftQuote(draft, failure?.kind === 'request' ? failure.error : undefined);
  const { quote, hold, otherHold, isPriceUnchecked, refetch } = draftQuote;
  const scrollRef = useRef<ScrollView>(null);
  const checklistOffset = useRef(0);

  function showChecklist(): void {
    const y = checklistOffset.current - spacing.md;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function refreshQuote(): Promise<unknown> {
    clearFailure();
    return refetch();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={refreshQuote}
      header={
        <>
          <StackHeader
            title={t('quote.title')}
            subtitle={t('quote.subtitle')}
            step={{ current: 3, total: 3 }}
            fallbackHref="/booking/gear"
          />
          {hold && <HoldCountdown booking={hold} />}
        </>
      }
      footer={
        <QuoteFooter
          draft={draft}
          draftQuote={draftQuote}
          failure={failure}
          isPending={isPending}
          onBook={() => form.handleSubmit(() => bookQuote(quote), showChecklist)()}
        />
      }
    >
      <OfflineBanner />
      {isPriceUnchecked && !isOffline && (
        <UncheckedBanner message={t('quote.unchecked')} onRetry={refetch} />
      )}
      {otherHold && (
        <Banner message={t('quote.replacesHold', { model: otherHold.vehicle.model })} />
      )}
      <HubNotice ride={getRidePeriod(trip)} />
      <TripSummary vehicle={vehicle} quote={quote} />
      <PriceBreakdown quote={quote}>
        <Text variant="caption" color="textSoft">
          {t('quote.depositTerms')}
        </Text>
      </PriceBreakdown>
      <RefundSteps quote={quote} />
      <View
        onLayout={({ nativeEvent }) => {
          checklistOffset.current = nativeEvent.layout.y;
        }}
      >
        <RequirementsChecklist form={form} licenceCategory={vehicle.licenceCategory} />
      </View>
      <PickupEssentials quote={quote} />
    </Screen>
  );
}

export function QuoteScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <DraftTripLoader title={t('quote.title')} skeleton={<QuoteSkeleton />}>
      {/* The key discards the failure of an earlier trip. */}
      {(draft) => <QuoteStep key={JSON.stringify(draft.trip)} {...draft} />}
    </DraftTripLoader>
  );
}
