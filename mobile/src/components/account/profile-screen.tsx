import { formatPhone, MIN_RENTER_AGE } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useUpdateProfile } from '@/api-client/account';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Field } from '@/components/common/field';
import { ListRow } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { Text } from '@/components/common/text';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useGoBack } from '@/hooks/use-go-back';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { ProfileFields, useProfileForm } from './profile-fields';

export function ProfileScreen({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack('/account');
  const offlineReason = useOfflineReason();
  const { mutate: updateProfile, isPending, error } = useUpdateProfile();
  const form = useProfileForm(user);
  const { isDirty, dirtyFields } = form.formState;
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(({ name, dateOfBirth }) => {
    // An unchanged field is left out, since a counter booking may hold a different value for it.
    const changes = {
      ...(dirtyFields.name && { name }),
      ...(dirtyFields.dateOfBirth && { dateOfBirth }),
    };
    updateProfile(changes, {
      onSuccess: () => {
        showToast(t('account.profile.saved'), 'good');
        allowLeave();
        goBack();
      },
      onError: ({ code }) => {
        if (code !== 'under_age') return;
        form.setError('dateOfBirth', {
          message: t('account.profile.underAge', { minAge: MIN_RENTER_AGE }),
        });
      },
    });
  });

  return (
    <Screen
      header={<StackHeader title={t('account.profile.title')} fallbackHref="/account" />}
      footer={
        <>
          {error && error.code !== 'under_age' && (
            <Banner tone="bad" message={getErrorMessage(error)} />
          )}
          <Button
            title={t('common.save')}
            loading={isPending}
            disabledReason={offlineReason}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text color="textSoft">{t('auth.profile.subtitle')}</Text>
      <ProfileFields form={form} onSubmit={submitForm} />
      <Field label={t('auth.phone.label')}>
        <Card>
          <ListRow
            icon="cellphone-lock"
            title={formatPhone(user.phone)}
            subtitle={t('account.profile.phoneNote')}
          />
        </Card>
      </Field>
      {discardSheet}
    </Screen>
  );
}
