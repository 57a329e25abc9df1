import type { ReactNode } from 'react';

import { ProfileFields, useProfileForm } from '@/components/account/profile-fields';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';

import { SignInLayout, type SignInStepProps } from './sign-in-layout';

export function ProfileStep({ flow, isForQuote }: SignInStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useProfileForm({ name: '', dateOfBirth: '' });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty && !flow.isVerifying);
  const submitForm = form.handleSubmit(flow.submitProfile);

  return (
    <SignInLayout
      title={t('auth.profile.title')}
      subtitle={t('auth.profile.subtitle')}
      isForQuote={isForQuote}
      footer={
        <Button title={t('common.continue')} loading={flow.isVerifying} onPress={submitForm} />
      }
    >
      <ProfileFields autoFocus form={form} onSubmit={submitForm} />
      {flow.verifyError && <Banner tone="bad" message={getErrorMessage(flow.verifyError)} />}
      <Banner icon="shield-check-outline" message={t('auth.profile.privacy')} />
      {discardSheet}
    </SignInLayout>
  );
}
