import type { CounterRecord } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { ChoiceChips } from '@/components/common/choice-chips';
import { FormTextField } from '@/components/common/form-text-field';
import { SectionTitle } from '@/components/common/section-title';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import type { ConditionValues } from './handover-schemas';
import { useChoiceField } from './use-choice-field';

interface ConditionCardProps {
  /** At a return, what the pickup recorded. */
  pickupRecord?: CounterRecord;
  children?: ReactNode;
}

export function ConditionCard({ pickupRecord, children }: ConditionCardProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ConditionValues>();
  const fuel = useChoiceField<number>('fuelPercent');
  const { pickupOdometerKm: km = null, pickupFuelPercent: percent = null } = pickupRecord ?? {};
  const fuelOptions = [
    { value: 0, label: t('counter.handover.fuelEmpty') },
    { value: 25, label: '1/4' },
    { value: 50, label: '1/2' },
    { value: 75, label: '3/4' },
    { value: 100, label: t('counter.handover.fuelFull') },
  ];

  return (
    <Card style={styles.card}>
      <SectionTitle
        title={t('counter.handover.condition')}
        trailing={<Badge label={t('common.optional')} />}
      />
      {pickupRecord?.existingMarks ? (
        <Banner title={t('counter.return.marksAtPickup')} message={pickupRecord.existingMarks} />
      ) : null}
      <FormTextField
        control={control}
        name="odometerKm"
        inputMode="numeric"
        label={t('counter.handover.odometer')}
        suffix={t('counter.handover.km')}
        hint={
          km === null
            ? undefined
            : t('counter.return.odometerAtPickup', { km: km.toLocaleString('en-IN') })
        }
      />
      <ChoiceChips
        label={t('counter.handover.fuel')}
        options={fuelOptions}
        value={fuel.value}
        onChange={(level) => fuel.onChange(level === fuel.value ? null : level)}
        hint={percent === null ? undefined : t('counter.return.fuelAtPickup', { percent })}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
