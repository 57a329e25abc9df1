import { zodResolver } from '@hookform/resolvers/zod';
import { isBookingCode, normalizeIdentifier } from '@zoji/core';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/button';
import { FormTextField } from '@/components/common/form-text-field';
import { useTranslation } from '@/context/language-context';

const codeFormSchema = z.object({
  code: z.string().transform(normalizeIdentifier).refine(isBookingCode, 'counter.scan.invalidCode'),
});

interface BookingCodeFormProps {
  /** Makes typing the main action, and focuses the field. */
  isPrimary: boolean;
  loading: boolean;
  onSubmit: (code: string) => void;
}

export function BookingCodeForm({ isPrimary, loading, onSubmit }: BookingCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const submitCode = handleSubmit(({ code }) => onSubmit(code));

  useEffect(() => {
    if (isPrimary) setFocus('code');
  }, [isPrimary, setFocus]);

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={t('counter.scan.codeLabel')}
        icon="keyboard-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void submitCode()}
      />
      <Button
        variant={isPrimary ? 'primary' : 'outline'}
        title={t('counter.scan.find')}
        loading={loading}
        onPress={submitCode}
      />
    </>
  );
}
