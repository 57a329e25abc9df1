import { formatRupees, isOfAge, isPickupDue } from '@zoji/core';
import type { Booking, Vehicle } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useBookWalkIn, useWalkInQuote, type WalkInTrip } from '@/api-client/walk-ins';
import { getStaffErrorMessage } from '@/components/changes/change-text';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Footer } from '@/components/common/footer';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { showToast } from '@/components/common/toast';
import { PaymentMethodField } from '@/components/counter/payment-method-field';
import { PriceBreakdown } from '@/components/quote/price-breakdown';
import { RefundSteps } from '@/components/quote/refund-steps';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getServerNow } from '@/hooks/use-server-now';

import { RenterFields } from './renter-fields';
import type { WalkInDetails, WalkInForm } from './use-walk-in-form';

interface RenterStepProps {
  header: ReactNode;
  trip: WalkInTrip;
  vehicle: Vehicle;
  form: WalkInForm;
  /** Called before the screen is replaced by the new booking or its pickup. */
  onBooked: () => void;
}

export function RenterStep({ header, trip, vehicle, form, onBooked }: RenterStepProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const offlineReason = useOfflineReason();
  const quoteQuery = useWalkInQuote(trip);
  const bookMutation = useBookWalkIn();
  const advanceMethod = useWatch({ control: form.control, name: 'advanceMethod' });
  const quote = quoteQuery.data;
  const error = quoteQuery.error ?? bookMutation.error;

  function openBooking(booking: Booking): void {
    onBooked();
    showToast(t('walkIn.booked'), 'good');
    const isForToday = isPickupDue(booking, getServerNow());
    router.replace(isForToday ? `/staff/pickup/${booking.id}` : `/staff/booking/${booking.id}`);
  }

  function submitBooking(details: WalkInDetails): void {
    if (!isOfAge(details.dateOfBirth, Date.parse(trip.pickupAt))) {
      form.setError('dateOfBirth', { message: 'errors.api.under_age' }, { shouldFocus: true });
      return;
    }
    const expectedPrice = { expectedTotal: quote?.total, expectedDeposit: quote?.deposit };
    bookMutation.mutate({ ...trip, ...details, ...expectedPrice }, { onSuccess: openBooking });
  }

  return (
    <Screen
      header={header}
      footer={
        <View style={styles.footer}>
          {error && !offlineReason && (
            <Banner tone="bad" message={getStaffErrorMessage(error, t)} />
          )}
          <Footer
            amount={quote && formatRupees(quote.advance)}
            caption={t('walkIn.advanceCaption', {
              method: t(`common.paymentMethod.${advanceMethod}`),
            })}
            note={offlineReason}
          >
            {quoteQuery.error ? (
              <Button
                title={t('common.retry')}
                variant="outline"
                onPress={() => quoteQuery.refetch()}
              />
            ) : (
              <Button
                title={t('walkIn.confirm')}
                loading={quoteQuery.isFetching || bookMutation.isPending}
                disabled={Boolean(offlineReason) || !quote}
                onPress={() => form.handleSubmit(submitBooking)()}
              />
            )}
          </Footer>
        </View>
      }
    >
      <RenterFields form={form} />
      <Card>
        <Controller
          control={form.control}
          name="advanceMethod"
          render={({ field }) => (
            <PaymentMethodField
              label={t('walkIn.advanceMethod')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <VehicleRow
          vehicle={vehicle}
          subtitle={`${vehicle.plate} · ${t(`common.licence.${vehicle.licenceCategory}`)}`}
        />
      </Card>
      {quote && <PriceBreakdown quote={quote} />}
      {quote && <RefundSteps quote={quote} />}
      {quoteQuery.isPending && <Skeleton height={260} radius="card" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
