import { zodResolver } from '@hookform/resolvers/zod';
import { GEAR_GROUPS } from '@zoji/core';
import { gearInputSchema, getFieldErrorCode, type GearItem } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { ChoiceChips } from '@/components/common/choice-chips';
import { FormTextField } from '@/components/common/form-text-field';
import { MoneyField } from '@/components/common/money-field';
import { useTranslation } from '@/context/language-context';
import { formatRupeeInput, integerTextSchema, rupeeTextSchema } from '@/utils/form-values';

import { EditorScreen, KEEP_EDITS, type EditorOptions } from './editor-screen';
import { FieldRow, FormSection } from './form-section';
import { GearIconPicker } from './gear-icon-picker';

const { shape } = gearInputSchema;
const gearFormSchema = gearInputSchema.omit({ active: true }).extend({
  icon: shape.icon.unwrap(),
  dayRate: rupeeTextSchema.pipe(shape.dayRate),
  stock: integerTextSchema.pipe(shape.stock),
});
const resolver = zodResolver(gearFormSchema, { error: getFieldErrorCode });

export type GearFields = z.output<typeof gearFormSchema>;

interface GearFormProps extends EditorOptions<GearFields> {
  item: Partial<GearItem>;
  /** Content above and below the fields. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function GearForm({ item, leading, trailing, ...options }: GearFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver,
    resetOptions: KEEP_EDITS,
    values: {
      name: item.name ?? '',
      group: item.group ?? 'riding',
      dayRate: formatRupeeInput(item.dayRate),
      stock: String(item.stock ?? ''),
      icon: item.icon ?? 'other',
    },
  });
  const { control } = form;
  const { field: group } = useController({ control, name: 'group' });
  const { field: icon } = useController({ control, name: 'icon' });

  return (
    <EditorScreen form={form} fallbackHref="/catalogue?tab=gear" {...options}>
      {leading}
      <FormSection title={t('catalogue.vehicle.details')} hint={t('catalogue.gear.stockHint')}>
        <FormTextField control={control} name="name" label={t('catalogue.gear.name')} />
        <ChoiceChips
          label={t('catalogue.gear.group')}
          options={GEAR_GROUPS.map((value) => ({ value, label: t(`common.gearGroup.${value}`) }))}
          value={group.value}
          onChange={group.onChange}
        />
        <FieldRow>
          <MoneyField control={control} name="dayRate" label={t('catalogue.vehicle.dayRate')} />
          <FormTextField
            control={control}
            name="stock"
            label={t('catalogue.gear.stock')}
            inputMode="numeric"
          />
        </FieldRow>
      </FormSection>
      <FormSection title={t('catalogue.gear.icon')}>
        <GearIconPicker value={icon.value} onChange={icon.onChange} />
      </FormSection>
      {trailing}
    </EditorScreen>
  );
}
