import { zodResolver } from '@hookform/resolvers/zod';
import { calculateAmountToCollect } from '@zoji/core';
import { type Booking, type ErrorBody, getFieldErrorCode } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '@/api-client/api-error';
import { type BookingMutation, type PickupBody, usePickupRefusal } from '@/api-client/counter';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { FormTextField } from '@/components/common/form-text-field';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { GearListCard } from '@/components/counter/gear-list-card';
import { getRefusalMessage } from '@/components/counter/refusal-message';
import { RideCard } from '@/components/counter/ride-card';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

import { CollectionField } from './collection-field';
import { ConditionCard } from './condition-card';
import { DocumentCheckCard } from './document-check-card';
import { HandoverHeader } from './handover-header';
import { createPickupSchema } from './handover-schemas';
import { SubmitFooter } from './submit-footer';
import { useSectionScroll } from './use-section-scroll';

function RefusalBanner({ booking, refusal }: { booking: Booking; refusal: ErrorBody }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isVehicleRefused = refusal.code !== 'gear_unavailable' && refusal.code !== 'wrong_status';
  return (
    <Banner
      tone="bad"
      title={t('counter.pickup.blocked')}
      message={getRefusalMessage(new ApiError(refusal.code, { body: refusal }), t)}
    >
      {isVehicleRefused && (
        <Button
          size="small"
          variant="outline"
          title={t('counter.booking.move')}
          onPress={() => router.push(`/staff/change/${booking.id}?cause=hub`)}
        />
      )}
    </Banner>
  );
}

interface PickupFormProps {
  booking: Booking;
  mutation: BookingMutation<PickupBody>;
}

export function PickupForm({ booking, mutation }: PickupFormProps): ReactNode {
  const { t } = useTranslation();
  const refusal = usePickupRefusal(booking.id);
  const form = useForm({
    resolver: zodResolver(createPickupSchema(booking), { error: getFieldErrorCode }),
    defaultValues: { odometerKm: '', fuelPercent: null, existingMarks: '' },
  });
  const { discardSheet } = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const { scrollRef, measureSection, scrollToEdge } = useSectionScroll();
  const submitPickup = form.handleSubmit(
    (values) =>
      mutation.mutate({
        ...values,
        balanceCollected: booking.balance,
        depositCollected: booking.deposit,
      }),
    (errors) => {
      if (errors.licenceCategory || errors.idType) scrollToEdge('top');
      else if (errors.balanceMethod || errors.depositMethod) scrollToEdge('bottom');
    },
  );

  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scrollRef}
        header={<HandoverHeader title={t('common.pickup')} booking={booking} />}
        footer={
          <SubmitFooter
            title={t('counter.pickup.submit')}
            amount={calculateAmountToCollect(booking)}
            caption={t('counter.toCollect')}
            mutation={mutation}
            disabledReason={refusal ? t('counter.pickup.blockedNote') : undefined}
            onSubmit={submitPickup}
          />
        }
      >
        {refusal && <RefusalBanner booking={booking} refusal={refusal} />}
        <RideCard booking={booking} />
        <View onLayout={measureSection}>
          <DocumentCheckCard booking={booking} />
        </View>
        <Card style={styles.card}>
          <CollectionField
            name="balanceMethod"
            label={t('counter.booking.balance')}
            methodLabel={t('counter.pickup.balanceMethod')}
            amount={booking.balance}
          />
          <Divider />
          <CollectionField
            name="depositMethod"
            label={t('counter.booking.deposit')}
            methodLabel={t('counter.pickup.depositMethod')}
            amount={booking.deposit}
          />
          <Text variant="caption" color="textSoft">
            {t('counter.pickup.collectHint')}
          </Text>
        </Card>
        <GearListCard title={t('counter.pickup.gear')} lines={booking.gear} />
        <ConditionCard>
          <FormTextField
            multiline
            control={form.control}
            name="existingMarks"
            label={t('counter.pickup.marks')}
            hint={t('counter.pickup.marksHint')}
          />
        </ConditionCard>
        {discardSheet}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
