import type { LicenceCategory } from '@zoji/core';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/common/card';
import { Checkbox } from '@/components/common/checkbox';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { setDraftChecklist, type Checklist } from '@/services/draft-store';

interface RequirementsChecklistProps {
  form: UseFormReturn<Checklist>;
  licenceCategory: LicenceCategory;
}

export function RequirementsChecklist({
  form,
  licenceCategory,
}: RequirementsChecklistProps): ReactNode {
  const { t } = useTranslation();
  const requirements: { name: keyof Checklist; label: string; description?: string }[] = [
    { name: 'hasLicence', label: t(`quote.checklist.licence.${licenceCategory}`) },
    {
      name: 'hasPhotoId',
      label: t('quote.checklist.photoId'),
      description: t('quote.checklist.photoIdTypes'),
    },
    { name: 'isOfAge', label: t('quote.checklist.age') },
  ];

  return (
    <Card>
      <Text weight="medium" role="heading" aria-level={2}>
        {t('quote.checklist.title')}
      </Text>
      {requirements.map(({ name, ...texts }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          rules={{ required: true }}
          render={({ field, fieldState }) => (
            <Checkbox
              {...texts}
              checked={field.value}
              error={fieldState.error && t('quote.checklist.required')}
              onChange={(isChecked) => {
                field.onChange(isChecked);
                setDraftChecklist({ ...form.getValues(), [name]: isChecked });
              }}
            />
          )}
        />
      ))}
    </Card>
  );
}
