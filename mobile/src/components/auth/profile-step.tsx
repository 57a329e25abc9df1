import { zodResolver } from '@hookform/resolvers/zod';
import { toHubDate } from '@zoji/core';
import { getFieldErrorCode, profileSchema } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { FormDateField } from '@/components/common/form-date-field';
import { FormTextField } from '@/components/common/form-text-field';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { getServerNow } from '@/hooks/use-server-now';

import { SignInLayout, type SignInStepProps } from './sign-in-layout';

const resolver = zodResolver(
  profileSchema.refine(({ dateOfBirth }) => dateOfBirth <= toHubDate(getServerNow()), {
    path: ['dateOfBirth'],
    error: 'auth.profile.futureDate',
  }),
  { error: getFieldErrorCode },
);

export function ProfileStep({ flow, isForQuote }: SignInStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver,
    defaultValues: { name: '', dateOfBirth: '' },
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty && !flow.isVerifying);
  const submitForm = handleSubmit(flow.submitProfile);

  return (
    <SignInLayout
      title={t('auth.profile.title')}
      subtitle={t('auth.profile.subtitle')}
      isForQuote={isForQuote}
      footer={
        <Button title={t('common.continue')} loading={flow.isVerifying} onPress={submitForm} />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('auth.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('dateOfBirth')}
      />
      <FormDateField
        control={control}
        name="dateOfBirth"
        label={t('auth.profile.dateOfBirth')}
        onSubmitEditing={() => void submitForm()}
      />
      {flow.verifyError && <Banner tone="bad" message={getErrorMessage(flow.verifyError)} />}
      <Banner icon="shield-check-outline" message={t('auth.profile.privacy')} />
      {discardSheet}
    </SignInLayout>
  );
}
