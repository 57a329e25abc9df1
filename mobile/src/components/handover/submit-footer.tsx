import { formatRupees } from '@zoji/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { ApiError } from '@/api-client/api-error';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { getRefusalMessage } from '@/components/counter/refusal-message';
import { useTranslation } from '@/context/language-context';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { PressHandler } from '@/hooks/use-single-press';

interface SubmitFooterProps {
  title: string;
  amount: number;
  caption: string;
  mutation: { error: ApiError | null; isPending: boolean };
  disabledReason?: string;
  onSubmit: PressHandler;
}

export function SubmitFooter({
  title,
  amount,
  caption,
  mutation,
  disabledReason,
  onSubmit,
}: SubmitFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formState } = useFormContext();
  const reason = useOfflineReason() ?? disabledReason;
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  return (
    <>
      {mutation.error && !reason && (
        <Banner tone="bad" message={getRefusalMessage(mutation.error, t)} />
      )}
      <Footer
        amount={formatRupees(amount)}
        caption={caption}
        note={reason ?? (hasFieldErrors ? t('counter.handover.incomplete') : undefined)}
      >
        <Button
          title={title}
          loading={mutation.isPending}
          disabled={Boolean(reason)}
          onPress={onSubmit}
        />
      </Footer>
    </>
  );
}
