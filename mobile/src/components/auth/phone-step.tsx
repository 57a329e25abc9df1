import { zodResolver } from '@hookform/resolvers/zod';
import { authRoutes, getFieldErrorCode, indianMobileSchema } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { TextField } from '@/components/common/text-field';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormField } from '@/hooks/use-form-field';

import { SignInLayout, type SignInStepProps } from './sign-in-layout';

const COUNTRY_CODE = '+91';
const resolver = zodResolver(authRoutes['POST /auth/otp'].body, { error: getFieldErrorCode });

function toNationalNumber(text: string): string {
  return indianMobileSchema.safeParse(text).data?.slice(COUNTRY_CODE.length) ?? text;
}

export function PhoneStep({ flow, isForQuote }: SignInStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { phone: toNationalNumber(flow.phone) },
  });
  const { onChange, ...field } = useFormField({ control, name: 'phone' });
  const submitForm = handleSubmit(({ phone }) => flow.sendCode(phone));

  return (
    <SignInLayout
      title={t('auth.phone.title')}
      subtitle={t('auth.phone.subtitle')}
      isForQuote={isForQuote}
      footer={
        <Button title={t('auth.phone.submit')} loading={flow.isSending} onPress={submitForm} />
      }
    >
      <TextField
        {...field}
        autoFocus
        label={t('auth.phone.label')}
        hint={t('auth.phone.hint')}
        prefix={COUNTRY_CODE}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        // Autofill and paste include the country code, which the field already shows.
        onChangeText={(text) => onChange(text.includes('+') ? toNationalNumber(text) : text)}
        onSubmitEditing={() => void submitForm()}
      />
      {flow.sendError && <Banner tone="bad" message={getErrorMessage(flow.sendError)} />}
      {flow.sendError?.code === 'rate_limited' && (
        <Button
          variant="outline"
          title={t('auth.phone.haveCode')}
          onPress={flow.enterExistingCode}
        />
      )}
      <Banner icon="airplane" message={t('auth.phone.travelTip')} />
    </SignInLayout>
  );
}
