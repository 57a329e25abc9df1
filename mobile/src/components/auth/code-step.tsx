import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, SIGN_IN_CODE_LENGTH } from '@zoji/core';
import { authRoutes } from '@zoji/core/contract';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Row } from '@/components/common/row';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormField } from '@/hooks/use-form-field';

import { CodeInput } from './code-input';
import { ResendButton } from './resend-button';
import { SignInLayout, type SignInStepProps } from './sign-in-layout';

const resolver = zodResolver(authRoutes['POST /auth/verify'].body.pick({ code: true }));

export function CodeStep({ flow, isForQuote }: SignInStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const field = useFormField({ control, name: 'code' });
  const submitForm = handleSubmit(({ code }) => flow.submitCode(code));
  const codeError = flow.verifyError?.code === 'wrong_code' ? flow.verifyError : null;
  const requestError = flow.sendError ?? (codeError ? null : flow.verifyError);

  useEffect(() => {
    // Autofill and paste need empty boxes. After any other error the code is kept for a retry.
    if (codeError) reset();
  }, [codeError, reset]);

  function changeCode(code: string): void {
    if (code === field.value) return;
    field.onChange(code);
    if (flow.verifyError) flow.clearVerifyError();
    if (code.length === SIGN_IN_CODE_LENGTH) void submitForm();
  }

  function resendCode(): void {
    reset();
    flow.sendCode(flow.phone);
  }

  return (
    <SignInLayout
      title={t('auth.code.title')}
      subtitle={t('auth.code.sentTo', { phone: formatPhone(flow.phone) })}
      isForQuote={isForQuote}
      onBack={flow.changeNumber}
      footer={
        <Button title={t('common.continue')} loading={flow.isVerifying} onPress={submitForm} />
      }
    >
      <CodeInput
        {...field}
        error={codeError ? getErrorMessage(codeError) : field.error}
        onChange={changeCode}
      />
      {requestError && <Banner tone="bad" message={getErrorMessage(requestError)} />}
      <Row wrap justify="space-between" style={styles.links}>
        <ResendButton resendAt={flow.resendAt} loading={flow.isSending} onPress={resendCode} />
        <Button
          variant="ghost"
          size="small"
          title={t('auth.code.changeNumber')}
          onPress={flow.changeNumber}
        />
      </Row>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  // Aligns the labels of the borderless buttons with the boxes above.
  links: { marginHorizontal: -spacing.md },
});
