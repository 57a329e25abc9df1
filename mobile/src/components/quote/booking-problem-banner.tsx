import { formatRupees } from '@zoji/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ApiError } from '@/api-client/api-error';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { PaymentFailedBanner } from '@/components/payment/payment-failed-banner';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';

import type { BookingFailure } from './use-trip-booking';

interface BookingProblemBannerProps {
  refusal: ApiError | undefined;
  failure: BookingFailure | undefined;
}

/** The problems that leave Book in place. */
export function BookingProblemBanner({ refusal, failure }: BookingProblemBannerProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (refusal?.code === 'under_age') {
    return (
      <Banner tone="bad" title={getErrorMessage(refusal)} message={t('quote.refusal.age')}>
        <Button
          variant="outline"
          size="small"
          title={t('quote.refusal.checkDateOfBirth')}
          onPress={() => router.push('/account/profile')}
        />
      </Banner>
    );
  }

  const newQuote = refusal?.body?.quote;
  if (newQuote) {
    const amounts = {
      total: formatRupees(newQuote.total),
      deposit: formatRupees(newQuote.deposit),
    };
    return (
      <Banner
        tone="warn"
        title={t('quote.refusal.priceTitle')}
        message={t('quote.refusal.newPrice', amounts)}
      />
    );
  }

  if (failure?.kind === 'payment') return <PaymentFailedBanner />;
  return failure ? <Banner tone="bad" message={getErrorMessage(failure.error)} /> : null;
}
