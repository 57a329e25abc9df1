import { zodResolver } from '@hookform/resolvers/zod';
import { calculateExtensionDue, HOUR_MS, isOverdue, MINUTE_MS, parseRupees } from '@zoji/core';
import { type Booking, type CounterRecord, getFieldErrorCode } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import type { BookingMutation, ReturnBody } from '@/api-client/counter';
import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { BookingNotice } from '@/components/counter/booking-notice';
import { RideCard } from '@/components/counter/ride-card';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { formatRupeeInput } from '@/utils/form-values';

import { CollectionField } from './collection-field';
import { ConditionCard } from './condition-card';
import { DepositCard } from './deposit-card';
import { GearCheckIn } from './gear-check-in';
import { HandoverHeader } from './handover-header';
import { createReturnSchema } from './handover-schemas';
import { SubmitFooter } from './submit-footer';
import { useSectionScroll } from './use-section-scroll';

/** A return within this time of the booked one is described as on time. */
const ON_TIME_WINDOW_MS = 3 * HOUR_MS;

function ReturnTiming({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormat();
  const now = useServerNow(MINUTE_MS);
  if (isOverdue(booking, now)) return <BookingNotice booking={booking} now={now} />;

  const remainingMs = Date.parse(booking.returnAt) - now;
  if (remainingMs > ON_TIME_WINDOW_MS) {
    const title = t('counter.return.early', { duration: formatDuration(remainingMs) });
    return <Banner icon="clock-outline" title={title} message={t('counter.return.earlyHint')} />;
  }
  const message = t('counter.return.dueAt', { time: formatDateTime(booking.returnAt) });
  return <Banner tone="good" title={t('counter.return.onTime')} message={message} />;
}

interface ReturnFormProps {
  booking: Booking;
  pickupRecord: CounterRecord;
  mutation: BookingMutation<ReturnBody>;
}

export function ReturnForm({ booking, pickupRecord, mutation }: ReturnFormProps): ReactNode {
  const { t } = useTranslation();
  const { depositCollected, depositMethod } = pickupRecord;
  const extensionDue = calculateExtensionDue(booking);
  const form = useForm({
    resolver: zodResolver(createReturnSchema(depositCollected, extensionDue), {
      error: getFieldErrorCode,
    }),
    defaultValues: {
      missingGear: {},
      odometerKm: '',
      fuelPercent: null,
      extensionMethod: null,
      depositReturned: formatRupeeInput(depositCollected),
      depositReturnMethod: depositMethod,
      notes: '',
    },
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  const [typedDeposit, refundMethod] = useWatch({
    control: form.control,
    name: ['depositReturned', 'depositReturnMethod'],
  });
  const { scrollRef, measureSection, scrollToEdge } = useSectionScroll();

  const submitReturn = form.handleSubmit(
    ({ missingGear, extensionMethod, ...values }) =>
      mutation.mutate({
        ...values,
        extensionCollected: extensionDue,
        extensionMethod: extensionMethod ?? undefined,
        gear: booking.gear.map(({ gearItemId, qty }) => ({
          gearItemId,
          qty: qty - (missingGear[gearItemId] ?? 0),
        })),
      }),
    (errors) => {
      if (errors.extensionMethod) scrollToEdge('top');
    },
  );

  return (
    <FormProvider {...form}>
      <Screen
        scrollRef={scrollRef}
        header={<HandoverHeader title={t('common.return')} booking={booking} />}
        footer={
          <SubmitFooter
            title={t('counter.return.submit')}
            amount={parseRupees(typedDeposit) ?? 0}
            caption={t('counter.return.toRefund', {
              method: t(`common.paymentMethod.${refundMethod}`),
            })}
            mutation={mutation}
            onSubmit={submitReturn}
          />
        }
      >
        <ReturnTiming booking={booking} />
        <RideCard booking={booking} />
        {extensionDue > 0 && (
          <Card fill="tint" onLayout={measureSection}>
            <CollectionField
              name="extensionMethod"
              label={t('counter.return.extension')}
              methodLabel={t('counter.return.extensionMethod')}
              amount={extensionDue}
            />
            <Text variant="caption" color="textSoft">
              {t('counter.return.extensionHint')}
            </Text>
          </Card>
        )}
        <GearCheckIn lines={booking.gear} />
        <ConditionCard pickupRecord={pickupRecord} />
        <DepositCard depositCollected={depositCollected} />
        {discardSheet}
      </Screen>
    </FormProvider>
  );
}
