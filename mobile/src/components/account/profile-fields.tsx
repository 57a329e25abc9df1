import { zodResolver } from '@hookform/resolvers/zod';
import { toHubDate } from '@zoji/core';
import { getFieldErrorCode, profileSchema, type User } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { FormDateField } from '@/components/common/form-date-field';
import { FormTextField } from '@/components/common/form-text-field';
import { useTranslation } from '@/context/language-context';
import { getServerNow } from '@/hooks/use-server-now';

type Profile = Pick<User, 'name' | 'dateOfBirth'>;

const resolver = zodResolver(
  profileSchema.refine(({ dateOfBirth }) => dateOfBirth <= toHubDate(getServerNow()), {
    path: ['dateOfBirth'],
    error: 'auth.profile.futureDate',
  }),
  { error: getFieldErrorCode },
);

export function useProfileForm({ name, dateOfBirth }: Profile): UseFormReturn<Profile> {
  return useForm({ resolver, defaultValues: { name, dateOfBirth } });
}

interface ProfileFieldsProps {
  form: UseFormReturn<Profile>;
  autoFocus?: boolean;
  onSubmit: () => Promise<void>;
}

export function ProfileFields({ form, autoFocus, onSubmit }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        autoFocus={autoFocus}
        control={form.control}
        name="name"
        label={t('auth.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('dateOfBirth')}
      />
      <FormDateField
        control={form.control}
        name="dateOfBirth"
        label={t('auth.profile.dateOfBirth')}
        onSubmitEditing={() => void onSubmit()}
      />
    </>
  );
}
