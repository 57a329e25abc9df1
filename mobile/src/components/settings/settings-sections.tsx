import type { Settings } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldRow, FormSection } from '@/components/catalogue/form-section';
import { Button } from '@/components/common/button';
import { FormDateField } from '@/components/common/form-date-field';
import { FormTextField } from '@/components/common/form-text-field';
import { ListRow } from '@/components/common/list-row';
import { useTranslation } from '@/context/language-context';

import { EMPTY_NOTICE, type SettingsForm } from './settings-form-schema';

export function SupportFields({ form: { control } }: { form: SettingsForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t('settings.support.title')}>
      <FormTextField
        control={control}
        name="supportPhone"
        icon="phone-outline"
        label={t('settings.support.phone')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="supportHours"
        icon="clock-outline"
        label={t('settings.support.hours')}
        hint={t('settings.support.hoursHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
    </FormSection>
  );
}

export function NoticeFields({ form }: { form: SettingsForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const hasNotice = Object.values(useWatch({ control, name: 'notice' })).some(Boolean);

  return (
    <FormSection isOptional title={t('settings.notice.title')} hint={t('settings.notice.hint')}>
      <FormTextField
        multiline
        control={control}
        name="notice.text"
        label={t('settings.notice.text')}
        placeholder={t('settings.notice.placeholder')}
      />
      <FieldRow>
        <FormDateField control={control} name="notice.from" label={t('settings.notice.from')} />
        <FormDateField control={control} name="notice.to" label={t('settings.notice.to')} />
      </FieldRow>
      {hasNotice && (
        <Button
          size="small"
          variant="danger"
          title={t('settings.notice.remove')}
          onPress={() =>
            form.setValue('notice', EMPTY_NOTICE, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormSection>
  );
}

export function TaxFields({ form: { control } }: { form: SettingsForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t('settings.tax.title')} hint={t('settings.tax.hint')}>
      <FormTextField
        control={control}
        name="gstRatePercent"
        label={t('settings.tax.rate')}
        hint={t('settings.tax.rateHint')}
        suffix="%"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="gstin"
        label={t('settings.tax.gstin')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="serviceCode"
        label={t('settings.tax.serviceCode')}
        placeholder={t('common.optional')}
        inputMode="numeric"
      />
    </FormSection>
  );
}

export function FixedTerms({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t('settings.terms.title')} hint={t('settings.terms.hint')}>
      <ListRow
        icon="wallet-outline"
        title={t('settings.terms.advance')}
        subtitle={t('settings.terms.advanceValue', { percent: settings.advancePercent })}
      />
      <ListRow
        icon="calendar-remove-outline"
        title={t('settings.terms.freeCancellation')}
        subtitle={t('settings.terms.freeCancellationValue', { hours: settings.freeCancelHours })}
      />
      <ListRow
        icon="store-clock-outline"
        title={t('settings.terms.hubHours')}
        subtitle={settings.hubHours}
      />
    </FormSection>
  );
}
