import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** A failed load, worded as "offline" while there is no connection. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      >
        <Button title={t('common.retry')} variant="outline" onPress={onRetry} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="alert-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button title={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
