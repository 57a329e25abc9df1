import { zodResolver } from '@hookform/resolvers/zod';
import { addHubDays, MAX_DAYS_AHEAD, MAX_RENTAL_DAYS, MINUTE_MS, toHubDate } from '@zoji/core';
import { blockInputSchema, getFieldErrorCode, type StaffVehicle } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useCreateBlock } from '@/api-client/blocks';
import { useVehicleAvailability } from '@/api-client/vehicles';
import type { DateRange } from '@/components/calendar/calendar-day';
import { MonthCalendar } from '@/components/calendar/month-calendar';
import { useUnavailablePeriods } from '@/components/calendar/unavailable-periods';
import { ConflictSheet, getConflictingBookings } from '@/components/catalogue/conflict-sheet';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Footer } from '@/components/common/footer';
import { FormTextField } from '@/components/common/form-text-field';
import { Row } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { useServerNow } from '@/hooks/use-server-now';

import { BlockList } from './block-list';

const COMMON_REASONS = ['service', 'repair', 'papers'] as const;
const resolver = zodResolver(blockInputSchema.pick({ reason: true }), { error: getFieldErrorCode });

/** A later date completes an open range. The same date clears it, and any other starts a new one. */
function extendRange(range: DateRange | null, date: string): DateRange | null {
  if (!range || range.to !== null || date < range.from) return { from: date, to: null };
  return date === range.from ? null : { from: range.from, to: date };
}

interface BlocksScreenProps {
  vehicle: StaffVehicle;
  initialDate?: string;
}

export function BlocksScreen({ vehicle, initialDate }: BlocksScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const today = toHubDate(useServerNow(MINUTE_MS));
  const unavailable = useUnavailablePeriods(useVehicleAvailability(vehicle.id).data);
  const creation = useCreateBlock();
  const [range, setRange] = useState<DateRange | null>(
    initialDate ? { from: initialDate, to: null } : null,
  );
  const form = useForm({ resolver, defaultValues: { reason: '' } });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty && range !== null);
  const selection = range && { from: range.from, to: range.to ?? range.from };
  const dates = selection ? formatDateRange(selection.from, selection.to) : '';

  const submitForm = form.handleSubmit(({ reason }) => {
    if (!selection) return;
    const onSuccess = (): void => {
      showToast(t('catalogue.blocks.blocked', { dates }));
      setRange(null);
      form.reset();
    };
    creation.mutate({ vehicleId: vehicle.id, ...selection, reason }, { onSuccess });
  });

  const selectionNote = selection ? undefined : t('catalogue.blocks.instructions');
  const disabledReason = offlineReason ?? selectionNote;

  return (
    <Screen
      header={
        <StackHeader
          title={t('catalogue.blocks.title')}
          subtitle={`${vehicle.model} · ${vehicle.plate}`}
          fallbackHref="/catalogue"
        />
      }
      footer={
        <>
          {creation.error && !getConflictingBookings(creation.error) && (
            <Banner tone="bad" message={getErrorMessage(creation.error)} />
          )}
          <Footer note={disabledReason}>
            <Button
              title={
                selection ? t('catalogue.blocks.submit', { dates }) : t('catalogue.blocks.open')
              }
              disabled={Boolean(disabledReason)}
              loading={creation.isPending}
              onPress={submitForm}
            />
          </Footer>
        </>
      }
    >
      <MonthCalendar
        range={range}
        today={today}
        maxDate={addHubDays(today, MAX_DAYS_AHEAD + MAX_RENTAL_DAYS)}
        unavailable={unavailable}
        onDayPress={(date) => setRange(extendRange(range, date))}
      />
      {selection && (
        <Card>
          <FormTextField
            control={form.control}
            name="reason"
            label={t('catalogue.blocks.reason')}
            hint={t('catalogue.blocks.reasonHint')}
            enterKeyHint="done"
          />
          <Row wrap>
            {COMMON_REASONS.map((key) => t(`catalogue.blocks.commonReasons.${key}`)).map(
              (reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  onPress={() =>
                    form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })
                  }
                />
              ),
            )}
          </Row>
        </Card>
      )}
      <BlockList vehicle={vehicle} />
      <ConflictSheet error={creation.error} resource="vehicle" onClose={creation.reset} />
      {discardSheet}
    </Screen>
  );
}
