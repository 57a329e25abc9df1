import {
  DAYS_PER_WEEK,
  formatRupees,
  LICENCE_CATEGORIES,
  PAPER_WARNING_DAYS,
  parseRupees,
  VEHICLE_PAPERS,
  VEHICLE_TYPES,
  type VehicleType,
} from '@zoji/core';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { ChoiceChips } from '@/components/common/choice-chips';
import { FormDateField } from '@/components/common/form-date-field';
import { FormTextField } from '@/components/common/form-text-field';
import { MoneyField } from '@/components/common/money-field';
import { useTranslation } from '@/context/language-context';

import { FieldRow, FormSection } from './form-section';
import type { VehicleFields, VehicleFormValues } from './vehicle-form-schema';

const SPEC_ROWS = [
  ['engineCc', 'seatHeightMm'],
  ['tankLitres', 'weightKg'],
] as const;

interface SectionProps {
  control: Control<VehicleFormValues, unknown, VehicleFields>;
}

export function DetailFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { field: type } = useController({ control, name: 'type' });
  const { field: licence } = useController({ control, name: 'licenceCategory' });

  function changeType(nextType: VehicleType): void {
    if (nextType === type.value) return;
    type.onChange(nextType);
    licence.onChange(nextType === 'scooter' ? 'MCWOG' : 'MCWG');
  }

  return (
    <FormSection title={t('catalogue.vehicle.details')}>
      <FormTextField
        control={control}
        name="model"
        label={t('catalogue.vehicle.model')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="plate"
        label={t('catalogue.vehicle.plate')}
        hint={t('catalogue.vehicle.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceChips
        label={t('catalogue.vehicle.type')}
        options={VEHICLE_TYPES.map((value) => ({ value, label: t(`common.vehicleType.${value}`) }))}
        hint={
          type.value === 'scooter'
            ? undefined
            : `${t('catalogue.vehicle.licence')}: ${t('common.licence.MCWG')}`
        }
        value={type.value}
        onChange={changeType}
      />
      {type.value === 'scooter' && (
        <ChoiceChips
          label={t('catalogue.vehicle.licence')}
          options={LICENCE_CATEGORIES.map((value) => ({
            value,
            label: t(`common.licence.${value}`),
          }))}
          value={licence.value}
          onChange={licence.onChange}
        />
      )}
    </FormSection>
  );
}

export function RateFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [dayRate, weekRate] = useWatch({ control, name: ['dayRate', 'weekRate'] }).map(parseRupees);

  /** Makes a missing or extra zero in either rate obvious before it is saved. */
  function describeWeekSaving(): string | undefined {
    if (!dayRate || !weekRate) return undefined;
    const singleDaysPrice = DAYS_PER_WEEK * dayRate;
    return weekRate < singleDaysPrice
      ? t('catalogue.vehicle.weekSaving', { amount: formatRupees(singleDaysPrice - weekRate) })
      : t('catalogue.vehicle.noWeekSaving', { amount: formatRupees(singleDaysPrice) });
  }

  return (
    <FormSection title={t('catalogue.vehicle.rates')} hint={describeWeekSaving()}>
      <FieldRow>
        <MoneyField control={control} name="dayRate" label={t('catalogue.vehicle.dayRate')} />
        <MoneyField control={control} name="weekRate" label={t('catalogue.vehicle.weekRate')} />
        <MoneyField control={control} name="deposit" label={t('catalogue.vehicle.deposit')} />
      </FieldRow>
    </FormSection>
  );
}

export function PaperFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection
      isOptional
      title={t('catalogue.vehicle.papers')}
      hint={t('catalogue.vehicle.papersHint', { days: PAPER_WARNING_DAYS })}
    >
      <FieldRow>
        {VEHICLE_PAPERS.map((paper) => (
          <FormDateField
            key={paper}
            control={control}
            name={`${paper}ExpiresOn`}
            label={t(`counter.paper.${paper}`)}
          />
        ))}
      </FieldRow>
    </FormSection>
  );
}

export function SpecFields({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection isOptional title={t('catalogue.vehicle.specs')}>
      {SPEC_ROWS.map((names) => (
        <FieldRow key={names[0]}>
          {names.map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`catalogue.vehicle.spec.${name}`)}
              suffix={t(`catalogue.vehicle.unit.${name}`)}
              inputMode={name === 'tankLitres' ? 'decimal' : 'numeric'}
            />
          ))}
        </FieldRow>
      ))}
    </FormSection>
  );
}
