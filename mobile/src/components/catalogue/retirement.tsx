import { useState, type ReactNode } from 'react';

import type { ApiError } from '@/api-client/api-error';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';

import { ConflictSheet, getConflictingBookings } from './conflict-sheet';

interface RetirementProps {
  name: string;
  mutation: {
    mutate: (
      changes: { active: boolean },
      callbacks: { onSuccess: () => void; onError?: (error: ApiError) => void },
    ) => void;
    reset: () => void;
    isPending: boolean;
    error: ApiError | null;
  };
}

export function RetireButton({
  name,
  mutation,
  resource,
}: RetirementProps & { resource: 'vehicle' | 'gear' }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { error } = mutation;

  function closeSheet(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  function retireRecord(): void {
    const onSuccess = (): void => showToast(t('catalogue.retirement.retired', { name }));
    mutation.mutate({ active: false }, { onSuccess });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="archive-arrow-down-outline"
        title={t(`catalogue.${resource}.retire`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming && !getConflictingBookings(error)}
        title={t('catalogue.retirement.title', { name })}
        message={t('catalogue.retirement.message')}
        confirmTitle={t('catalogue.retirement.confirm')}
        cancelTitle={t('catalogue.retirement.cancel')}
        loading={mutation.isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={retireRecord}
        onClose={closeSheet}
      />
      <ConflictSheet error={error} resource={resource} onClose={closeSheet} />
    </>
  );
}

export function RetiredBanner({ name, mutation }: RetirementProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  function restoreRecord(): void {
    mutation.mutate(
      { active: true },
      {
        onSuccess: () => showToast(t('catalogue.retirement.restored', { name })),
        onError: (error) => showToast(getErrorMessage(error), 'bad'),
      },
    );
  }

  return (
    <Banner
      tone="warn"
      icon="archive-outline"
      title={t('catalogue.retired')}
      message={t('catalogue.retirement.hidden')}
    >
      <Button
        size="small"
        variant="outline"
        title={t('catalogue.retirement.restore')}
        loading={mutation.isPending}
        onPress={restoreRecord}
      />
    </Banner>
  );
}
